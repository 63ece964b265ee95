// Who pays for a gap: the fund as far as its budget goes, and only then the other side.

import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { isBetter } from "../observer.js";
import {
  bankruptcyPrice,
  closingSide,
  signed,
  sumOf,
  UNIT,
} from "./arithmetic.js";
import { isResting, isTakeover } from "./books.js";
import { breakEvenOf, fundsLimit, fundsPositions } from "./fund.js";
import { ensure } from "./violation.js";

const HOUR_MS = 3_600_000;

/** Whether a provider quotes near the mark and in the band. A level's quotes are what no stored order explains. */
function isProviderWilling(exchange, market, side, commit) {
  const limits = [
    fundsLimit(side, market.mark, market.mark),
    exchange.bandEdge(market, side),
  ];
  const restingAt = (price) =>
    sumOf([...market.orders.values()], (order) =>
      order.price === price && order.side !== side && isResting(order)
        ? order.quantity - order.filledQty
        : 0n,
    );

  // A level that this command changed may have come after the deleveraging.
  const changed = commit.levels
    .filter(({ symbol }) => symbol === market.symbol)
    .flatMap(({ bids, asks }) => [...bids, ...asks]);

  return market
    .levelsFor(side)
    .filter((level) => !changed.some(([price]) => price === level.price))
    .some(
      ({ price, size }) =>
        limits.every((limit) => isBetter(side, limit, price)) &&
        size > restingAt(price),
    );
}

/** The most that the book could cost the fund for all that it has held in a market during one command. */
function worstLossIn(market, commit) {
  const markPrice =
    market.instrument.settlementPrice ?? market.prices.markPrice;
  const lossAtLimit = (side, size, breakEven) =>
    (signed({ side }, fundsLimit(side, breakEven, markPrice) - breakEven) *
      size) /
    UNIT;
  const closings = commit.trades.filter(
    ({ fill }) => fill.symbol === market.symbol && !isTakeover(fill),
  );

  return (
    sumOf(fundsPositions(market), (held) =>
      lossAtLimit(closingSide(held), held.size, bankruptcyPrice(held)),
    ) +
    sumOf(closings, ({ fill, order }) =>
      order.origin === "liquidation"
        ? lossAtLimit(fill.side, fill.qty, breakEvenOf(order, commit))
        : 0n,
    )
  );
}

/** What a liquidation leaves over only passes through the fund. */
function earningOf({ fromAccountId, toAccountId, asset, amount, cause }) {
  if (asset !== "USDT") return 0n;
  if (toAccountId === HOUSE.insurance) return amount;

  return fromAccountId === HOUSE.insurance && cause === "takeover"
    ? -amount
    : 0n;
}

