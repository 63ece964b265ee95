// The dead man's switch: unless its owner puts the time off, a subaccount's orders are cancelled at `cancelAt`.

import { isProtectiveStop } from "@tare/rules";
import { Heap } from "../heap.js";
import { findSubaccount } from "../lookup.js";
import { endOrder } from "./lifecycle.js";

export const TIMED_OUT = { code: "cancel_after", params: null };

export class CancelTimers extends Heap {
  comesFirst(a, b) {
    return (a.cancelAt - b.cancelAt || a.subaccount.id - b.subaccount.id) < 0;
  }
}

const isDue = (state, timer) => timer !== null && timer.cancelAt <= state.now;

export const hasDueTimer = (state) => isDue(state, state.cancelTimers.first);

/** Such an order trades no more, although its cancel may wait for a slice, or for the end of an outage. */
export function hasTimedOut(state, order) {
  const timer = order.subaccount.cancelTimer;

  return (
    isDue(state, timer) &&
    order.createdAt < timer.cancelAt &&
    !order.isQuote &&
    !isProtectiveStop(order, order.position)
  );
}

function arm(state, subaccount, cancelAt) {
  subaccount.cancelTimer = { subaccount, cancelAt, place: 0 };
  state.cancelTimers.add(subaccount.cancelTimer);
}

function store(state, { id, cancelTimer }) {
  const record = { subaccountId: id, cancelAt: cancelTimer?.cancelAt ?? null };
  state.changes.put("cancelTimers", id, record);

  return record;
}

export function dropCancelTimer(state, subaccount) {
  if (subaccount.cancelTimer === null) return;

  state.cancelTimers.remove(subaccount.cancelTimer);
  subaccount.cancelTimer = null;
  store(state, subaccount);
}

function fire(state, { subaccount, cancelAt }) {
  const orders = [...subaccount.orders].filter((order) =>
    hasTimedOut(state, order),
  );

  state.stepsLeft -= subaccount.orders.size;
  for (const order of orders) endOrder(state, order, "cancelled", TIMED_OUT);
  dropCancelTimer(state, subaccount);
  if (orders.length === 0) return;

  state.notify({
    userId: subaccount.customerId,
    kind: "orders_timed_out",
    topic: "risk",
    params: {
      subaccountId: subaccount.id,
      orderCount: orders.length,
      cancelAt: new Date(cancelAt).toISOString(),
    },
  });
}

/** A duty. */
export function fireNextTimer(state) {
  if (!hasDueTimer(state)) return false;

  fire(state, state.cancelTimers.first);
  return true;
}

/** A call that comes too late saves nothing, even if it is ahead of the duty. */
export function cancelAfter(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);

  if (isDue(state, subaccount.cancelTimer)) fire(state, subaccount.cancelTimer);
  dropCancelTimer(state, subaccount);
  if (command.timeoutMs > 0)
    arm(state, subaccount, state.now + command.timeoutMs);

  return store(state, subaccount);
}

export function restoreCancelTimers(state, { cancelTimers }) {
  for (const { subaccountId, cancelAt } of cancelTimers)
    arm(state, state.subaccounts.get(subaccountId), cancelAt);
}
