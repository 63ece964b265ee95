import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeEach, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import {
  IDENTITY,
  mailedCode,
  newEmail,
  PASSWORD,
  runAdmin,
} from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  assertHas,
  fund,
  listSolMarkets,
  orderOf,
  PERP,
  place,
  setIndex,
  SPOT,
} from "../support/trading.js";
import {
  ADDRESSES,
  balanceOf,
  createHolder,
  createWithdrawer,
  depositAddress,
  listed,
  openExchange,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "../wallet/support.js";

const LEVERAGED = { mode: "perp", leverage: 2 };

const exchange = await openExchange();
const { operator, api } = exchange;
await listSolMarkets(exchange);

const setRules = (rules) => operator.patch("/admin/compliance", rules);
const moveTo = (user, country) =>
  operator.put(`/admin/users/${user.id}/country`, {
    country,
    reason: "Passport",
  });
const refusedOrder = (user, ...terms) =>
  user.refused.post("/orders", orderOf(user, ...terms));

async function sendCoins(address, amount) {
  exchange.custodian.deposit({ ...address, amount });
  await syncCustody(exchange);
}

const dealer = await exchange.createUser();
await moveTo(dealer, "CH");
await fund(exchange, dealer, { USDT: "100000", SOL: "100" });

async function openLong(user) {
  await setIndex(exchange, { SOL: "100" });
  await place(dealer, "sell", "2", "100", LEVERAGED);
  await place(user, "buy", "2", "100", LEVERAGED);

  return (await user.get(`/positions?subaccountId=${user.subaccountId}`))
    .items[0];
}

async function closeLong(user, { id }) {
  await setIndex(exchange, { SOL: "100" });
  await place(dealer, "buy", "2", "100", LEVERAGED);
  await place(user, "sell", "1", "100", { ...LEVERAGED, reduceOnly: true });
  await user.post(`/positions/${id}/close`);

  assertHas(await user.get(`/positions/${id}`), { status: "closed" });
}

beforeEach(() =>
  setRules({
    blockedCountries: [],
    identityBeforeDeposits: false,
    identityBeforeLeverage: false,
  }),
);

test("nobody signs up from a blocked country, even if they had begun", async () => {
  const form = { email: newEmail(), password: PASSWORD, country: "KP" };
  await api.post("/auth/signup", form);
  const code = await mailedCode(exchange, form.email);
  assertHas(await setRules({ blockedCountries: [" kp", "IR", "KP"] }), {
    blockedCountries: ["IR", "KP"],
  });

  const refusal = { code: "country_blocked", field: "country" };
  assertHas(await api.refused.post("/auth/signup", form), refusal);
  assertHas(
    await api.refused.post("/auth/verify-email", { ...form, code }),
    refusal,
  );
});

test("a user in a newly blocked country can close positions, and do nothing else", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "1000", TARE: "500" });
  const { subaccountId } = ana;
  const key = {
    ...(await exchange.createApiKey(ana, { grant: ["quote", "index"] })),
    subaccountId,
  };
  const address = await depositAddress(ana, "SOL");
  const position = await openLong(ana);
  const spare = await ana.post("/subaccounts", { name: "Spare" });
  await ana.post("/stake", { amount: "10" });
  const stop = await place(ana, "buy", "1", null, {
    type: "stop",
    triggerPrice: "104",
  });
  const resting = await place(ana, "buy", "1", "97");
  const waiting = await withdraw(ana, "50", { asset: "TARE" });

  await setRules({ blockedCountries: ["PT"] });
  await setRules({ blockedCountries: ["PT", "KP"] });
  await exchange.restart();
  assertHas(await ana.get("/me"), { countryBlocked: true });
  for (const { id } of [resting, stop])
    assertHas(await ana.get(`/orders/${id}`), {
      status: "cancelled",
      reasonCode: "country_blocked",
    });
  assert.equal(
    (await ana.get("/notices?kind=country_blocked")).items.length,
    1,
  );

  const { ask, socket } = await connectSocket(exchange, key);
  const refusals = [
    await refusedOrder(ana, "buy", "1", "97"),
    await refusedOrder(key, "buy", "1", "97", LEVERAGED),
    await ana.refused.post(`/positions/${position.id}/reverse`),
    await ana.refused.post("/conversions", {
      subaccountId,
      from: "USDT",
      to: "SOL",
      amount: "20",
      minReceive: "0.1",
    }),
    await ana.refused.post("/stake", { amount: "10" }),
    await ana.refused.post("/unstake", { amount: "10" }),
    await ana.refused.post(`/positions/${position.id}/margin`, {
      amount: "-1",
    }),
    await ana.refused.post("/transfers", {
      fromSubaccountId: subaccountId,
      toSubaccountId: spare.id,
      asset: "USDT",
      amount: "1",
    }),
    await ana.refused.post("/withdrawals", withdrawalOf(ana, "20")),
    await key.refused.post("/deposit-addresses", address),
    await ask("quote", {
      symbol: SPOT,
      ttlMs: 1000,
      bids: [["99", "1"]],
      asks: [],
    }),
    await ask("index", { prices: { SOL: "100" } }),
  ];
  socket.close();
  assert.deepEqual(
    refusals.map(({ code }) => code),
    refusals.map(() => "country_blocked"),
  );
  await closeLong(ana, position);

  await ana.post("/recurring-buys", {
    subaccountId,
    asset: "SOL",
    amount: "20",
    frequency: "daily",
  });
  exchange.clock.advance(DAY_MS);
  await setIndex(exchange, { SOL: "100" });
  await exchange.context.jobs.runNow("recurring-buys");
  const [skipped] = (await ana.get("/notices?kind=recurring_buy_skipped"))
    .items;
  assertHas(skipped.params, { reasonCode: "country_blocked" });

  await operator.post(`/admin/withdrawals/${waiting.id}/release`);
  await sendCoins(address, "3");
  assertHas(await ana.get(`/withdrawals/${waiting.id}`), { status: "pending" });
  assert.deepEqual(
    await listed(ana, "/deposits?asset=SOL", "status", "heldFor"),
    [["pending", "country_blocked"]],
  );
  assert.deepEqual(await balanceOf(ana, "SOL"), ["0", "0"]);

  await moveTo(ana, "ES");
  await syncCustody(exchange);
  assert.deepEqual(await balanceOf(ana, "SOL"), ["3", "0"]);
  assertHas(await ana.get(`/withdrawals/${waiting.id}`), {
    status: "completed",
  });
});

