import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { isDeepStrictEqual } from "node:util";
import { startBadLink } from "../dev/support/bad-link.js";
import { freePort } from "../dev/support/free-port.js";
import { supervise } from "../server/test/support/processes.js";
import { startSandbox, waitFor } from "./support/index.js";

const MARKET_MAKER = new URL(
  "../ccxt/examples/market-maker.js",
  import.meta.url,
);
const FUNDS = { USDT: "10000", SOL: "100" };

/** The user's orders and balances as the exchange has them, in the shape of the market maker's report. */
async function readTruth(user) {
  const read = async (path) =>
    (await user.get(`${path}?subaccountId=${user.subaccountId}`)).items;

  const balances = await read("/balances");
  const byAsset = (field) =>
    Object.fromEntries(balances.map((each) => [each.asset, +each[field]]));
  const quotes = (await read("/orders"))
    .map(({ id, side, price, quantity, filledQty }) => ({
      id,
      side,
      price: +price,
      remaining: quantity - filledQty,
    }))
    .sort((one, other) => one.price - other.price);

  return { quotes, free: byAsset("available"), used: byAsset("locked") };
}

test("the example market maker outlasts a dropped link and a killed server, and leaves no quotes when it dies", async (t) => {
  const sandbox = await startSandbox({ port: await freePort() });
  const link = await startBadLink(sandbox.urls.api);
  t.after(() => sandbox.stop().finally(link.stop));
  await sandbox.setPrices({ SOL: "100" });

  const user = await sandbox.createUser({ balances: FUNDS, twoFactor: true });
  const rival = await sandbox.createUser({ balances: FUNDS });
  const key = await user.post("/api-keys", {
    subaccountId: user.subaccountId,
    name: "Market maker",
    scopes: ["read", "trade"],
    twoFactorCode: await user.currentCode(),
  });
  const maker = await supervise(t, {
    program: process.execPath,
    options: [fileURLToPath(MARKET_MAKER)],
    env: { TARE_URL: link.url, KEY_ID: key.id, KEY_SECRET: key.secret },
    startedLine: "quotes",
  });

  const hit = (side, quantity, price) =>
    rival.order({ symbol: "SPOT_SOL_USDT", side, quantity, price });
  const agreeOn = (expected) =>
    waitFor(async () => {
      const truth = await readTruth(user);
      const quotes = truth.quotes.map((q) => `${q.remaining} at ${q.price}`);
      const reports = maker.output().match(/^\{.*\}\n/gm);

      return (
        quotes.join(", ") === expected &&
        isDeepStrictEqual(JSON.parse(reports.at(-1)), truth)
      );
    }, `the market maker and the exchange to agree on ${expected}`);

  await agreeOn("1 at 99.8, 1 at 100.2");

  link.cut();
  await hit("sell", "1", "99.8");
  await hit("buy", "0.25", "100.2");
  link.mend();
  await agreeOn("1 at 99.8, 0.75 at 100.2");

  await hit("sell", "0.5", "99.8");
  await sandbox.restart("SIGKILL");
  await sandbox.setPrices({ SOL: "101" });
  await agreeOn("1 at 100.8, 1 at 101.2");

  const { quotes } = await readTruth(user);
  await maker.stop("SIGKILL");

  // A last heartbeat may still be on its way.
  await waitFor(async () => {
    await sandbox.advanceClock(10_000);
    return (await readTruth(user)).quotes.length === 0;
  });
  for (const { id } of quotes)
    assert.equal((await user.get(`/orders/${id}`)).reasonCode, "cancel_after");
  assert.deepEqual((await sandbox.control.get("/audit")).problems, []);
});
