import { createSlice } from "@reduxjs/toolkit";

// The status is "none" at launch, then "signedIn", "signedOut" or "expired".
// An expired session still names its user, so that their forms can wait for them.
const NO_SESSION = {
  status: "none",
  userId: null,
  email: null,
  isNewAccount: false,
};

export const session = createSlice({
  name: "session",
  initialState: NO_SESSION,
  reducers: {
    signedIn: (state, { payload }) => ({ ...payload, status: "signedIn" }),
    signedOut: () => ({ ...NO_SESSION, status: "signedOut" }),
    sessionExpired(state) {
      state.status = "expired";
    },
  },
});

export const { signedIn, signedOut, sessionExpired } = session.actions;

export const selectIsSignedIn = (state) => state.session.status === "signedIn";
