import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { createMetrics } from "../../monitoring/index.js";
import { addUp, keepingCounts } from "../../monitoring/reports.js";
import { planLayout } from "../../processes/layout.js";
import { killIfFrozen } from "../../processes/supervisor.js";
import { IDENTITY, OPERATOR_EMAIL, waitFor } from "../support/index.js";
import { connectPlainSocket } from "../support/plain-socket.js";
import { prepareTrading, startServer } from "../support/processes.js";
import { SPOT, assertHas, place } from "../support/trading.js";
import { times } from "../wallet/support.js";

const USER_LIMIT = 600;
const FRONTS = ["front-1", "front-2"];

test("the processes follow the cores, within the database's connections", () => {
  const plan = (cores, DATABASE_POOL_SIZE, role) =>
    planLayout({ DATABASE_POOL_SIZE }, role, cores);

  assert.deepEqual(plan(3), { frontCount: 2, poolSize: 5 });
  assert.deepEqual(plan(8), { frontCount: 6, poolSize: 5 });
  assert.deepEqual(plan(64), { frontCount: 8, poolSize: 5 });
  assert.deepEqual(plan(64, 20), { frontCount: 4, poolSize: 3 });
  assert.deepEqual(plan(4, 50), { frontCount: 2, poolSize: 12 });
  assert.deepEqual(plan(64, 10, "engine"), { frontCount: 0, poolSize: 5 });
  assert.deepEqual(plan(64, 3, "engine"), { frontCount: 0, poolSize: 2 });
  assert.deepEqual(
    [plan(2), plan(64, 1), plan(64, 11), plan(64, 50, "gateway")],
    [null, null, null, null],
  );
});

test("a child is killed when it is frozen or falls ever further behind", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });

  async function secondsUntilKilled(pingsPerAnswer) {
    const child = Object.assign(new EventEmitter(), { kill: t.mock.fn() });
    const answers = [];
    killIfFrozen(child, () => new Promise((answer) => answers.push(answer)));

    for (let ping = 1; ping <= 100; ping += 1) {
      t.mock.timers.tick(5000);
      if (child.kill.mock.callCount() > 0) return ping * 5;
      if (ping % pingsPerAnswer === 0) await answers.shift()();
    }
    return Infinity;
  }

  assert.equal(await secondsUntilKilled(Infinity), 35);
  assert.equal(await secondsUntilKilled(2), 60);
  assert.equal(await secondsUntilKilled(1), Infinity);
});

test("no counter falls when a child is silent or replaced", async () => {
  let answer;
  const read = keepingCounts(() => answer);

  async function scrape(pid, orderCount) {
    const { registry, noteAnswer } = createMetrics();
    for (let order = 0; order < orderCount; order += 1)
      noteAnswer({ type: "placeOrder" }, 0);
    answer = pid && { pid, report: await registry.getMetricsAsJSON() };

    const text = await addUp(await read()).metrics();
    return Number(/^tare_order_latency_seconds_count (\d+)/m.exec(text)[1]);
  }

  assert.equal(await scrape(1, 3), 3);
  assert.equal(await scrape(), 3);
  assert.equal(await scrape(1, 5), 5);
  assert.equal(await scrape(2, 1), 6);
  assert.equal(await scrape(3, 2), 8);
});