for (const [name, changes, terms] of [
  ["country_blocked", { blockedCountries: ["PT"] }, {}],
  ["kyc_required", { identityBeforeLeverage: true }, LEVERAGED],
]) {
  test(`an order that is met before its owner's review ends with ${name}`, async (t) => {
    const ana = await createHolder(exchange, { USDT: "1000" });
    const taker = await createHolder(
      exchange,
      { USDT: "1000", SOL: "1" },
      { kyc: true },
    );
    await moveTo(taker, "CH");
    await setIndex(exchange, { SOL: "100" });
    const { id } = await place(ana, "buy", "1", "99", terms);

    const { engine } = exchange.context;
    const { submit } = engine;
    t.mock.method(engine, "submit", (command, options) =>
      command.type === "setStanding" ? null : submit(command, options),
    );
    await setRules(changes);

    assertHas(
      await place(taker, "sell", "1", "99", { ...terms, timeInForce: "ioc" }),
      { filledQty: "0" },
    );
    assertHas(await ana.get(`/orders/${id}`), {
      status: "cancelled",
      reasonCode: name,
    });
  });
}

test("a withdrawal that an outage kept from the custodian is not sent while its owner is barred", async (t) => {
  const { clock, custodian } = exchange;
  t.mock.method(exchange.context.log, "warn", () => {});
  const ana = await createWithdrawer(exchange, { USDT: "1000" });
  const act = (action) => () =>
    operator.post(`/admin/users/${ana.id}/${action}`);
  const block = (blockedCountries) => () => setRules({ blockedCountries });

  async function statusAfterRetry({ id }) {
    clock.advance(MINUTE_MS);
    await syncCustody(exchange);
    return (await operator.get(`/admin/withdrawals/${id}`)).status;
  }

  for (const [bar, lift] of [
    [block(["PT"]), block([])],
    [act("freeze"), act("unfreeze")],
    [act("lock"), act("unlock")],
  ]) {
    custodian.intercept((request, response, next) =>
      request.method === "PUT" ? response.sendStatus(503) : next(),
    );
    const withdrawal = await withdraw(ana, "20");
    assert.equal(await statusAfterRetry(withdrawal), "processing");

    await bar();
    custodian.intercept();
    assert.equal(await statusAfterRetry(withdrawal), "processing");

    await lift();
    assert.equal(await statusAfterRetry(withdrawal), "completed");
  }
});

