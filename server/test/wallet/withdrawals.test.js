import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { PASSWORD } from "../support/index.js";
import {
  ADDRESSES,
  balanceOf,
  createHolder,
  createWithdrawer,
  listed,
  openExchange,
  race,
  syncCustody,
  times,
  withdraw,
  withdrawalOf,
} from "./support.js";

const exchange = await openExchange();

test("the amount arrives, and the fee comes on top", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const { id, status, fee, free } = await withdraw(ana, "60");
  assert.deepEqual([status, fee, free], ["pending", "1", false]);
  await syncCustody(exchange);

  const sent = exchange.custodian.withdrawals().at(-1);
  const shown = await ana.get(`/withdrawals/${id}`);
  assert.deepEqual([sent.amount, sent.address], ["60", ADDRESSES.tron]);
  assert.deepEqual([shown.status, shown.txHash], ["completed", sent.txHash]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["39", "0"]);
  assert.deepEqual(await listed(ana, "/ledger", "cause", "amount"), [
    ["withdrawal_fee", "-1"],
    ["withdrawal", "-60"],
    ["deposit", "100"],
  ]);
  assert.deepEqual(
    await listed(ana, "/withdrawal-addresses?network=tron", "address"),
    [[ADDRESSES.tron]],
  );
  assert.equal(
    (await exchange.mailTo(ana.email))[0].subject,
    "Your withdrawal of 60 USDT was sent",
  );

  const stranger = await exchange.createUser();
  assert.equal((await stranger.refused.get(`/withdrawals/${id}`)).status, 404);
});

test("a withdrawal needs an approved identity, 2FA, its code and a session", async () => {
  const codeFor = async (user, twoFactorCode, client = user) =>
    (
      await client.refused.post(
        "/withdrawals",
        withdrawalOf(user, "20", { twoFactorCode }),
      )
    ).code;
  const ana = await createWithdrawer(exchange, { USDT: "100" });

  assert.equal(
    await codeFor(
      await createHolder(exchange, {}, { twoFactor: true }),
      "123456",
    ),
    "kyc_required",
  );
  assert.equal(
    await codeFor(await createHolder(exchange, {}, { kyc: true }), "123456"),
    "two_factor_required",
  );
  assert.equal(await codeFor(ana, ""), "two_factor_required");
  assert.equal(await codeFor(ana, "AAAAA-AAAAA"), "two_factor_invalid");
  assert.equal(
    await codeFor(ana, ana.currentCode(), await exchange.createApiKey(ana)),
    "forbidden",
  );
  assert.deepEqual(await balanceOf(ana, "USDT"), ["100", "0"]);
});

test("a password change holds withdrawals for exactly 24 hours", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  await ana.post("/auth/password/change", {
    currentPassword: PASSWORD,
    newPassword: "another horse 43",
    twoFactorCode: ana.currentCode(),
  });

  exchange.clock.advance(DAY_MS - 1);
  assert.equal(
    (await ana.refused.post("/withdrawals", withdrawalOf(ana, "20"))).code,
    "withdrawals_held",
  );

  exchange.clock.advance(1);
  assert.equal((await withdraw(ana, "20")).status, "pending");
});

test("a refused request holds nothing, and spends neither the code nor the free withdrawal", async () => {
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100", XRP: "100" },
    { staked: "1800" },
  );
  const twoFactorCode = ana.currentCode();
  const refusals = [
    [
      "invalid_address",
      "address",
      "20",
      {
        network: "ethereum",
        address: "0x5aAeb6503F3E94C9b9A09f33669435E7Ef1BeAed",
      },
    ],
    ["invalid_address", "address", "20", { address: ADDRESSES.ethereum }],
    ["invalid_memo", "memo", "20", { asset: "XRP" }],
    ["invalid_memo", "memo", "20", { asset: "XRP", memo: "4294967296" }],
    ["unknown_network", "network", "20", { network: "bitcoin" }],
    ["below_min_withdrawal", "amount", "9.999999"],
    ["too_precise", "amount", "10.0000001"],
    ["insufficient_funds", "amount", "100.000001"],
    ["invalid_request", "amount", "2e1"],
  ];

  for (const [code, field, amount, changes] of refusals) {
    const refusal = await ana.refused.post(
      "/withdrawals",
      withdrawalOf(ana, amount, { twoFactorCode, ...changes }),
    );
    assert.deepEqual([refusal.code, refusal.field], [code, field]);
  }

  assert.deepEqual(await balanceOf(ana, "USDT"), ["100", "0"]);
  assert.equal((await withdraw(ana, "10", { twoFactorCode })).free, true);
});

test("a fee above the one that the user saw is refused", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const twoFactorCode = ana.currentCode();
  const refusal = await ana.refused.post(
    "/withdrawals",
    withdrawalOf(ana, "20", { twoFactorCode, maxFee: "0.99999999" }),
  );

  assert.equal(refusal.code, "fee_changed");
  assert.equal(
    (await withdraw(ana, "20", { twoFactorCode, maxFee: "1" })).fee,
    "1",
  );
});

