import { createSlice } from "@reduxjs/toolkit";

import { decimalMarkChanged, swapMarks } from "./typedAmounts";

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
  },
  extraReducers: (builder) =>
    builder.addCase(decimalMarkChanged, (state) => {
      for (const draft of Object.values(state)) swapMarks(draft);
    }),
});

export const { draftChanged, draftCleared } = drafts.actions;
