import assert from "node:assert/strict";
import { test } from "node:test";
import { runAdmin } from "../support/index.js";
import { startTrading } from "../support/trading.js";

test("a house move whose outcome is unknown can be repeated, and moves once", async (t) => {
  const { exchange } = await startTrading(t);
  const line = "house move 5 SOL --from lending --to rewards";
  const move = (...more) => runAdmin(exchange, ...line.split(" "), ...more);

  await exchange.context.engine.stop();
  const [, key] = (await move()).stderr.match(/repeat with --key (\S+)/);

  await exchange.restart();
  await move("--key", key);
  await move("--key", key);

  const { items } = await exchange.operator.get("/admin/house");
  assert.equal(
    items.find(({ account, asset }) => account === "rewards" && asset === "SOL")
      .available,
    "5",
  );
});
