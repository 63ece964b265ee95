// Compares two engines object by object, so that a field is compared from the day that it is added.

import { compare } from "@tare/rules";
import { Account, Subaccount } from "../../../engine/accounts/account.js";
import { BookSide } from "../../../engine/book/book-side.js";
import { IdTable } from "../../../engine/book/id-table.js";
import { State } from "../../../engine/state.js";
import { Violation } from "./violation.js";

const isObject = (value) => typeof value === "object" && value !== null;
const sortedBy = (field, items) =>
  [...items].sort((a, b) => compare(a[field], b[field]));

/** An object's fields, with what it keeps to itself, and without what depends only on the order of its past. */
function contentsOf(object, { markets }) {
  if (object[Symbol.iterator]) return [...object];
  if (object instanceof IdTable) return sortedBy("id", object.entries());

  const { nextInBucket, ...fields } = object;

  if (object instanceof State)
    fields.traders = sortedBy("userId", object.traders.values());
  if (object instanceof BookSide) fields.levels = object.levels();
  if (object.side instanceof BookSide)
    Object.assign(fields, { place: null, changed: null });
  if (object instanceof Account)
    fields.balances = sortedBy("asset", object.balances).filter(
      ({ available, locked, quoted }) => available || locked || quoted,
    );
  if (object instanceof Subaccount)
    fields.holdings = [...markets.values()].map((market) => {
      const { others, ...holding } = object.holdingIn(market);
      return holding;
    });

  return fields;
}

/** Each object of one engine must have exactly one counterpart in the other. */
export function ensureSameState(one, other, rule) {
  const counterparts = new Map();
  const waiting = [{ left: one.state, right: other.state, from: null }];

  function fail(pair) {
    const path = [];
    for (let at = pair; at.from !== null; at = at.from) path.unshift(at.key);

    const [left, right] = [pair.left, pair.right].map(String);
    throw new Violation(rule, { path, left, right });
  }

  for (const pair of waiting) {
    const lefts = contentsOf(pair.left, one.state);
    const rights = contentsOf(pair.right, other.state);

    for (const key of Object.keys({ ...lefts, ...rights })) {
      const [left, right] = [lefts[key], rights[key]];
      if (left === right) continue;

      const inner = { left, right, key, from: pair };
      if (!isObject(left) || !isObject(right)) fail(inner);
      if (counterparts.get(left) === right) continue;

      // Empty lists may be shared.
      if (counterparts.has(left) && !Array.isArray(left)) fail(inner);
      counterparts.set(left, right);
      waiting.push(inner);
    }
  }
}
