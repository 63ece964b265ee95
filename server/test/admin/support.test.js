import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS, parseUnits, utcDay } from "@tare/rules";
import { IDENTITY, PASSWORD, PHOTO, runAdmin } from "../support/index.js";
import {
  assertHas,
  fund,
  listSolMarkets,
  PERP,
  place,
  setIndex,
  SPOT,
} from "../support/trading.js";
import {
  ADDRESSES,
  createWithdrawer,
  depositAddress,
  listed,
  openExchange,
  syncCustody,
  withdraw,
} from "../wallet/support.js";

const exchange = await openExchange();
const { operator, context, clock, db } = exchange;
await listSolMarkets(exchange);

const ana = await createWithdrawer(
  exchange,
  { USDT: "5000", TARE: "500" },
  { email: "ana_b@example.com" },
);
const ben = await exchange.createUser({ email: "anaxb@example.com" });
for (const owner of [ben, "lending"])
  await fund(exchange, owner, { USDT: "5000", SOL: "100" });

const photoWith = (text) =>
  Buffer.concat([Buffer.from(PHOTO, "base64"), Buffer.from(text)]).toString(
    "base64",
  );

async function applicant(
  legalName,
  { front = legalName, dateOfBirth = "1980-02-03" } = {},
) {
  const user = await exchange.createUser();
  const photos = { front: photoWith(front), selfie: photoWith(user.id) };
  await user.post("/kyc", { ...IDENTITY, legalName, dateOfBirth, photos });

  return user;
}

const find = (text) =>
  listed(
    operator,
    `/admin/users?q=${encodeURIComponent(text)}`,
    "id",
    "matched",
  );

test("figures add each fill up once, by day and market", async () => {
  await setIndex(exchange, { SOL: "100" });
  for (const terms of [{}, {}, { mode: "perp", leverage: 2 }]) {
    await place(ben, "sell", "10", "100", terms);
    await place(ana, "buy", "10", "100", terms);
    await context.jobs.runNow("day-figures");
  }
  await withdraw(ana, "20");
  await syncCustody(exchange);
  await context.jobs.runNow("day-figures");

  const { items } = await operator.get("/admin/figures");
  assert.equal(items.length, 30);
  assertHas(items[0], { volume: "0", traders: 0, users: 0 });
  assert.deepEqual(items.at(-1), {
    date: utcDay(clock.now()),
    volume: "3000",
    trades: 3,
    tradingFees: "2.4",
    interest: "0",
    rebates: "0",
    withdrawalFees: "1",
    revenue: "3.4",
    traders: 2,
    signUps: 2,
    users: 2,
  });
  assertHas(
    (await operator.get(`/admin/figures?symbol=${PERP}`)).items.at(-1),
    { volume: "1000", revenue: "0.8", traders: 2, users: null },
  );
  assert.deepEqual(
    await listed(
      operator,
      "/admin/figures/markets",
      "symbol",
      "volume",
      "revenue",
    ),
    [
      [SPOT, "2000", "1.6"],
      [PERP, "1000", "0.8"],
    ],
  );

  const tomorrow = utcDay(clock.now() + DAY_MS);
  assert.deepEqual(
    await listed(
      operator,
      `/admin/figures?from=${tomorrow}&to=${tomorrow}`,
      "users",
    ),
    [[2]],
  );
});

test("a rebate shows with whom it was earned", async () => {
  const { id } = await db.row(
    "INSERT INTO rewards (user_id, kind, date, asset, amount, status) VALUES ($1, 'trade_rebate', $2, 'TARE', 1, 'refused') RETURNING id",
    [ana.id, utcDay(clock.now())],
  );

  assert.deepEqual(
    await listed(
      operator,
      `/admin/rebates/${id}/counterparties`,
      "email",
      "trades",
      "boughtUsd",
      "soldUsd",
      "sharesIdentity",
    ),
    [[ben.email, 2, "2000", "0", false]],
  );
});

