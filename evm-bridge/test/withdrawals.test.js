import assert from "node:assert/strict";
import { test } from "node:test";
import { keccak256, parseEther, parseGwei, parseTransaction } from "viem/utils";
import { endByHand } from "../withdrawals.js";
import {
  ETH,
  newAddress,
  prepareScene,
  SMART_WALLET,
  USDT,
} from "./support/scene.js";

const { chain, relay, db, begin, open, skipWaits } = await prepareScene();

const OUTSIDE = newAddress();

async function beginWith(t, coin, amount, terms) {
  const bridge = await begin(t, terms);

  await bridge.fund(coin, amount);
  return bridge;
}

/** Gives the list to which each transaction is added as the node takes it. */
function watchSending() {
  const sent = [];

  relay.on("eth_sendRawTransaction", ([raw], forward) =>
    forward().then(() => sent.push(raw)),
  );
  return sent;
}

test("a withdrawal completes with its last confirmation, and its fee is not customers'", async (t) => {
  const bridge = await beginWith(t, ETH, "2");
  const put = async () =>
    (await bridge.withdraw(ETH, OUTSIDE, "1.25", { id: "w1" })).body;

  const waiting = { status: "processing", txHash: null };
  assert.deepEqual(await Promise.all([put(), put()]), [waiting, waiting]);
  await bridge.catchUp();
  await bridge.mine(2);
  assert.deepEqual(await bridge.endings(), []);

  await bridge.mine();
  const { txHash } = await put();
  await bridge.settle();
  assert.deepEqual(await bridge.endings(), [
    { id: "w1", status: "completed", txHash },
  ]);
  assert.equal(
    (await chain.rpc("eth_getTransactionReceipt", txHash)).to,
    OUTSIDE,
  );
  assert.equal(await chain.balanceOf(ETH, OUTSIDE), "1.25");
  assert.equal((await bridge.balances()).ETH, "0.75");
  assert.equal(
    (await bridge.withdraw(ETH, OUTSIDE, "0.1", { id: "w1" })).status,
    409,
  );
});

test("what can never be paid is refused through the feed, with its reason", async (t) => {
  const bridge = await begin(t);
  const refused = [
    [{ asset: "BTC" }, /not sent on this network/],
    [{ network: "tron" }, /not sent on this network/],
    [{ memo: "7" }, /no memos/],
    [{ address: "0x12" }, /address/],
    [{ address: USDT.contract }, /would be lost/],
    [{ address: chain.wallet }, /would be lost/],
    [{ address: chain.gasAccount }, /would be lost/],
    [{ amount: "1.0000001" }, /only 6 decimals/],
    [{ amount: "0.00" }, /zero/],
  ];

  for (const [change, reason] of refused) {
    assert.equal(
      (await bridge.withdraw(USDT, OUTSIDE, "1", change)).body.status,
      "failed",
    );
    assert.match((await bridge.endings()).at(-1).reason, reason);
  }
  assert.equal((await bridge.withdraw(USDT, OUTSIDE, "-1")).status, 400);
});

test("one that the wallet cannot cover waits, spends no gas money, and holds up no other", async (t) => {
  const bridge = await beginWith(t, ETH, "2");

  for (const amount of ["1.5", "0.6", "0.5"])
    await bridge.withdraw(ETH, OUTSIDE, amount);
  await bridge.settle();
  assert.equal(await chain.balanceOf(ETH, OUTSIDE), "2");

  await bridge.fund(ETH, "0.6");
  assert.equal(await chain.balanceOf(ETH, OUTSIDE), "2.6");
  assert.equal((await bridge.balances()).ETH, "0");
});

test("one to a deposit address of ours is also that address's deposit", async (t) => {
  const bridge = await beginWith(t, ETH, "2");

  await bridge.withdraw(ETH, await bridge.address(), "0.5");
  await bridge.settle();
  assert.deepEqual(await bridge.statuses(), ["completed"]);
  assert.deepEqual(await bridge.credits(), ["0.5 ETH", "2 ETH"]);
  assert.equal((await bridge.balances()).ETH, "2");
});

test("a token is judged by what it delivers, not by what it returns", async (t) => {
  const bridge = await beginWith(t, USDT, "100");
  const endings = {
    "returns nothing": "completed",
    "pays but returns false": "completed",
    "returns false": "failed",
    "takes a fee": "failed",
    reverts: "failed",
  };

  for (const quirk of Object.keys(endings)) {
    await chain.setQuirk(quirk);
    await bridge.withdraw(USDT, OUTSIDE, "10");
    await bridge.settle();
  }
  assert.deepEqual(await bridge.statuses(), Object.values(endings));
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "20");
  assert.equal(await chain.countSentBy(chain.wallet), 2);
});

