import { createSlice } from "@reduxjs/toolkit";

// An "expired" session still names its user, so that their forms can wait for them.
const SIGNED_OUT = {
  status: "signedOut",
  userId: null,
  email: null,
  isNewAccount: false,
};

export const session = createSlice({
  name: "session",
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (state, { payload }) => ({ ...payload, status: "signedIn" }),
    signedOut: () => SIGNED_OUT,
    sessionExpired(state) {
      state.status = "expired";
    },
  },
});

export const { signedIn, signedOut, sessionExpired } = session.actions;

export const selectIsSignedIn = (state) => state.session.status === "signedIn";
