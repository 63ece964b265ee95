import { isGiven, parseUnits, roundDownTo } from "@tare/rules";
import i18next from "i18next";

import { formatAmount } from "../../../helpers/formatNumber";

const note = (name, values) => i18next.t(`trade:notes.${name}`, values);

function changeNote(name, typed, used, asset) {
  if (!isGiven(typed) || typed === used) return null;
  return note(name, {
    typed: formatAmount(typed),
    used: formatAmount(used, { asset }),
  });
}

function quantityChange(request, preview, { lotSize }) {
  return preview.quantity === roundDownTo(request.quantity, parseUnits(lotSize))
    ? "quantityRounded"
    : "quantityToPosition";
}

function unfilledNote({ quantity, filledQty }, asset) {
  if (filledQty === quantity) return null;
  return filledQty === 0n
    ? note("noFill")
    : note("partFill", { filled: formatAmount(filledQty, { asset }) });
}

export const triggerNote = (typed, used, { quote }) =>
  changeNote("triggerRounded", typed.triggerPrice, used.triggerPrice, quote);

/** Sentences on how the order that will be sent differs from the one that was typed. */
export function orderNotes(request, preview, instrument) {
  const { base, quote } = instrument;

  return [
    triggerNote(request, preview, instrument),
    changeNote("priceRounded", request.price, preview.price, quote),
    changeNote(
      quantityChange(request, preview, instrument),
      request.quantity,
      preview.quantity,
      base,
    ),
    unfilledNote(preview, base),
  ].filter(Boolean);
}
