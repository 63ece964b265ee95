// The engine's answer, or a stored row, may not be the latest word on an order.

import {
  MODES,
  SECOND_MS,
  followPeak,
  isImmediate,
  isOpenOrder,
} from "@tare/rules";
import { selectByIds, selectRecords } from "../records/index.js";

/** Well within the time that clients wait for an answer. */
const MAX_WAIT_MS = 8 * SECOND_MS;

const isTrailing = (order) =>
  order.trailDelta !== null && order.triggeredAt === null && isOpenOrder(order);

/** A new peak is stored once for its market, and not with each trailing stop that has seen it. */
export async function withLatestPeaks(db, orders) {
  const symbols = orders.filter(isTrailing).map(({ symbol }) => symbol);
  if (symbols.length === 0) return orders;

  const peaks = await selectRecords(
    db,
    "trailingPeaks",
    "WHERE symbol = ANY($1)",
    [symbols],
  );

  return orders.map((order) =>
    isTrailing(order) ? peaks.reduce(withPeak, order) : order,
  );
}

function withPeak(stop, { symbol, watch, side, sequence, price }) {
  const hasSeen =
    stop.id < sequence &&
    stop.symbol === symbol &&
    stop.side === side &&
    MODES[stop.mode].stopsWatch === watch;

  return hasSeen ? { ...stop, ...followPeak(stop, side, price) } : stop;
}

/** A queued order that may rest is simply open, so its owner need not wait. */
const isMatching = (order) =>
  order.stage === "trading" || (order.stage === "queued" && isImmediate(order));

/** For each engine, by order id, the waits that are under way. */
const waitersByEngine = new WeakMap();

function waitersOf(engine) {
  if (!waitersByEngine.has(engine)) {
    const waiters = new Map();
    waitersByEngine.set(engine, waiters);

    engine.onCommit(({ records }) => {
      if (waiters.size === 0) return;

      for (const order of records.orders) {
        if (!isMatching(order)) waiters.get(order.id)?.finish();
      }
    });
  }

  return waitersByEngine.get(engine);
}

/** Gives the order once it has finished matching, or as it stands when the wait is over. */
function afterMatching({ db, engine }, id) {
  const waiters = waitersOf(engine);
  if (waiters.has(id)) return waiters.get(id).answer;

  const waiter = {};
  const finished = new Promise((resolve) => (waiter.finish = resolve));
  const timer = setTimeout(waiter.finish, MAX_WAIT_MS);
  const read = async () => (await selectByIds(db, "orders", [id]))[0];

  // The first read finds an order that finished before anyone listened.
  waiter.answer = read()
    .then((order) => (isMatching(order) ? finished.then(read) : order))
    .finally(() => {
      clearTimeout(timer);
      waiters.delete(id);
    });
  waiters.set(id, waiter);

  return waiter.answer;
}

/** What a write is answered with, given the engine's record of its order. Only a few need a promise. */
export function upToDate(context, order) {
  if (isMatching(order)) return afterMatching(context, order.id);
  if (!isTrailing(order)) return order;

  return withLatestPeaks(context.db, [order]).then(([stop]) => stop);
}

export const outcomesUpToDate = (context, outcomes) =>
  Promise.all(
    outcomes.map(async (outcome) =>
      outcome.order
        ? { order: await upToDate(context, outcome.order) }
        : outcome,
    ),
  );
