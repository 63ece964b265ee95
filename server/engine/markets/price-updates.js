import {
  MINUTE_MS,
  Refusal,
  TOKEN,
  clamp,
  fundingPremium,
  multiplyDown,
  parseUnits,
  periodStart,
} from "@tare/rules";
import { requireNotFrozen } from "../lookup.js";
import {
  liquidateDuePositions,
  warnOfLosses,
} from "../positions/liquidation.js";
import { offerTakeovers } from "../positions/takeover.js";

const MAX_MARK_OFFSET_RATE = parseUnits("0.005");

/** A provider's outside prices, by asset. A provider is a user, however many keys it has. */
export function publishIndex(state, { userId, prices }) {
  const provider = state.traders.get(userId);
  if (provider) requireNotFrozen(provider);

  const reports = Object.entries(prices).filter(([asset]) => asset !== TOKEN);

  for (const [asset, price] of reports) {
    if (!state.indexes.has(asset))
      throw new Refusal(
        "unknown_asset",
        `${asset} has no market here.`,
        "prices",
      );
    if (price <= 0n)
      throw new Refusal(
        "invalid_price",
        `The price of ${asset} must be above zero.`,
        "prices",
      );
  }

  for (const [asset, price] of reports) {
    const index = state.indexes.get(asset);

    // The books have not seen the new price yet, so they are measured against the old one.
    for (const market of index.markets) sampleBook(state, market);
    if (!index.publish(userId, price, state.now, state.settings)) continue;

    for (const market of index.markets) updateMark(state, market);
  }

  return null;
}

/** Sent every second, so that marks, samples and timed work go on when nothing else happens. */
export function tick(state) {
  state.wakeAll();

  for (const market of state.markets.values()) {
    if (!market.indexFresh) continue;

    sampleBook(state, market);
    updateMark(state, market);
  }

  const goneStale = [...state.indexes.values()].filter((index) =>
    index.takeStaleAlert(state.now),
  );
  for (const market of goneStale.flatMap((index) => index.markets))
    market.pricesChanged = true;
  if (goneStale.length > 0)
    state.alertOperator("index_stale", {
      assets: goneStale.map(({ asset }) => asset),
    });

  return null;
}

export function updateMark(state, market) {
  market.pricesChanged = true;
  if (!market.indexFresh) return;

  const { price } = market.index;
  const reach = multiplyDown(price, MAX_MARK_OFFSET_RATE);
  const followsBook = market.isPerp && midPrice(market) !== null;

  if (market.markPrice === null) state.changes.touch(market);
  market.markPrice = followsBook
    ? price + clamp(market.basis.value, -reach, reach)
    : price;
  actOnMark(state, market);
}

/** Stops are only queued here, so that all liquidations finish before any of them fires. */
export function actOnMark(state, market) {
  if (!market.indexFresh || market.instrument.status === "halted") return;

  liquidateDuePositions(state, market);
  offerTakeovers(state, market);
  warnOfLosses(state, market);

  market.stopsOnMark.observe(state, market.markPrice);
  state.wake(market);
}

function midPrice({ bestBid, bestAsk }) {
  return bestBid === null || bestAsk === null ? null : (bestBid + bestAsk) / 2n;
}

/** Feeds the mark's average and, once a minute, samples the funding premium and stores the prices. */
function sampleBook(state, market) {
  const { index, isPerp, indexFresh } = market;

  if (isPerp) {
    const mid = indexFresh ? midPrice(market) : null;
    market.basis.sample(mid === null ? 0n : mid - index.price, state.now);
  }

  const minute = periodStart(state.now, MINUTE_MS);
  if (!indexFresh || market.sampledAt >= minute) return;

  market.sampledAt = minute;
  state.changes.touch(market);

  // A halted book stands still while the index moves, which is no premium.
  if (isPerp && market.instrument.status !== "halted") samplePremium(market);
}

function* depthOf(market, side) {
  for (const level of side.levels()) yield market.inUnits(level);
}

function samplePremium(market) {
  market.premiumSamples += 1;
  market.premiumSum += fundingPremium({
    bids: depthOf(market, market.book.bids),
    asks: depthOf(market, market.book.asks),
    indexPrice: market.index.price,
    impactNotional: market.settings.impactNotional,
  });
}
