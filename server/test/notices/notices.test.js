import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  DAY_MS,
  DEFAULT_NOTIFICATIONS,
  MINUTE_MS,
  parseUnits,
  texts,
} from "@tare/rules";
import { FILL_NOTICES_A_MINUTE } from "../../outbox/fill-notices.js";
import {
  mailedCode,
  newEmail,
  PASSWORD,
  startExchange,
} from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  assertHas,
  fund,
  listSolMarkets,
  place,
  SPOT,
} from "../support/trading.js";

texts.addResourceBundle("de", "numbers", { group: ".", point: "," });
texts.addResourceBundle("de", "notices", {
  deposit_completed: { body: "{{amount, amount}} {{asset}} sind da." },
  verify_email: { title: "Bestätige deine Adresse" },
  confirm_new_email: { title: "Bestätige deine neue Adresse" },
});

// Some notices here are meant to have no text, which is logged as an error.
const exchange = await startExchange({ env: { LOG_LEVEL: "silent" } });
after(() => exchange.stop());
await listSolMarkets(exchange);

const { db, notices } = exchange.context;

const inboxOf = async (user, query = "") =>
  (await user.get(`/notices?${query}`)).items;

async function newestMail({ email }) {
  await exchange.runDueWork();
  return (await exchange.mailTo(email))[0];
}

const deposit = (user, amount, params) => ({
  userId: user.id,
  kind: "deposit_completed",
  topic: "funds",
  screen: "Wallet",
  params: { amount: parseUnits(amount), asset: "USDT", ...params },
});

async function createTraders() {
  const traders = [await exchange.createUser(), await exchange.createUser()];
  for (const trader of traders)
    await fund(exchange, trader, { USDT: "10000", SOL: "100" });
  return traders;
}

test("the engine's notice reaches the socket, the inbox and the mailbox, and names its subaccount", async () => {
  const user = await exchange.createUser();
  const savings = await user.post("/subaccounts", { name: "Savings" });
  const socket = await connectSocket(exchange, user);
  await socket.subscribe("account");

  await fund(exchange, { subaccountId: savings.id }, { USDT: "1250.5" });

  const [notice] = await inboxOf(user);
  assertHas(notice, {
    kind: "deposit_completed",
    topic: "funds",
    screen: "DepositDetail",
    read: false,
    body: "1,250.5 USDT is ready to use.",
  });
  assertHas(notice.params, { subaccountId: savings.id, amount: "1250.5" });

  const pushed = await socket.next("account", (message) => message.notices);
  assertHas(pushed.notices[0], { id: notice.id, params: notice.params });

  const { subject, text } = await newestMail(user);
  assert.equal(subject, "Your deposit of 1,250.5 USDT has arrived (Savings)");
  assert.match(text, /Subaccount: Savings\nNetwork: Solana\n/);
});

test("a feature's notice is told only if its transaction commits", async () => {
  const user = await exchange.createUser();
  const socket = await connectSocket(exchange, user);
  await socket.subscribe("account");

  await assert.rejects(
    db.transaction(async (tx) => {
      await notices.send(deposit(user, "1"), tx);
      throw new Error("Changed our mind");
    }),
  );
  await notices.send(deposit(user, "2"));

  const amountsOf = (list) => list.map(({ params }) => params.amount);
  assert.deepEqual(amountsOf(await inboxOf(user)), ["2"]);
  assert.deepEqual(amountsOf((await socket.next("account")).notices), ["2"]);
  assert.deepEqual(
    (await exchange.mailTo(user.email))
      .map(({ subject }) => subject)
      .filter((subject) => subject.includes("deposit")),
    ["Your deposit of 2 USDT has arrived"],
  );
});

test("a withdrawal's mail names its network and its tag", async () => {
  const user = await exchange.createUser();
  await notices.send({
    ...deposit(user, "25", { network: "xrp", address: "rAddr", memo: "0" }),
    kind: "withdrawal_completed",
  });

  assert.match(
    (await newestMail(user)).text,
    /Network: XRP Ledger\nAddress: rAddr\nDestination tag: 0/,
  );
});

test("read state is kept for each notice, or up to one, and only its owner changes it", async () => {
  const [user, other] = [
    await exchange.createUser(),
    await exchange.createUser(),
  ];
  await notices.send(["1", "2", "3", "4"].map((each) => deposit(user, each)));
  const [fourth, third, second] = await inboxOf(user);
  const mark = async (body) => (await user.post("/notices/read", body)).count;

  await other.post("/notices/read", { ids: [third.id], upTo: fourth.id });
  assert.deepEqual(await user.get("/notices/unread"), { count: 4 });

  assert.equal(await mark({ ids: [fourth.id] }), 3);
  assert.equal(await mark({ upTo: second.id }), 1);
  assert.deepEqual(await inboxOf(user, "unread=true"), [third]);
  assert.equal(await mark({}), 0);

  const { items, next } = await user.get("/notices?limit=3");
  assert.deepEqual(
    [...items, ...(await inboxOf(user, `cursor=${next}`))].map(
      ({ params, read }) => [params.amount, read],
    ),
    ["4", "3", "2", "1"].map((amount) => [amount, true]),
  );
});

test("mail follows the user's switches, and a topic that they never saw has its default", async () => {
  const user = await exchange.createUser();
  await db.query("UPDATE users SET notifications = '{}' WHERE id = $1", [
    user.id,
  ]);
  assertHas(await user.get("/me"), { notifications: DEFAULT_NOTIFICATIONS });

  await notices.send(deposit(user, "1"));
  await user.patch("/me", { notifications: { funds: { mail: false } } });
  await notices.send(deposit(user, "2"));

  assert.match((await newestMail(user)).subject, /of 1 USDT/);
  assert.equal((await inboxOf(user)).length, 2);
});

