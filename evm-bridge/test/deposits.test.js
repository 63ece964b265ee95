import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEther } from "viem/utils";
import {
  ETH,
  LINK,
  LOOK_ALIKE,
  newAddress,
  prepareScene,
  SMART_WALLET,
  USDT,
} from "./support/scene.js";

const { chain, relay, begin, skipWaits } = await prepareScene();

const progressOf = async (bridge) =>
  (await bridge.deposits()).map(
    (each) => `${each.status} ${each.confirmations}`,
  );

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

test("a look-alike token is not credited", async (t) => {
  const bridge = await begin(t);

  await bridge.fund(LOOK_ALIKE, "1000");
  assert.deepEqual(await bridge.deposits(), []);
});

test("a token that logs more than it delivers is credited with what arrived", async (t) => {
  const bridge = await begin(t);

  await chain.setQuirk("only logs");
  await bridge.fund(USDT, "1000");
  await chain.setQuirk("skims unseen");
  await bridge.fund(USDT, "5");

  assert.deepEqual(await bridge.credits(), ["4.5 USDT"]);
  assert.equal((await bridge.balances()).USDT, "4.5");
});

test("coins that an issuer takes without a log are missed within a minute", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "100");
  await bridge.fund(USDT, "2");
  const unswept = await bridge.fund(USDT, "3");

  await chain.callUsdt("confiscate", [chain.wallet]);
  await chain.callUsdt("confiscate", [unswept]);
  await chain.rpc("evm_increaseTime", 60);
  await bridge.mine();
  await bridge.mine(2);
  assert.equal((await bridge.balances()).USDT, "2");
});

test("a token minted without end leaves the balances readable", async (t) => {
  const bridge = await begin(t);

  await bridge.fund(LINK, `1${"0".repeat(22)}`);
  assert.match((await bridge.balances()).LINK, /^9{20}\.9+$/);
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
