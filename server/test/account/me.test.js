import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DEFAULT_NOTIFICATIONS } from "@tare/rules";
import { PASSWORD, startExchange } from "../support/index.js";
import { fund } from "../support/trading.js";

// With one connection, any code that waits for a second while it holds the first would hang.
const exchange = await startExchange({ env: { DATABASE_POOL_SIZE: "1" } });
after(() => exchange.stop());

test("/time and /health follow the exchange's clock", async () => {
  exchange.clock.moveTo("2027-01-06T12:30:00Z");

  assert.deepEqual(await exchange.api.get("/time"), {
    now: "2027-01-06T12:30:00.000Z",
  });
  assert.deepEqual(await exchange.api.get("/health"), {
    now: "2027-01-06T12:30:00.000Z",
  });
  assert.equal(
    (await fetch(`${exchange.url}/health`, { method: "HEAD" })).status,
    200,
  );
});

test("a change to one preference leaves the others", async () => {
  const ana = await exchange.createUser();
  await ana.patch("/me", { onboardingDone: true });
  const me = await ana.patch("/me", {
    notifications: { fills: { mail: true } },
  });

  assert.equal(me.onboardingDone, true);
  assert.deepEqual(me.notifications, {
    ...DEFAULT_NOTIFICATIONS,
    fills: { mail: true, inApp: true },
  });
});

test("a user cannot change anything but their preferences", async () => {
  const ana = await exchange.createUser();

  assert.equal(
    (await ana.refused.patch("/me", { kycStatus: "approved" })).reason,
    "The request has no field named kycStatus.",
  );
  assert.equal(
    (
      await ana.refused.patch("/me", {
        notifications: { security: { mail: false } },
      })
    ).status,
    400,
  );
});

test("notification settings govern mail, except security mail", async () => {
  const ana = await exchange.createUser();
  await ana.patch("/me", {
    notifications: { funds: { mail: false }, rewards: { mail: true } },
  });

  for (const topic of ["fills", "funds", "rewards", "risk", "security"]) {
    await exchange.context.notifyUser({
      userId: ana.id,
      topic,
      subject: topic,
      text: "News",
    });
  }

  const notices = (await exchange.mailTo(ana.email)).filter(({ text }) =>
    text.startsWith("News"),
  );
  assert.deepEqual(notices.map(({ subject }) => subject).sort(), [
    "rewards",
    "risk",
    "security",
  ]);
});

test("closing an account ends its sessions and keys, and frees its address", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(ana);
  const twoFactorCode = ana.currentCode();

  assert.equal(
    (await ana.refused.delete("/me", { password: "wrong", twoFactorCode }))
      .code,
    "password_wrong",
  );
  await ana.delete("/me", { password: PASSWORD, twoFactorCode });

  assert.equal((await ana.refused.get("/me")).status, 401);
  assert.equal((await key.refused.get("/me")).status, 401);
  assert.equal(
    (
      await exchange.api.refused.post("/auth/login", {
        email: ana.email,
        password: PASSWORD,
      })
    ).status,
    401,
  );

  const again = await exchange.createUser({ email: ana.email });
  assert.notEqual(again.id, ana.id);
});

test("an account with funds cannot be closed", async () => {
  const ana = await exchange.createUser();
  await fund(exchange, ana, { USDT: "0.00000001" });

  assert.equal(
    (await ana.refused.delete("/me", { password: PASSWORD })).code,
    "subaccount_not_empty",
  );
  assert.equal((await ana.get("/me")).id, ana.id);
});
