import {
  MODES,
  holdAsset,
  isStopType,
  isTriggeredAt,
  stopReference,
} from "@tare/rules";
import { BookEntry } from "../book/book.js";

/** That of a quote. */
export const NO_ID = 0;

/**
 * An entry has the triggers of its stops, and the position that it last gave them to. Each of those stops has the
 * entry's id.
 */
export const bracketOf = ({
  takeProfit = null,
  stopLoss = null,
  armedPositionId = null,
  entryId = null,
}) => ({ takeProfit, stopLoss, armedPositionId, entryId });

/**
 * An order, from its plan to its end. It is also the `order` that the rules work fills out for.
 *
 * `origin` is `user`, `close`, `quote`, `liquidation` or `deleverage`.
 */
export class Order extends BookEntry {
  constructor(id, subaccount, market, plan, nowMs) {
    super(
      id,
      plan.side === "buy",
      market.toTicks(plan.limitPrice),
      market.toLots(plan.remaining),
    );

    this.subaccount = subaccount;
    this.market = market;
    this.mode = plan.mode;
    this.side = plan.side;
    this.type = plan.type;
    this.timeInForce = plan.timeInForce;
    this.leverage = plan.leverage;
    this.reduceOnly = plan.reduceOnly;
    this.price = plan.price;
    this.limitPrice = plan.limitPrice;
    this.trigger = plan.trigger;
    this.bracket = plan.bracket ? bracketOf(plan.bracket) : null;

    /** The limit that it was sent to the book with, where that is not its price. */
    this.worstPrice =
      plan.price === null && plan.trigger === null ? plan.limitPrice : null;

    this.remaining = plan.remaining;
    this.originalQuantity = null;
    this.filledQty = 0n;
    this.filledNotional = 0n;
    this.fee = 0n;

    this.heldBalance = subaccount.balanceOf(holdAsset(plan, market.instrument));
    this.heldQuantity = plan.heldQuantity;
    this.hold = 0n;
    this.loanHold = 0n;

    /** The quantity with which it counts towards its owner's position cap. */
    this.exposed = 0n;

    this.status = "new";
    this.isOpen = true;
    this.endReason = null;
    this.origin = "user";
    this.clientOrderId = null;

    /** The position that it was made to close. */
    this.attachedTo = null;

    /** Whether it can be found by its id. */
    this.isListed = false;

    /** Its neighbours among its subaccount's listed orders. */
    this.older = null;
    this.newer = null;

    /** Null unless it waits in its market's line. */
    this.stage = null;
    this.watchNode = null;

    this.createdAt = nowMs;
    this.updatedAt = nowMs;
    this.triggeredAt = null;
    this.changed = false;

    /** The record that a command of this batch answered with, for as long as it is true. */
    this.answer = null;
  }

  get tier() {
    return this.subaccount.trader.tier;
  }

  get position() {
    return (
      this.attachedTo ?? positionIn(this.subaccount, this.market, this.mode)
    );
  }

  get isPositionStop() {
    return this.attachedTo !== null && isStopType(this.type);
  }

  get entryId() {
    return this.bracket && this.bracket.entryId;
  }

  get isSpotStopOfEntry() {
    return this.entryId !== null && this.attachedTo === null;
  }

  /** Whether it is a stop whose quantity is that of a position or an entry. */
  get followsAnother() {
    return this.isPositionStop || this.entryId !== null;
  }

  get isWaitingStop() {
    return this.trigger !== null && this.triggeredAt === null;
  }

  /** A stop as the rules take it. */
  get terms() {
    const { type, mode, side, price } = this;

    return { type, mode, side, price, ...this.trigger };
  }

  get isAtTrigger() {
    const { triggerPrice, triggerDirection } = this.trigger;
    const price = stopReference(this.market, this.mode);

    return isTriggeredAt(price, triggerPrice, triggerDirection);
  }

  get isResting() {
    return this.level !== null;
  }

  /** For an order that is planned anew, while it is out of the book. */
  takeLimit({ price, limitPrice, heldQuantity }) {
    this.limitPrice = limitPrice;
    this.worstPrice = limitPrice === price ? null : limitPrice;
    this.priceTicks = this.market.toTicks(limitPrice);
    this.heldQuantity = heldQuantity;
  }

  toRecord() {
    const { subaccount, trigger, bracket, endReason } = this;
    if (trigger !== null) this.market.stopsFor(this.mode).followPeak(this);

    return {
      id: this.id,
      subaccountId: subaccount.id,
      userId: subaccount.customerId,
      symbol: this.market.symbol,
      mode: this.mode,
      side: this.side,
      type: this.type,
      timeInForce: this.timeInForce,
      leverage: this.leverage,
      reduceOnly: this.reduceOnly,
      price: this.price,
      worstPrice: this.worstPrice,
      triggerPrice: trigger && trigger.triggerPrice,
      triggerDirection: trigger && trigger.triggerDirection,
      trailDelta: trigger && trigger.trailDelta,
      peakPrice: trigger && trigger.peakPrice,
      takeProfit: bracket && bracket.takeProfit,
      stopLoss: bracket && bracket.stopLoss,
      armedPositionId: bracket && bracket.armedPositionId,
      entryId: bracket && bracket.entryId,
      quantity: this.filledQty + this.remaining,
      originalQuantity: this.originalQuantity,
      filledQty: this.filledQty,
      filledNotional: this.filledNotional,
      fee: this.fee,
      hold: this.hold,
      loanHold: this.loanHold,
      status: this.status,
      stage: this.stage,
      reasonCode: endReason && endReason.code,
      reasonParams: endReason && endReason.params,
      origin: this.origin,
      clientOrderId: this.clientOrderId,
      positionId: this.attachedTo && this.attachedTo.id,
      priority: this.priority,
      createdAt: this.createdAt,
      updatedAt: this.updatedAt,
      triggeredAt: this.triggeredAt,
    };
  }
}

export const positionIn = (subaccount, market, mode) =>
  MODES[mode].hasPositions ? subaccount.holdingIn(market).position : null;

export function closingOrder(state, position, plan, origin) {
  const order = new Order(
    state.newId(),
    position.subaccount,
    position.market,
    plan,
    state.now,
  );

  order.attachedTo = position;
  order.leverage = position.leverage;
  order.origin = origin;

  return order;
}
