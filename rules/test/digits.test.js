import assert from "node:assert/strict";
import { test } from "node:test";
import { asciiDigits } from "../index.js";

test("the digits of every numbering system that has ten of its own become 0 to 9", () => {
  const written = Intl.supportedValuesOf("numberingSystem")
    .map((numberingSystem) =>
      new Intl.NumberFormat("en", {
        numberingSystem,
        useGrouping: false,
      }).format(1234567890),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));

  assert.ok(written.length > 60);
  for (const text of written) assert.equal(asciiDigits(text), "1234567890");
});

test("all else stays, also numerals that are no decimal digits", () => {
  assert.equal(
    asciiDigits("١٩٩٠-۰۵-１7 x² ½ Ⅷ ① 五"),
    "1990-05-17 x² ½ Ⅷ ① 五",
  );
});