export function budgetCheck(exchange, counts) {
  const losses = [];
  let balance = 0n;

  /** By position, and by market, since when providers have had the chance to take it. */
  const offeredSince = new Map();

  /**
   * By market and side, the budget when a position last opened or grew. It covered the gap that the fund then held, and
   * stands for deleveraging that position even if the operator, or another market's loss, has lowered it since.
   */
  const budgetsAtOpening = new Map();

  /** By delisted market, its highest budget until settling began. That stands, or those settled last would bear a fall. */
  const budgetsAtEnd = new Map();

  const lostSince = (symbol, sinceMs) =>
    sumOf(losses, (loss) =>
      loss.symbol === symbol && loss.timeMs > sinceMs ? loss.amount : 0n,
    );

  /** A market's share of the balance that the fund would have without its losses. */
  const budgetOf = (ofBalance, lost) =>
    ((ofBalance + lost) * exchange.setting("insuranceBudgetRate")) / UNIT;

  function noteOpenings({ records, earlier, nowMs }) {
    for (const position of records.positions) {
      const { id, userId, symbol, side, size, changedSequence } = position;
      if (userId === null || size <= (earlier.get(id)?.size ?? 0n)) continue;

      const earned = sumOf(records.ledger, (entry) =>
        entry.id < changedSequence ? earningOf(entry) : 0n,
      );
      budgetsAtOpening.set(
        `${symbol} ${side}`,
        budgetOf(balance + earned, lostSince(symbol, nowMs - 24 * HOUR_MS)),
      );
    }
  }

  function noteEndings({ records, trades, nowMs }) {
    for (const { symbol, status } of records.instruments) {
      if (status !== "delisted") budgetsAtEnd.delete(symbol);
      else if (!budgetsAtEnd.has(symbol))
        budgetsAtEnd.set(symbol, { budget: 0n, isFixed: false });
    }

    for (const [symbol, end] of budgetsAtEnd) {
      if (end.isFixed) continue;

      const budget = budgetOf(balance, lostSince(symbol, nowMs - 24 * HOUR_MS));
      if (budget > end.budget) end.budget = budget;
      end.isFixed = trades.some(
        ({ fill }) => fill.symbol === symbol && fill.liquidity === "settlement",
      );
    }
  }

  function checkLoss(entry, { records, trades, nowMs }) {
    const payee = records.positions.find(({ id }) => id === entry.toAccountId);
    ensure(
      payee && entry.asset === "USDT",
      "the fund pays only for positions",
      entry,
    );

    const { symbol } = payee;
    losses.push({ symbol, amount: entry.amount, timeMs: nowMs });
    counts.insuranceLosses += 1;

    const lost = lostSince(symbol, nowMs - 24 * HOUR_MS);
    const budgets = [budgetOf(balance, lost)];
    if (payee.mode === "perp") budgets.push(budgetsAtEnd.get(symbol)?.budget);
    for (const { fill, order } of trades) {
      if (fill.liquidity === "deleverage" && order.positionId === payee.id)
        budgets.push(
          budgetsAtOpening.get(
            `${symbol} ${fill.side === "buy" ? "long" : "short"}`,
          ),
        );
    }
    ensure(
      budgets.some((budget) => lost <= budget),
      "a market never costs the fund more than its budget",
      { entry, lost, budgets, payee },
    );

    ensure(
      records.notices.some(
        ({ kind, params }) =>
          kind === "insurance_loss" && params.symbol === symbol,
      ),
      "every loss of the fund is alerted",
      entry,
    );
  }

  function checkLastResort({ fill, order, market }, commit, lowestBalance) {
    const { nowMs } = commit;

    // The engine may count its day in whole hours.
    const lost = lostSince(market.symbol, nowMs - 25 * HOUR_MS);
    const left = budgetOf(lowestBalance, lost) - lost;
    const worstLoss = worstLossIn(market, commit);
    const waitedMs =
      nowMs -
      Math.max(
        offeredSince.get(order.positionId) ?? nowMs,
        offeredSince.get(market),
      );
    const hasWaited = waitedMs >= exchange.settingMs("deleverageDelaySeconds");

    ensure(
      worstLoss > left ||
        (market.mark &&
          hasWaited &&
          !isProviderWilling(exchange, market, fill.side, commit)),
      "nobody is deleveraged while a provider is willing and the fund can pay",
      {
        fill,
        worstLoss,
        left,
        waitedMs,
        mark: market.mark,
        levels: market.levelsFor(fill.side),
      },
    );
  }

  return (commit) => {
    const { records, earlier, trades, remarked, nowMs } = commit;
    let lowestBalance = balance;
    let lastIncome = 0n;

    for (const { market, markBefore } of remarked) {
      if (markBefore === null) offeredSince.set(market, nowMs);
    }
    for (const { id, userId } of records.positions) {
      if (userId === null && !earlier.get(id)) offeredSince.set(id, nowMs);
    }

    noteOpenings(commit);
    noteEndings(commit);

    for (const entry of records.ledger) {
      const amount = entry.asset === "USDT" ? entry.amount : 0n;
      if (entry.toAccountId === HOUSE.insurance) {
        balance += amount;
        lastIncome = amount;
      }
      if (entry.fromAccountId !== HOUSE.insurance) continue;

      balance -= amount;
      lowestBalance -= amount;

      // What a liquidation leaves over goes on with the position, and a settlement's gain may be paid in coins.
      const isPassedOn =
        ["takeover", "settlement"].includes(entry.cause) &&
        amount <= lastIncome;
      if (entry.cause !== "house_transfer" && !isPassedOn)
        checkLoss(entry, commit);
    }

    // The fund's side of each pair comes first. Its own long and short may be closed against each other at any time.
    trades.forEach(({ fill, order }, at) => {
      if (order.origin === "deleverage" && fill.userId !== null)
        checkLastResort(trades[at - 1], commit, lowestBalance);
    });
  };
}
