import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tare/rules";
import { launchSandbox, startSandbox } from "./support/sandbox.js";

const PERP = "PERP_SOL_USDT";
const SPOT = "SPOT_SOL_USDT";
const OUTSIDE = {
  asset: "USDT",
  network: "tron",
  address: "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
};

const sandbox = await startSandbox({ now: "2027-01-06T12:10:00Z" });
const { api, control } = sandbox;
after(() => sandbox.stop());

const itemsOf = async (client, path) => (await client.get(path)).items;
const tickerOf = async (symbol) =>
  (await itemsOf(api, "/tickers")).find((ticker) => ticker.symbol === symbol);

async function availableOf(user) {
  const balances = await itemsOf(user, "/balances");
  return Object.fromEntries(
    balances.map(({ asset, available }) => [asset, available]),
  );
}

test("an empty sandbox lists its markets, with no index, quotes, trades or logins", async () => {
  const instruments = await itemsOf(api, "/instruments");
  const termsOf = (symbol) => {
    const { tickSize, lotSize, minNotional, maxLeverage } = instruments.find(
      (each) => each.symbol === symbol,
    );
    return [tickSize, lotSize, minNotional, maxLeverage];
  };

  assert.equal(instruments.filter(({ type }) => type === "spot").length, 13);
  assert.equal(instruments.filter(({ type }) => type === "perp").length, 7);
  assert.deepEqual(termsOf(SPOT), ["0.01", "0.001", "10", 5]);
  assert.deepEqual(termsOf(PERP), ["0.01", "0.001", "10", 20]);
  assert.deepEqual(termsOf("SPOT_TARE_USDT"), ["0.0001", "0.01", "10", 1]);

  assert.equal((await tickerOf("SPOT_TARE_USDT")).last, "0.25");
  assert.equal((await tickerOf(PERP)).indexPrice, null);
  assert.deepEqual(await itemsOf(api, `/trades/${SPOT}`), []);
  assert.deepEqual((await control.get("/overview")).logins, []);
  assert.match((await api.get("/time")).now, /^2027-01-06T12:1/);
});

test("the index is exactly the price that was set, and the book stays empty", async () => {
  for (const price of ["83.123456", "100"]) {
    await sandbox.setPrices({ SOL: price });

    const { indexPrice, markPrice, indexFresh } = await tickerOf(PERP);
    assert.deepEqual([indexPrice, markPrice, indexFresh], [price, price, true]);
  }

  const { bids, asks } = await api.get(`/book/${PERP}`);
  assert.deepEqual([bids, asks], [[], []]);
});

test("a sign-up's code can be read as soon as the sign-up is answered", async () => {
  const login = { email: "first+try@example.com", password: "long enough 123" };
  await api.post("/auth/signup", { ...login, country: "PT" });

  const code = await sandbox.mailedCode(" First+Try@Example.com");
  const { user } = await api.post("/auth/verify-email", { ...login, code });
  assert.equal(user.emailVerified, true);
});

test("a deposit is credited, rounded down, by the time it is answered", async () => {
  const user = await sandbox.createUser({
    balances: { USDT: "500", XRP: "25.5", BTC: "0" },
  });
  const coin = { asset: "ETH", network: "ethereum" };
  const { address } = await user.post("/deposit-addresses", {
    subaccountId: user.subaccountId,
    ...coin,
  });

  await control.post("/deposits", { ...coin, address, amount: "1.123456789" });
  assert.deepEqual(await availableOf(user), {
    USDT: "500",
    XRP: "25.5",
    ETH: "1.12345678",
  });
});

test("a hanging withdrawal ends as the custodian is later told to end it", async () => {
  for (const [withdrawals, status, USDT] of [
    ["fail", "failed", "100"],
    ["complete", "completed", "79"],
  ]) {
    const user = await sandbox.createUser({
      balances: { USDT: "100" },
      kyc: true,
      twoFactor: true,
    });
    await control.post("/custody", { withdrawals: "hang" });
    const { id } = await user.post("/withdrawals", {
      ...OUTSIDE,
      subaccountId: user.subaccountId,
      amount: "20",
      twoFactorCode: await user.currentCode(),
    });

    await control.post("/custody", { withdrawals: "hang" });
    assert.equal((await user.get(`/withdrawals/${id}`)).status, "processing");

    await control.post("/custody", { withdrawals });
    assert.equal((await user.get(`/withdrawals/${id}`)).status, status);
    assert.deepEqual(await availableOf(user), { USDT });
  }
});

