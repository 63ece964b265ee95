import assert from "node:assert/strict";
import { test } from "node:test";
import { deserialize, serialize } from "../../messaging/codec.js";

test("a message keeps the type and value of all that it may hold", () => {
  const message = {
    amounts: [0n, 5n, 2n ** 63n, 2n ** 64n, -(2n ** 63n) - 1n, 10n ** 38n],
    numbers: [0, -1, 2 ** 32, Number.MAX_SAFE_INTEGER, 0.1, Infinity],
    missing: { absent: undefined, empty: null },
    names: { constructor: "é😀", toJSON: 1 },
    bytes: Buffer.from("ab"),
  };
  const bytes = serialize(message);
  serialize("A later one leaves those bytes alone");

  assert.deepEqual(deserialize(bytes), message);
});
