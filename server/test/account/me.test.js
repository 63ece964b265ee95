import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DEFAULT_NOTIFICATIONS } from "@tare/rules";
import { startExchange } from "../support/index.js";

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
