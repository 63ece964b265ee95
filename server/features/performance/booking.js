// What each activity does to a user's holdings. `holdingOf(accountId, symbol)` gives the row of the activity's day.

import {
  abs,
  COLLATERAL,
  divideDown,
  divideUp,
  min,
  multiplyDown,
  ONE,
  reduction,
  symbolOf,
} from "@tare/rules";

/** The symbol of the holding that keeps an account's USDT, and the rewards and fees that belong to no market. */
export const NO_MARKET = COLLATERAL;

const marketOf = (asset) =>
  asset === COLLATERAL ? NO_MARKET : symbolOf("spot", asset);

/** Neither holding gains or loses by what one pays into the other. */
function invest(holdingOf, { accountId, symbol }, valueUsd) {
  holdingOf(accountId, NO_MARKET).paid -= valueUsd;
  holdingOf(accountId, symbol).paid += valueUsd;
}

function spend(holdingOf, activity, amount) {
  holdingOf(activity.accountId, NO_MARKET).quantity -= amount;
  invest(holdingOf, activity, amount);

  return holdingOf(activity.accountId, activity.symbol);
}

function addCoins(holding, { quantity, cost = 0n, uncosted = 0n }) {
  holding.quantity += quantity;
  if (holding.symbol === NO_MARKET) return;

  holding.cost += cost;
  holding.uncosted += uncosted;
}

/** Coins leave with their share of the cost, so the average of the rest stays. */
function takeCoins(holding, quantity) {
  const cost = divideDown(holding.cost * quantity, holding.quantity);
  const uncosted = divideUp(holding.uncosted * quantity, holding.quantity);
  addCoins(holding, { quantity: -quantity, cost: -cost, uncosted: -uncosted });

  return { quantity, cost, uncosted };
}

/** Moves the coins, and gives the `holding` at each own end of the move, with the `valueUsd` that it gains. */
function moveCoins(holdingOf, { fromId, toId, asset, amount, price }) {
  const symbol = marketOf(asset);
  const priceUsd = asset === COLLATERAL ? ONE : price;
  const valueUsd = multiplyDown(amount, priceUsd ?? 0n);
  const unpriced = priceUsd === null ? amount : 0n;

  const coins = fromId
    ? takeCoins(holdingOf(fromId, symbol), amount)
    : { quantity: amount, cost: valueUsd, uncosted: unpriced };
  if (toId) addCoins(holdingOf(toId, symbol), coins);

  const endAt = (accountId, sign) =>
    accountId && {
      holding: holdingOf(accountId, symbol),
      valueUsd: sign * valueUsd,
      unpriced: sign * unpriced,
    };
  const ends = [endAt(fromId, -1n), endAt(toId, 1n)].filter(Boolean);
  for (const end of ends) end.holding.unpriced += end.unpriced;

  return ends;
}

const bookDeposits = (inflow) => (holdingOf, move) => {
  for (const { holding, valueUsd } of moveCoins(holdingOf, move)) {
    holding.deposits += valueUsd;
    if (valueUsd > 0n) holding[inflow] += valueUsd;
  }
};

const bookOutsideMarkets = (part) => (holdingOf, move) => {
  const [{ holding, valueUsd }] = moveCoins(holdingOf, move);

  invest(holdingOf, holding, valueUsd);
  holdingOf(holding.accountId, NO_MARKET)[part] += valueUsd;
};

/** As the engine does: the fill first closes what it can, and opens a position with the rest. */
function fillPosition(holding, { quantity, price, paid }) {
  const sign = holding.size < 0n ? -1n : 1n;
  const closing =
    sign * quantity < 0n ? min(abs(quantity), abs(holding.size)) : 0n;

  if (closing > 0n) {
    const position = {
      side: sign > 0n ? "long" : "short",
      size: abs(holding.size),
      cost: abs(holding.entryCost),
      margin: 0n,
      postedMargin: 0n,
    };
    const notional = multiplyDown(closing, price);

    holding.entryCost += reduction(position, closing, notional, 0n).pnl;
  }
  holding.size += quantity;
  holding.entryCost += paid;
}

/** By an activity's kind. */
export const BOOKINGS = {
  external: bookDeposits("deposited"),
  internal: bookDeposits("movedIn"),
  reward: bookOutsideMarkets("rewards"),
  fee: bookOutsideMarkets("fees"),

  trade(holdingOf, trade) {
    const { quantity, paid, fee } = trade;
    const holding = spend(holdingOf, trade, paid + fee);

    holding.fees -= fee;
    if (quantity < 0n) takeCoins(holding, -quantity);
    else addCoins(holding, { quantity, cost: paid });
  },

  positionFill(holdingOf, fill) {
    const holding = spend(holdingOf, fill, fill.fee);

    holding.fees -= fill.fee;
    holding.margin += fill.realizedPnl;
    fillPosition(holding, fill);
  },

  margin(holdingOf, change) {
    spend(holdingOf, change, change.amount).margin += change.amount;
  },

  charge(holdingOf, { accountId, symbol, cause, amount }) {
    const holding = holdingOf(accountId, symbol);
    holding.margin += amount;

    // Only release 1.0 liquidated without a fill.
    if (cause === "liquidation")
      Object.assign(holding, { size: 0n, entryCost: 0n });
    else holding[cause] += amount;
  },
};