test("every mail to a user has their phrase, language and number format, and a code stays out of the inbox", async () => {
  const user = await exchange.createUser();
  await user.patch("/me", { language: "de" });
  await db.query("UPDATE users SET anti_phishing_phrase = $2 WHERE id = $1", [
    user.id,
    "{{asset}} $t(mail:phrase)",
  ]);
  const opening = "Your anti-phishing phrase: {{asset}} $t(mail:phrase)\n\n";

  await notices.send(deposit(user, "1250.5"));
  assert.equal(
    (await newestMail(user)).text.trim(),
    `${opening}1.250,5 USDT sind da.`,
  );

  await notices.mailTo({ ...deposit(user, "7"), to: user.email });
  assert.equal(
    (await newestMail(user)).text.trim(),
    `${opening}7 USDT sind da.`,
  );
  assert.equal((await inboxOf(user)).length, 1);

  assertHas(await user.refused.patch("/me", { language: "xx" }), {
    status: 400,
    field: "language",
  });
});

test("a code to an address that has no account yet is in the language of whoever asked", async () => {
  const { api } = exchange;
  const [email, laterEmail, foreignEmail] = [
    newEmail(),
    newEmail(),
    newEmail(),
  ];
  const form = { password: PASSWORD, country: "DE" };
  const subjectsTo = async (address) =>
    (await exchange.mailTo(address)).map(({ subject }) => subject);

  await api.post("/auth/signup", { ...form, email, language: "de" });
  await api.post("/auth/resend-code", { email });
  assert.deepEqual(
    await subjectsTo(email),
    Array(2).fill("Bestätige deine Adresse"),
  );

  const { accessToken } = await api.post("/auth/verify-email", {
    email,
    password: PASSWORD,
    code: await mailedCode(exchange, email),
  });
  await exchange
    .client(accessToken)
    .post("/auth/email/request", { newEmail: laterEmail, password: PASSWORD });
  assert.deepEqual(await subjectsTo(laterEmail), [
    "Bestätige deine neue Adresse",
  ]);

  await api.post("/auth/signup", {
    ...form,
    email: foreignEmail,
    language: "xx",
  });
  assert.deepEqual(await subjectsTo(foreignEmail), [
    "Verify your email for Tare",
  ]);
});

test("a notice without a text, or with params that do not fit it, is told plainly and blocks no other", async () => {
  const user = await exchange.createUser();
  await notices.send([
    { ...deposit(user, "1"), kind: "from_the_future" },
    deposit(user, "1", { symbol: 404 }),
    deposit(user, "3"),
  ]);

  const plain = "News about your account";
  assert.deepEqual(
    (await inboxOf(user)).map(({ title }) => title),
    ["Deposit arrived", plain, plain],
  );
  assert.deepEqual(
    (await exchange.mailTo(user.email)).slice(0, 3).map((each) => each.subject),
    ["Your deposit of 3 USDT has arrived", plain, plain],
  );
});

test("an order's fills are one notice with their price, and five minutes' are one mail to those who ask", async () => {
  const [ana, ben] = await createTraders();
  await ana.patch("/me", { notifications: { fills: { mail: true } } });
  await place(ben, "sell", "1", "100");
  await place(ben, "sell", "2", "101");

  const { id: orderId } = await place(ana, "buy", "2", "101");
  assertHas((await inboxOf(ana, "topic=fills"))[0], {
    kind: "order_filled",
    params: {
      orderId,
      subaccountId: ana.subaccountId,
      symbol: SPOT,
      side: "buy",
      quantity: "2",
      averagePrice: "100.5",
    },
  });
  assert.deepEqual(
    (await inboxOf(ben, "topic=fills")).map(({ title }) => title),
    ["Sell order partly filled", "Sell order filled"],
  );

  await exchange.runDueWork();
  await place(ana, "buy", "1", "101");
  await exchange.runDueWork();
  exchange.clock.advance(5 * MINUTE_MS);

  assert.deepEqual((await newestMail(ana)).text.trim().split("\n").slice(2), [
    "Main: Bought 2 SOL at 100.5 on SOL/USDT",
    "Main: Bought 1 SOL at 101 on SOL/USDT",
  ]);
  assert.match((await newestMail(ben)).subject, /deposit/);
});

test("a subaccount that trades fast gets one notice for the rest of its minute", async () => {
  const [ana, ben] = await createTraders();
  await place(ben, "sell", "20", "100");
  for (let count = 0; count < FILL_NOTICES_A_MINUTE + 3; count += 1)
    await place(ana, "buy", "1", "100");
  exchange.clock.advance(MINUTE_MS);
  await place(ana, "buy", "1", "100");

  assert.deepEqual(
    (await inboxOf(ana, "topic=fills")).map(({ kind }) => kind),
    [
      "order_filled",
      "many_fills",
      ...Array(FILL_NOTICES_A_MINUTE).fill("order_filled"),
    ],
  );
});

test("notices are kept for 90 days", async () => {
  const user = await exchange.createUser();
  await fund(exchange, user, { USDT: "1" });
  await notices.send(deposit(user, "2"));
  exchange.clock.advance(DAY_MS);
  await notices.send(deposit(user, "3"));

  exchange.clock.advance(89 * DAY_MS + 1);
  await exchange.runDueWork();

  assert.deepEqual(
    (await inboxOf(user)).map(({ params }) => params.amount),
    ["3"],
  );
});