/** The faucet pays more for gas, so the token changes just before the withdrawal is mined. */
async function withdrawInto(bridge, quirk) {
  await bridge.withdraw(USDT, OUTSIDE, "10", { id: quirk });
  await bridge.catchUp();
  await chain.callUsdt("setQuirk", [quirk]);
}

for (const quirk of ["reverts", "returns false"]) {
  test(`one whose token ${quirk} in its block fails, but not before that is final`, async (t) => {
    const bridge = await beginWith(t, USDT, "100");

    await withdrawInto(bridge, quirk);
    await bridge.mine(2);
    assert.deepEqual(await bridge.statuses(), []);
    await bridge.mine();
    assert.deepEqual(await bridge.statuses(), ["failed"]);

    await chain.setQuirk("");
    await bridge.withdraw(USDT, OUTSIDE, "100");
    await bridge.settle();
    assert.equal(await chain.balanceOf(USDT, OUTSIDE), "100");
  });
}

test("one that may have paid without a log is not refunded, but left to the operator", async (t) => {
  const bridge = await beginWith(t, USDT, "100");

  await withdrawInto(bridge, "logs nothing");
  const ending = { status: "completed", txHash: "0x1" };
  await assert.rejects(
    endByHand(db, "logs nothing", ending),
    /only the chain can end it/,
  );
  await bridge.settle();
  assert.deepEqual(await bridge.statuses(), []);
  assert.match(
    await bridge.failing(),
    /Halted. It is unclear whether 0x\w+ paid/,
  );

  await endByHand(db, "logs nothing", ending);
  assert.deepEqual(await bridge.statuses(), ["completed"]);
});

test("a contract is paid, unless it refuses or would burn the gas", async (t) => {
  const bridge = await beginWith(t, ETH, "3");

  for (const mood of ["refuses", "burns gas", "accepts"]) {
    await chain.callWallet("setMood", [mood]);
    await chain.mine();
    await bridge.withdraw(ETH, SMART_WALLET, "1");
    await bridge.settle();
  }
  assert.deepEqual(await bridge.statuses(), ["failed", "failed", "completed"]);
  assert.equal(await chain.countSentBy(chain.wallet), 1);
});

test("a contract that floods traces gets no large answer from the node, and is paid", async (t) => {
  const bridge = await beginWith(t, ETH, "3");
  const sizes = [];
  for (const method of ["debug_traceCall", "debug_traceBlockByHash"]) {
    relay.on(method, async (params, forward) => {
      const answer = await forward();

      sizes.push(JSON.stringify(answer).length);
      return answer;
    });
  }

  await chain.callWallet("setMood", ["floods traces"]);
  await chain.mine();
  await bridge.withdraw(ETH, SMART_WALLET, "1");
  await bridge.settle();
  assert.deepEqual(await bridge.statuses(), ["completed"]);
  assert.ok(Math.max(...sizes) < 10_000);
});

test("a stranger's logs of empty transfers from the wallet halt nothing", async (t) => {
  const bridge = await beginWith(t, USDT, "100");

  for (const to of [OUTSIDE, await bridge.address()])
    await chain.callUsdt("logNothingMoved", [chain.wallet, to]);
  await bridge.settle();
  assert.equal(await bridge.failing(), "");
  assert.deepEqual(await bridge.credits(), ["100 USDT"]);
});

test("a contract that burnt the gas once gets no second try", async (t) => {
  const bridge = await beginWith(t, ETH, "3");

  await bridge.withdraw(ETH, SMART_WALLET, "1");
  await bridge.catchUp();
  await chain.callWallet("setMood", ["burns gas"]);
  await bridge.settle();
  await chain.callWallet("setMood", ["accepts"]);
  await chain.mine();
  await bridge.withdraw(ETH, SMART_WALLET, "1");
  await bridge.settle();

  assert.deepEqual(await bridge.statuses(), ["failed", "failed"]);
  assert.equal(await chain.countSentBy(chain.wallet), 1);
  assert.equal((await bridge.balances()).ETH, "3");
});

test("a failing node or a refusing signer fails no withdrawal, and stops no other", async (t) => {
  const bridge = await beginWith(t, ETH, "3");
  const [untraced, unsigned] = [newAddress(), newAddress()];
  const refuse =
    (address) =>
    ([{ to }], forward) =>
      to === address ? Promise.reject(new Error("not now")) : forward();

  relay.on("debug_traceCall", refuse(untraced));
  relay.on("eth_signTransaction", refuse(unsigned));
  for (const address of [untraced, unsigned, OUTSIDE])
    await bridge.withdraw(ETH, address, "1");
  await bridge.settle();
  assert.deepEqual(await bridge.statuses(), ["completed"]);

  relay.reset();
  await skipWaits();
  await bridge.settle();
  assert.equal(await chain.balanceOf(ETH, untraced, unsigned, OUTSIDE), "3");
});

