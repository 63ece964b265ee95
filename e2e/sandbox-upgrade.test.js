import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { startPostgres } from "../dev/postgres.js";
import { openMemory } from "../dev/sandbox/memory.js";
import { createClient } from "../dev/support/api-client.js";
import { temporaryFolder } from "../dev/support/temporary-folder.js";
import {
  FORMATS,
  keptFile,
  readFacts,
  restoreDump,
} from "../server/test/upgrades/dumps.js";
import { startSandbox } from "./support/index.js";

/** The folder as its sandbox left it, a moment ago. */
async function restoreFolder(format, leftAt) {
  const directory = temporaryFolder("sandbox");
  const state = path.join(directory, "tare-state");
  cpSync(keptFile(format, "sandbox"), state, { recursive: true });
  openMemory(state, "sandbox").save({
    clockLeadMs: Date.parse(leftAt) - Date.now(),
  });

  const cluster = await startPostgres({
    directory: path.join(state, "postgres"),
    durable: false,
  });
  await restoreDump(format, "sandbox", cluster.url).finally(cluster.stop);
  return directory;
}

for (const format of FORMATS) {
  test(`a sandbox folder of ${format} opens with its logins, tokens and mail, and trades on`, async (t) => {
    const { now, user, mail } = readFacts(format, "sandbox");
    const directory = await restoreFolder(format, now);
    const sandbox = await startSandbox({
      directory,
      lively: true,
      ownsDatabase: true,
    });
    t.after(() => sandbox.stop());

    assert.deepEqual(await sandbox.mailTo(user.email), mail);

    const staker = await sandbox.signInAs("staker");
    assert.equal((await staker.get("/stake")).staked, "12000");

    const order = await createClient(
      () => sandbox.urls.api,
      () => user.accessToken,
    ).post("/orders", {
      subaccountId: user.subaccountId,
      symbol: "SPOT_SOL_USDT",
      mode: "spot",
      side: "buy",
      type: "market",
      quantity: "1",
    });
    assert.equal(order.status, "filled");
    assert.match(order.averagePrice, /^12\d\b/);
    assert.deepEqual((await sandbox.control.get("/audit")).problems, []);
  });
}
