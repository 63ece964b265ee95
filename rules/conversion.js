// A conversion sells `from` for USDT and buys `to` with that. Each of these legs is a fill-or-kill market order.

import {
  ONE,
  max,
  min,
  multiplyDown,
  multiplyUp,
  parseUnits,
  ratioDown,
  ratioUp,
  roundDownTo,
  roundUpTo,
} from "./decimal.js";
import { Refusal } from "./refusal.js";
import { feeFor } from "./trading/holds.js";
import { COLLATERAL } from "./trading/positions.js";
import { planOrder } from "./trading/order-plan.js";
import { cannotFillWhole, priceOrder } from "./trading/order-pricing.js";
import { checkOrderFitsInstrument } from "./trading/order-terms.js";
import { opposingOrders, withoutOwnOrders } from "./trading/own-orders.js";
import { isBeyond, valuationPrice } from "./trading/prices.js";

/** A plan suggests a `minReceive` this far below what it comes to. */
const CONVERSION_TOLERANCE = parseUnits("0.005");

const LEG = { mode: "spot", type: "market", timeInForce: "fok" };

/** Takes offers until `wantedAt(price, leg)`, the quantity that is still wanted at a price, is met. */
function walk(market, terms, { offersIn, tier }, wantedAt) {
  const request = { ...LEG, ...terms };
  checkOrderFitsInstrument(request, market.instrument, null);

  const { side } = terms;
  const { limitPrice } = priceOrder(request, market);
  const leg = { market, side, limitPrice, quantity: 0n, notional: 0n, fee: 0n };

  for (const { price, take } of offersIn(market, leg)) {
    const wanted = wantedAt(price, leg);
    if (wanted === 0n) return leg;

    const quantity = take(wanted);
    const notional = multiplyDown(quantity, price);
    leg.lastPrice = price;
    leg.quantity += quantity;
    leg.notional += notional;

    // An offer that promises nothing may trade after all, and one more fee is then rounded up.
    leg.fee += feeFor(max(notional, 1n), tier.takerFeeRate);
    if (quantity === wanted) return leg;
  }

  throw cannotFillWhole();
}

const tradeQuantity = (market, side, quantity, books) =>
  walk(market, { side }, books, (price, leg) => quantity - leg.quantity);

const buyWith = (market, funds, worstPrice, books) =>
  walk(market, { side: "buy", worstPrice }, books, (price, leg) => {
    const left = funds - leg.notional - leg.fee;
    const notional = ratioDown(left, ONE + books.tier.takerFeeRate);

    return roundDownTo(ratioDown(notional, price), market.instrument.lotSize);
  });

const belowOneLot = ({ lotSize, base }) =>
  new Refusal(
    "below_min_notional",
    { case: "conversion_lot", leastQuantity: lotSize, asset: base },
    "amount",
  );

/** Adds the plan of its order. */
function complete(leg, { tier }) {
  const { market, side, quantity, limitPrice } = leg;
  if (quantity === 0n) throw belowOneLot(market.instrument);

  const request = { ...LEG, side, quantity, acceptedLimit: limitPrice };
  return { ...leg, plan: planOrder(request, market, tier, null, null) };
}

function requireMinimum(worth, { instrument: { minNotional, quote } }) {
  if (worth >= minNotional) return;

  throw new Refusal(
    "below_min_notional",
    { case: "conversion", least: minNotional, asset: quote },
    "amount",
  );
}

function planSale({ from, amount }, books) {
  const market = books.marketOf(from);
  const { lotSize } = market.instrument;
  const quantity = roundDownTo(amount, lotSize);

  const sale = complete(tradeQuantity(market, "sell", quantity, books), books);
  if (quantity !== roundDownTo(books.available, lotSize))
    requireMinimum(sale.notional, market);

  return sale;
}

function planPurchase({ from, to, worstPrice }, funds, books) {
  const market = books.marketOf(to);
  if (from === COLLATERAL && funds !== books.available)
    requireMinimum(funds, market);

  return complete(buyWith(market, funds, worstPrice, books), books);
}