test("two fronts act as one server", async (t) => {
  const { exchange, ana, ben, provider } = await prepareTrading(t);
  const server = await startServer(t, {
    ...exchange.environment,
    RATE_LIMITS: "on",
  });
  exchange.url = server.url;

  /** Runs `connect` while only that front can accept. */
  async function at(front, connect) {
    const otherPid = server.pidOf(FRONTS[1 - front]);

    process.kill(otherPid, "SIGSTOP");
    return connect().finally(() => process.kill(otherPid, "SIGCONT"));
  }

  /** Gives a function that asks over one lasting connection to that front. */
  async function connectTo(front) {
    const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });

    async function ask(method, path, user, more) {
      const headers = { Authorization: `Bearer ${user.freshToken()}`, ...more };
      const request = http.request(server.url + path, {
        method,
        agent,
        headers,
      });
      const [response] = await once(request.end(), "response");

      return response.resume();
    }

    await at(front, () => ask("GET", "/time", ana));
    return ask;
  }
  const askers = [await connectTo(0), await connectTo(1)];

  await t.test("the operators' overview finds no check failing", async () => {
    exchange.adminUrl = server.adminUrl;
    const { health } = await exchange.operator.get("/admin/overview");

    assert.deepEqual(health.failing, []);
  });

  await t.test("a small rate limit is exact", async () => {
    const asking = askers.flatMap((ask) =>
      Array.from({ length: 15 }, () =>
        ask("POST", "/withdrawals/preview", ana),
      ),
    );
    const answers = await Promise.all(asking);

    assert.equal(
      answers.filter(({ statusCode }) => statusCode !== 429).length,
      20,
    );
  });

  await t.test(
    "each offers a whole large limit, less what is spent at the other",
    async () => {
      const cy = await exchange.createUser();
      const leftAt = async (front) =>
        Number(
          (await askers[front]("GET", "/me", cy)).headers[
            "ratelimit-remaining"
          ],
        );
      assert.equal(await leftAt(0), USER_LIMIT - 1);

      // On a slow machine, the limit's window may end between two requests.
      let spentAtEach = 0;
      await waitFor(async () => {
        spentAtEach += 1;
        await leftAt(0);
        return (await leftAt(1)) < USER_LIMIT - spentAtEach;
      });
    },
  );

  await t.test(
    "exports and uploads pass through whole, and so do their refusals",
    async () => {
      const front = `/9j/${"A".repeat(1_000_000)}`;
      const identity = { ...IDENTITY, photos: { front, selfie: front } };

      assertHas(await ben.refused.post("/kyc?early", identity), {
        status: 400,
        field: "early",
      });
      assertHas(await ben.post("/kyc", identity), { kycStatus: "pending" });

      const answer = await fetch(`${server.url}/ledger/export`, {
        headers: { Authorization: `Bearer ${ben.freshToken()}` },
      });
      assert.equal(answer.headers.get("RateLimit-Remaining"), "17");
      assert.match(answer.headers.get("Content-Disposition"), /\.csv/);
      assert.match(await answer.text(), /,USDT,10000\b/);
    },
  );

  await t.test("an alert that both raise is mailed once", async () => {
    for (const ask of askers)
      await ask("GET", "/time", ana, { "X-Forwarded-For": "192.0.2.1" });
    const isAboutProxy = ({ subject }) => subject.includes("PROXY_HOPS");

    await waitFor(() =>
      exchange.mailCatcher.messages(OPERATOR_EMAIL).some(isAboutProxy),
    );
    assert.equal(server.output().match(/"alert":"proxy_unset"/g).length, 1);
  });

  await t.test(
    "an order reaches the sockets of both, and the metrics add up",
    async () => {
      const sockets = [];
      for (const front of [0, 1])
        sockets.push(await at(front, () => connectPlainSocket(server, ana)));
      for (const socket of sockets) await socket.subscribe("orders");

      const order = await place(ana, "buy", "1", "99");

      for (const socket of sockets)
        assert.deepEqual((await socket.next("orders")).orders, [order]);
      const samples = await server.metrics();
      assertHas(samples, {
        tare_engine_active: 1,
        tare_sockets: 2,
        tare_order_latency_seconds_count: 1,
      });
      assert.ok("tare_mail_backlog" in samples);
      assert.ok(
        samples['process_resident_memory_bytes{process="front-2"}'] > 0,
      );
    },
  );

  await t.test(
    "a dead front's quotes end, and its sockets' places are free again",
    async () => {
      const connect = () => connectPlainSocket(server, provider);
      const bids = async () =>
        (await exchange.api.get(`/book/${SPOT}`)).bids.length;

      const [quoting] = await at(1, () => Promise.all(times(500, connect)));
      await quoting.ask("quote", {
        symbol: SPOT,
        ttlMs: 60_000,
        bids: [["98", "1"]],
        asks: [],
      });
      assert.equal(await bids(), 2);
      await assert.rejects(
        at(0, connect),
        ({ data }) => data.code === "too_many_at_once",
      );

      const pid = server.pidOf(FRONTS[1]);
      process.kill(pid, "SIGKILL");
      await waitFor(() => server.pidOf(FRONTS[1]) !== pid);
      askers[1] = await connectTo(1);

      await connect();
      await waitFor(async () => (await bids()) === 1);
    },
  );

  await t.test(
    "a sign-out holds at the other by the time that it is answered",
    async () => {
      assert.equal(
        (await askers[0]("POST", "/auth/logout", ana)).statusCode,
        200,
      );
      assert.equal((await askers[1]("GET", "/me", ana)).statusCode, 401);
    },
  );

  await t.test("no process outlives a killed parent", async () => {
    // This waits for their output to close.
    await server.stop("SIGKILL");

    await assert.rejects(fetch(`${server.url}/time`));
  });
});