test("an operator sees what the customer sees", async () => {
  await place(ana, "buy", "1", "97");
  const own = `?subaccountId=${ana.subaccountId}`;
  const queries = {
    balances: "",
    ledger: "",
    deposits: "",
    withdrawals: "",
    notices: "",
    "security-log": "",
    orders: own,
    positions: own,
    fills: own,
  };

  for (const [view, query] of Object.entries(queries)) {
    const seen = await operator.get(`/admin/users/${ana.email}/${view}`);
    assert.notEqual(seen.items.length, 0);
    assert.deepEqual(seen, await ana.get(`/${view}${query}`));
  }
  assert.deepEqual(
    await listed(operator, `/admin/users/${ana.id}/sessions`, "current"),
    [[false]],
  );
  assertHas(await operator.refused.get(`/admin/users/${ben.id}/orders${own}`), {
    status: 404,
  });
});

test("with no subaccount named, an operator sees what is open in all of them", async () => {
  const { id: subaccountId } = await ben.post("/subaccounts", { name: "Bot" });
  await ben.post("/transfers", {
    fromSubaccountId: ben.subaccountId,
    toSubaccountId: subaccountId,
    asset: "USDT",
    amount: "100",
  });
  const { id } = await place(ben, "buy", "1", "96", { subaccountId });

  for (const query of ["", "?state=open"])
    assert.deepEqual(
      await listed(operator, `/admin/users/${ben.id}/orders${query}`, "id"),
      [[id]],
    );
});

