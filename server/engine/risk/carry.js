// What it costs to keep a position: interest on margin loans, and funding between perpetuals.

import {
  HOUR_MS,
  MODES,
  ONE,
  divideUp,
  fundingPayment,
  loanFor,
  min,
  multiplyUp,
} from "@tare/rules";
import { payIn, positionChanged } from "../positions/settlement.js";

const carriedTo = (position) => position.carriedTo ?? position.createdAt;

export function owesCharges(position) {
  const { charges } = position.market.risk;

  return charges.length > 0 && charges.at(-1).lastHour > carriedTo(position);
}

/** Comes before any change of a position, so that it pays on the size and loan that it had at each charge's hour. */
export function payCharges(state, position) {
  if (!owesCharges(position)) return;

  const { charges } = position.market.risk;
  const payCharge = MODES[position.mode].paysFunding ? payFunding : payInterest;

  for (const charge of charges) {
    if (charge.lastHour > carriedTo(position))
      payCharge(state, position, charge);
  }
  position.carriedTo = charges.at(-1).lastHour;
  positionChanged(state, position);
}

function payFunding(state, position, { markPrice, rate }) {
  const { risk } = position.market;
  const payment = fundingPayment(position, markPrice, rate);

  position.fundingPaid += payment;
  position.margin -= payment;
  pay(state, position, state.house.clearing, payment, "funding");

  risk.fundingInClearing += payment;
  state.changes.touch(risk);
}

function payInterest(state, position, charge) {
  if (position.isTakenOver) return;

  const marginBefore = position.margin;
  for (let hour = charge.firstHour; hour <= charge.lastHour; hour += HOUR_MS) {
    if (hour > carriedTo(position))
      position.margin -= hourlyInterest(position, charge);
  }

  const interest = marginBefore - position.margin;
  position.interestPaid += interest;
  pay(state, position, state.house.lending, interest, "interest");
}

function pay(state, position, payee, amount, cause) {
  payIn(state, position, payee, -amount, cause);
  if (amount === 0n || position.isTakenOver) return;

  state.changes.records.positionCharges.push({
    id: state.changes.records.ledger.at(-1).id,
    subaccountId: position.subaccount.id,
    positionId: position.id,
    createdAt: state.now,
    symbol: position.market.symbol,
    cause,
    amount: -amount,
  });
}

/** A long borrows its interest. A short can pay only from the USDT that it holds. */
function hourlyInterest(position, { markPrice, rate }) {
  const { side, cost, margin } = position;
  const loan = loanFor(position);
  if (side === "long") return multiplyUp(loan, rate);

  return min(divideUp(loan * markPrice * rate, ONE * ONE), cost + margin);
}
