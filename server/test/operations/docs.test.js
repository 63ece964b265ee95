import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { Command } from "commander";
import { ROOT } from "../../../dev/scripts/run.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { defineCommand } from "../../cli/admin/index.js";
import { CONFIG_NAMES, readConfig } from "../../config.js";
import { REQUIRED_CONFIG } from "../support/config.js";
import { createTestDatabase, waitFor } from "../support/index.js";
import { startLoad } from "../support/load.js";
import { startServer } from "../support/processes.js";
import { SPOT, assertHas, place, startTrading } from "../support/trading.js";
import { codeUnder, readProjectFile, run, runShell } from "./manual.js";

test(".env.example lists every setting, and shows the true defaults", () => {
  const example = readProjectFile(".env.example");
  const uncommented = parseEnv(example.replace(/^# (?=[A-Z_]+=)/gm, ""));
  const namesIn = (config) => Object.keys(config).sort();

  assert.deepEqual(namesIn(uncommented), CONFIG_NAMES.toSorted());
  assert.deepEqual(namesIn(parseEnv(example)), namesIn(REQUIRED_CONFIG));
  assert.deepEqual(
    readConfig({ ...uncommented, ...REQUIRED_CONFIG }),
    readConfig(REQUIRED_CONFIG),
  );
});

test("the manual lists every admin command", () => {
  const admin = new Command();
  defineCommand(admin);
  const manual = readProjectFile("docs/operating.md");

  for (const group of admin.commands) {
    const row = RegExp(`^\\| \`${group.name()}\` +\\|(.*?)\\|`, "m").exec(
      manual,
    );
    assert.ok(row, `The manual has no row for ${group.name()}`);

    assert.deepEqual(
      new Set(row[1].match(/[\w-]+/g)),
      new Set(group.commands.map((each) => each.name())),
    );
  }
});

function runExample(t, heading, exchange, key) {
  const example = run(
    process.execPath,
    ["--input-type=module", "--eval", codeUnder("api.md", heading)],
    {
      cwd: ROOT,
      env: { TARE_URL: exchange.url, KEY_ID: key.id, KEY_SECRET: key.secret },
    },
  );
  t.after(() => example.child.kill());

  return example;
}

test("the API page's bot follows the best bid with a trade key, leaves no order when killed, and ends once filled", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const key = await exchange.createApiKey(ben, { scopes: ["trade"] });
  const example = runExample(t, "A first bot", exchange, key);
  const killed = assert.rejects(example, { signal: "SIGKILL" });
  let order;

  async function leadTo(price) {
    await place(ana, "buy", "1", price);
    await waitFor(async () => {
      [order] = (
        await ben.get(`/orders?subaccountId=${ben.subaccountId}`)
      ).items;
      return order?.price === price;
    });
  }

  await leadTo("97");
  await leadTo("98");
  example.child.kill("SIGKILL");
  await killed;
  exchange.clock.advance(15_000);
  await exchange.runDueWork();

  assertHas(await ben.get(`/orders/${order.id}`), {
    reasonCode: "cancel_after",
  });

  const again = runExample(t, "A first bot", exchange, key);
  await leadTo("99");
  await place(ana, "sell", "1", "99");
  assert.match((await again).stdout, /99\nThat order is already filled.\n$/);
});

test("the API page's provider quotes, trades and shows its balances", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const key = await exchange.createApiKey(ben, { grant: ["quote"] });
  const example = runExample(t, "Liquidity providers", exchange, key);

  await waitFor(async () => (await ana.get(`/book/${SPOT}`)).asks.length > 0);
  await place(ana, "buy", "2");

  assert.equal(
    (await example).stdout,
    "sell 2 at 100.1\nSOL 98\nUSDT 10200.13994\n",
  );
});

test("a dump taken during trading passes the audit, and can be served", async (t) => {
  const { exchange, ana, ben } = await startTrading(t, {
    now: new Date().toISOString(),
  });
  const restored = await createTestDatabase();
  const folder = temporaryFolder("dump");
  t.after(() => restored.drop());

  await place(ben, "sell", "1", "100", { mode: "perp", leverage: 10 });
  await place(ana, "buy", "1", "100", { mode: "perp", leverage: 10 });
  await place(ben, "sell", "1", "100");
  await place(ana, "buy", "1", "100", { mode: "margin", leverage: 5 });
  const resting = await place(ana, "buy", "1", "97");

  const load = startLoad(t, { urls: [exchange.url], users: [ana, ben] });
  await load.accepts(50);
  const printed = await runShell(codeUnder("operating.md", "Backup"), {
    cwd: folder,
    env: { ...exchange.environment, EMPTY_DATABASE_URL: restored.url },
  });
  await load.finish();
  assert.equal(printed, "No problems found.\n");

  const server = await startServer(t, {
    ...exchange.environment,
    DATABASE_URL: restored.url,
  });
  exchange.url = server.url;
  assertHas(await ana.delete(`/orders/${resting.id}`), { status: "cancelled" });
});
