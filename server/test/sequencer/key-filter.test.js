import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { claimOf } from "../../sequencer/index.js";
import { createKeyFilter } from "../../sequencer/key-filter.js";
import {
  startExchange,
  untilItHoldsUpAnother,
  waitFor,
} from "../support/index.js";

const STORED = 2500;
const idOf = (number) => hash("md5", String(number));
const idsFrom = (first) =>
  Array.from({ length: STORED }, (_, at) => idOf(first + at));

const exchange = await startExchange({ env: { LOG_LEVEL: "silent" } });
after(() => exchange.stop());

test("the filter never takes a stored key for a new one, and forgets pruned ones after a day", async () => {
  await exchange.db.query(
    "INSERT INTO idempotency_keys SELECT md5(n::text)::uuid, md5('')::uuid, $2, '' FROM generate_series(1, $1) AS n",
    [STORED, new Date(exchange.clock.now())],
  );

  const filter = createKeyFilter(exchange.context);
  const untilRead = () => waitFor(() => !filter.mayHave(idOf("new")));
  assert.ok(idsFrom(1).every(filter.mayHave));
  filter.add(idOf("added, then pruned"));

  await untilRead();
  assert.ok(idsFrom(1).every(filter.mayHave));
  assert.ok(filter.mayHave(idOf("added, then pruned")));
  assert.deepEqual(idsFrom(STORED + 1).filter(filter.mayHave), []);

  filter.renewDaily(exchange.clock.now() + DAY_MS);
  assert.ok(idsFrom(1).every(filter.mayHave));

  await untilRead();
  assert.ok(idsFrom(1).every(filter.mayHave));
  assert.ok(!filter.mayHave(idOf("added, then pruned")));
});

test("a stored key that was taken for new still applies nothing", async () => {
  const { db, context } = exchange;
  const user = await exchange.createUser();
  const command = { type: "createSubaccount", userId: user.id, name: "Twice" };
  const idempotency = { key: "raced" };
  const { id, fingerprint } = claimOf(command, idempotency);
  let refused;

  // Neither the filter nor a look-up can see the key until its command's batch is being written.
  await db.transaction(async (tx) => {
    await tx.query("INSERT INTO idempotency_keys VALUES ($1, $2, now(), '')", [
      id,
      fingerprint,
    ]);
    refused = assert.rejects(context.engine.submit(command, { idempotency }));
    await untilItHoldsUpAnother(tx);
  });

  await refused;
  assert.deepEqual(
    await db.rows("SELECT name FROM subaccounts WHERE user_id = $1", [user.id]),
    [{ name: "Main" }],
  );
});
