// MALFORMED_VALUES=100 tries every value in every field; MALFORMED_SEED picks other ones.

import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { inspect } from "node:util";
import { listOperations as listSocketOperations } from "../../realtime/operations.js";
import { Random } from "../engine/support/random.js";
import { urlAt } from "../support/api-client.js";
import { TRANSPORTS } from "../support/plain-socket.js";
import { connectSocket } from "../support/sockets.js";
import { createCustomer, openVenue, ownerFor } from "./support/customers.js";
import { spoil } from "./support/malformed.js";
import { listOperations, send, urlOf } from "./support/operations.js";
import { validInput } from "./support/samples.js";
import { validData } from "./support/socket-samples.js";

const choice = {
  random: new Random(Number(process.env.MALFORMED_SEED ?? 1)),
  count: Number(process.env.MALFORMED_VALUES ?? 5),
};

const BROKEN_BODIES = ["{", "\0", '{"__proto__":{"a":1}}', "[".repeat(30_000)];
const BROKEN_PACKETS = [
  "",
  "2",
  "2{}",
  "2[]",
  '2[{"a":1}]',
  "0/other,",
  "9",
  `2["subscribe",${"[".repeat(9000)}${"]".repeat(9000)}]`,
  Buffer.of(0, 255),
];

const exchange = await openVenue();
const operations = await listOperations(exchange);
const passerBy = await createCustomer(exchange);
const bystander = await createCustomer(exchange);
const bystanderSocket = await connectSocket(exchange, bystander);
await bystanderSocket.subscribe("account");

const describe = ({ trail, value }) =>
  `${trail.join(".")} = ${inspect(value).slice(0, 40)}`;

afterEach(async () => {
  const { id } = await bystander.post("/transfers", {
    fromSubaccountId: bystander.subaccountId,
    toSubaccountId: bystander.ids["/subaccounts"],
    asset: "USDT",
    amount: "1",
  });

  await bystanderSocket.next(
    "account",
    ({ transfers }) => transfers?.[0].id === id,
  );
  assert.deepEqual(await exchange.db.row("SELECT epoch FROM engine_state"), {
    epoch: 1,
  });
});

for (const [transport, connect] of TRANSPORTS) {
  test(`every operation of ${transport} withstands malformed input`, async () => {
    const owner = await createCustomer(exchange);
    const provider = await exchange.createApiKey(owner, {
      grant: ["quote", "index"],
    });
    const { ask, socket } = await connect(exchange, provider);

    for (const [name] of listSocketOperations(exchange.routes)) {
      const valid = { data: validData(name, owner, provider), key: name };
      assert.equal((await ask(name, valid.data)).ok, true, name);

      const binary = { trail: [], input: { data: Buffer.of(0) } };
      for (const spoilt of [...spoil(valid, choice), binary]) {
        const { code } = await ask(name, spoilt.input.data, spoilt.input.key);
        assert.doesNotMatch(
          `${code}`,
          /internal_error|unavailable/,
          `${name} ${describe(spoilt)}`,
        );
      }
    }
    socket.close();
  });
}

test("a broken packet troubles no socket but its own", async () => {
  for (const packet of BROKEN_PACKETS) {
    const { socket, ask } = await connectSocket(exchange);

    socket.io.engine.write(packet);
    await ask("subscribe", "ticker").catch(() =>
      assert.ok(socket.disconnected),
    );
    socket.close();
  }
});

/** The fields that an operation takes and its sample leaves out. */
const unusedTrails = ({ schemas }, input) =>
  Object.keys(input).flatMap((place) =>
    Object.keys(schemas[place].properties)
      .filter((name) => !(name in input[place]))
      .map((name) => [place, name]),
  );

async function assertWithstands(operation) {
  const { method, access } = operation;
  const isForUsers = !["public", "operator"].includes(access);
  const user = isForUsers
    ? await ownerFor(exchange, operation, passerBy)
    : passerBy;
  const token =
    access === "operator" ? exchange.operatorToken : user.freshToken();
  const input = validInput(operation, user);
  const otherTrails = unusedTrails(operation, input);
  const failures = [];

  for (const body of input.body ? BROKEN_BODIES : []) {
    const response = await fetch(urlAt(exchange, urlOf(operation, input)), {
      method,
      body,
      headers: { Authorization: `Bearer ${token}` },
    });
    await response.text();
    if (response.status >= 500) failures.push(body.slice(0, 40));
  }

  for (const spoilt of spoil(input, { ...choice, otherTrails })) {
    if (["path", "query"].includes(spoilt.trail.join())) continue;

    // A part of a path cannot be left out.
    if (spoilt.trail[0] === "path" && spoilt.value === undefined) continue;

    const { status } = await send(
      exchange.client(token),
      operation,
      spoilt.input,
    );
    if (status >= 500) failures.push(describe(spoilt));
  }

  assert.deepEqual(failures, []);
}

const takesInput = ({ schemas }) =>
  Object.values(schemas).some(
    (schema) => Object.keys(schema?.properties ?? {}).length > 0,
  );

// An odd value can be a valid one, and an operator's would change the markets for the others.
const operatorsLast = (a, b) =>
  (a.access === "operator") - (b.access === "operator");

for (const operation of operations.filter(takesInput).sort(operatorsLast))
  test(`${operation.name} withstands malformed input`, () =>
    assertWithstands(operation));
