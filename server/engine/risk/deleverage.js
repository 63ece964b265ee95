// The last resort: closes a perpetual that the fund holds against the positions on the other side.

import {
  abs,
  closingSide,
  min,
  priceAfterLosing,
  ratioUp,
  roundPrice,
  roundUpTo,
  tighterLimit,
} from "@tare/rules";
import { notifyOfPosition } from "../positions/position.js";
import { payCharges } from "./carry.js";
import { bringUpToDate } from "./charging.js";
import { nextCounterparty } from "./deleverage-queue.js";
import { closeOffBook } from "./off-book.js";
import { lossOverBudget } from "./shortfall.js";
import { bankruptcyPrice } from "./takeovers.js";

/**
 * One step for the part of the fund's longs, or shorts, that the budget does not cover once `setAside` is taken from
 * it. Says whether there is any.
 */
export function deleverageOverBudget(
  state,
  takeovers,
  markPrice,
  setAside = 0n,
) {
  const takeover = takeovers.deepestAt(markPrice);
  if (takeover === null) return false;

  const { market } = takeover;
  const excess = lossOverBudget(state, market, markPrice) + setAside;
  if (excess <= 0n) return false;

  deleverage(state, takeover, markPrice, (counterparty) => {
    const price = priceFor(
      takeover,
      markPrice,
      counterparty,
      counterparty.margin,
    );
    if (price === markPrice) return { price, size: takeover.size };

    const size = ratioUp(excess, abs(price - markPrice));
    return { price, size: roundUpTo(size, market.instrument.lotSize) };
  });
  return true;
}

/**
 * One step for a position that the budget covers, but the book has not taken. After a gap the fund would have paid
 * any bidder, so it takes only profit.
 */
export function deleverageOverdue(state, takeover) {
  const { afterGap, size, market } = takeover;

  deleverage(state, takeover, market.markPrice, (counterparty) => {
    const { margin } = counterparty;
    const loss = afterGap ? min(0n, margin) : margin;

    return {
      price: priceFor(takeover, market.markPrice, counterparty, loss),
      size,
    };
  });
}

/** The fund's bankruptcy price or, if that would cost the counterparty more than `loss`, one nearer to the mark. */
function priceFor(takeover, markPrice, counterparty, loss) {
  const { tickSize } = takeover.market.instrument;
  const fundsSide = closingSide(takeover);
  const counterpartysLimit = tighterLimit(
    priceAfterLosing(counterparty, loss, tickSize),
    roundPrice(markPrice, fundsSide, tickSize),
    fundsSide,
  );

  return tighterLimit(
    bankruptcyPrice(takeover),
    counterpartysLimit,
    closingSide(counterparty),
  );
}

/** The step may go on finding the counterparty. `termsFor` gives the price, and the most that is to be closed. */
function deleverage(state, takeover, markPrice, termsFor) {
  const counterparty = nextCounterparty(takeover, markPrice);
  if (counterparty === null || !bringUpToDate(state, counterparty)) return;

  payCharges(state, takeover);
  const { price, size } = termsFor(counterparty);
  const terms = {
    price,
    size: min(size, min(takeover.size, counterparty.size)),
  };

  closeOffBook(state, takeover, "deleverage", terms);
  closeOffBook(state, counterparty, "deleverage", terms);
  if (!counterparty.isTakenOver)
    notifyOfPosition(state, counterparty, "deleverage", terms);
}
