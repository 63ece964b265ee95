import { SECOND_MS, formatUnits } from "@tare/rules";
import { createBell, pause } from "../loops.js";
import { lookUpHedge, requireTradesOnRecord, sendHedge } from "./orders.js";
import { planHedge } from "./planning.js";

const MAX_FAILURES = 3;
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 5 * SECOND_MS;

/** For so long after a failure, a venue is used only if there is no other. */
const AVOID_MS = 30 * SECOND_MS;

/** A venue's book may show the levels that a hedge has taken for so long. */
const BOOK_DELAY_MS = SECOND_MS;

/** An open hedge must not be forgotten because the settings have changed. */
export function requireHedgesResolvable({ ledger, venues, config }) {
  for (const { id, venue, symbol } of ledger.openHedges()) {
    const market = config.markets.find((each) => each.symbol === symbol);

    if (!market?.isQuoted || !venues.get(venue)?.hasKeys) {
      throw new Error(
        `The hedge ${id} is still open. Put ${symbol} and the keys of ${venue} back, or see \`tare-provider settle\`.`,
      );
    }
  }
}

/** Trades a market's inventory away, one order at a time. Each is stored before it is sent, and sent once. */
export function createHedger(context, market) {
  const { ledger, venues, metrics, warnings, log, signal, explain } = context;
  const { symbol } = market;
  const failedAtMs = new Map();
  const justTaken = { bids: 0n, asks: 0n };
  let failures = 0;
  let lastReason;

  /** Whether the inventory is still the one that was found at the start. */
  let isInherited = true;

  function usable(books) {
    const lastFailure = ({ venue }) => failedAtMs.get(venue.name) ?? -Infinity;
    const keyed = books.filter(({ venue }) => venue.hasKeys);
    const sound = keyed.filter(
      (book) => performance.now() - lastFailure(book) > AVOID_MS,
    );

    return sound.length > 0
      ? sound
      : keyed.sort((a, b) => lastFailure(a) - lastFailure(b)).slice(0, 1);
  }

  /** The books on which quotes are to be `priced`, or the `problem` for which there must be none. */
  function assess(books) {
    if (failures >= MAX_FAILURES)
      return { problem: `Its hedge keeps failing. ${lastReason}` };

    const priced = market.isHedged ? usable(books) : books;
    return priced.length > 0
      ? { priced }
      : { problem: "No venue is left to hedge on." };
  }

  function note(reason) {
    failures = reason ? failures + 1 : 0;
    lastReason = reason;
    warnings.note(`A hedge of ${symbol} has failed`, reason);
  }

  function count({ venue }, outcome, reason) {
    metrics.hedges.labels(symbol, venue, outcome).inc();
    if (reason) failedAtMs.set(venue, performance.now());
    note(reason && `${venue}: ${reason}`);
  }

  function noteTaken({ side }, quantity) {
    const name = side === "sell" ? "bids" : "asks";

    justTaken[name] += quantity;
    pause(BOOK_DELAY_MS, signal).then(() => (justTaken[name] -= quantity));
  }

  function rest() {
    if (!context.account.problem) isInherited = false;
    note(undefined);
  }

  async function begin() {
    const inventory = ledger.inventoryOf(symbol);
    if (inventory === 0n || !market.isHedged) return rest();

    const { books } = market.look();
    const keyed = books.filter(({ venue }) => venue.hasKeys);
    if (keyed.length === 0) return undefined;

    const plan =
      planHedge(usable(keyed), inventory, market) ??
      planHedge(keyed, inventory, market);

    // What is below every venue's minimum waits for the next fill.
    if (!plan) return rest();
    if (!isInherited) return ledger.beginHedge({ ...plan, symbol });

    await requireTradesOnRecord(context, market);
    isInherited = false;
    return begin();
  }

  async function conclude(hedge, learn) {
    const { id, venue, side } = hedge;
    const { exchange } = venues.get(venue);
    const { orderId, filled, reason } = await learn(exchange, hedge, ledger);

    if (filled === undefined) {
      if (orderId) await ledger.nameHedge(hedge, orderId);
      if (learn === lookUpHedge) throw new Error("It has not ended yet.");

      // Many venues answer before they match.
      await pause(FIRST_RETRY_MS);
      return conclude(hedge, lookUpHedge);
    }

    await ledger.endHedge(hedge, filled, orderId);
    if (filled === 0n) {
      const message = reason ?? "Nothing was offered within its price.";
      return count(hedge, "failed", explain({ message }));
    }

    noteTaken(hedge, filled);
    count(hedge, "filled");
    log.info(
      { symbol, venue, id, side, filled: formatUnits(filled) },
      "Hedged",
    );
  }

  /** Gives whether there was anything to do. */
  async function step() {
    const open = ledger.hedgeOf(symbol);
    const hedge = open ?? (await begin());
    if (!hedge) return false;

    await conclude(hedge, open ? lookUpHedge : sendHedge).catch((error) => {
      const reason = `The outcome of ${hedge.id} is unknown. ${explain(error)}`;
      count(hedge, "unknown", reason);
    });
    return true;
  }

  async function run() {
    const bell = createBell(signal);
    ledger.onChange(symbol, bell.ring);

    while (!signal.aborted) {
      const hadWork = await step().catch((error) => note(explain(error)));
      const retryMs = FIRST_RETRY_MS * 2 ** (failures - 1);

      if (failures > 0)
        await pause(Math.min(retryMs, LONGEST_RETRY_MS), signal);
      else if (!hadWork) await bell.wait(SECOND_MS / 4);
    }
  }

  return { assess, justTaken, run };
}
