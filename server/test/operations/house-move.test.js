import assert from "node:assert/strict";
import { test } from "node:test";
import { runAdmin } from "../support/index.js";
import { startTrading } from "../support/trading.js";

test("a house move whose outcome is unknown can be repeated, and moves once", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const line = `house move 5 SOL --from lending --to ${ana.subaccountId}`;
  const move = (...more) => runAdmin(exchange, ...line.split(" "), ...more);

  await exchange.context.engine.stop();
  const [, key] = (await move()).stderr.match(/repeat with --key (\S+)/);

  await exchange.restart();
  await move("--key", key);
  await move("--key", key);

  const { items } = await ana.get("/balances");
  assert.equal(items.find(({ asset }) => asset === "SOL").available, "105");
});
