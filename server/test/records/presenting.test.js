import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod";
import { presenterOf } from "../../records/index.js";
import { describeTable } from "../../records/table.js";
import { amount, derive, id, integer, time } from "../../records/types.js";

test("a value is presented by its type, whatever its name", () => {
  const present = presenterOf(
    z.object({ owner: id, chainId: integer, until: time, stopsAt: amount }),
  );

  assert.deepEqual(present({ owner: 7, chainId: 1, until: 0, stopsAt: 50n }), {
    owner: "7",
    chainId: 1,
    until: "1970-01-01T00:00:00.000Z",
    stopsAt: "0.0000005",
  });
});

test("a record shows its shown and derived fields, and no others", () => {
  const { schema } = describeTable("loans", {
    shown: { id, repaidAt: time.nullable().describe("Null while it runs") },
    kept: { principal: amount },
    derived: {
      owed: derive(amount, (loan, { interest }) => loan.principal + interest),
    },
  });
  const loan = { id: 1, repaidAt: null, principal: 10n, secret: "x" };

  assert.deepEqual(presenterOf(z.array(schema))([loan], { interest: 2n }), [
    { id: "1", repaidAt: null, owed: "0.00000012" },
  ]);
});

test("values are found inside tuples, maps and alternatives", () => {
  const present = presenterOf(
    z.object({
      level: z.tuple([amount, id]),
      byAsset: z.record(z.string(), amount),
      outcomes: z.array(
        z.union([z.object({ paid: amount }), z.object({ error: z.string() })]),
      ),
    }),
  );

  assert.deepEqual(
    present({
      level: [100_000_000n, 2],
      byAsset: { BTC: 0n },
      outcomes: [{ error: "late" }, { paid: 0n }],
    }),
    {
      level: ["1", "2"],
      byAsset: { BTC: "0" },
      outcomes: [{ error: "late" }, { paid: "0" }],
    },
  );
});

test("a stored field needs a record type", () => {
  assert.throws(
    () => describeTable("loans", { kept: { note: z.string() } }),
    /note needs one of the record types/,
  );
});
