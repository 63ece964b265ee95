// What an action would do to the user's other orders. Orders and positions are in units.

import {
  closableSize,
  isLiquidatableAt,
  isStopType,
  liquidationPrice,
  parseUnits,
  stopRole,
} from "@tare/rules";
import i18next from "i18next";

import { formatAmount, formatPrice } from "../../../helpers/formatNumber";

const warning = (name, values) => i18next.t(`trade:warnings.${name}`, values);

export const isWaitingStop = ({ type, status }) =>
  isStopType(type) && status === "new";

/** Of one market's orders, the stops that wait in this subaccount and mode. */
export const waitingStops = (orders, { subaccountId, mode }) =>
  orders.filter(
    (order) =>
      isWaitingStop(order) &&
      order.subaccountId === subaccountId &&
      order.mode === mode,
  );

/** A sentence if the position would be liquidated before one of these stops could close it. */
export function lateStopWarning(stops, position, instrument) {
  const tickSize = parseUnits(instrument.tickSize);
  const late = stops.find(
    ({ side, triggerPrice }) =>
      closableSize(position, side) > 0n &&
      isLiquidatableAt(position, triggerPrice, tickSize),
  );

  return (
    late &&
    warning("lateStop", {
      liquidation: formatPrice(
        liquidationPrice(position, tickSize),
        instrument,
      ),
      trigger: formatPrice(late.triggerPrice, instrument),
    })
  );
}

/** Sentences on the resting orders that a previewed one would cancel or cut down. One is named, and more are counted. */
export function restingOrderWarnings(
  { selfTrades, madeReduceOnly },
  instrument,
) {
  const inBase = (units) => formatAmount(units, { asset: instrument.base });
  const nameOf = ({ side, quantity, filledQty, price }) =>
    i18next.t(`trade:warnings.order.${side}`, {
      quantity: inBase(quantity - filledQty),
      price: formatPrice(price, instrument),
    });

  const [met] = selfTrades;
  const [cut] = madeReduceOnly;

  return [
    met &&
      warning("selfTrade", { count: selfTrades.length, order: nameOf(met) }),
    cut &&
      warning("reduceOnly", {
        count: madeReduceOnly.length,
        order: nameOf(cut.order),
        quantity: inBase(cut.quantity),
      }),
  ].filter(Boolean);
}

const BRACKET_FIELD_OF_ROLE = {
  take_profit: "takeProfit",
  stop_loss: "stopLoss",
};

const isReplacedBy = (bracket, stop) =>
  Boolean(stop.positionId && bracket?.[BRACKET_FIELD_OF_ROLE[stopRole(stop)]]);

/** An entry's stops become those of the whole position that it adds to. */
function bracketWarnings({ bracket, stake }, stops, position, instrument) {
  if (!bracket || !position || position.side !== stake?.side) return [];

  const replaced = stops
    .filter((stop) => isReplacedBy(bracket, stop))
    .map((stop) =>
      i18next.t(`trade:warnings.replaces.${stopRole(stop)}`, {
        trigger: formatPrice(stop.triggerPrice, instrument),
      }),
    );

  return [warning("wholePosition"), ...replaced];
}

/** All of these for a new order. A stop is held against the position as it is, any other against the one it leaves. */
export function orderWarnings({ request, preview, funds, instrument }) {
  const waiting = waitingStops(funds.openOrders, request);
  const staying = waiting.filter(
    (stop) => !isReplacedBy(preview.bracket, stop),
  );
  const [stops, position] = isStopType(request.type)
    ? [[{ ...request, ...preview }], funds.position]
    : [staying, preview.position];

  return [
    ...restingOrderWarnings(preview, instrument),
    ...bracketWarnings(preview, waiting, funds.position, instrument),
    lateStopWarning(stops, position, instrument),
  ].filter(Boolean);
}
