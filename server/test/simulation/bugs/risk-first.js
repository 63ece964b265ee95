import { HANDLERS } from "../../../engine/commands.js";
import { Order } from "../../../engine/orders/order.js";
import { Position } from "../../../engine/positions/position.js";

export const RISK_FIRST_BUGS = [
  {
    bug: "an entry that shows a stop-loss and arms none",
    rule: "an entry's fill arms its stops",
    at: [Order.prototype, "toRecord"],
    faulty(toRecord) {
      const record = toRecord();
      return { ...record, stopLoss: record.stopLoss ?? record.takeProfit };
    },
  },
  {
    bug: "a stop-loss that forgets its entry",
    rule: "a stop-loss that fires ends its entry",
    at: [Order.prototype, "followsAnother"],
    faulty: () => false,
  },
  {
    bug: "an edit that leaves a sell's stop-loss as it was",
    rule: "a spot sell's stop-loss covers what is left of it",
    at: [HANDLERS, "amendOrder"],
    faulty(amend, state, command) {
      const stops = state.spotStops.get(command.orderId) ?? [];
      const hidden = stops.splice(0);

      try {
        return amend(state, command);
      } finally {
        stops.push(...hidden);
      }
    },
  },
  {
    bug: "an order that grows and keeps its place",
    rule: "an edit keeps its place only if the quantity alone falls",
    at: [HANDLERS, "amendOrder"],
    faulty(amend, state, command) {
      const order = state.orders.get(command.orderId);
      const priority = order?.priority;
      amend(state, command);

      return Object.assign(order, { priority }).toRecord();
    },
  },
  {
    bug: "a fill-or-kill order that takes what there is",
    rule: "fill-or-kill is all or nothing",
    at: [Order.prototype, "toRecord"],
    faulty(toRecord) {
      const record = toRecord();
      return record.type === "market" && !this.isOpen
        ? { ...record, timeInForce: "fok" }
        : record;
    },
  },
  {
    bug: "a reversal that only closes",
    rule: "a reversal closes and opens the size that was confirmed",
    at: [HANDLERS, "reversePosition"],
    faulty: (reverse, state, command) => [
      HANDLERS.closePosition(state, command),
      { filledQty: 0n },
    ],
  },
  {
    bug: "a loss that the next change of its position hides",
    rule: "a subaccount is locked when its loss reaches its limit, and only then",
    at: [Position.prototype, "toRecord"],
    faulty(toRecord) {
      this.earlierResult = this.countedResult;
      return toRecord();
    },
  },
  {
    bug: "a batch that passes personal limits by",
    rule: "nothing opens a position against its owner's limits",
    at: [HANDLERS, "batchOrders"],
    faulty(batch, state, command) {
      const subaccount =
        state.subaccounts.get(command.place[0].subaccountId) ?? {};
      const { limits } = subaccount;
      subaccount.limits = null;
      const outcomes = batch(state, command);
      subaccount.limits = limits;

      return outcomes;
    },
  },
  {
    bug: "limits that loosen at once",
    rule: "a limit binds for 24 hours after it is given up",
    at: [HANDLERS, "setLimits"],
    faulty(set, state, command) {
      const { pending } = set(state, command);
      if (pending)
        state.subaccounts.get(command.subaccountId).limits.loosensAt =
          state.now;

      return set(state, command);
    },
  },
];
