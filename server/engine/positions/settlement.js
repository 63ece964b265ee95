// Moves the money for each change of a position.

import {
  COLLATERAL,
  MODES,
  entryPrice,
  leverageOf,
  loanFor,
  max,
  ratioDown,
  sideOpenedBy,
} from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { countResult, keepClosedResult } from "../limits/day-loss.js";
import { reviewSoon } from "../limits/reviews.js";
import { settleWithFund } from "../risk/fund.js";
import { reviewRetries } from "../stops/retrying.js";
import { adoptOppositeOrders, fitExits } from "./exits.js";
import {
  openPosition,
  removePosition,
  renewWarning,
  resize,
  watchPosition,
} from "./position.js";

/** Pays USDT into the position's account, or out of it if `amount` is negative. */
export function payIn(state, position, from, amount, cause) {
  move(state, {
    from,
    to: position,
    asset: COLLATERAL,
    amount,
    cause,
    referenceId: position.id,
  });
}

export function addToPosition(position, { quantity, cost, margin }) {
  resize(position, position.size + quantity);
  position.cost += cost;
  position.margin += margin;
  position.postedMargin += margin;
  position.openedCost += cost;
  position.entryPrice = entryPrice(position);
  position.leverage = leverageOf(position);
}

export function growPosition(state, order, opened) {
  const { subaccount, market } = order;
  const position =
    order.position ??
    openPosition(state, subaccount, market, sideOpenedBy(order.side));
  const isNew = position.size === 0n;

  addToPosition(position, opened);
  position.feesPaid += opened.fee;
  renewWarning(position);
  payIn(state, position, subaccount, opened.margin, "margin_posted");

  if (isNew && !MODES[position.mode].turnsAround)
    adoptOppositeOrders(state, position);
  fitExits(state, position);
  positionChanged(state, position);

  return position;
}

/** Gives the owner's profit or loss on the part closed, fees aside. It is never worse than that part's margin. */
export function reducePosition(state, order, closed) {
  const { position } = order;
  const isLiquidation = order.origin === "liquidation";
  const marginBefore = position.margin;

  resize(position, position.size - closed.quantity);
  position.cost -= closed.cost;
  position.margin -= closed.margin;
  position.postedMargin -= closed.postedMargin;
  position.closedSize += closed.quantity;
  position.closedNotional += closed.notional;
  position.feesPaid += closed.fee;

  if (!MODES[position.mode].delivers)
    payIn(state, position, state.house.clearing, closed.pnl, "realized_pnl");

  const ownersShare = isLiquidation ? 0n : max(0n, closed.returned);
  payIn(state, position, position.subaccount, -ownersShare, "position_closed");
  settleWithFund(state, position, closed.returned - ownersShare);

  const realizedPnl = ownersShare - (marginBefore - position.margin);
  position.realizedPnl += realizedPnl;

  fitExits(state, position);
  positionChanged(state, position);
  if (position.size === 0n)
    endPosition(state, position, isLiquidation ? "liquidated" : "closed");

  return realizedPnl;
}

/** Follows every change of size or margin. */
export function positionChanged(state, position) {
  if (MODES[position.mode].borrows) setLoan(state, position, loanFor(position));

  watchPosition(position);
  reviewRetries(state, position);
  countResult(state, position);
  if (position.subaccount.limits !== null) reviewSoon(state, position);
  position.changedSequence = state.nextId;
  position.updatedAt = state.now;
  state.changes.touch(position);
}

/** Its entry becomes the average of all that it opened, as its exit is of all that it closed. */
export function endPosition(state, position, status) {
  if (position.loan > 0n) writeOffLoan(state, position);

  if (position.closedSize > 0n)
    position.entryPrice = ratioDown(position.openedCost, position.closedSize);
  resize(position, 0n);
  position.cost = 0n;
  position.margin = 0n;
  position.postedMargin = 0n;
  position.status = status;
  position.closingSequence = state.newId();

  removePosition(state, position);
  positionChanged(state, position);
  if (!position.isTakenOver) keepClosedResult(state, position);
}

const loanAsset = ({ side, market }) =>
  side === "long" ? COLLATERAL : market.instrument.base;

function setLoan(state, position, loan) {
  move(state, {
    from: state.house.lending,
    to: position,
    asset: loanAsset(position),
    amount: loan - position.loan,
    cause: loan > position.loan ? "loan" : "loan_repayment",
    referenceId: position.id,
  });
  position.loan = loan;
}

function writeOffLoan(state, position) {
  writeOff(state, position, loanAsset(position), position.loan);
  setLoan(state, position, 0n);
}

/** The lending account gives the position what it lacks and is paid with it, so the ledger shows the loss. */
export function writeOff(state, position, asset, amount) {
  move(state, {
    from: state.house.lending,
    to: position,
    asset,
    amount,
    cause: "loan_write_off",
    referenceId: position.id,
  });
  state.alertOperator("loan_written_off", {
    symbol: position.market.symbol,
    asset,
    amount,
  });
}
