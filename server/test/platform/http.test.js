import assert from "node:assert/strict";
import { test } from "node:test";
import { Refusal } from "@tare/rules";
import { z } from "zod";
import { input, paging, toPage } from "../../http/index.js";
import { createRateLimits } from "../../http/rate-limits.js";
import { createHttpServer, drain, listen } from "../../http/server.js";
import { createLog } from "../../log.js";
import {
  createTestClock,
  inParallel,
  outcomeOf,
  waitFor,
} from "../support/index.js";

const CALLERS = {
  ana: { userId: "ana", sessionId: "phone" },
  bo: { userId: "bo", sessionId: "tablet" },
  readKey: { userId: "ana", keyId: "key", subaccountId: 7, scopes: ["read"] },
};

/** Serves one route on the real HTTP front. A token here is the name of one of the callers above. */
async function serve(t, declaration, changedSettings) {
  const route = {
    method: "POST",
    path: "/it",
    access: "public",
    response: z.object({}),
    handler() {},
    ...declaration,
  };
  const settings = {
    CORS_ORIGINS: [],
    PROXY_HOPS: 0,
    LOG_LEVEL: "silent",
    ...changedSettings,
  };
  const context = {
    settings,
    clock: createTestClock(),
    log: createLog(settings),
    tokens: { verify: (name) => CALLERS[name] },
  };

  const server = createHttpServer([route], {
    ...context,
    rateLimits: createRateLimits(context),
  });
  const url = await listen(server, "127.0.0.1", 0);
  t.after(() => drain(server));

  async function send({
    path = "/it",
    method = route.method,
    as,
    json,
    body = JSON.stringify(json),
    headers,
  } = {}) {
    const response = await fetch(url + path, {
      method,
      body,
      headers: { ...(as && { Authorization: `Bearer ${as}` }), ...headers },
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  return { send, server };
}

test("decimal strings become exact units, and anything else is refused with its cause", async (t) => {
  const { send } = await serve(t, {
    body: z.object({ amount: input.positiveDecimal }),
    handler: ({ body }) => ({ units: String(body.amount) }),
  });
  assert.deepEqual((await send({ json: { amount: "0.2900" } })).body, {
    units: "29000000",
  });

  const notDecimal =
    'amount must be a decimal string such as "12.5", with no exponent and at most 8 decimals.';
  const cases = [
    [undefined, "amount is required."],
    [0.29, "amount must be a string."],
    ["1e3", notDecimal],
    ["0.000000001", notDecimal],
    ["-1", "amount must be above zero."],
    ["1000000000000.1", "amount must not be above 1000000000000."],
  ];
  for (const [amount, reason] of cases) {
    assert.deepEqual((await send({ json: { amount } })).body, {
      code: "invalid_request",
      reason,
      field: "amount",
    });
  }
});

test("a malformed, unstorable, oversized or deeply nested body never reaches the handler", async (t) => {
  const handler = t.mock.fn();
  const { send } = await serve(t, {
    body: z.object({ name: input.text(5) }),
    handler,
  });
  const nested = `{"name":"a","extra":${"[".repeat(20_000)}${"]".repeat(20_000)}}`;

  for (const body of [
    "{",
    "null",
    "[]",
    '{"name":"a\\u0000"}',
    '{"name":"\\ud800"}',
    '{"name":"abcdef"}',
    nested,
  ]) {
    assert.equal(
      await outcomeOf(send({ body })),
      "400 invalid_request",
      body.slice(0, 30),
    );
  }
  assert.equal(
    await outcomeOf(send({ json: { name: "a".repeat(65_536) } })),
    "413 too_large",
  );
  assert.equal(handler.mock.callCount(), 0);
});

test("a signed route gets the body's exact bytes", async (t) => {
  const { send } = await serve(t, {
    signed: true,
    handler: ({ rawBody, headers }) => ({
      text: String(rawBody),
      signature: headers.signature,
    }),
  });

  assert.deepEqual(
    (await send({ body: "{ }\n", headers: { Signature: "v1" } })).body,
    { text: "{ }\n", signature: "v1" },
  );
  assert.deepEqual((await send()).body, { text: "" });
});

test("a malformed id in a path is not found", async (t) => {
  const { send } = await serve(t, {
    path: "/it/{id}",
    params: z.object({ id: input.id }),
    handler: ({ params }) => params,
  });
  assert.deepEqual((await send({ path: "/it/42" })).body, { id: 42 });

  for (const id of [
    "0",
    "-1",
    "1.5",
    "abc",
    "9007199254740993",
    "%00",
    "%E0%A4%A",
  ]) {
    assert.equal(
      await outcomeOf(send({ path: `/it/${id}` })),
      "404 not_found",
      id,
    );
  }
});

test("a history takes only cursors that we issued, and at most 200 rows", async (t) => {
  const { send } = await serve(t, {
    query: z.object(paging()),
    handler: ({ query: { limit, cursor = 4 } }) =>
      toPage(
        [{ id: "3" }, { id: "2" }, { id: "1" }].filter(({ id }) => id < cursor),
        limit,
      ),
  });

  const { next } = (await send({ path: "/it?limit=2" })).body;
  assert.deepEqual((await send({ path: `/it?cursor=${next}` })).body, {
    items: [{ id: "1" }],
    next: null,
  });

  const ofAnotherList = toPage([{}, {}], 1, () => ["2027-01-06", 5]).next;
  for (const query of [
    "cursor=2",
    "cursor=Mg",
    `cursor=${next}x`,
    `cursor=${ofAnotherList}`,
    "limit=201",
    "limit=0",
  ]) {
    assert.equal(
      await outcomeOf(send({ path: `/it?${query}` })),
      "400 invalid_request",
      query,
    );
  }
});

test("a refusal's code sets the status, an outage is a 503 and a fault gives nothing away", async (t) => {
  const handler = t.mock.fn();
  const { send } = await serve(t, { handler });
  const cases = [
    [new Refusal("idempotency_conflict", "No."), "409 idempotency_conflict"],
    [new Refusal("insufficient_funds", "No."), "422 insufficient_funds"],
    [
      Object.assign(new Error("secret"), { code: "ECONNREFUSED" }),
      "503 unavailable",
    ],
    [new Error("secret"), "500 internal_error"],
  ];

  for (const [error, outcome] of cases) {
    handler.mock.mockImplementation(() => Promise.reject(error));
    const answer = await send();
    assert.equal(await outcomeOf(answer), outcome);
    assert.doesNotMatch(JSON.stringify(answer.body), /secret/);
  }
});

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
    [{ RATE_LIMITS: "off" }, () => "192.0.2.1", { 200: 21 }],
  ];

  for (const [settings, forwardedFor, outcomes] of cases) {
    const { send } = await serve(t, { rateLimit: "heavy" }, settings);
    assert.deepEqual(
      await inParallel(21, (index) =>
        send({ headers: { "X-Forwarded-For": forwardedFor(index) } }),
      ),
      outcomes,
    );
  }
});

