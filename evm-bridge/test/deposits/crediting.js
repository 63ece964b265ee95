import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEther } from "viem/utils";
import { LINK, newAddress, SMART_WALLET, USDT } from "../support/scene.js";
import { begin, chain, progressOf } from "./scene.js";

test("a deposit is shown at once, and counted only with its last confirmation", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();
  const txHash = await chain.pay(USDT, address, "250.5");

  await bridge.mine();
  await bridge.mine();
  assert.equal((await bridge.balances()).USDT, "0");

  await bridge.mine();
  assert.deepEqual(await progressOf(bridge), [
    "pending 1",
    "pending 2",
    "confirmed 3",
  ]);
  const { events } = await bridge.read("/v1/events");
  assert.deepEqual(events[2].data, {
    asset: "USDT",
    network: "ethereum",
    address,
    memo: null,
    txHash,
    outputIndex: 0,
    amount: "250.5",
    confirmations: 3,
    status: "confirmed",
  });
  assert.deepEqual(await bridge.read("/v1/balances"), {
    balances: { ETH: "0", USDT: "250.5", LINK: "0" },
    cursor: events[2].id,
  });
});

test("a deposit with its confirmations still waits until the node calls its block finalized", async (t) => {
  const bridge = await begin(t, { confirmations: 1 });
  await chain.pay(USDT, await bridge.address(), "5");

  await bridge.mine(2);
  assert.deepEqual(await progressOf(bridge), ["pending 1"]);
  await bridge.mine();
  assert.deepEqual(await bridge.credits(), ["5 USDT"]);
});

test("amounts keep all their decimals, and what is below Tare's eighth is no deposit", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();

  await chain.pay(USDT, address, "0.000001");
  await chain.pay(USDT, address, "0");
  await chain.pay(LINK, address, "1.123456789012345678");
  await chain.pay(LINK, address, "0.000000009");
  await bridge.settle();

  assert.deepEqual(await bridge.credits(), [
    "0.000001 USDT",
    "1.123456789012345678 LINK",
  ]);
  assert.equal((await bridge.balances()).LINK, "1.123456798012345678");
});

test("each of a transaction's transfers is a deposit of its own", async (t) => {
  const bridge = await begin(t);
  const [ana, ben] = [await bridge.address(), await bridge.address()];

  await chain.pay(USDT, SMART_WALLET, "100");
  await chain.callWallet("payTokens", [
    USDT.contract,
    [ana, ben, newAddress(), ana],
    [2e6, 3e6, 4e6, 2e6],
  ]);
  await bridge.settle();

  const deposits = await bridge.deposits();
  assert.deepEqual(
    deposits.map(({ outputIndex }) => outputIndex),
    [0, 1, 2],
  );
  assert.deepEqual(
    deposits.map(({ amount, address }) => amount + address).sort(),
    [`2${ana}`, `2${ana}`, `3${ben}`],
  );
});

test("coins that a contract sends are credited, unless a call around the payment failed", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();

  await chain.callWallet("payCoins", [[address, address]], parseEther("3"));
  await chain.callWallet("payByEnding", [address], parseEther("4"));
  await chain.callWallet("payAndRevert", [address], parseEther("50"));
  await chain.callWallet("feignPayment", [address], parseEther("60"));
  await bridge.settle();

  assert.deepEqual(await bridge.credits(), ["3 ETH", "4 ETH"]);
  assert.equal((await bridge.balances()).ETH, "7");
});

test("a validator's tips are no deposits, and a contract's payment to it still is", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.address();

  await chain.rpc("anvil_setCoinbase", address);
  await chain.callWallet("payCoins", [[address]], parseEther("0.001"));
  await chain.mine();
  await chain.rpc("anvil_setCoinbase", newAddress());
  await bridge.mine(2);

  assert.deepEqual(await bridge.credits(), ["0.001 ETH"]);
});