/** In USDT. Where one side of the book is empty, the asset's own price stands in for the mid. */
function spreadCostOf({ market, side, quantity, notional, lastPrice }) {
  const { bestBid, bestAsk } = market;
  const mid =
    bestBid !== null && bestAsk !== null
      ? (bestBid + bestAsk) / 2n
      : (valuationPrice(market) ?? lastPrice);
  const atMid = multiplyDown(quantity, mid);

  return max(0n, side === "buy" ? notional - atMid : atMid - notional);
}

/**
 * Every figure of a conversion of `{ from, to, amount, minReceive?, worstPrice? }`, where `worstPrice` bounds the
 * purchase. Throws a Refusal for anything but a lack of funds. The engine and the app both go by this.
 *
 * `books` has the user's `tier`, what is `available` of `from`, `marketOf(asset)`, and `offersIn(market, { side,
 * limitPrice })`. That gives the `{ price, take }` of others' orders in their turn, and `take(wanted)` says how much
 * of `wanted` is sure to trade.
 *
 * Only whole lots trade: what is not `spent` stays, and so does the `leftover` USDT of a sale. `fee`, `cost` and
 * `worth` are in USDT, and `cost` is the fee and all that the fills lose against the mid price.
 */
export function planConversion(request, books) {
  const { from, to, amount, minReceive = 0n } = request;
  if (from === to) throw new Refusal("same_asset", {}, "to");

  const sale = from === COLLATERAL ? null : planSale(request, books);
  const funds = sale ? sale.notional - sale.fee : amount;
  const purchase =
    to === COLLATERAL ? null : planPurchase(request, funds, books);
  const paid = purchase ? purchase.notional + purchase.fee : funds;

  const received = purchase ? purchase.quantity : funds;
  if (received < minReceive)
    throw new Refusal("no_liquidity", {
      case: "min_receive",
      minReceive,
      asset: to,
    });

  const legs = [sale, purchase].filter(Boolean);
  const fee = legs.reduce((sum, leg) => sum + leg.fee, 0n);

  return {
    legs,
    spent: sale ? sale.quantity : paid,
    received,
    minReceive: roundUpTo(
      multiplyUp(received, ONE - CONVERSION_TOLERANCE),
      purchase?.market.instrument.lotSize ?? 1n,
    ),
    leftover: sale ? funds - paid : 0n,
    worth: legs[0].notional,
    fee,
    cost: legs.reduce((sum, leg) => sum + spreadCostOf(leg), fee),
  };
}

/** The USDT to pay so that even the least that may be received is `quantity` of `asset`. */
export function amountToReceive(asset, quantity, books) {
  const market = books.marketOf(asset);
  const { lotSize, minNotional } = market.instrument;
  const wanted = roundUpTo(
    ratioUp(quantity, ONE - CONVERSION_TOLERANCE),
    lotSize,
  );
  const { notional, fee } = tradeQuantity(market, "buy", wanted, books);

  return max(notional + fee, minNotional);
}

/** `offersIn` for markets that have their `bids` and `asks` as levels. */
export const offersInLevels =
  (openOrders) =>
  ({ instrument, bids, asks }, { side, limitPrice }) =>
    withoutOwnOrders(
      side === "buy" ? asks : bids,
      opposingOrders(openOrders, instrument.symbol, side),
    )
      .filter(([price]) => !isBeyond(price, limitPrice, side))
      .map(([price, size]) => ({ price, take: (wanted) => min(size, wanted) }));

/** The user's own orders that a planned conversion may meet, which cancels them. */
export const ownOrdersMet = ({ legs }, openOrders) =>
  legs.flatMap(({ market, side, lastPrice }) =>
    opposingOrders(openOrders, market.instrument.symbol, side).filter(
      ({ price }) => !isBeyond(price, lastPrice, side),
    ),
  );
