import assert from "node:assert/strict";
import { after, test } from "node:test";
import { PASSWORD, startExchange } from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const { operator } = exchange;
const addOperator = async (name) =>
  exchange.client(await exchange.context.operators.add(name));

test("every route under /admin is for operators, and no other is", () => {
  for (const { path, access } of exchange.routes) {
    assert.equal(
      ["operator", "entrance"].includes(access),
      path.startsWith("/admin/"),
      path,
    );
  }
});

test("a customer's token and an operator's do not stand in for each other", async () => {
  const ana = await exchange.createUser();

  assert.equal((await ana.refused.get(`/admin/users/${ana.id}`)).status, 401);
  assert.equal(
    (await exchange.api.refused.get(`/admin/users/${ana.id}`)).status,
    401,
  );
  assert.equal((await operator.refused.get("/me")).status, 401);
});

test("a removed operator's token stops at once", async () => {
  const leaver = await addOperator("leaver");
  await leaver.get("/admin/kyc");

  await exchange.context.operators.remove("leaver");
  assert.equal((await leaver.refused.get("/admin/kyc")).status, 401);
});

test("the log has each action with who did it, its input and its outcome, a page at a time", async () => {
  const [reviewer, ana] = [
    await addOperator("reviewer"),
    await exchange.createUser(),
  ];
  await reviewer.get(`/admin/users/${ana.id}`);
  await reviewer.refused.post(`/admin/kyc/${ana.id}/reject`, {
    reason: "Blurred",
  });

  const first = await operator.get("/admin/actions?operator=reviewer&limit=1");
  const second = await operator.get(
    `/admin/actions?operator=reviewer&limit=1&cursor=${first.next}`,
  );

  assert.equal(second.next, null);
  assert.deepEqual(
    [...first.items, ...second.items].map(
      ({ id, createdAt, userId, email, address, ...entry }) => entry,
    ),
    [
      {
        operator: "reviewer",
        action: `POST /admin/kyc/${ana.id}/reject`,
        input: { reason: "Blurred" },
        outcome: "not_found",
      },
      {
        operator: "reviewer",
        action: `GET /admin/users/${ana.id}`,
        input: null,
        outcome: "done",
      },
    ],
  );
});

test("an operator finds a user by email, and freezes and unfreezes them", async () => {
  const ana = await exchange.createUser();
  const path = `/admin/users/${ana.email.toUpperCase()}`;

  assert.equal((await operator.get(path)).id, ana.id);
  assert.equal((await operator.post(`${path}/freeze`)).frozen, true);
  assert.equal((await operator.post(`${path}/unfreeze`)).frozen, false);
  assert.equal(
    (await operator.refused.get("/admin/users/nobody@example.com")).reason,
    "No such user.",
  );
});

test("resetting 2FA signs the user out everywhere and holds their withdrawals", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  await exchange.approve(
    await operator.post(`/admin/users/${ana.id}/reset-2fa`),
  );
  const user = await operator.get(`/admin/users/${ana.id}`);

  assert.deepEqual(
    [user.twoFactorEnabled, user.withdrawalsHeldUntil],
    [false, "2027-01-07T12:00:00.000Z"],
  );
  assert.equal((await ana.refused.get("/me")).status, 401);
  await exchange.api.post("/auth/login", {
    email: ana.email,
    password: PASSWORD,
  });
});

test("an operator grants provider scopes, and ends the key to take them back", async () => {
  const provider = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(provider, {
    scopes: ["read"],
    grant: ["quote", "index"],
  });
  assert.deepEqual(exchange.context.tokens.verify(key.accessToken).scopes, [
    "index",
    "quote",
    "read",
  ]);

  await operator.delete(`/admin/api-keys/${key.id}`);
  assert.throws(() => exchange.context.tokens.verify(key.accessToken), {
    code: "unauthorized",
  });
});
