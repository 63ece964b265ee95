// Books a fill that the rules have worked out: the order, the position, the ledger and the fill record.

import { MODES } from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { growPosition, reducePosition } from "../positions/settlement.js";
import { followFill } from "../stops/arming.js";
import { endOrder, setHolds, touchOrder } from "./lifecycle.js";
import { Order } from "./order.js";

/** Only a trade whose `liquidity` is `taker` is public. */
export function settleTrade(
  state,
  maker,
  makerFill,
  taker,
  takerFill,
  liquidity,
) {
  const { market } = taker;
  const makerSide = bookFill(state, maker, makerFill, "maker");
  const takerSide = bookFill(state, taker, takerFill, liquidity);

  if (MODES[taker.mode].delivers) {
    if (taker.isBuy) swapAssets(state, market, takerFill, takerSide, makerSide);
    else swapAssets(state, market, takerFill, makerSide, takerSide);
  }

  // Last, because a seller pays it from the proceeds.
  chargeFee(state, maker, makerFill, makerSide.orderId);
  chargeFee(state, taker, takerFill, takerSide.orderId);

  if (liquidity === "taker") setLastPrice(state, market, takerFill.price);
  if (maker.bracket !== null) followFill(state, maker, makerFill);
  if (taker.bracket !== null) followFill(state, taker, takerFill);
}

function setLastPrice(state, market, price) {
  market.lastPrice = price;
  market.pricesChanged = true;
  state.changes.touch(market);
  market.stopsOnLastPrice.observe(state, price);

  // Without an index, how far a waiting stop may trade follows this price.
  if (market.line.size > 0) state.wake(market);
}

/**
 * Books one order's side of a trade. Gives the id under which the order is stored, and the account that pays and
 * receives for it: the subaccount, or the position.
 */
export function bookFill(state, order, fill, liquidity) {
  const stored = order.isQuote ? filledCopyOfQuote(state, order, fill) : order;
  setHolds(state, order, fill);
  countFill(state, order, fill);

  let account = order.position ?? order.subaccount;
  const realizedPnl = fill.closed
    ? reducePosition(state, order, fill.closed)
    : 0n;
  if (fill.opened) account = growPosition(state, order, fill.opened);

  state.changes.records.fills.push({
    id: state.newId(),
    orderId: stored.id,
    clientOrderId: stored.clientOrderId,
    subaccountId: order.subaccount.id,
    userId: order.subaccount.customerId,
    symbol: order.market.symbol,
    mode: order.mode,
    side: order.side,
    liquidity,
    origin: stored.origin,
    price: fill.price,
    qty: fill.quantity,
    fee: fill.fee,
    feeAsset: order.market.instrument.quote,
    rebate: fill.rebate,
    realizedPnl,
    ts: state.now,
  });

  return { account, orderId: stored.id };
}

function countFill(state, order, fill) {
  const { market } = order;

  market.book.reduce(order, market.toLots(fill.quantity));
  order.remaining -= fill.quantity;
  order.filledQty += fill.quantity;
  order.filledNotional += fill.notional;
  order.fee += fill.fee;
  order.status = "partially_filled";

  if (order.remaining === 0n) endOrder(state, order, "filled");
  else touchOrder(state, order);
}

/** A quote is not stored, so each of its fills is stored with a filled order of its own. */
function filledCopyOfQuote(state, quote, fill) {
  const order = new Order(
    state.newId(),
    quote.subaccount,
    quote.market,
    quote,
    state.now,
  );

  order.origin = "quote";
  order.remaining = fill.quantity;
  countFill(state, order, fill);

  return order;
}

function swapAssets(state, { instrument }, fill, buyer, seller) {
  move(state, {
    from: seller.account,
    to: buyer.account,
    asset: instrument.base,
    amount: fill.quantity,
    cause: "trade",
    referenceId: seller.orderId,
  });
  move(state, {
    from: buyer.account,
    to: seller.account,
    asset: instrument.quote,
    amount: fill.notional,
    cause: "trade",
    referenceId: buyer.orderId,
  });
}

function chargeFee(state, order, fill, orderId) {
  move(state, {
    from: order.subaccount,
    to: state.house.fees,
    asset: order.market.instrument.quote,
    amount: fill.fee,
    cause: "trading_fee",
    referenceId: orderId,
  });
}
