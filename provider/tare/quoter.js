import { isDeepStrictEqual } from "node:util";
import { SECOND_MS, formatUnits, max } from "@tare/rules";
import { createBell, pause } from "../loops.js";
import { NO_LADDER, buildLadder, totalOf } from "../pricing/ladder.js";

/** Tare allows a provider 1,000. The markets share these equally, so a busy one never delays another. */
const QUOTES_A_SECOND = 800;
const QUOTES_IN_A_BURST = 5;

/** Going stale is no event, so it is looked for. */
const CHECK_MS = 250;

const NO_ROOM =
  "No level fits your funds, the inventory limit, the venues' depth and Tare's minimum.";

const toPairs = (levels) =>
  levels.map(({ price, size }) => [formatUnits(price), formatUnits(size)]);

/** Counts a market's quote, and gives how long the next must wait. */
function createPacer(marketCount) {
  const gapMs = (marketCount * SECOND_MS) / QUOTES_A_SECOND;
  let nextAtMs = -Infinity;

  return () => {
    const nowMs = performance.now();

    nextAtMs = Math.max(nextAtMs, nowMs - QUOTES_IN_A_BURST * gapMs) + gapMs;
    return Math.max(0, Math.ceil(nextAtMs - nowMs));
  };
}

/** Replaces a market's ladder whenever it should differ, one message at a time, and renews it before it lapses. */
export async function keepQuoting(context, market, hedger) {
  const { config, account, ledger, metrics, problems, signal } = context;
  const { symbol, base, quote, leverage } = market;
  const { ttlMs } = config;
  const pace = createPacer(config.markets.length);
  const bell = createBell(signal);

  /** What is in Tare's book, or null if a fill or a failure has put that in doubt. */
  let standing = NO_LADDER;
  let offered = { bids: 0n, asks: 0n };
  let committed = 0n;
  let renewAtMs = Infinity;

  function decide() {
    const { books, problem: noVenue } = market.look();
    const { priced, problem: noHedge } = hedger.assess(books);
    const problem = account.problem ?? noVenue ?? noHedge;
    if (problem) return { ladder: NO_LADDER, problem };

    const ladder = buildLadder({
      market,
      books,
      priced,
      offered,
      terms: account.termsOf(symbol),
      inventory: ledger.inventoryOf(symbol),
      hedging: ledger.hedgingOf(symbol),
      justTaken: hedger.justTaken,
      funds: {
        [base]: account.balanceOf(base),
        [quote]: account.balanceOf(quote) - account.committed + committed,
      },
    });
    return isDeepStrictEqual(ladder, NO_LADDER)
      ? { ladder: NO_LADDER, problem: NO_ROOM }
      : { ladder };
  }

  function commit(cost) {
    account.committed += cost - committed;
    committed = cost;
  }

  async function replace(ladder) {
    const { bids, asks } = ladder;
    const sizes = { bids: totalOf(bids), asks: totalOf(asks) };
    const stopTimer = metrics.quoteSeconds.labels(symbol).startTimer();

    standing = ladder;
    renewAtMs = ladder === NO_LADDER ? Infinity : performance.now() + ttlMs / 3;
    commit(totalOf([...bids, ...asks], "cost"));

    // Without an answer, either ladder may be the one in the book.
    offered = {
      bids: max(offered.bids, sizes.bids),
      asks: max(offered.asks, sizes.asks),
    };
    await context.send("quote", {
      symbol,
      ttlMs,
      leverage,
      bids: toPairs(bids),
      asks: toPairs(asks),
    });
    offered = sizes;
    stopTimer();
  }

  function report(problem) {
    problems.note(`${symbol} is not quoted`, problem);
    metrics.quoting.labels(symbol).set(problem ? 0 : 1);
  }

  market.moves.on("move", bell.ring);
  ledger.onChange(symbol, () => {
    standing = null;
    bell.ring();
  });

  while (!signal.aborted) {
    const { ladder, problem } = decide();

    if (isDeepStrictEqual(ladder, standing) && performance.now() < renewAtMs) {
      report(problem);
      await bell.wait(CHECK_MS);
      continue;
    }

    try {
      await replace(ladder);
      report(problem);

      // Even the shortest pause lets the fills that came with the answer be counted.
      await pause(pace(), signal);
    } catch (error) {
      standing = null;
      commit(0n);
      if (!signal.aborted) report(problem ?? context.explain(error));
      await pause(CHECK_MS, signal);
    }
  }
}
