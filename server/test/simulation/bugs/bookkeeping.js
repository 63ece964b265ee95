import { move } from "../../../engine/accounts/ledger.js";
import { Book } from "../../../engine/book/book.js";
import { HANDLERS } from "../../../engine/commands.js";
import { Engine } from "../../../engine/index.js";
import { PriceWatch } from "../../../engine/markets/price-watch.js";
import { Position } from "../../../engine/positions/position.js";
import { StopWatch } from "../../../engine/stops/stop-watch.js";

export const BOOKKEEPING_BUGS = [
  {
    bug: "a transfer that mints one unit",
    rule: "a balance equals its ledger entries",
    at: [HANDLERS, "transfer"],
    faulty(transfer, state, command) {
      const record = transfer(state, command);
      state.subaccounts
        .get(command.toSubaccountId)
        .balanceOf(command.asset).available += 1n;

      return record;
    },
  },
  {
    bug: "a cancel that leaves a loan reserved",
    rule: "locked funds equal open holds",
    at: [HANDLERS, "cancelOrder"],
    faulty(cancel, state, command) {
      const order = state.orders.get(command.orderId);
      if (order) order.loanHold = 0n;

      return cancel(state, command);
    },
  },
  {
    bug: "a queue served from the back",
    rule: "fills respect price and time",
    at: [Book.prototype, "nextMatch"],
    faulty: (nextMatch, taker) => nextMatch(taker)?.level.last ?? null,
  },
  {
    bug: "a repeated request that is applied again",
    rule: "each reward, deposit and withdrawal settles once",
    at: [Engine.prototype, "apply"],
    faulty: (apply, command, nowMs) =>
      apply({ ...command, checkpoint: undefined }, nowMs),
  },
  {
    bug: "a freeze that is kept only in memory",
    rule: "a reloaded engine equals the one in memory",
    reloadEvery: 25,
    at: [HANDLERS, "freezeUser"],
    faulty(freeze, state, { userId, frozen }) {
      state.traders.get(userId).frozen = frozen;
    },
  },
  {
    bug: "a refusal that has used up an id",
    rule: "a refusal changes nothing",
    at: [HANDLERS, "placeOrder"],
    faulty(place, state, command) {
      state.newId();

      return place(state, command);
    },
  },
  {
    bug: "a close that takes a fee from outside the position",
    rule: "a position never costs more than its margin",
    at: [HANDLERS, "closePosition"],
    faulty(close, state, command) {
      const order = close(state, command);
      const from = state.subaccounts.get(order.subaccountId);
      const amount = from.balanceOf("USDT").available / 2n;
      move(state, {
        from,
        to: state.house.fees,
        asset: "USDT",
        amount,
        cause: "trading_fee",
      });

      return order;
    },
  },
  {
    bug: "trailing peaks that are not loaded",
    rule: "a stop fires when its price is touched, and only then",
    at: [StopWatch.prototype, "restorePeak"],
    faulty() {},
  },
  {
    bug: "a cascade that leaves out the shorts",
    rule: "no liquidation is left waiting",
    at: [PriceWatch.prototype, "firstReached"],
    faulty(firstReached, direction, price) {
      const item = firstReached(direction, price);

      return item?.side === "short" ? null : item;
    },
  },
  {
    bug: "a position stored without its posted margin",
    rule: "a reloaded engine acts the same",
    at: [Position.prototype, "toRecord"],
    faulty: (toRecord) => ({ ...toRecord(), postedMargin: 1n }),
  },
];
