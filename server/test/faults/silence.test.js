// Faults that give no error, and end only by a time limit.

import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createTestDatabase, waitFor } from "../support/index.js";
import { startServer } from "../support/processes.js";
import { orderOf, startTrading } from "../support/trading.js";
import { startLink } from "./support/link.js";
import { SOME_REQUESTS, startScene, survive } from "./support/scene.js";

describe("silence", { concurrency: true }, () => {
  test("a frozen engine that wakes after a takeover changes nothing", async (t) => {
    const scene = await startScene(t);
    const { exchange, server, urls } = scene;
    const standby = await startServer(t, exchange.environment);
    const readEpoch = () => exchange.db.row("SELECT epoch FROM engine_state");

    await survive(t, scene, async (load) => {
      server.signal("SIGSTOP");
      urls[0] = standby.url;

      await standby.ready();
      scene.attachTo(standby);
      await load.accepts(SOME_REQUESTS);
      const afterTakeover = await readEpoch();

      server.signal("SIGCONT");
      urls.push(server.url);
      await waitFor(async () => !(await server.isReady()), "it to stand down");
      await load.accepts(SOME_REQUESTS);

      assert.deepEqual(await readEpoch(), afterTakeover);
    });
  });

  test("a process that freezes inside a transaction loses its locks", async (t) => {
    const { exchange, ana } = await startTrading(t);
    const frozen = await exchange.db.pool.connect();
    await frozen.query("BEGIN; SELECT FROM users FOR UPDATE");

    let changed;
    const change = ana
      .patch("/me", { onboardingDone: true })
      .then((user) => (changed = user));
    await waitFor(() => changed, "the lock to be freed").finally(() => {
      frozen.release(true);
      return change;
    });

    assert.equal(changed.onboardingDone, true);
  });

  test("a connection that falls silent does not hold up orders for good", async (t) => {
    const database = await createTestDatabase();
    const link = await startLink(t, database.url);
    const { ana } = await startTrading(t, {
      env: { DATABASE_URL: link.url, LOG_LEVEL: "silent" },
    });
    t.after(database.drop);

    const statuses = [];
    async function place() {
      const order = orderOf(ana, "buy", "1", "99");
      const { status } = await ana.request("POST", "/orders", order, {
        idempotencyKey: "once",
      });
      statuses.push(status);
    }

    // Only a key that has been used is looked up.
    await place();
    const held = link.hold("before", /FROM idempotency_keys WHERE id = ANY/);
    const placing = place().then(place);
    const { cut } = await held;
    await waitFor(() => statuses.length === 3, "all answers").finally(cut);
    await placing;

    assert.deepEqual(statuses, [200, 503, 200]);
  });
});
