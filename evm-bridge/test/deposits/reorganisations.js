import assert from "node:assert/strict";
import { test } from "node:test";
import { ETH, USDT } from "../support/scene.js";
import { begin, chain, progressOf, relay } from "./scene.js";

test("a deposit that a reorganisation drops fails, and is credited once if it returns", async (t) => {
  const bridge = await begin(t);
  const raw = await chain.rawOf(
    await chain.pay(USDT, await bridge.address(), "5"),
  );
  await bridge.mine(2);

  await chain.reorganise(2);
  await bridge.mine(3);
  assert.equal((await bridge.balances()).USDT, "0");

  await chain.sendRaw(raw);
  await bridge.settle();
  assert.deepEqual(await progressOf(bridge), [
    "pending 2",
    "failed 0",
    "confirmed 3",
  ]);
  assert.equal((await bridge.balances()).USDT, "5");
  assert.equal(await bridge.failing(), "");
});

test("a reorganisation deeper than the confirmations halts, shows the loss, and credits nothing twice", async (t) => {
  const bridge = await begin(t);
  const raw = await chain.rawOf(
    await chain.pay(USDT, await bridge.address(), "5"),
  );
  await bridge.settle();

  await chain.reorganise(3);
  await bridge.catchUp();
  assert.equal((await bridge.balances()).USDT, "0");
  assert.match(
    await bridge.failing(),
    /Halted. A reorganisation back to block \d+ undid/,
  );

  // In its new block the transfer's log has another index.
  relay.on("eth_getBlockReceipts", async (params, forward) =>
    (await forward()).map((receipt) => ({
      ...receipt,
      logs: receipt.logs.map((log) => ({ ...log, logIndex: "0x7" })),
    })),
  );
  await chain.sendRaw(raw);
  await bridge.settle();
  assert.deepEqual(await progressOf(bridge), ["confirmed 3"]);
  assert.equal((await bridge.balances()).USDT, "5");
});

test("a sweep and its gas that a reorganisation undoes are sent again", async (t) => {
  const bridge = await begin(t);
  const address = await bridge.fund(ETH, "2");

  await chain.reorganise(6);
  assert.equal(await chain.balanceOf(ETH, address), "2");
  await bridge.catchUp();
  assert.equal((await bridge.balances()).ETH, "2");

  await bridge.settle();
  assert.equal(await chain.balanceOf(ETH, chain.wallet), "3");
  assert.equal((await bridge.balances()).ETH, "2");
  assert.deepEqual(await bridge.credits(), ["2 ETH"]);
});

test("a sweep whose deposit is gone is cancelled, so that its address can be swept again", async (t) => {
  const bridge = await begin(t, { replaceAfterSeconds: 0 });
  const address = await bridge.fund(ETH, "2");

  await chain.reorganise(9);
  await bridge.settle();
  await bridge.resume();
  await chain.pay(ETH, address, "0.5");
  await bridge.settle();

  assert.equal(await chain.balanceOf(ETH, chain.wallet), "1.5");
  assert.equal((await bridge.balances()).ETH, "0.5");
  assert.equal(await bridge.failing(), "");
});
