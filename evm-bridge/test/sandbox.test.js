import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, parseUnits } from "@tare/rules";
import { formatUnits } from "viem/utils";
import { startSandbox } from "../../e2e/support/sandbox.js";
import { waitFor } from "../../server/test/support/wait.js";
import { readBalance } from "../chain/contracts.js";
import { createRpc } from "../chain/rpc.js";

test("with --chain the test logins have their past, the panel deposits, and kill -9 loses nothing", async (t) => {
  const sandbox = await startSandbox({ lively: true, onChain: true });
  t.after(sandbox.stop);

  const staker = await sandbox.signInAs("staker");
  const [withdrawal] = (await staker.get("/withdrawals")).items;
  assert.deepEqual(
    [withdrawal.network, withdrawal.status],
    ["ethereum", "completed"],
  );

  const { items: assets } = await sandbox.api.get("/assets");
  const [terms] = assets.find(({ asset }) => asset === "BTC").networks;
  async function readWallet() {
    const { url, wallet } = (await sandbox.control.get("/overview")).chain;
    return readBalance(createRpc("node", url), "latest", terms, wallet);
  }

  const newcomer = await sandbox.signInAs("newcomer");
  const coin = { asset: "BTC", network: "ethereum" };
  const { address } = await newcomer.post("/deposit-addresses", {
    ...coin,
    subaccountId: newcomer.subaccountId,
  });
  const deposit = (changes) =>
    sandbox.control.post("/deposits", {
      ...coin,
      address,
      amount: "0.25",
      ...changes,
    });

  const before = await readWallet();
  await deposit();
  await sandbox.restart("SIGKILL");
  await deposit();
  await assert.rejects(deposit({ network: "bitcoin" }), /With --chain/);

  assert.equal((await newcomer.get("/balances")).items[0].available, "0.5");
  assert.equal((await readWallet()) - before, parseUnits("0.5"));
  assert.deepEqual(await sandbox.control.get("/audit"), {
    ok: true,
    problems: [],
  });

  const onChain = formatUnits(await readWallet(), terms.decimals);
  await sandbox.advanceClock(HOUR_MS);
  await waitFor(async () =>
    (await sandbox.api.get("/solvency")).items.some(
      ({ asset, reserves }) => asset === "BTC" && reserves === onChain,
    ),
  );
});
