import { isFillOrKill, isGiven, parseUnits, roundDownTo } from "@tare/rules";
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

function unfilledNote(request, { quantity, filledQty }, asset) {
  if (filledQty === quantity || isFillOrKill(request)) return null;
  return filledQty === 0n
    ? note("noFill")
    : note("partFill", { filled: formatAmount(filledQty, { asset }) });
}

export const triggerNote = (typed, used, { quote }) =>
  changeNote("triggerRounded", typed.triggerPrice, used.triggerPrice, quote);

/** For each field, a sentence if the value that will be sent is not the one that was typed. */
export const roundingNotes = (typed, used, instrument) => ({
  triggerPrice: triggerNote(typed, used, instrument),
  price: changeNote("priceRounded", typed.price, used.price, instrument.quote),
  quantity:
    typed.quantity &&
    changeNote(
      quantityChange(typed, used, instrument),
      typed.quantity,
      used.quantity,
      instrument.base,
    ),
});

/** Sentences on how the order that will be sent differs from the one that was typed. */
export const orderNotes = (request, preview, instrument) =>
  [
    ...Object.values(roundingNotes(request, preview, instrument)),
    unfilledNote(request, preview, instrument.base),
  ].filter(Boolean);
