import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod";
import { input } from "../../http/index.js";
import { inParallel, outcomeOf } from "../support/index.js";
import { serve } from "./serve-route.js";

test("a key is held to its scopes", async (t) => {
  for (const [access, outcome] of [
    ["read", "200"],
    ["trade", "403 forbidden"],
    ["session", "403 forbidden"],
  ]) {
    const { send } = await serve(t, { access });
    assert.equal(await outcomeOf(send({ as: "readKey" })), outcome);
    assert.equal(await outcomeOf(send({ as: "ana" })), "200");
    assert.equal(await outcomeOf(send()), "401 unauthorized");
  }
});

test("a key is held to its subaccount, wherever a request names one or leaves it out", async (t) => {
  const named = z.object({ subaccountId: input.id });
  const { send } = await serve(t, {
    access: "read",
    query: named.partial(),
    body: z.object({ place: z.array(named).optional() }),
    handler: ({ query }) => query,
  });
  const batch = { place: [{ subaccountId: "7" }, { subaccountId: "8" }] };

  assert.deepEqual((await send({ as: "readKey" })).body, { subaccountId: 7 });
  assert.equal(
    await outcomeOf(send({ as: "readKey", path: "/it?subaccountId=8" })),
    "403 forbidden",
  );
  assert.equal(
    await outcomeOf(send({ as: "readKey", json: batch })),
    "403 forbidden",
  );
  assert.equal(await outcomeOf(send({ as: "ana", json: batch })), "200");
});

test("one user's rate limit leaves others at the same address alone", async (t) => {
  const { send } = await serve(t, { access: "session", rateLimit: "heavy" });

  assert.deepEqual(await inParallel(21, () => send({ as: "ana" })), {
    200: 20,
    "429 rate_limited": 1,
  });
  assert.match(
    (await send({ as: "ana" })).headers.get("Retry-After"),
    /^[1-9]\d?$/,
  );
  assert.equal(await outcomeOf(send({ as: "bo" })), "200");
});

test("a forwarded address counts only as far as our own proxies vouch for it", async (t) => {
  const limited = { 200: 20, "429 rate_limited": 1 };
  const cases = [
    [{ PROXY_HOPS: 0 }, (index) => `192.0.2.${index}`, limited],
    [{ PROXY_HOPS: 1 }, (index) => `192.0.2.${index}`, { 200: 21 }],
    [{ PROXY_HOPS: 1 }, (index) => `192.0.2.${index}, 198.51.100.1`, limited],
    [{ PROXY_HOPS: 1 }, (index) => `192.0.2.1:${5000 + index}`, limited],
    [{ PROXY_HOPS: 1 }, (index) => `[2001:db8::1]:${5000 + index}`, limited],
    [{ PROXY_HOPS: undefined }, (index) => `192.0.2.${index}`, limited],
    [{ RATE_LIMITS: "off" }, () => "192.0.2.1", { 200: 21 }],
  ];

  for (const [config, forwardedFor, outcomes] of cases) {
    const { send } = await serve(t, { rateLimit: "heavy" }, config);
    assert.deepEqual(
      await inParallel(21, (index) =>
        send({ headers: { "X-Forwarded-For": forwardedFor(index) } }),
      ),
      outcomes,
    );
  }
});

test("a proxy that PROXY_HOPS does not tell of is alerted", async (t) => {
  const { send, alerts } = await serve(
    t,
    { rateLimit: "heavy" },
    { PROXY_HOPS: undefined },
  );
  await send();
  assert.deepEqual([...alerts], []);

  await send({ headers: { "X-Forwarded-For": "192.0.2.1" } });
  assert.deepEqual([...alerts], ["proxy_unset"]);
});

test("the public port neither serves nor describes an operator's route", async (t) => {
  const { send } = await serve(t, { path: "/admin/it", access: "operator" });
  const { status, body } = await send({ path: "/admin/it", as: "operator" });
  const described = await send({ method: "GET", path: "/openapi.json" });

  assert.deepEqual([status, body.params], [404, { case: "admin_port" }]);
  assert.deepEqual(Object.keys(described.body.paths), ["/openapi.json"]);
});

test("only the origins in the config may call from a browser", async (t) => {
  const { send } = await serve(
    t,
    {},
    { CORS_ORIGINS: ["https://app.example.com"] },
  );
  const allowed = async (Origin) =>
    (await send({ method: "OPTIONS", headers: { Origin } })).headers.get(
      "Access-Control-Allow-Origin",
    );

  assert.equal(
    await allowed("https://app.example.com"),
    "https://app.example.com",
  );
  assert.equal(await allowed("https://other.example.com"), null);
});