test("a deposit waits for its owner's identity, and goes to nobody else", async () => {
  const ana = await exchange.createUser();
  const address = await depositAddress(ana, "USDT");
  await setRules({ identityBeforeDeposits: true });
  await sendCoins(address, "40");

  assertHas(await ana.get("/me"), { identityNeededFor: ["deposits"] });
  assertHas(await ana.refused.post("/deposit-addresses", address), {
    code: "kyc_required",
  });
  assertHas(await ana.refused.delete("/me", { password: PASSWORD }), {
    code: "deposit_confirming",
  });
  assert.deepEqual(
    await listed(operator, "/admin/deposits", "reason", "email"),
    [["identity_needed", ana.email]],
  );

  const deposit = await exchange.db.row(
    "SELECT * FROM deposits WHERE status = 'held'",
  );
  for (const { subaccountId } of [ana, dealer]) {
    await assert.rejects(
      exchange.context.engine.submit({
        type: "resolveDeposit",
        deposit,
        accountId: Number(subaccountId),
      }),
      { code: "deposit_barred" },
    );
  }

  await ana.post("/kyc", IDENTITY);
  await operator.post(`/admin/kyc/${ana.id}/approve`);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["40", "0"]);

  await operator.post(`/admin/kyc/${ana.id}/revoke`, { reason: "Forged" });
  await sendCoins(address, "5");
  assert.deepEqual(await balanceOf(ana, "USDT"), ["40", "0"]);
  await setRules({ identityBeforeDeposits: false });
  assert.deepEqual(await balanceOf(ana, "USDT"), ["45", "0"]);
});

test("a revoked identity ends leverage and holds withdrawals, and leaves spot and closing", async () => {
  await operator.post(
    `/admin/kyc/${(await dealer.post("/kyc", IDENTITY)).id}/approve`,
  );
  await setRules({ identityBeforeLeverage: true });
  const ana = await createWithdrawer(exchange, { USDT: "1000", TARE: "500" });
  const position = await openLong(ana);
  await place(ana, "buy", "1", "98", LEVERAGED);
  const spot = await place(ana, "buy", "1", "96");
  const waiting = await withdraw(ana, "50", { asset: "TARE" });

  await operator.post(`/admin/kyc/${ana.id}/revoke`, { reason: "Forged" });
  assertHas(await ana.get("/me"), {
    kycStatus: "rejected",
    kycRejectionReason: "Forged",
    identityNeededFor: ["leverage"],
  });
  assert.deepEqual(
    await listed(operator, `/admin/users/${ana.id}/orders`, "id"),
    [[spot.id]],
  );
  for (const mode of ["perp", "margin"])
    assertHas(
      await refusedOrder(ana, "buy", "1", "98", { mode, leverage: 2 }),
      { code: "kyc_required" },
    );
  await closeLong(ana, position);

  await operator.post(`/admin/withdrawals/${waiting.id}/release`);
  await syncCustody(exchange);
  assertHas(await ana.get(`/withdrawals/${waiting.id}`), { status: "pending" });
});

