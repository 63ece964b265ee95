// FAILOVER_ROUNDS=20 makes a long run of it.

import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { waitFor } from "../support/index.js";
import { assertNothingLostOrDoubled, startLoad } from "../support/load.js";
import { startCluster } from "../support/processes.js";
import { SPOT } from "../support/trading.js";
import { followBook } from "./book-follower.js";

const ROUNDS = Number(process.env.FAILOVER_ROUNDS ?? 1);

/** More than can have been under way, so that the last of them was placed afterwards. */
const SOME_ORDERS = 20;
const MANY_ORDERS = 100;

test("two gateways and two engines, under load", async (t) => {
  const { exchange, ana, ben, nats, gateways, engines, activeEngine } =
    await startCluster(t);
  const urls = gateways.map(({ url }) => url);
  const followers = urls.map((url) => followBook(t, url, SPOT));

  async function assertFollowersAgree() {
    const book = await exchange.api.get(`/book/${SPOT}`);

    for (const follower of followers) {
      await waitFor(() => isDeepStrictEqual(follower.book(), book));
    }
  }

  async function isAnyWarm() {
    const samples = await Promise.all(engines.map((each) => each.metrics()));

    return samples.some((each) => each.tare_standby_warm);
  }

  async function replaceEngine(signal, exitCode) {
    const engine = await activeEngine();
    const standby = engines.find((each) => each !== engine);
    assert.equal(await engine.stop(signal), exitCode);

    return () => {
      assert.match(standby.output(), /Taking over warm/);
      assert.doesNotMatch(standby.output(), /Standby cannot follow/);

      return engine.start();
    };
  }

  /** `disturb` gives the function that puts things back for the next round. */
  const survives = (name, disturb) =>
    t.test(name, async (t) => {
      const load = startLoad(t, { urls, users: [ana, ben] });
      const pausesMs = [];

      for (let round = 0; round < ROUNDS; round += 1) {
        await waitFor(isAnyWarm);
        await load.accepts(MANY_ORDERS);

        const disturbedAtMs = performance.now();
        const restore = await disturb();
        await load.accepts(SOME_ORDERS);
        pausesMs.push(Math.round(performance.now() - disturbedAtMs));

        await restore?.();
      }

      await load.accepts(MANY_ORDERS);
      const requests = await load.finish();
      await assertNothingLostOrDoubled(exchange.db, requests);
      await assertFollowersAgree();

      const repeated = requests.filter(({ tries }) => tries > 1);
      t.diagnostic(
        `${requests.length} orders, ${repeated.length} repeated; trading again after ${pausesMs.join(", ")} ms`,
      );
    });

  await survives("lose nothing when the active engine is asked to stop", () =>
    replaceEngine("SIGTERM", 0),
  );

  await survives("lose nothing when NATS is restarted", async () => {
    await nats.stop("SIGKILL");
    await nats.start();
  });

  await survives("lose nothing when a gateway is killed", async () => {
    await gateways[1].stop("SIGKILL");

    return () => gateways[1].start().then(gateways[1].ready);
  });

  // Its standby has been following all through the loss of NATS.
  await survives("lose nothing when the active engine is killed", () =>
    replaceEngine("SIGKILL", null),
  );

  await t.test("never show a socket a gap in a book", () => {
    assert.deepEqual(
      followers.flatMap(({ gaps }) => gaps),
      [],
    );
  });
});
