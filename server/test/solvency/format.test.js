import assert from "node:assert/strict";
import { test } from "node:test";
import { sumTreeWith } from "@tare/rules/solvency/tree.js";
import {
  createTreeBuilder,
  partOf,
  pathOf,
  sha256,
} from "../../features/solvency/tiles.js";
import { codeUnder } from "../operations/manual.js";
import { checkExport } from "./checker.js";

test("the manual's example passes the manual's check, for its owner alone", () => {
  const file = JSON.parse(codeUnder("solvency.md", "The file"));

  assert.deepEqual(checkExport(file), ["BTC"]);
  assert.throws(() => checkExport({ ...file, email: "ben@example.com" }));
});

test("each hash of the worked example is right, and the last is the root", () => {
  const { snapshot } = JSON.parse(codeUnder("solvency.md", "The file"));
  const steps = [
    ...codeUnder("solvency.md", "A worked example").matchAll(
      /^H\((.+)\)\n += (\w+)$/gm,
    ),
  ];

  for (const [, text, hash] of steps) assert.equal(sha256(text), hash);
  assert.equal(steps.at(-1)[2], snapshot.items[0].root);
});

test("tiles give the root and the paths of the whole tree, at every edge of their size", () => {
  const { leafOf, climb } = sumTreeWith(sha256);
  const terms = { secret: "s", asset: "BTC", takenAt: "now" };

  for (const length of [2, 6, 16, 18, 34, 256, 258, 274]) {
    const tree = createTreeBuilder(terms);
    const leaves = Array.from({ length }, (_, place) => {
      const holding = { ...terms, owner: String(place), amount: 10n ** 28n };
      tree.addLeaf(holding.owner, holding.amount);

      return leafOf({ ...holding, ...partOf(holding, place) });
    });
    const top = tree.finish();
    const tiles = tree.takeTiles();

    for (const place of [0, length / 2, length - 1]) {
      const above = tiles
        .filter((tile) => tile.place === place >> (4 * (tile.tier + 1)))
        .map(({ hex }) => hex);

      assert.deepEqual(
        { top, path: pathOf(place, above) },
        climb(leaves, place),
      );
    }
  }
});
