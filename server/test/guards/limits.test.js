// The figures under "Limits" in docs/api.md, written out. Those of sockets and of work at once are tested in realtime/ and platform/.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { IDENTITY, newEmail, outcomeOf } from "../support/index.js";
import { TRANSPORTS } from "../support/plain-socket.js";
import { connectSocket } from "../support/sockets.js";
import { orderOf, place, startTrading } from "../support/trading.js";
import { times } from "../wallet/support.js";

const KB = 1024;

const { exchange, ana, ben } = await startTrading(
  { after },
  { env: { RATE_LIMITS: "on", PROXY_HOPS: "1" } },
);

// Addresses that are reserved for examples. They only ever appear in a header.
let addressCount = 0;
const newAddress = () => `192.0.2.${(addressCount += 1)}`;
const NEIGHBOUR = newAddress();

const from = (...addresses) => ({
  headers: { "X-Forwarded-For": addresses.join(", ") },
});

/** Counted directly, since a slow machine could not send that many within one window. */
const spendAllButOne = (name, key, limit) =>
  Promise.all(
    times(limit - 1, () => exchange.context.rateLimits.spend(name, key)),
  );

function padTo(bytes, body) {
  const used = JSON.stringify({ ...body, padding: "" }).length;

  return { ...body, padding: "x".repeat(bytes - used) };
}

test("a body may have 64 KB, and identity photos 17 MB", async () => {
  const cases = [
    ["/subaccounts", { name: "Savings" }, 64 * KB],
    ["/kyc", IDENTITY, 17 * KB * KB],
  ];

  for (const [path, body, limit] of cases) {
    const sendBytes = (bytes) =>
      outcomeOf(ana.request("POST", path, padTo(bytes, body)));

    assert.equal(await sendBytes(limit + 1), "413 too_large");
    assert.equal(await sendBytes(limit), "200");
  }
});

for (const [name, limit, request] of [
  ["address", 1000, ["GET", "/time", undefined]],
  ["signIn", 300, ["POST", "/auth/resend-code", { email: newEmail() }]],
]) {
  test(`an address behind a proxy has ${limit} requests like ${request[1]}, whatever it claims to be`, async () => {
    const caller = newAddress();
    const sendFrom = (...addresses) =>
      outcomeOf(exchange.api.request(...request, from(...addresses)));
    await spendAllButOne(name, caller, limit);

    assert.equal(await sendFrom(caller), "200");
    assert.equal(await sendFrom(caller), "429 rate_limited");
    assert.equal(await sendFrom(NEIGHBOUR, caller), "429 rate_limited");
    assert.equal(await sendFrom(NEIGHBOUR), "200");
  });
}

for (const [name, limit, path] of [
  ["user", 600, "/balances"],
  ["heavy", 20, "/ledger/export"],
]) {
  test(`a user has ${limit} requests like ${path}, from any address`, async () => {
    const caller = newAddress();
    const user = await exchange.createUser();
    await spendAllButOne(name, user.id, limit);

    await user.get(path, undefined, from(caller));
    const { status, headers } = await user.request(
      "GET",
      path,
      undefined,
      from(NEIGHBOUR),
    );

    assert.equal(status, 429);
    assert.match(headers.get("Retry-After"), /^[1-9]\d?$/);
    await ben.get(path, undefined, from(caller));
  });
}

test("a user's sockets have 1,000 messages, and a provider's 10,000", async () => {
  const user = await exchange.createUser();
  const provider = await exchange.createApiKey(ben, { grant: ["quote"] });

  for (const [name, limit, owner, userId] of [
    ["socketMessages", 1000, user, user.id],
    ["providerMessages", 10_000, provider, ben.id],
  ]) {
    const [first, second] = await Promise.all(
      times(2, () => connectSocket(exchange, owner)),
    );
    await spendAllButOne(name, userId, limit);

    await first.subscribe("ticker");
    assert.equal(
      (await second.ask("subscribe", "ticker")).code,
      "rate_limited",
    );
  }
});

for (const [transport, connect] of TRANSPORTS) {
  test(`order entry on ${transport} spends the user's 600 requests`, async () => {
    const user = await exchange.createUser();
    const { ask } = await connect(exchange, user);
    // Opening the socket was one.
    await spendAllButOne("user", user.id, 599);

    assert.equal(
      (await ask("cancelAll", { subaccountId: user.subaccountId })).ok,
      true,
    );
    assert.equal((await user.refused.get("/me")).code, "rate_limited");
    assert.ok((await ask("cancelAll", {})).retryAt);
  });
}

test("a socket counts against its own address behind a proxy", async () => {
  const caller = newAddress();
  const connectFrom = (address) =>
    connectSocket(exchange, undefined, from(address));
  await spendAllButOne("address", caller, 1000);

  await connectFrom(caller);
  await assert.rejects(
    connectFrom(caller),
    ({ data }) => data.code === "rate_limited",
  );
  await connectFrom(NEIGHBOUR);
});

test("100 of a user's sockets can follow a private channel", async () => {
  const [spare, ...sockets] = await Promise.all(
    times(101, () => connectSocket(exchange, ana)),
  );
  await Promise.all(sockets.map((socket) => socket.subscribe("orders")));

  assert.equal(
    (await spare.ask("subscribe", "orders")).code,
    "subscription_limit",
  );
  await (await connectSocket(exchange, ben)).subscribe("orders");

  await sockets[0].ask("unsubscribe", "orders");
  await spare.subscribe("orders");
});

test("a subaccount has 500 open orders, placed 20 at a time", async () => {
  const order = orderOf(ana, "buy", "0.11", "99");
  const batchOf = (count) => ({ place: times(count, () => order) });

  assert.equal(
    (await ana.refused.post("/orders/batch", batchOf(21))).status,
    400,
  );
  await Promise.all(times(25, () => ana.post("/orders/batch", batchOf(20))));

  const { items } = await ana.get(`/orders?subaccountId=${ana.subaccountId}`);
  assert.equal(items.length, 500);
  assert.equal(
    (await ana.refused.post("/orders", order)).code,
    "open_order_limit",
  );
  await place(ben, "buy", "0.11", "99");
});
