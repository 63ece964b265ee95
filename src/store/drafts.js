import { createSlice } from "@reduxjs/toolkit";

// Convert's draft has an amount for each asset, as in `amount:BTC`.
const AMOUNT_FIELD =
  /^(amount(:.+)?|quantity|total|price|triggerPrice|stopLimitPrice|trailDelta|takeProfit|stopLoss|risk|dailyLoss)$/;

const swapMarks = (text) =>
  text.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."));

export const drafts = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { name, changes } }) {
      state[name] = { ...state[name], ...changes };
    },
    draftCleared(state, { payload: name }) {
      delete state[name];
    },
    /** Each typed amount keeps its meaning, and one that was in doubt stays so. */
    decimalMarkChanged(state) {
      for (const draft of Object.values(state))
        for (const field of Object.keys(draft))
          if (AMOUNT_FIELD.test(field))
            draft[field] &&= swapMarks(draft[field]);
    },
  },
});

export const { decimalMarkChanged, draftChanged, draftCleared } =
  drafts.actions;