test("what the signer returns is sent only if it is what was asked for", async (t) => {
  const bridge = await beginWith(t, ETH, "2");
  const sent = watchSending();
  const changes = [
    { to: newAddress() },
    { value: "0x1" },
    { data: "0x01" },
    { nonce: "0x9" },
    { maxFeePerGas: "0xffffffffff" },
    { from: chain.gasAccount },
    { accessList: [{ address: OUTSIDE, storageKeys: [] }] },
  ];
  await bridge.withdraw(ETH, OUTSIDE, "1");

  for (const change of changes) {
    relay.on("eth_signTransaction", ([asked], forward) =>
      forward([{ ...asked, ...change }]),
    );
    await bridge.catchUp();
    assert.match(await bridge.failing(), /returned another transaction/);
    await skipWaits();
  }
  assert.deepEqual(sent, []);

  relay.on("eth_signTransaction", async (params, forward) => ({
    raw: await forward(),
    tx: {},
  }));
  await bridge.settle();
  assert.equal(await chain.balanceOf(ETH, OUTSIDE), "1");
});

for (const [winner, version] of ["first", "second"].entries()) {
  test(`a stuck fee is raised, and the ${version} version pays once`, async (t) => {
    const bridge = await beginWith(t, USDT, "100", { replaceAfterSeconds: 0 });
    const sent = watchSending();

    await bridge.withdraw(USDT, OUTSIDE, "10", { id: "w1" });
    await bridge.catchUp();
    await bridge.catchUp();
    assert.equal(sent.length, 1);

    await chain.setBaseFee("100");
    await bridge.catchUp();
    assert.deepEqual(
      sent.map((raw) => parseTransaction(raw).nonce),
      [0, 0],
    );

    await chain.rpc("anvil_dropAllTransactions");
    await chain.setBaseFee("0.01");
    await chain.sendRaw(sent[winner]);
    await bridge.mine(3);
    await bridge.settle();
    assert.deepEqual(await bridge.endings(), [
      { id: "w1", status: "completed", txHash: keccak256(sent[winner]) },
    ]);
    assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
  });
}

test("no more than maxFeeGwei is offered", async (t) => {
  const bridge = await beginWith(t, USDT, "100", { maxFeeGwei: "50" });
  const sent = watchSending();

  await chain.setBaseFee("60");
  await bridge.withdraw(USDT, OUTSIDE, "10");
  await bridge.catchUp();
  assert.match(await bridge.failing(), /more than maxFeeGwei/);

  await chain.setBaseFee("45");
  await skipWaits();
  await bridge.settle();
  assert.deepEqual(
    sent.map((raw) => parseTransaction(raw).maxFeePerGas),
    [parseGwei("50")],
  );
});

for (const depth of [2, 3]) {
  test(`one that a reorganisation undoes after ${depth} confirmations is sent again as it was`, async (t) => {
    const bridge = await beginWith(t, USDT, "100");
    await bridge.withdraw(USDT, OUTSIDE, "10");
    await bridge.catchUp();
    await bridge.mine(depth);

    await chain.reorganise(depth);
    assert.equal(await chain.balanceOf(USDT, OUTSIDE), "0");
    await bridge.settle();

    const [{ txHash }, ...others] = await bridge.endings();
    assert.deepEqual(others, []);
    assert.equal(
      (await chain.rpc("eth_getTransactionReceipt", txHash)).status,
      "0x1",
    );
    assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
    assert.equal((await bridge.balances()).USDT, "90");
  });
}

test("a completed one that reverts when it is mined again is still paid", async (t) => {
  const bridge = await beginWith(t, USDT, "100");
  await bridge.withdraw(USDT, OUTSIDE, "10");
  await bridge.settle();

  await chain.reorganise(3);
  await chain.setQuirk("reverts");
  await bridge.settle();
  await bridge.resume();
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "0");

  await chain.setQuirk("");
  await skipWaits();
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
  assert.deepEqual(await bridge.statuses(), ["completed"]);
});

test("a refunded one that a deep reorganisation brings back is cancelled", async (t) => {
  const bridge = await beginWith(t, USDT, "100");
  await withdrawInto(bridge, "reverts");
  await bridge.settle();

  await chain.reorganise(3);
  await bridge.catchUp();
  await bridge.resume();
  await bridge.settle();

  assert.deepEqual(await bridge.statuses(), ["failed"]);
  assert.equal(await chain.countSentBy(chain.wallet), 1);
  assert.equal(await chain.balanceOf(USDT, chain.wallet), "100");
  assert.equal(await bridge.failing(), "");
});

