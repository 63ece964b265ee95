import { Refusal, TOKEN } from "@tare/rules";
import { inEachLane } from "../lanes.js";
import { requireNotFrozen } from "../lookup.js";
import { sumIndex } from "./ending.js";
import { sampleBook, updateMark } from "./marks.js";
import { reopen } from "./reopening.js";

/** A provider's outside prices, by asset. A provider is a user, however many keys it has. */
export function publishIndex(state, { userId, prices }) {
  const provider = state.traders.get(userId);
  if (provider) requireNotFrozen(provider);

  const reports = Object.entries(prices).filter(([asset]) => asset !== TOKEN);

  for (const [asset, price] of reports) {
    if (!state.indexes.has(asset))
      throw new Refusal("unknown_asset", { case: "market", asset }, "prices");
    if (price <= 0n)
      throw new Refusal("invalid_price", { case: "index", asset }, "prices");
  }

  for (const [asset, price] of reports)
    report(state, state.indexes.get(asset), userId, price);

  return null;
}

function report(state, index, userId, price) {
  const wasFresh = index.isFreshAt(state.now);

  // The books have not seen the new price yet, so they are measured against the old one.
  inEachLane(index.markets, (market) => {
    sampleBook(state, market);
    sumIndex(state, market);
  });
  if (!index.publish(userId, price, state.now, state.settings)) return;

  inEachLane(index.markets, (market) => {
    const isBack = !wasFresh && market.markPrice !== null;

    updateMark(state, market);
    if (isBack) reopen(state, market);
  });
}

/** Sent every second, so that marks, samples and timed work go on when nothing else happens. */
export function tick(state) {
  state.wakeAll();

  inEachLane(state.markets.values(), (market) => {
    if (!market.indexFresh) return;

    sampleBook(state, market);
    updateMark(state, market);
  });
  alertOfStaleIndexes(state);

  return null;
}

function alertOfStaleIndexes(state) {
  const goneStale = [...state.indexes.values()].filter((index) =>
    index.takeStaleAlert(state.now),
  );
  for (const market of goneStale.flatMap((index) => index.markets))
    market.pricesChanged = true;

  const assets = goneStale
    .filter(({ markets }) => markets.some((market) => !market.isDelisted))
    .map(({ asset }) => asset);
  if (assets.length > 0) state.alertOperator("index_stale", { assets });
}
