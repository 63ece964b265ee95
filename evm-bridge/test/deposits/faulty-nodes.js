import assert from "node:assert/strict";
import { test } from "node:test";
import { ETH, LINK, LOOK_ALIKE, newAddress, USDT } from "../support/scene.js";
import { begin, chain, relay } from "./scene.js";

test("coins that only a trace shows are not credited", async (t) => {
  const bridge = await begin(t);
  const post = { [await bridge.address()]: { balance: "0xffffffffffffffff" } };
  const txHash = await chain.pay(ETH, newAddress(), "1");

  relay.on("debug_traceBlockByHash", () => [
    { txHash, result: { pre: {}, post } },
  ]);
  await bridge.settle();
  assert.deepEqual(await bridge.deposits(), []);
  assert.equal(await bridge.failing(), "");
});

test("a node that gives no logs by range, and its receipts late, loses no deposit", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();
  relay.on("eth_getLogs", () => Promise.reject(new Error("too much")));
  relay.on("eth_getBlockReceipts", () => []);

  await chain.pay(USDT, address, "1");
  await chain.mine(40);
  await chain.pay(USDT, address, "2");
  await chain.pay(LOOK_ALIKE, address, "9");
  await chain.pay(LINK, address, "3");
  await bridge.mine(3);
  assert.match(await bridge.failing(), /The node has no receipt for 0x/);

  relay.on("eth_getBlockReceipts");
  await bridge.catchUp();
  assert.deepEqual(await bridge.credits(), ["1 USDT", "2 USDT", "3 LINK"]);
});

test("a block that the node cannot trace is not passed over", async (t) => {
  const bridge = await begin(t);
  const txHash = await chain.pay(ETH, await bridge.address(), "1");

  relay.on("debug_traceBlockByHash", () => [
    { txHash, error: "execution timeout" },
  ]);
  await bridge.mine(3);
  assert.equal(
    await bridge.failing(),
    `ethereum: The node could not trace ${txHash}.`,
  );

  relay.reset();
  await bridge.catchUp();
  assert.deepEqual(await bridge.credits(), ["1 ETH"]);
  assert.equal(await bridge.failing(), "");
});

test("a node that falls behind, or is swapped for another chain's, undoes nothing", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "5");

  relay.on("eth_getBlockByNumber", (params, forward) =>
    forward(["0x1", false]),
  );
  await bridge.catchUp();
  assert.match(await bridge.failing(), /The node is behind block \d+/);

  relay.on("eth_chainId", () => "0x38");
  relay.on("eth_getBlockByNumber", async (params, forward) => ({
    ...(await forward()),
    hash: "0x01",
  }));
  await bridge.catchUp();
  assert.equal(
    await bridge.failing(),
    "ethereum: The node is on chain 56, not on 1.",
  );
  assert.equal((await bridge.balances()).USDT, "5");
});
