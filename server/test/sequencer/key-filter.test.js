import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { createKeyFilter } from "../../sequencer/key-filter.js";
import { startExchange, waitFor } from "../support/index.js";

const STORED = 2500;
const idOf = (number) => hash("md5", String(number));
const idsFrom = (first) =>
  Array.from({ length: STORED }, (_, at) => idOf(first + at));

test("the filter never takes a stored key for a new one, and forgets pruned ones after a day", async (t) => {
  const exchange = await startExchange();
  t.after(() => exchange.stop());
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
