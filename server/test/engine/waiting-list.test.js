import assert from "node:assert/strict";
import { test } from "node:test";
import { NOTHING, WaitingList } from "../../engine/orders/waiting-list.js";
import { Random } from "./support/random.js";

test("a waiting list gives the earliest whose need is met, as a search of all would", () => {
  const random = new Random(1);
  const list = new WaitingList();
  const needs = Array(200).fill(null);
  const figure = () =>
    random.chance(0.005) ? NOTHING : BigInt(random.integer(-50, 50));

  for (let step = 0; step < 5000; step += 1) {
    const priority = random.integer(0, needs.length - 1);
    needs[priority] = needs[priority] === null ? figure() : null;
    if (needs[priority] === null) list.delete(priority);
    else list.add(priority, priority, needs[priority]);

    const offer = figure();
    assert.equal(
      list.firstMetBy(offer) ?? -1,
      needs.findIndex((need) => need !== null && need <= offer),
    );
  }
});
