// What it costs to keep a position: interest on margin loans, and funding between perps.

import {
  COLLATERAL,
  ONE,
  divideUp,
  fundingPayment,
  min,
  multiplyUp,
} from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { payIn, positionChanged } from "./settlement.js";

export function chargeInterest(state, market) {
  for (const position of market.positions) {
    if (position.isTakenOver || position.loan === 0n) continue;

    const interest = hourlyInterest(
      position,
      state.settings.hourlyInterestRate,
    );
    position.interestPaid += interest;
    charge(state, position, state.house.lending, interest, "interest");
  }
}

/** A long borrows its interest. A short can pay only from the USDT that it holds. */
function hourlyInterest({ side, loan, cost, margin, market }, rate) {
  if (side === "long") return multiplyUp(loan, rate);

  return min(
    divideUp(loan * market.markPrice * rate, ONE * ONE),
    cost + margin,
  );
}

/** Payments pass through the clearing account, and leave it as it was. */
export function settleFunding(state, market, fundedAt) {
  if (market.premiumSamples === 0) return;

  const { symbol, markPrice, fundingRate: rate } = market;
  const { clearing, insurance } = state.house;
  const id = state.newId();
  let remainder = 0n;

  for (const position of market.positions) {
    const payment = fundingPayment(position, markPrice, rate);

    remainder += payment;
    position.fundingPaid += payment;
    charge(state, position, clearing, payment, "funding");
  }
  move(state, {
    from: clearing,
    to: insurance,
    asset: COLLATERAL,
    amount: remainder,
    cause: "funding",
    referenceId: id,
  });

  market.premiumSum = 0n;
  market.premiumSamples = 0;
  state.changes.touch(market);
  state.changes.records.fundings.push({
    id,
    symbol,
    rate,
    markPrice,
    fundedAt,
  });
}

function charge(state, position, payee, amount, cause) {
  position.margin -= amount;
  payIn(state, position, payee, -amount, cause);
  positionChanged(state, position);
}