test("a destination is stored in its canonical form, and XRP takes a tag or an explicit none", async () => {
  const ana = await createWithdrawer(exchange, { BTC: "1", XRP: "100" });
  const shouted = await withdraw(ana, "0.01", {
    asset: "BTC",
    address: ` ${ADDRESSES.bitcoin.toUpperCase()} `,
  });

  assert.equal(shouted.address, ADDRESSES.bitcoin);
  assert.equal(
    (await withdraw(ana, "5", { asset: "XRP", memo: "0" })).memo,
    "0",
  );
  assert.equal(
    (await withdraw(ana, "5", { asset: "XRP", memo: null })).memo,
    null,
  );
});

test("a retry gets the same withdrawal, after a restart, with a stale code and at a new fee", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "23" });
  const body = withdrawalOf(ana, "20", {
    network: "ethereum",
    twoFactorCode: ana.currentCode(),
  });
  const options = { idempotencyKey: "once" };
  const { id } = await ana.post("/withdrawals", body, options);

  await exchange.operator.patch("/admin/assets/USDT/networks/ethereum", {
    withdrawalFee: "4",
  });
  await exchange.restart();
  exchange.clock.advance(DAY_MS / 2);

  assert.equal((await ana.post("/withdrawals", body, options)).id, id);
  assert.equal(
    (await ana.refused.post("/withdrawals", { ...body, amount: "21" }, options))
      .status,
    409,
  );
  assert.deepEqual(await listed(ana, "/withdrawals", "id", "fee"), [[id, "3"]]);
});

test("20 parallel tries of one request for the whole balance all get the one withdrawal", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const body = withdrawalOf(ana, "99", { twoFactorCode: ana.currentCode() });

  assert.deepEqual(
    await race(
      ana,
      "/withdrawals",
      times(20, () => body),
      { idempotencyKey: "all" },
    ),
    { 200: 20 },
  );
  assert.deepEqual(await listed(ana, "/withdrawals", "amount"), [["99"]]);
});

test("of 20 parallel withdrawals with one code, one wins", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "1000" });
  const body = withdrawalOf(ana, "10", { twoFactorCode: ana.currentCode() });

  assert.equal(
    (
      await race(
        ana,
        "/withdrawals",
        times(20, () => body),
      )
    )[200],
    1,
  );
  await syncCustody(exchange);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["989", "0"]);
});

test("of two parallel withdrawals of 60 from 100, one is accepted", async () => {
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100" },
    { staked: "1800" },
  );

  assert.deepEqual(
    await race(
      ana,
      "/withdrawals",
      times(2, () => withdrawalOf(ana, "60")),
    ),
    { 200: 1, "422 insufficient_funds": 1 },
  );
  await syncCustody(exchange);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["40", "0"]);
});

test("of two parallel withdrawals at tier 1, exactly one is free", async () => {
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100" },
    { staked: "1800" },
  );
  await Promise.all(times(2, () => withdraw(ana, "20")));
  await syncCustody(exchange);

  assert.deepEqual(await listed(ana, "/withdrawals", "free", "fee"), [
    [false, "1"],
    [true, "0"],
  ]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["59", "0"]);
});

test("the free allowance starts again at 00:00:00 UTC", async () => {
  exchange.clock.moveTo("2027-01-10T23:59:59Z");
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100" },
    { staked: "1800" },
  );
  const isFree = async () => (await withdraw(ana, "10")).free;
  assert.deepEqual([await isFree(), await isFree()], [true, false]);

  exchange.clock.moveTo("2027-01-11T00:00:00Z");
  assert.equal((await ana.get("/stake")).freeWithdrawalsLeft, 1);
  assert.deepEqual([await isFree(), await isFree()], [true, false]);
});

test("amounts, ids, days and limits may be written in any script's digits", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const subaccountId = ana.subaccountId.replace(
    /\d/g,
    (digit) => "۰۱۲۳۴۵۶۷۸۹"[digit],
  );
  await withdraw(ana, "٢٠.５", { subaccountId });

  assert.deepEqual(await listed(ana, "/withdrawals?limit=१", "amount"), [
    ["20.5"],
  ]);
  assert.match(await ana.get("/ledger/export?from=٢٠٢٧-٠١-٠١"), /deposit/);
});

test("a requested withdrawal is mailed with its tag, whatever the user's settings", async () => {
  const ana = await createWithdrawer(exchange, { XRP: "100" });
  await ana.patch("/me", { notifications: { funds: { mail: false } } });
  const { id } = await withdraw(ana, "5", { asset: "XRP", memo: "0" });
  await exchange.runDueWork();

  const { text } = (await exchange.mailTo(ana.email)).find(
    ({ subject }) => subject === "A withdrawal of 5 XRP was requested",
  );
  const [[kind, params]] = await listed(ana, "/notices", "kind", "params");
  assert.match(text, /XRP Ledger[^]*Destination tag: 0/);
  assert.deepEqual([kind, params.id], ["withdrawal_requested", id]);
});
