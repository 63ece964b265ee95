// Walks the OpenAPI document. A refusal counts only because the same request then succeeds for its rightful caller.

import assert from "node:assert/strict";
import { test } from "node:test";
import { outcomeOf } from "../support/index.js";
import { createCustomer, openVenue, ownerFor } from "./support/customers.js";
import {
  isId,
  listOperations,
  replaceAt,
  send,
  trailsIn,
  valueAt,
} from "./support/operations.js";
import { ROLES, rolesFor } from "./support/roles.js";
import { validInput } from "./support/samples.js";

/** Written out, so that no route can be opened to everyone, or to keys, by a slip. */
const OPEN_TO_ALL =
  /^GET \/(assets|book|candles|exchange|funding(?!-)|health|index|instruments|openapi|settings|solvency(?!\/proof)|insurance|tickers|time|trades)\b|^POST \/(auth\/(login|outcomes|refresh|resend-code|signup|token|verify-email|password\/(forgot|reset))|webhooks\/custody|admin\/(session|enrolment\/\w+))$/;
const OPEN_TO_KEYS = {
  read: /^GET |^POST \/deposit-addresses$/,
  trade: /^\w+ \/(conversions|orders|outcomes|positions)\b/,
};

const exchange = await openVenue();
const operations = await listOperations(exchange);
const reader = await createCustomer(exchange);
const stranger = await createCustomer(exchange);
// An export names a subaccount instead of giving its id, so "Main" must be the owner's alone.
await stranger.patch(`/subaccounts/${stranger.subaccountId}`, {
  name: "Other",
});
const strangersKey = await exchange.createApiKey(stranger);
const keyWithOnly = {
  read: await exchange.createApiKey(stranger, { scopes: ["read"] }),
  trade: await exchange.createApiKey(stranger, { scopes: ["trade"] }),
};
const providerKey = await exchange.createApiKey(stranger, {
  grant: ["quote", "index"],
});

const leaver = await exchange.createUser({ twoFactor: true });
const deletedKey = await exchange.createApiKey(leaver);
await leaver.delete(`/api-keys/${deletedKey.id}`);
await leaver.post("/auth/logout");

const formerOperator = exchange.client(
  await exchange.context.operators.add("former"),
);
await exchange.context.operators.remove("former");

const operatorWith = {};
for (const role of ROLES)
  operatorWith[role] = exchange.client(
    await exchange.context.operators.add(role, { roles: [role] }),
  );

async function assertOutcomes(operation, input, expected, clients) {
  for (const [who, client] of Object.entries(clients)) {
    const outcome = await outcomeOf(send(client, operation, input));
    assert.deepEqual({ who, outcome }, { who, outcome: expected });
  }
}

/** A batch succeeds as a whole, and refuses item by item. */
const refusalsIn = ({ body }) =>
  [body, ...(body.place ?? []), ...(body.cancel ?? []), ...(body.items ?? [])]
    .map((part) => (part.error ?? part).code)
    .filter(Boolean);

async function assertHiddenFromStranger(operation, input) {
  const own = validInput(operation, stranger);
  const trails = trailsIn(input).filter(
    (trail) => isId(trail.at(-1)) || trail.at(-1) === "cancel",
  );

  for (const trail of trails) {
    const mixed = replaceAt(own, trail, valueAt(input, trail));
    const refusals = refusalsIn(await send(stranger, operation, mixed));

    assert.deepEqual({ trail, refusals }, { trail, refusals: ["not_found"] });
  }
}

async function assertHiddenFromOtherKeys(operation, input, owner) {
  const { "/subaccounts": subaccountId, ...others } = owner.ids;
  const hiddenIds = [owner.subaccountId, ...Object.values(others)];
  const namesAnId = trailsIn(input).some((trail) => isId(trail.at(-1)));

  owner.spareKey ??= await exchange.createApiKey(owner, { subaccountId });

  for (const key of [strangersKey, owner.spareKey]) {
    const answer = await send(key, operation, input);
    if (namesAnId)
      assert.match(String(refusalsIn(answer)), /^(forbidden|not_found)$/);

    const unfiltered = await send(key, operation, { ...input, query: {} });
    const shown = JSON.stringify(unfiltered.body);
    assert.deepEqual(
      hiddenIds.filter((id) =>
        new RegExp(`id":"${id}"|,Main,`, "i").test(shown),
      ),
      [],
    );
  }
}

async function assertGuardsUserRoute(operation) {
  const { name, access } = operation;
  const owner = await ownerFor(exchange, operation, reader);
  const input = validInput(operation, owner);

  await assertOutcomes(operation, input, "401 unauthorized", {
    nobody: exchange.api,
    operator: exchange.operator,
    leaver,
    deletedKey,
  });

  if (access === "session") {
    await assertOutcomes(operation, input, "403 forbidden", { providerKey });
  } else {
    assert.match(name, OPEN_TO_KEYS[access]);

    const outOfScope = keyWithOnly[access === "read" ? "trade" : "read"];
    await assertOutcomes(
      operation,
      validInput(operation, stranger),
      "403 forbidden",
      { outOfScope },
    );
    await assertHiddenFromOtherKeys(operation, input, owner);
  }

  await assertHiddenFromStranger(operation, input);

  const { status, body } = await send(owner, operation, input);
  assert.equal(status, 200, `The sample is not valid: ${JSON.stringify(body)}`);
}

async function assertGuardsOperatorRoute(operation) {
  const input = validInput(operation, leaver);

  await assertOutcomes(operation, input, "401 unauthorized", {
    nobody: exchange.api,
    formerOperator,
    stranger,
    providerKey,
  });

  const admitted = [];
  for (const role of ROLES) {
    const { status, body } = await send(operatorWith[role], operation, input);
    if (body.params?.case === "needs_role") continue;

    // A rule may still refuse it, as when nothing waits for review.
    assert.match(
      `${status} ${body.params?.case}`,
      /^(200|404|422|403 own_request)/,
    );
    admitted.push(role);
  }
  assert.deepEqual(admitted, rolesFor(operation));
}

const isForOperators = ({ path }) => path.startsWith("/admin/");
const guarded = operations.filter(({ name }) => !OPEN_TO_ALL.test(name));

for (const operation of guarded.filter((each) => !isForOperators(each))) {
  test(`${operation.name} serves only its owner`, () =>
    assertGuardsUserRoute(operation));
}

for (const operation of guarded.filter(isForOperators)) {
  test(`${operation.name} serves only operators with its roles`, () =>
    assertGuardsOperatorRoute(operation));
}
