import {
  BRACKET_FIELDS,
  isGiven,
  MODES,
  renderRefusal,
  stopKind,
} from "@tare/rules";
import i18next from "i18next";
import lowerCase from "lodash/lowerCase";
import upperFirst from "lodash/upperFirst";

import {
  formatAmount,
  formatBrief,
  formatPercent,
  formatPrice,
} from "../../../helpers/formatNumber";

const TRIGGER_SIGNS = { rising: "≥", falling: "≤" };

const kindOf = ({ mode, reduceOnly }) =>
  MODES[mode]?.hasPositions && !reduceOnly ? "leveraged" : "plain";

/** Long or Short for an order that may open a position, else Buy or Sell. */
export const sideName = (order) =>
  i18next.t(`trade:sides.${kindOf(order)}.${order.side}`);

/** The same as a command, such as `Buy BTC`. */
export const sideCommand = (order, base) =>
  i18next.t(`trade:commands.${kindOf(order)}.${order.side}`, { base });

export function orderTypeName(order) {
  const kind = stopKind(order);

  return kind === "stop" && order.price
    ? i18next.t("trade:stopLimit")
    : i18next.t(`trade:types.${order.type}.name`, {
        context: kind,
        defaultValue: upperFirst(lowerCase(order.type)),
      });
}

/** `Spot`, `Margin 5x` or `Perp 20x`. */
export const modeName = ({ mode, leverage }) =>
  i18next.t(`trade:modeTags.${mode}`, { leverage });

/** The `{ name, value }` of each price that an order has, from the API's order or the rules' preview alike. */
export function priceTerms(order, instrument) {
  const { price, triggerPrice, triggerDirection, trailDelta } = order;
  const isTrailing = isGiven(trailDelta);

  const trail = isTrailing && {
    name: "trail",
    value: formatPercent(trailDelta),
  };
  const trigger = triggerDirection && {
    name: isTrailing ? "currentTrigger" : "trigger",
    value: `${TRIGGER_SIGNS[triggerDirection]} ${formatPrice(triggerPrice, instrument)}`,
  };
  const limit = !isTrailing && {
    name: "price",
    value: isGiven(price)
      ? formatPrice(price, instrument)
      : i18next.t("trade:types.market.name"),
  };

  return [trail, trigger, limit].filter(Boolean);
}

/** The same for the stops that an order carries. */
export const stopTerms = (order, instrument) =>
  BRACKET_FIELDS.filter((name) => isGiven(order[name])).map((name) => ({
    name,
    value: formatPrice(order[name], instrument),
  }));

/** Why the exchange ended an order, in the app's language, or null. */
export const endReason = ({ reasonCode, reasonParams, reason }) =>
  renderRefusal({ code: reasonCode, params: reasonParams, reason });

/** A refusal's sentence. A balance in it reads as it does on the form, and is hidden with it. */
export function wordRefusal(refusal, mask, context) {
  if (!isGiven(refusal?.params?.available)) return refusal?.reason;

  const { asset, available } = refusal.params;
  return i18next.t("trade:problems.funds", {
    context,
    asset,
    available: mask(formatBrief(available, { asset })),
  });
}

/** The words for an edit's request. */
export const describeChange = (changes) =>
  ["triggerPrice", "trailDelta", "price", "quantity"]
    .filter((field) => isGiven(changes[field]))
    .map((field) =>
      i18next.t(`trade:edit.request.${field}`, {
        value: formatAmount(changes[field]),
      }),
    )
    .join("\n");

/** A request's words, with the price that it was held to. */
export const withPriceLimit = (request, { worstPrice }) =>
  worstPrice
    ? i18next.t("trade:confirm.withLimit", {
        request,
        limit: formatAmount(worstPrice),
      })
    : request;