test("one search finds a user by whatever is pasted", async () => {
  const named = await applicant("Łukasz José O’Brien-Müller");
  const { address } = await depositAddress(ana, "TARE");
  const [{ txHash, id: depositId }] = (await ana.get("/deposits")).items;
  const [order] = (await operator.get(`/admin/users/${ana.id}/orders`)).items;

  const cases = [
    [
      ana,
      "email",
      " ANA_B@Example.com\u00a0",
      "Ana <ana_b@example.com>,",
      "mailto:ana_b@example.com",
      "ana_",
    ],
    [
      ana,
      "id",
      ana.id.toUpperCase(),
      `User ${ana.id} tried`,
      ana.id.replaceAll("-", ""),
      `${ana.id.slice(0, 8)}…${ana.id.slice(-4)}`,
    ],
    [ana, "subaccount", ana.subaccountId],
    [ana, "order", `#${order.id}`],
    [ana, "deposit", depositId],
    [ana, "referral_code", ana.referralCode.toLowerCase()],
    [
      ana,
      "deposit_address",
      address.toUpperCase(),
      address.replace(/.{4}/g, "$& "),
      `ethereum:${address}@1`,
    ],
    [ana, "withdrawal_address", `\u200b${ADDRESSES.tron}.`],
    [
      ana,
      "transaction",
      txHash.toUpperCase(),
      `https://explorer.example/tx/${txHash}#logs`,
    ],
    [
      named,
      "name",
      "lukasz",
      "MÜLLER, Jose\u0301",
      "Lukasz Jose O'Brien Muller",
    ],
  ];
  for (const [user, matched, ...texts] of cases) {
    for (const text of texts)
      assert.deepEqual([text, await find(text)], [text, [[user.id, matched]]]);
  }
  for (const text of ["%", "%@example.com", "\\", "Lukasz Nobody Muller", "'"])
    assert.deepEqual(await find(text), []);

  const first = await operator.get("/admin/users?limit=2");
  const second = await operator.get(`/admin/users?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id).sort(),
    [ana.id, ben.id, named.id].sort(),
  );
});

test("a withdrawal under review shows its user's history, and counts in the overview", async () => {
  const { id } = await withdraw(ana, "50", { asset: "TARE" });
  assert.deepEqual(
    await listed(
      operator,
      "/admin/withdrawals?underReview=true",
      "id",
      "userId",
    ),
    [[id, ana.id]],
  );
  assertHas((await operator.get(`/admin/withdrawals/${id}`)).history, {
    sentHereBefore: 0,
    otherSenders: [],
    totals: [
      { asset: "TARE", deposited: "500", withdrawn: "0" },
      { asset: "USDT", deposited: "5000", withdrawn: "20" },
    ],
  });

  const { queues, health, checklist } = await operator.get("/admin/overview");
  assertHas(queues, { identity: 1, withdrawals: 1, deposits: 0, rebates: 0 });
  assert.deepEqual(health.failing, []);
  assert.deepEqual(
    checklist.filter(({ done }) => done).map(({ step }) => step),
    ["assets", "markets", "lending"],
  );
});

test("the same person or photo on two accounts is flagged, also in documents that were stored unmarked", async () => {
  const first = await applicant("Inês Maria Sá", { front: "shared" });
  const namesake = await applicant("SA INES");
  const copier = await applicant("Rui Lopes", { front: "shared" });
  await applicant("Inês Maria Sá", { dateOfBirth: "1981-02-03" });

  const flags = async () => {
    const { duplicates, allCompared } = await operator.get(
      `/admin/kyc/${first.id}`,
    );
    return [
      allCompared,
      Object.fromEntries(
        duplicates.map((other) => [
          other.userId,
          [other.samePerson, other.samePhoto],
        ]),
      ),
    ];
  };
  const expected = [
    true,
    { [namesake.id]: [true, false], [copier.id]: [false, true] },
  ];
  assert.deepEqual(await flags(), expected);
  assert.deepEqual(
    (await listed(operator, "/admin/kyc", "samePerson", "samePhoto")).slice(-4),
    [
      [true, true],
      [true, false],
      [false, true],
      [false, false],
    ],
  );

  await db.query(
    "DELETE FROM identity_marks; UPDATE marking_progress SET key_mark = NULL, below_id = 100",
  );
  assert.deepEqual(await flags(), [false, {}]);
  await context.jobs.runNow("mark-identities");
  assert.deepEqual(await flags(), expected);
});

test("documents that were replaced are not decided unseen", async () => {
  const user = await applicant("Eva Nagy");
  const { id: submissionId } = await operator.post(
    `/admin/kyc/${user.id}/reject`,
    { reason: "Blurred" },
  );
  await user.post("/kyc", IDENTITY);

  assertHas(
    await operator.refused.post(`/admin/kyc/${user.id}/approve`, {
      submissionId,
    }),
    { code: "kyc_replaced" },
  );
  assertHas(
    await operator.refused.post(`/admin/kyc/${user.id}/revoke`, {
      reason: "No",
    }),
    { code: "kyc_not_approved" },
  );
});

test("cancelling spares a position's stop, and a freeze keeps its reason among the notes", async () => {
  const user = `/admin/users/${ana.id}`;
  await setIndex(exchange, { SOL: "100" });
  const [position] = (await operator.get(`${user}/positions`)).items;
  await ana.post(`/positions/${position.id}/stops`, {
    type: "stop",
    triggerPrice: "90",
  });

  const { items } = await operator.post(`${user}/cancel-orders`);
  assert.deepEqual(
    items.map(({ price }) => price),
    ["97"],
  );
  assert.deepEqual(await listed(operator, `${user}/orders`, "triggerPrice"), [
    ["90"],
  ]);
  assert.deepEqual(await listed(ana, "/notices?limit=1", "title"), [
    ["Our team cancelled an order of yours"],
  ]);

  const text = "Rang \u001b[2J\u009b2J\u202eus";
  await operator.post(`${user}/notes`, { text });
  assertHas(await operator.post(`${user}/freeze`, { reason: "Chargeback" }), {
    frozen: true,
    freezeReason: "Chargeback",
  });
  assert.doesNotMatch(
    JSON.stringify([await ana.get("/me"), await ana.get("/notices")]),
    /Chargeback/,
  );

  const [table, json] = await Promise.all(
    [[], ["--json"]].map((options) =>
      runAdmin(exchange, "users", "notes", ana.email, ...options),
    ),
  );
  assert.match(table.stdout, /Rang {2}\[2J 2J us/);
  assert.match(json.stdout, /^[ -~\n]+$/);
  assert.deepEqual(
    JSON.parse(json.stdout).items.map((note) => [note.kind, note.text]),
    [
      ["freeze", "Chargeback"],
      ["note", text],
    ],
  );
});

test("a closed account's records can still be seen", async () => {
  const user = await exchange.createUser();
  await user.delete("/me", { password: PASSWORD });

  for (const view of "balances orders positions fills ledger deposits withdrawals sessions".split(
    " ",
  ))
    assert.deepEqual(
      (await operator.get(`/admin/users/${user.id}/${view}`)).items,
      [],
    );
});

test("a lasting condition is one open alert, and opens another once that is closed", async () => {
  const raise = () => {
    clock.advance(MINUTE_MS);
    return context.alertOperator({
      kind: "clock_wrong",
      subject: "Lasting",
      text: "Still so",
    });
  };
  const alerts = async (state) =>
    (await operator.get(`/admin/alerts?state=${state}`)).items.filter(
      ({ subject }) => subject === "Lasting",
    );

  await raise();
  await raise();
  const [{ id, count }] = await alerts("open");
  assert.equal(count, 2);

  await operator.post(`/admin/alerts/${id}/close`);
  assert.deepEqual(await alerts("open"), []);
  await raise();
  assertHas((await alerts("open"))[0], { count: 1 });
  assertHas((await alerts("closed"))[0], { id, closedBy: "tester" });
});

test("an announcement reaches each inbox once and as written, though a step fails on the way", async (t) => {
  await db.query(
    `INSERT INTO users (id, email, password_hash, country, referral_code, created_at)
     SELECT gen_random_uuid(), n || '@example.com', '', 'PT', n, 'epoch' FROM generate_series(1, 450) AS n`,
  );
  const { send } = context.notices;
  t.mock.method(context.log, "error", () => {});
  t.mock
    .method(context.notices, "send")
    .mock.mockImplementationOnce(async (...sent) => {
      await send(...sent);
      throw new Error("Cut off");
    }, 1);

  const words = {
    title: "stETH {{message}}",
    text: "<b>$t(words:x)</b> $& 100%\nBye",
  };
  await operator.post("/admin/announcements", words);
  await context.jobs.runNow("announcements");
  await context.jobs.runNow("announcements");

  const { users, ...sent } = await db.row(
    `SELECT count(*) AS notices, count(DISTINCT user_id) AS readers, (SELECT count(*) FROM users WHERE closed_at IS NULL) AS users
     FROM notices WHERE kind = 'announcement'`,
  );
  assert.deepEqual(sent, { notices: users, readers: users });
  assert.deepEqual(
    await listed(operator, "/admin/announcements", "delivered"),
    [[users]],
  );
  assert.deepEqual(await listed(ben, "/notices?topic=news", "title", "body"), [
    [words.title, words.text],
  ]);
});

test("an announcement's mail waits behind mail about money", async () => {
  await db.query(
    `UPDATE users SET notifications = '{"news":{"mail":true}}' WHERE id = $1`,
    [ben.id],
  );
  const notices = ["news", "funds"].map((topic) => ({
    userId: ben.id,
    kind: "announcement",
    topic,
    params: { headline: topic, message: "Hello" },
  }));

  const queued = await db.transaction(async (tx) => {
    await context.notices.send(notices, tx);
    return tx.rows(
      "SELECT subject FROM mail_outbox WHERE subject IN ('news', 'funds') ORDER BY priority, id",
    );
  });
  assert.deepEqual(queued, [{ subject: "funds" }, { subject: "news" }]);
});

test("margin interest is revenue of its market", async () => {
  const borrower = await exchange.createUser();
  await fund(exchange, borrower, { USDT: "1000" });
  await setIndex(exchange, { SOL: "100" });
  await place(ben, "sell", "10", "100");
  await place(borrower, "buy", "10", "100", { mode: "margin", leverage: 5 });

  clock.advance(3 * HOUR_MS);
  await setIndex(exchange, { SOL: "100" });
  await context.engine.submit({ type: "tick" });
  await context.jobs.runNow("day-figures");

  const [[paid]] = await listed(
    operator,
    `/admin/users/${borrower.id}/positions`,
    "interestPaid",
  );
  const [spot, perp] = (await operator.get("/admin/figures/markets")).items;
  assert.notEqual(paid, "0");
  assertHas(spot, { symbol: SPOT, interest: paid, tradingFees: "2.4" });
  assert.equal(parseUnits(spot.revenue), parseUnits("2.4") + parseUnits(paid));
  assertHas(perp, { interest: "0" });
});