test("a stranger's transaction from the wallet halts it, and the withdrawal whose nonce it took waits for the operator", async (t) => {
  const bridge = await beginWith(t, USDT, "100");
  await bridge.withdraw(USDT, OUTSIDE, "10");
  await bridge.catchUp();

  await chain.rpc("anvil_dropAllTransactions");
  await chain.rpc("eth_sendTransaction", {
    from: chain.wallet,
    to: newAddress(),
  });
  await chain.mine(3);
  await bridge.withdraw(USDT, OUTSIDE, "20");
  await bridge.settle();
  assert.match(
    await bridge.failing(),
    /Halted. The wallet sent 0x\w+, which is not on record/,
  );
  assert.deepEqual(await bridge.statuses(), []);

  await bridge.resume();
  await bridge.settle();
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "30");
});

test("a halt names each of its causes, so that none is resumed unseen", async (t) => {
  const bridge = await begin(t);
  const stray = { from: chain.wallet, to: OUTSIDE };
  const hashes = [
    await chain.rpc("eth_sendTransaction", stray),
    await chain.rpc("eth_sendTransaction", stray),
  ];

  await bridge.mine();
  assert.deepEqual((await bridge.failing()).match(/0x\w+/g), hashes);
});

test("nothing is signed behind a waiting transaction that is not on record", async (t) => {
  const bridge = await beginWith(t, USDT, "100");

  await chain.rpc("eth_sendTransaction", {
    from: chain.wallet,
    to: newAddress(),
  });
  await bridge.withdraw(USDT, OUTSIDE, "10");
  await bridge.catchUp();
  assert.equal(
    await bridge.failing(),
    `ethereum: ${chain.wallet} has sent what is not on record.`,
  );
});

test("a backup from before a payment does not make it again", async (t) => {
  const bridge = await beginWith(t, USDT, "100");
  const tables = [
    "transactions",
    "withdrawals",
    "blocks",
    "holdings",
    "events",
  ];
  await bridge.withdraw(USDT, OUTSIDE, "10");
  for (const table of tables)
    await db.rows(
      `CREATE TABLE evm_bridge.kept_${table} AS TABLE evm_bridge.${table}`,
    );
  await bridge.settle();
  const { cursor } = await bridge.read("/v1/balances");

  await db.rows("ALTER TABLE evm_bridge.holdings ALTER coins DROP EXPRESSION");
  for (const table of tables) await db.rows(`DELETE FROM evm_bridge.${table}`);
  for (const table of tables.toReversed())
    await db.rows(
      `INSERT INTO evm_bridge.${table} OVERRIDING SYSTEM VALUE TABLE evm_bridge.kept_${table}`,
    );
  await bridge.settle();

  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
  assert.match(await bridge.failing(), /Halted/);
  assert.deepEqual(
    await bridge.read(`/v1/events?after=${cursor}`),
    await bridge.read("/v1/events"),
  );
});

test("two copies pay a burst once each, with no gap in the nonces", async (t) => {
  const copies = [await beginWith(t, ETH, "100"), await open(t)];
  const each = (act) => Promise.all(copies.map(act));

  for (let id = 1; id <= 20; id += 1)
    await each((copy) =>
      copy
        .withdraw(ETH, OUTSIDE, "1", { id })
        .then(() => id % 5 || copy.catchUp()),
    );
  await each((copy) => copy.settle());
  await copies[1].settle();

  assert.equal(await chain.balanceOf(ETH, OUTSIDE), "20");
  assert.equal(await chain.countSentBy(chain.wallet), 20);
  assert.deepEqual(await copies[0].statuses(), Array(20).fill("completed"));
});

test("a copy that loses its lock while it signs can store and send nothing", async (t) => {
  const [stalled, other] = [await beginWith(t, ETH, "5"), await open(t)];
  const sent = watchSending();

  relay.on("eth_signTransaction", async (params, forward) => {
    relay.on("eth_signTransaction");
    await db.rows(
      `SELECT pg_terminate_backend(pid, 60000) FROM pg_locks JOIN pg_database ON oid = database
       WHERE locktype = 'advisory' AND datname = current_database()`,
    );
    await other.settle();
    return forward();
  });
  await stalled.withdraw(ETH, OUTSIDE, "1");
  await assert.rejects(stalled.catchUp());
  await stalled.settle();

  assert.deepEqual(
    sent.map((raw) => parseTransaction(raw).value),
    [parseEther("1")],
  );
  assert.deepEqual(await stalled.statuses(), ["completed"]);
});
