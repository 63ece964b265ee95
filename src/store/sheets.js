import { createSlice, nanoid } from "@reduxjs/toolkit";

import { decimalMarkChanged, swapMarks } from "./typedAmounts";

/** How the names of review sheets begin. */
export const REVIEW_PREFIX = "confirm:";

/** The open sheets by name, each with its `values` and an id that tells this opening from the next. */
export const sheets = createSlice({
  name: "sheets",
  initialState: {},
  reducers: {
    sheetOpened: {
      prepare: (sheet) => ({ payload: { ...sheet, openingId: nanoid() } }),
      reducer(state, { payload: { name, ...sheet } }) {
        state[name] = sheet;
      },
    },
    sheetChanged(state, { payload: { name, values } }) {
      const sheet = state[name];
      if (sheet) sheet.values = { ...sheet.values, ...values };
    },
    sheetClosed(state, { payload: { name, openingId } }) {
      // A slow request may succeed when its sheet has been opened anew, for something else.
      if (state[name]?.openingId === openingId) delete state[name];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(decimalMarkChanged, (state) => {
      for (const [name, sheet] of Object.entries(state)) {
        // A review's figures may be frozen as text, and its `1,800` would now be misread.
        if (name.startsWith(REVIEW_PREFIX)) delete state[name];
        else swapMarks(sheet.values);
      }
    }),
});

export const { sheetOpened, sheetChanged, sheetClosed } = sheets.actions;
