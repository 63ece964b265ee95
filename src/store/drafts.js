import { createSlice } from "@reduxjs/toolkit";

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
});

export const { draftChanged, draftCleared } = drafts.actions;
