import assert from "node:assert/strict";
import { test } from "node:test";
import { Refusal } from "@tare/rules";
import { z } from "zod";
import { input, paging, toPage } from "../../http/index.js";
import { drain } from "../../http/server.js";
import { outcomeOf, waitFor } from "../support/index.js";
import { serve } from "./serve-route.js";

test("decimal strings become exact units, and anything else is refused with its cause", async (t) => {
  const { send } = await serve(t, {
    body: z.object({ amount: input.positiveDecimal }),
    handler: ({ body }) => ({ units: String(body.amount) }),
  });
  assert.deepEqual((await send({ json: { amount: "0.2900" } })).body, {
    units: "29000000",
  });

  const notDecimal = [
    { case: "decimal", decimals: 8 },
    'amount must be a decimal string such as "12.5", with no exponent and at most 8 decimals.',
  ];
  const cases = [
    [undefined, { case: "required" }, "amount is required."],
    [0.29, { case: "string" }, "amount must be a string."],
    ["1e3", ...notDecimal],
    ["0.000000001", ...notDecimal],
    ["-1", { case: "not_positive" }, "amount must be above zero."],
    [
      "1000000000000.1",
      { case: "at_most", bound: "1000000000000" },
      "amount must be at most 1000000000000.",
    ],
  ];
  for (const [amount, params, reason] of cases) {
    assert.deepEqual((await send({ json: { amount } })).body, {
      code: "invalid_request",
      params: { ...params, field: "amount" },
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

test("an unknown query parameter is refused by name, but for the one that React Native adds", async (t) => {
  for (const query of [undefined, z.object(paging()), z.strictObject({})]) {
    const { send } = await serve(t, { query });
    assert.equal(await outcomeOf(send({ path: "/it?_=1799236800" })), "200");

    for (const name of ["symbl", "constructor", "__proto__"]) {
      const { status, body } = await send({ path: `/it?_=1&${name}=SOL` });

      assert.deepEqual(
        [status, body.params, body.field],
        [400, { case: "unknown_parameter", name }, name],
      );
    }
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
    [new Refusal("idempotency_conflict"), "409 idempotency_conflict"],
    [new Refusal("insufficient_funds"), "422 insufficient_funds"],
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

test("CSV keeps negative amounts as numbers and formulas as text", async (t) => {
  async function* rows() {
    yield { name: "=1+1", amount: "-0.5" };
    yield { name: 'Say "hi", twice', amount: "2" };
    yield { name: "a;=1+1; @b;c", amount: "3" };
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
  assert.equal(
    body,
    `name,amount\n'=1+1,-0.5\n"Say ""hi"", twice",2\na;'=1+1;' @b;c,3\n`,
  );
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
