// A book counts in ticks and lots. When those change, the orders move to a new book one at a time, in their order,
// and the market takes no others until the last has moved.

import { roundPrice } from "@tare/rules";
import { Book } from "../book/book.js";
import { LOOKS_PER_STEP, dutyOfSteps } from "../lanes.js";
import { cancelBecause, notifyOfOrder } from "../orders/lifecycle.js";
import { endLaddersIn } from "../orders/quotes.js";
import { positionChanged } from "../positions/settlement.js";
import { bringUpToDate } from "../risk/charging.js";
import { changeRisk } from "../risk/market-risk.js";
import { eachOrder } from "./holders.js";
import { updateMark } from "./marks.js";
import { reopen } from "./reopening.js";
import { setInstrument } from "./status.js";

/** Comes before the instrument changes. */
export function startRefitting(state, market) {
  const { instrument } = market;

  endLaddersIn(state, market);
  changeRisk(state, market, {
    formerTickSize: instrument.tickSize,
    formerLotSize: instrument.lotSize,
  });
  startNewBook(market);
}

export function startNewBook(market) {
  market.former = { book: market.book, instrument: market.instrument };
  market.book = new Book();
}

export const refitNext = dutyOfSteps(({ risk }) => risk.isRefitting, refit);

/** Steps that end with a position whose odd part no order could close, or with null. */
export function* findOddPosition({ positions }, lotSize) {
  let looks = 0;

  for (const position of positions) {
    if (position.size % lotSize !== 0n) return position;

    looks += 1;
    if (looks % LOOKS_PER_STEP === 0) yield null;
  }

  return null;
}

function takeBack(state, market, { size }) {
  const { symbol, tickSize, lotSize, base } = market.former.instrument;

  setInstrument(state, market, { tickSize, lotSize });
  state.alertOperator("lot_refused", { symbol, size, asset: base });
}

function* refit(state, market) {
  const { bids, asks } = market.former.book;

  const odd = yield* findOddPosition(market, market.instrument.lotSize);
  if (odd) takeBack(state, market, odd);

  for (const side of [bids, asks]) {
    while (side.best !== null) yield refitResting(state, side.best.first);
  }
  yield* eachOrder(state, market, (order) => {
    if (!order.isResting) recount(state, order);
  });

  // A liquidation price lies on the tick.
  for (const position of market.positions) {
    if (bringUpToDate(state, position)) positionChanged(state, position);
    yield;
  }

  changeRisk(state, market, { formerTickSize: null, formerLotSize: null });
  reopen(state, market);
  updateMark(state, market);
}

function refitResting(state, order) {
  const { book } = order.market;

  book.remove(order);
  recount(state, order);
  if (order.isOpen) book.add(order);
}

function recount(state, order) {
  const { market, side, price, limitPrice, remaining } = order;
  const { tickSize, lotSize } = market.instrument;

  if ((price ?? 0n) % tickSize === 0n && remaining % lotSize === 0n) {
    order.priceTicks = market.toTicks(roundPrice(limitPrice, side, tickSize));
    order.remainingLots = market.toLots(remaining);
  } else {
    cancelBecause(state, order, "terms_changed", { tickSize, lotSize });
    notifyOfOrder(state, order, "order_cancelled");
  }
}
