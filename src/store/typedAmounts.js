import { createAction } from "@reduxjs/toolkit";

/** The names under which drafts and sheets keep an amount as it was typed. Convert has one for each asset: `amount:BTC`. */
const AMOUNT_FIELD =
  /^(amount(:.+)?|text|quantity|total|price(Text)?|triggerPrice|stopLimitPrice|trailDelta|takeProfit|stopLoss|risk|dailyLoss)$/;

export const decimalMarkChanged = createAction("decimalMarkChanged");

/** Under the other decimal mark each amount then means what it did, and one that was in doubt stays so. */
export function swapMarks(values = {}) {
  for (const [field, text] of Object.entries(values))
    if (typeof text === "string" && AMOUNT_FIELD.test(field))
      values[field] = text.replace(/[.,]/g, (mark) =>
        mark === "." ? "," : ".",
      );
}
