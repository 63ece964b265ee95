import assert from "node:assert/strict";
import { test } from "node:test";
import { PagedSet } from "../../engine/paged-set.js";

test("a walk meets each item that is still there, oldest first, while pages come and go", () => {
  const set = new PagedSet();
  for (const id of [1, 2, 100_000, 200_000]) set.add({ id });
  const walk = set.values();

  assert.equal(walk.next().value.id, 1);
  for (const id of [1, 2, 200_000]) set.delete(set.get(id));
  for (const id of [200_001, 2 ** 40]) set.add({ id });

  assert.deepEqual(
    [...walk].map(({ id }) => id),
    [100_000, 200_001, 2 ** 40],
  );
  assert.deepEqual([set.size, set.get(2)], [3, undefined]);
});
