import assert from "node:assert/strict";
import { test } from "node:test";
import { formatUnits, readAmount } from "../index.js";

const READABLE = {
  "0,5": "0.5",
  "0,": "0",
  "0,800": "0.8",
  "1,5": "1.5",
  "1.800": "1.8",
  "1.234,56": "1234.56",
  "1,234.56": "1234.56",
  " 1 234,56 ": "1234.56",
  "1\u202f234,567": "1234.567",
  "1'234.56": "1234.56",
  "1,234,567": "1234567",
  "1.234.567": "1234567",
  "12,34,567.5": "1234567.5",
  ".5": "0.5",
  "007": "7",
  "0.00000012000": "0.00000012",
  "１２．５": "12.5",
  "١٢٫٥": "12.5",
};

for (const [typed, amount] of Object.entries(READABLE)) {
  test(`"${typed}" reads as ${amount}`, () => {
    assert.equal(formatUnits(readAmount(typed).units), amount);
  });
}

test("a comma before three digits gives both readings and no amount", () => {
  assert.deepEqual(readAmount("1,800"), {
    problem: "ambiguous",
    readings: ["1.8", "1800"],
  });
});

const UNREADABLE = {
  empty: ["", "  ", ","],
  not_a_number: ["1e5", "-1", "abc", "1.2.3", "1,2.5", "1,234.567,8", "0x10"],
  too_precise: ["0.000000001"],
  too_large: ["10000000000000"],
};

for (const [problem, inputs] of Object.entries(UNREADABLE)) {
  test(`unreadable text names its cause: ${problem}`, () => {
    for (const typed of inputs) {
      assert.deepEqual(readAmount(typed), { problem }, typed);
    }
  });
}
