import {
  closingSide,
  formatUnits,
  isOpenOrder,
  parseUnits,
  roundDownTo,
  roundPrice,
} from "@tare/rules";
import i18next from "i18next";
import { useTranslation } from "react-i18next";

import {
  positiveUnits,
  wholePercentOf,
  toTyped,
} from "../../../helpers/amounts";
import { formatAmount } from "../../../helpers/formatNumber";
import { useMask, useTradingBlock } from "../../../hooks";
import {
  endReason,
  orderNotes,
  restingOrderWarnings,
  useTradeCode,
  withPriceLimit,
} from "../../trade";
import { closePosition, reversePosition } from "../api";
import { previewClose } from "../helpers/exits";
import { useExitContext } from "./useExitContext";
import { usePositionForm } from "./usePositionForm";
import { useReversal } from "./useReversal";

const BLANK = {
  way: "market",
  percent: 100,
  text: "",
  isTyped: false,
  priceText: "",
};

const send = ({ way, ...variables }, options) =>
  (way === "reverse" ? reversePosition : closePosition)(variables, options);

function describe({ way, size, quantity = size, price, worstPrice }, { base }) {
  const request = i18next.t(
    `positions:close.request.${way}.${quantity ? "size" : "all"}`,
    {
      size: formatAmount(quantity, { asset: base }),
      price: formatAmount(price),
    },
  );

  return withPriceLimit(request, { worstPrice });
}

/** The quantity as text and as a percent. 100% stays the whole position, whatever becomes of its size. */
function sizeOf({ text, percent, isTyped }, size) {
  if (!isTyped)
    return { text: percent === 100 ? toTyped(size) : text, percent };

  return { text, percent: wholePercentOf(positiveUnits(text) ?? 0n, size) };
}

/** A limit starts at the best price on its own side of the book, where it would wait first. */
function firstLimit({ position, market }) {
  const side = closingSide(position);
  const price =
    (side === "sell" ? market?.bestAsk : market?.bestBid) ?? market?.markPrice;

  return price
    ? toTyped(roundPrice(price, side, market.instrument.tickSize))
    : "";
}

/**
 * This phone's copy of the book may be missing or old, and must never keep anyone in a position. So only a bad
 * quantity or limit blocks a close, and the server judges the rest.
 */
function readClose(terms, context, { instrument, block }) {
  const { type, quantity, price } = terms;
  const isComplete = Boolean(quantity && (type === "market" || price));
  const { refusal, ...preview } =
    isComplete && context.market && !block ? previewClose(terms, context) : {};
  const problem = refusal && terms[refusal.field] ? refusal : null;

  function findWarning() {
    if (block === "silent") return i18next.t("positions:close.unpriced");
    if (refusal !== null) return problem ? undefined : refusal?.reason;

    return [
      ...orderNotes(terms, preview, instrument),
      ...restingOrderWarnings(preview, instrument),
    ].join("\n");
  }

  function toRequest() {
    const request = {};

    // With no quantity the server closes all of it, even if it has grown since.
    if (quantity < parseUnits(context.position.size))
      request.quantity = formatUnits(
        roundDownTo(quantity, parseUnits(instrument.lotSize)),
      );
    if (price) request.price = formatUnits(preview.price ?? price);
    else if (preview.limitPrice)
      request.worstPrice = formatUnits(preview.limitPrice);

    return request;
  }

  return {
    preview,
    problem,
    warning: findWarning(),
    request: isComplete && !problem ? toRequest() : null,
  };
}

/** Closing at market, closing at a limit and reversing are one write, so none can start while another is in doubt. */
export function useCloseForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;
  const mask = useMask();
  const sizeText = (quantity) =>
    mask(formatAmount(quantity, { asset: instrument.base }));

  function announce({ opened, closed, ...answer }) {
    if (opened?.status === "filled")
      return t(`reverse.done.${opened.side}`, {
        size: sizeText(opened.filledQty),
      });

    const order = closed ?? answer;
    if (isOpenOrder(order) && order.price)
      return t("close.resting", {
        size: sizeText(order.quantity),
        price: formatAmount(order.price),
      });

    const last = opened ?? order;
    return t(last.reason ? "close.doneInPart" : "close.done", {
      size: sizeText(order.filledQty),
      reason: endReason(last),
    });
  }

  const form = usePositionForm(sheet, {
    blank: BLANK,
    send,
    describe: (sent) => describe(sent, instrument),
    announce,
  });
  const code = useTradeCode(form.write, visible);
  const context = useExitContext(sheet);
  const block = useTradingBlock(position.symbol, { needsBook: visible });

  const { way, priceText } = form.draft;
  const size = parseUnits(position.size);
  const { text, percent } = sizeOf(form.draft, size);
  const terms = {
    type: way,
    quantity: positiveUnits(text),
    price: way === "limit" ? positiveUnits(priceText) : undefined,
  };

  const reversal = useReversal(context, {
    isChosen: way === "reverse",
    block,
    instrument,
  });
  const { request, ...outlook } =
    way === "reverse"
      ? reversal
      : readClose(terms, context, { instrument, block });

  // After a lost answer the position may have shrunk already, and a preview would be of a second close.
  const {
    preview = {},
    problem,
    warning,
  } = form.write.isChecking ? {} : outlook;

  function changePercent(chosen) {
    const part = roundDownTo(
      (size * BigInt(chosen)) / 100n,
      parseUnits(instrument.lotSize),
    );
    form.edit({ percent: chosen, text: toTyped(part), isTyped: false });
  }

  return {
    ...form,
    code,
    way,
    text,
    priceText,
    percent,
    preview,
    changePercent,
    isValid: request !== null,
    warning: form.write.error ? undefined : warning,
    errorOf: (field) =>
      form.write.errorOf(field) ??
      (problem?.field === field ? problem.reason : undefined),
    submit: () =>
      form.write.submit({ way, id: position.id, ...request, ...code.body }),
    changeWay: (chosen) =>
      form.edit({ way: chosen, priceText: priceText || firstLimit(context) }),
    changeText: (typed) => form.edit({ text: typed, isTyped: true }),
    changePrice: (typed) => form.edit({ priceText: typed }),
  };
}
