import { ONE } from "@tare/rules";
import { HANDLERS } from "../../../engine/commands.js";
import { Engine } from "../../../engine/index.js";
import { Market } from "../../../engine/markets/market.js";
import { MovingAverage } from "../../../engine/markets/moving-average.js";
import { cancelBecause } from "../../../engine/orders/lifecycle.js";
import { MarketRisk } from "../../../engine/risk/market-risk.js";
import { Takeovers } from "../../../engine/risk/takeovers.js";
import { State } from "../../../engine/state.js";

function withValue(owner, name, value, action) {
  const real = owner[name];
  owner[name] = value;

  try {
    return action();
  } finally {
    owner[name] = real;
  }
}

/** A command goes by another value of a setting than the operator's. */
const misreads = (type, name, value) => ({
  at: [HANDLERS, type],
  faulty: (handle, state, command) =>
    withValue(state.settings, name, value, () => handle(state, command)),
});

const ignoresField = (name) => ({
  at: [HANDLERS, "placeOrder"],
  faulty: (place, state, command) =>
    place(state, command, { ...command.order, [name]: undefined }),
});

const losesNotices = (kind) => ({
  at: [State.prototype, "notify"],
  faulty: (notify, notice) => notice.kind === kind || notify(notice),
});

/** In markets of one kind, a position that trades before its slice comes is not charged first. */
const chargesLate = (prefix) => ({
  at: [MarketRisk.prototype, "isBehind"],
  faulty(isBehind) {
    return this.symbol.startsWith(prefix)
      ? this.breaches.length > 0
      : isBehind();
  },
});

export const ECONOMIC_BUGS = [
  {
    bug: "a fund that takes every liquidation for a gap",
    rule: "a hedged group gains nothing from the fund without a gap",
    at: [Takeovers.prototype, "set"],
    faulty: (set, position) => set(Object.assign(position, { afterGap: true })),
  },
  {
    bug: "a market that may spend the whole fund",
    rule: "a market never costs the fund more than its budget",
    ...misreads("work", "insuranceBudgetRate", ONE),
  },
  {
    bug: "a market that lets winners leave while its gap is open",
    rule: "a market never costs the fund more than its budget",
    at: [Market.prototype, "hasOpenGap"],
    faulty: () => false,
  },
  {
    bug: "a loss that nobody hears of",
    rule: "every loss of the fund is alerted",
    ...losesNotices("insurance_loss"),
  },
  {
    bug: "deleveraging that does not wait for the providers",
    rule: "nobody is deleveraged while a provider is willing and the fund can pay",
    ...misreads("work", "deleverageDelaySeconds", 0n),
  },
  {
    bug: "a market order that forgets its limit",
    rule: "no fill is worse than the confirmed limit",
    ...ignoresField("worstPrice"),
  },
  {
    bug: "a stop that takes its direction from the price",
    rule: "a stop waits in the direction that was confirmed",
    ...ignoresField("triggerDirection"),
  },
  {
    bug: "a batch that is placed from its end",
    rule: "a batch equals its orders sent singly",
    at: [HANDLERS, "batchOrders"],
    faulty(batch, state, command) {
      const outcomes = batch(state, {
        ...command,
        place: command.place.toReversed(),
      });

      return { ...outcomes, place: outcomes.place.toReversed() };
    },
  },
  {
    bug: "a stop that fails in silence",
    rule: "an accepted stop ends filled, still trying, or with its owner told why not",
    ...losesNotices("stop_triggered"),
  },
  {
    bug: "a stop-loss that gives up",
    rule: "a reduce-only stop keeps trying",
    at: [HANDLERS, "tick"],
    faulty(tick, state) {
      for (const { exits } of state.positions.values()) {
        for (const stop of exits)
          if (stop.stage === "retrying")
            cancelBecause(state, stop, "no_liquidity");
      }

      return tick(state);
    },
  },
  {
    bug: "a take-profit that sells at any price",
    rule: "a take-profit trades only near its trigger",
    ...misreads("work", "marketSlippageRate", ONE / 2n),
  },
  {
    bug: "stops that do not wait for a market to reopen",
    rule: "nothing is fired into a book that the exchange emptied",
    at: [Market.prototype, "takesStops"],
    faulty() {
      return this.takesOrders;
    },
  },
  {
    bug: "a maker's fee that turns into a payout",
    rule: "no fee is negative",
    at: [HANDLERS, "stake"],
    faulty(stake, state, command) {
      const record = stake(state, command);
      const trader = state.traders.get(command.userId);
      trader.tier = { ...trader.tier, makerFeeRate: -ONE / 10_000n };

      return record;
    },
  },
  {
    bug: "a mark whose samples are not clamped",
    rule: "the mark cannot be pushed cheaply",
    at: [MovingAverage.prototype, "sample"],
    faulty: (sample, value, nowMs) => sample(100n * value, nowMs),
  },
  {
    bug: "an index that never goes stale",
    rule: "no customer adds leverage while the index is stale",
    at: [HANDLERS, "placeOrder"],
    faulty: (place, state, command) =>
      withValue(
        state.indexes.get("SOL"),
        "isFreshAt",
        () => state.indexes.get("SOL").updatedAt !== null,
        () => place(state, command),
      ),
  },
  {
    bug: "a market that ends unannounced",
    rule: "a delisted market is emptied, and its holders are told",
    ...losesNotices("market_delisted"),
  },
  {
    bug: "funding on the size that a position has at its slice",
    rule: "a position pays funding on its size at the funding time",
    ...chargesLate("PERP"),
  },
  {
    bug: "interest that a quick close avoids",
    rule: "a loan pays interest for each full hour that it sees",
    ...chargesLate("SPOT"),
  },
  {
    bug: "margin that saves a position after the mark has touched it",
    rule: "a position that is due for liquidation cannot escape",
    at: [HANDLERS, "changeMargin"],
    faulty(change, state, command) {
      const risk = state.positions.get(command.positionId)?.market.risk ?? {};

      return withValue(risk, "breaches", [], () => change(state, command));
    },
  },
  {
    bug: "work that is not sliced",
    rule: "a command does no more than a slice of work",
    at: [Engine.prototype, "apply"],
    faulty: (apply, command, nowMs) =>
      apply({ ...command, steps: 10_000 }, nowMs),
  },
];