test("an unverified provider goes on quoting when leverage needs an identity", async (t) => {
  const provider = await createHolder(
    exchange,
    { USDT: "1000" },
    { twoFactor: true },
  );
  const key = await exchange.createApiKey(provider, { grant: ["quote"] });
  const { ask, socket } = await connectSocket(exchange, key);
  t.after(() => socket.close());
  await setRules({ identityBeforeLeverage: true });
  await setIndex(exchange, { SOL: "100" });

  const quote = { symbol: PERP, ttlMs: 1000, bids: [["98", "1"]], asks: [] };
  assertHas(await ask("quote", quote), { ok: true });

  await operator.patch(`/admin/providers/${provider.email}`, { name: "Acme" });
  const [first] = (await operator.get("/admin/providers")).items;
  assert.deepEqual([first.name, first.keys[0].id], ["Acme", key.id]);
});

test("a blocked address is refused when asked for, and again before it is sent", async () => {
  const ana = await createWithdrawer(exchange, { TARE: "500" });
  const waiting = await withdraw(ana, "50", { asset: "TARE" });
  const route = "/admin/blocked-addresses";
  const saved = `\ufeff地址\r\n地址${ADDRESSES.ethereum.toUpperCase()}\r\n`;
  const file = Buffer.from(saved, "utf16le").toString("base64");

  assertHas(await operator.post(route, { file, dryRun: true }), {
    added: 1,
    linesWithout: 1,
  });
  assertHas(await operator.post(route, { file, label: "SDN" }), { added: 1 });
  assertHas(await operator.post(route, { text: ADDRESSES.ethereum }), {
    added: 0,
    known: 1,
  });
  assert.deepEqual(await listed(operator, `${route}?q=0x5AAe`, "label"), [
    ["SDN"],
  ]);
  assertHas(await operator.refused.post(route, { text: "address" }), {
    code: "no_addresses",
  });

  await syncCustody(exchange);
  assertHas(await ana.get(`/withdrawals/${waiting.id}`), {
    status: "failed",
    reasonCode: "address_blocked",
  });
  assert.deepEqual(await balanceOf(ana, "TARE"), ["500", "0"]);
  assertHas(
    await ana.refused.post(
      "/withdrawals",
      withdrawalOf(ana, "50", { asset: "TARE" }),
    ),
    { code: "address_blocked", field: "address" },
  );
  assert.ok(
    (await listed(operator, "/admin/alerts", "subject"))
      .flat()
      .includes(`User ${ana.id} tried to withdraw to a blocked address`),
  );

  await operator.delete(`${route}/${ADDRESSES.ethereum}`);
  await withdraw(ana, "50", { asset: "TARE" });
});

test("a preview counts a country's users up to a limit", async () => {
  await exchange.db.query(
    `INSERT INTO users (id, email, password_hash, country, referral_code, created_at)
     SELECT gen_random_uuid(), n || '@example.com', '', CASE WHEN n > 2 THEN 'BR' ELSE 'CU' END, n, 'epoch'
     FROM generate_series(1, 10003) AS n`,
  );
  const { items } = await operator.post("/admin/compliance/preview", {
    blockedCountries: ["cu", "BR"],
  });

  assert.deepEqual(items, [
    { country: "BR", name: "Brazil", users: 10_000, hasMore: true },
    { country: "CU", name: "Cuba", users: 2, hasMore: false },
  ]);
});

test("tare admin sets the rules and imports a list", async () => {
  const file = join(temporaryFolder("list"), "list.csv");
  await writeFile(file, `address\r\n"${ADDRESSES.solana}"\r\n`);

  const [imported] = await Promise.all([
    runAdmin(exchange, "blocked-addresses", "import", file),
    runAdmin(exchange, "compliance", "countries", "kp,", "IR"),
    runAdmin(exchange, "compliance", "identity", "leverage", "on"),
  ]);

  assert.match(imported.stdout, /added +│ 1 /);
  assert.deepEqual(await operator.get("/admin/compliance"), {
    blockedCountries: ["IR", "KP"],
    identityBeforeDeposits: false,
    identityBeforeLeverage: true,
  });
});
