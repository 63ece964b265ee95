import assert from "node:assert/strict";
import { test } from "node:test";
import { ETH, LINK, USDT } from "../support/scene.js";
import { begin, chain, skipWaits } from "./scene.js";

test("sweeps arrive whole, and their gas is neither a deposit nor a reserve", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "100");
  await bridge.fund(ETH, "2");

  assert.deepEqual(await bridge.credits(), ["100 USDT", "2 ETH"]);
  assert.deepEqual(await bridge.balances(), {
    ETH: "2",
    USDT: "100",
    LINK: "0",
  });
  assert.equal(await chain.balanceOf(USDT, chain.wallet), "100");

  const withItsGas = "3";
  assert.equal(await chain.balanceOf(ETH, chain.wallet), withItsGas);
});

test("dust costs no gas until it adds up to a sweep", async (t) => {
  const bridge = await begin(t);
  const gasBefore = await chain.balanceOf(ETH, chain.gasAccount);

  await bridge.fund(ETH, "0.009");
  const address = await bridge.fund(USDT, "9.999999");
  assert.equal(await chain.balanceOf(ETH, chain.gasAccount), gasBefore);

  await chain.pay(USDT, address, "0.000001");
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, chain.wallet), "10");
});

test("customers' ETH beside a token pays for no sweep while the gas account is empty", async (t) => {
  const bridge = await begin(t);
  await chain.rpc("anvil_setBalance", chain.gasAccount, "0x0");

  const address = await bridge.fund(ETH, "0.009");
  await chain.pay(USDT, address, "100");
  await bridge.settle();
  assert.equal(
    await bridge.failing(),
    "ethereum: The gas account needs more ETH.",
  );
  assert.equal(await chain.countSentBy(address), 0);

  await chain.pay(ETH, chain.gasAccount, "1");
  await chain.mine();
  await skipWaits();
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, chain.wallet), "100");
  assert.equal((await bridge.balances()).ETH, "0.009");
});

test("a sweep that would fail costs nothing, and is tried again later", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();

  await chain.pay(USDT, address, "100");
  await chain.setQuirk("reverts");
  await bridge.fund(LINK, "5");
  assert.equal(await chain.balanceOf(ETH, address), "0");
  assert.equal(await chain.balanceOf(LINK, chain.wallet), "5");

  await chain.setQuirk("returns nothing");
  await skipWaits();
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, chain.wallet), "100");
});