test("only the origins in the settings may call from a browser", async (t) => {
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

test("CSV keeps negative amounts as numbers and formulas as text", async (t) => {
  async function* rows() {
    yield { name: "=1+1", amount: "-0.5" };
    yield { name: 'Say "hi", twice', amount: "2" };
  }
  const { send } = await serve(t, {
    csv: true,
    handler: () => ({
      filename: "statement.csv",
      columns: ["name", "amount"],
      rows: rows(),
    }),
  });

  const { headers, body } = await send();
  assert.equal(
    headers.get("Content-Disposition"),
    "attachment; filename=statement.csv",
  );
  assert.equal(body, `name,amount\n'=1+1,-0.5\n"Say ""hi"", twice",2\n`);
});

test("the OpenAPI document describes a route as its callers write it", async (t) => {
  const { send } = await serve(t, {
    access: "trade",
    idempotent: true,
    body: z.object({
      id: input.id,
      amount: input.positiveDecimal,
      twoFactorCode: input.optionalCode,
    }),
  });
  const { post } = (await send({ method: "GET", path: "/openapi.json" })).body
    .paths["/it"];
  const { properties, required } =
    post.requestBody.content["application/json"].schema;

  assert.deepEqual(post.security, [{ accessToken: ["trade"] }]);
  assert.deepEqual(
    post.parameters.map(({ name }) => name),
    ["Idempotency-Key"],
  );
  assert.deepEqual(properties.amount, {
    type: "string",
    format: "decimal",
    example: "12.5",
  });
  assert.deepEqual(required, ["id", "amount"]);
});

test("draining lets a request under way finish", async (t) => {
  let finish;
  const { send, server } = await serve(t, {
    handler: () => new Promise((resolve) => (finish = resolve)),
  });
  const underWay = send();
  await waitFor(() => finish);

  const drained = drain(server);
  finish({ saved: true });
  assert.deepEqual((await underWay).body, { saved: true });
  await drained;
});
