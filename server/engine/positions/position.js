import {
  closingSide,
  isTriggeredAt,
  liquidationLevel,
  lossDirection,
  netResult,
  warningLevel,
} from "@tare/rules";
import { Account } from "../accounts/account.js";

const NO_EXITS = new Set();

/**
 * An isolated position, and its own ledger account. That account holds a perp's margin, a margin long's coins,
 * or a margin short's proceeds and margin.
 */
export class Position extends Account {
  size = 0n;
  cost = 0n;
  entryPrice = 0n;
  margin = 0n;
  postedMargin = 0n;
  leverage = 1;
  liquidationPrice = null;
  loan = 0n;
  openedCost = 0n;
  closedSize = 0n;
  closedNotional = 0n;
  realizedPnl = 0n;
  feesPaid = 0n;
  fundingPaid = 0n;
  interestPaid = 0n;
  warned = false;
  status = "open";
  closingSequence = null;

  /** Its net result before the day of `updatedAt`, and as of `updatedAt`. */
  earlierResult = null;
  countedResult = 0n;

  /** The last hour whose funding or interest it has paid. */
  carriedTo = null;

  /** The engine's counter at its last change. Only a later mark can liquidate it. */
  changedSequence = 0;

  /** Of the fund's positions: whether the mark had passed the bankruptcy price when it was taken over. */
  afterGap = false;

  /** Of the same: the bankruptcy `price` and the `size` with which it is in the fund's sums. */
  summed = null;

  createdAt = 0;
  updatedAt = 0;

  /** Its open reduce-only orders and stops. */
  exits = NO_EXITS;

  watchNode = null;
  changed = false;

  constructor(subaccount, market, record) {
    const { id, side, subaccountId, userId, symbol, mode, ...figures } = record;

    super(id);
    this.subaccount = subaccount;
    this.market = market;
    this.mode = market.positionMode;
    this.side = side;
    Object.assign(this, figures);
    this.countedResult = netResult(this);
  }

  get isTakenOver() {
    return this.subaccount.customerId === null;
  }

  addExit(order) {
    if (this.exits === NO_EXITS) this.exits = new Set();
    this.exits.add(order);
  }

  get table() {
    return "positions";
  }

  toRecord() {
    return {
      id: this.id,
      subaccountId: this.subaccount.id,
      userId: this.subaccount.customerId,
      symbol: this.market.symbol,
      mode: this.mode,
      side: this.side,
      size: this.size,
      cost: this.cost,
      entryPrice: this.entryPrice,
      margin: this.margin,
      postedMargin: this.postedMargin,
      leverage: this.leverage,
      liquidationPrice: this.liquidationPrice,
      loan: this.loan,
      openedCost: this.openedCost,
      closedSize: this.closedSize,
      closedNotional: this.closedNotional,
      realizedPnl: this.realizedPnl,
      feesPaid: this.feesPaid,
      fundingPaid: this.fundingPaid,
      interestPaid: this.interestPaid,
      earlierResult: this.earlierResult,
      warned: this.warned,
      status: this.status,
      closingSequence: this.closingSequence,
      carriedTo: this.carriedTo,
      changedSequence: this.changedSequence,
      afterGap: this.afterGap,
      createdAt: this.createdAt,
      updatedAt: this.updatedAt,
    };
  }
}

function countLongSize({ side, market }, change) {
  if (side !== "long") return;

  market.longSize += change;
  market.pricesChanged = true;
}

export function resize(position, size) {
  countLongSize(position, size - position.size);
  position.size = size;
}

export function addPosition(state, subaccount, market, record) {
  const position = new Position(subaccount, market, record);

  state.positions.add(position);
  market.positions.add(position);
  countLongSize(position, position.size);
  if (!position.isTakenOver) subaccount.addPosition(position);

  return position;
}

export const openPosition = (state, subaccount, market, side) =>
  addPosition(state, subaccount, market, {
    id: state.newId(),
    side,
    createdAt: state.now,
  });

export function removePosition(state, position) {
  const { market } = position;

  state.positions.delete(position);
  market.positions.delete(position);
  market.liquidations.delete(position);
  market.marginWarnings.delete(position);
  if (position.isTakenOver) market.takeovers[position.side].delete(position);
  else position.subaccount.removePosition(position);
}

/** Sets the marks at which the owner is warned and the position is liquidated, or what the fund asks for it. */
export function watchPosition(position) {
  if (position.size === 0n) return;
  if (position.isTakenOver) {
    position.market.takeovers[position.side].set(position);
    return;
  }

  const { liquidations, marginWarnings, instrument } = position.market;
  const direction = lossDirection(closingSide(position));
  const level = liquidationLevel(position, instrument.tickSize);

  position.liquidationPrice = level > 0n ? level : null;
  liquidations.set(position, direction, level);

  if (position.warned) return;
  marginWarnings.set(
    position,
    direction,
    warningLevel(position, instrument.tickSize),
  );
}

/** An owner is warned again only after taking the position out of danger, not after every small change to it. */
export function renewWarning(position) {
  const { markPrice, instrument } = position.market;

  position.warned &&= isTriggeredAt(
    markPrice,
    warningLevel(position, instrument.tickSize),
    lossDirection(closingSide(position)),
  );
}

export function notifyOfPosition(state, position, kind, details) {
  const { subaccount, market, mode, side } = position;

  state.notify({
    userId: subaccount.customerId,
    kind,
    topic: "risk",
    screen: kind === "liquidation" ? "LiquidationReceipt" : "Positions",
    params: {
      positionId: position.id,
      subaccountId: subaccount.id,
      symbol: market.symbol,
      mode,
      side,
      ...details,
    },
  });
}
