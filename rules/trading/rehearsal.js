// What becomes of a subaccount if every market moves steadily by one rate, and each order trades at the price that
// reaches it. No time passes, so there is no funding or interest.

import { min } from "../decimal.js";
import { BRACKET_FIELDS, bracketStop } from "./brackets.js";
import { positionAfter, refusalOfFill, workOutFill } from "./fills.js";
import { holdFor, holdsBaseAsset } from "./holds.js";
import { MODES } from "./modes.js";
import { isReduceOnly, mayRest } from "./order-terms.js";
import { PaperAccount } from "./paper-account.js";
import { COLLATERAL, closableSize, isLiquidatableAt } from "./positions.js";
import { isBeyond } from "./prices.js";
import { returnedBy } from "./reversal.js";
import { stopKind } from "./stops.js";

/**
 * `account` is `{ balances, positions, orders, tier, lossLeft? }`, with records in units, and `markets` are by symbol.
 *
 * Gives the subaccount's `worth` in USDT after the move, and the `events` on the way, each with its `move`, `price`,
 * `symbol`, `mode`, `side`, `quantity` and, if it closes a position, its `result`. An event's `kind` is `liquidation`,
 * `limit`, or that of a stop. An order that could not trade has a quantity of zero.
 */
export function rehearse({ lossLeft = null, ...account }, markets, rate) {
  const paper = new PaperAccount(account, markets, rate);
  const events = [];

  // What the daily loss limit leaves for unrealized losses, until it is reached.
  let allowed =
    lossLeft === null ? null : lossLeft + paper.unrealizedLossAt(0n);

  for (let { next } = paper; next !== null; { next } = paper) {
    const { symbol, mode, due } = next;
    const isAtLimit = (move) => paper.unrealizedLossAt(move) >= allowed;

    if (allowed !== null && [paper.move, due.move].some(isAtLimit)) {
      allowed = null;
      keepOnlyExits(paper);
      continue;
    }

    paper.move = due.move;
    const play = paper.orders.has(next) ? reach : liquidate;
    const { openingFee = 0n, ...event } = play(paper, next);

    events.push({ move: due.move, price: due.price, symbol, mode, ...event });
    if (allowed !== null) allowed += (event.result ?? 0n) - openingFee;
  }

  return { events, worth: paper.worth };
}

function keepOnlyExits(paper) {
  for (const order of paper.orders) {
    if (closableSize(paper.positionOf(order), order.side) > 0n)
      order.reduceOnly = true;
    else if (MODES[order.mode].hasPositions) paper.end(order);
  }
}

function liquidate(paper, position) {
  const { side, size: quantity, margin } = position;

  paper.endWhere((order) => paper.positionOf(order) === position);
  paper.setPosition(position, null);

  return { kind: "liquidation", side, quantity, result: -margin };
}

/** Whether a stop-loss that fires ends the order, as its entry. */
const overrules = (stopLoss, order) =>
  stopLoss.positionId
    ? order.symbol === stopLoss.symbol &&
      order.mode === stopLoss.mode &&
      order.isArmed &&
      order.stopLoss
    : Boolean(stopLoss.entryId) && order.id === stopLoss.entryId;

function reach(paper, order) {
  const { isStop, side, price, due } = order;
  const kind = isStop ? stopKind(order) : "limit";

  paper.end(order);
  if (kind === "stop_loss") paper.endWhere((each) => overrules(order, each));

  const isOutOfReach =
    isStop && price !== null && isBeyond(due.price, price, side);
  if (isOutOfReach && mayRest(order)) paper.add({ ...order, isStop: false });

  const fill = isOutOfReach ? null : fillOf(paper, order);
  const settle = MODES[order.mode].hasPositions ? settlePosition : settleSpot;
  if (fill) settle(paper, order, fill);

  return {
    kind,
    side,
    quantity: fill?.quantity ?? 0n,
    result: fill?.closed ? fill.closed.pnl - fill.closed.fee : null,
    openingFee: fill?.opened?.fee,
  };
}

/** Null if the engine would refuse it. */
function fillOf(paper, order) {
  const { tier } = paper;
  const { isStop, side, due } = order;
  const position = paper.positionOf(order);
  const closable = closableSize(position, side);
  const funds = paper.fundsFor(order);
  const price = isStop ? due.price : (order.price ?? due.price);

  let remaining = isStop && order.positionId ? closable : order.remaining;
  if (isReduceOnly(order, position)) remaining = min(remaining, closable);
  else if (order.entryId) remaining = min(remaining, funds);

  const heldQuantity = remaining - min(remaining, closable);
  const hold = holdFor(order, heldQuantity, price, tier);
  if (remaining <= 0n || hold > funds) return null;

  const plan = {
    ...order,
    limitPrice: price,
    remaining,
    heldQuantity,
    hold,
    position,
    tier,
  };
  const feeRate = isStop ? tier.takerFeeRate : tier.makerFeeRate;
  const fill = workOutFill(plan, price, remaining, feeRate);
  const market = {
    instrument: paper.instrumentOf(order),
    markPrice: due.price,
  };

  return refusalOfFill(plan, fill, market) ? null : fill;
}

function settlePosition(paper, order, fill) {
  const { opened, closed } = fill;
  const after = positionAfter(
    { ...order, position: paper.positionOf(order) },
    fill,
  );

  // One that turns around is a new position, without the exits of the old.
  if (closed && opened) paper.setPosition(order, null);
  paper.setPosition(order, after);
  paper.credit(COLLATERAL, returnedBy(fill));
  if (!opened) return;

  paper.credit(COLLATERAL, -opened.margin - opened.fee);
  if (!order.isArmed || closed)
    arm(paper, order, { positionId: order.symbol, reduceOnly: true });
}

function settleSpot(paper, order, { quantity, notional, fee }) {
  const sign = holdsBaseAsset(order) ? -1n : 1n;
  const entryId = order.entryId ?? order.id;
  const isPaired = (other) => other.entryId === entryId;

  paper.credit(paper.instrumentOf(order).base, sign * quantity);
  paper.credit(COLLATERAL, -sign * notional - fee);

  if (holdsBaseAsset(order)) {
    paper.endWhere(isPaired);
  } else {
    const covered = [...paper.orders].find(isPaired)?.remaining ?? 0n;
    arm(paper, order, { entryId, remaining: covered + quantity });
  }
}

/** Each stop takes the place of the one that had its role, unless liquidation would come first. */
function arm(paper, entry, terms) {
  const { symbol, mode } = entry;
  const position = paper.positionOf(entry);
  const { tickSize } = paper.instrumentOf(entry);

  for (const field of BRACKET_FIELDS.filter((each) => entry[each])) {
    if (position && isLiquidatableAt(position, entry[field], tickSize))
      continue;

    const stop = {
      ...bracketStop(entry, field),
      ...terms,
      symbol,
      mode,
      type: "stop",
      isStop: true,
      leverage: 1,
      price: null,
      triggerPrice: entry[field],
    };

    paper.endWhere(
      (other) =>
        other.symbol === symbol &&
        (terms.positionId ? other.positionId : other.entryId === entry.id) &&
        stopKind(other) === stopKind(stop),
    );
    paper.add(stop);
  }
}
