// A checker is worth only what it catches. Each test breaks the engine from outside and expects the right alarm.

import assert from "node:assert/strict";
import { test } from "node:test";
import { move } from "../../engine/accounts/ledger.js";
import { Book } from "../../engine/book/book.js";
import { HANDLERS } from "../../engine/commands.js";
import { Engine } from "../../engine/index.js";
import { PriceWatch } from "../../engine/markets/price-watch.js";
import { Position } from "../../engine/positions/position.js";
import { StopWatch } from "../../engine/stops/stop-watch.js";
import { simulate } from "./simulate.js";

/** `faulty` stands in for the method `at`, and is given the real one before its arguments. */
const BUGS = [
  {
    bug: "a transfer that mints one unit",
    rule: "each asset sums to zero",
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
    bug: "a cascade that stops after one liquidation",
    rule: "no liquidation is left waiting",
    at: [PriceWatch.prototype, "takeDue"],
    *faulty(takeDue, price) {
      for (const item of takeDue(price)) {
        yield item;
        if (this === item.market.liquidations) return;
      }
    },
  },
  {
    bug: "a repeated request that is applied again",
    rule: "each reward, deposit and withdrawal settles once",
    at: [Engine.prototype, "apply"],
    faulty: (apply, command, nowMs) =>
      apply({ ...command, checkpoint: undefined }, nowMs),
  },
  {
    bug: "a trailing peak that is not stored",
    rule: "a trailing stop follows the best price",
    at: [StopWatch.prototype, "observe"],
    faulty: (observe, state, price) =>
      observe({ ...state, changes: { touchOrder() {} } }, price),
  },
  {
    bug: "a freeze that is kept only in memory",
    rule: "a reloaded engine equals the one in memory",
    at: [HANDLERS, "freezeUser"],
    faulty(freeze, state, { userId, frozen }) {
      state.traders.get(userId).frozen = frozen;
    },
  },
  {
    bug: "a position stored without its leverage",
    rule: "a reloaded engine acts the same",
    at: [Position.prototype, "toRecord"],
    faulty: (toRecord) => ({ ...toRecord(), leverage: 1 }),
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
];

for (const { bug, rule, at, faulty } of BUGS) {
  test(`the checker catches ${bug}`, (context) => {
    const [owner, name] = at;
    const real = owner[name];
    context.after(() => Object.assign(owner, { [name]: real }));

    owner[name] = function (...parameters) {
      return faulty.call(this, real.bind(this), ...parameters);
    };

    assert.throws(
      () => simulate({ seed: 1, steps: 21_000, reloadEvery: 25 }),
      ({ message, cause }) => {
        assert.match(message, /^Seed \d+ failed at step \d+/);
        assert.equal(cause.rule, rule);
        return true;
      },
    );
  });
}