test("a year's move pays each funding, each hour's interest and each day's reward, on a fresh index", async () => {
  await sandbox.setPrices({ SOL: "100" });
  const user = await sandbox.createUser({
    balances: { USDT: "500", TARE: "10000" },
  });
  const maker = await sandbox.createUser({
    balances: { USDT: "500", SOL: "1" },
  });
  await user.post("/stake", { amount: "10000" });
  for (const symbol of [PERP, SPOT])
    await maker.order({ symbol, side: "sell", quantity: "1", price: "100" });
  await user.order({ symbol: PERP, side: "buy", quantity: "1", leverage: 2 });
  await user.order({
    symbol: SPOT,
    side: "buy",
    quantity: "1",
    leverage: 2,
    mode: "margin",
  });

  const positionIn = async (mode) =>
    (await itemsOf(user, `/positions?subaccountId=${user.subaccountId}`)).find(
      (position) => position.mode === mode,
    );

  await sandbox.advanceClock(HOUR_MS);
  assert.equal((await positionIn("margin")).interestPaid, "0.0005");

  await sandbox.advanceClock(365 * DAY_MS);
  assert.equal((await positionIn("perp")).fundingPaid, "10.95");
  assert.match((await positionIn("margin")).interestPaid, /^4\.578/);
  assert.equal((await user.get("/rewards/totals")).staking, "499.99999865");
  assert.equal((await tickerOf(PERP)).indexFresh, true);
  for (const { subject } of await sandbox.mailTo("operator@example.com"))
    assert.match(subject, /made a sensitive change|the seal of/);
  assert.deepEqual(await control.get("/audit"), { ok: true, problems: [] });
});

test("bad input is refused with the field that is wrong", async () => {
  const cases = [
    ["/users", { balances: { USDT: 500 } }, 400, "balances.USDT"],
    ["/users", { balances: { DOGE: "1" } }, 400, "balances"],
    ["/users", { referralCode: "NOBODY" }, 422, "referralCode"],
    ["/deposits", { ...OUTSIDE, amount: "-5" }, 400, "amount"],
    ["/deposits", { ...OUTSIDE, amount: "0.0" }, 400, "amount"],
    [
      "/deposits",
      { ...OUTSIDE, amount: "5", network: "swift" },
      400,
      "network",
    ],
    ["/custody", { withdrawals: "lose" }, 400, "withdrawals"],
    ["/prices", { SOL: "0" }, 400, "SOL"],
    ["/prices", { SOL: "1e3" }, 400, "SOL"],
    ["/clock", { now: "tomorrow" }, 400, "now"],
    ["/clock", { now: "2020-01-01T00:00:00Z" }, 422, "now"],
    ["/clock", { now: "2999-01-01T00:00:00Z" }, 422, "now"],
    ["/two-factor-code", { secret: "not a key!" }, 400, "secret"],
  ];

  for (const [path, body, status, field] of cases) {
    await assert.rejects(control.post(path, body), { status, field });
  }
});

test("a page from another site cannot use the controls", async () => {
  const response = await fetch(`${sandbox.urls.control}/users`, {
    method: "POST",
    headers: { Origin: "https://example.com" },
  });
  assert.equal(response.status, 403);
});

test("a second sandbox on the same folder, or a wrong option, is refused with the reason", async () => {
  await assert.rejects(
    launchSandbox([`--data=${sandbox.directory}`, "--port=0"]),
    /Another sandbox is using/,
  );
  await assert.rejects(
    launchSandbox(["--now=noon"]),
    /now must be a time such as/,
  );
  await assert.rejects(launchSandbox(["--port=http"]), /port must be a number/);
});

test("SIGTERM ends it cleanly, and all that it printed is one line", async () => {
  assert.equal(await sandbox.end("SIGTERM"), 0);
  assert.deepEqual(sandbox.printed.lines, [
    `{"api":"${sandbox.urls.api}","control":"${sandbox.urls.control}","admin":"${sandbox.urls.admin}"}`,
  ]);
});
