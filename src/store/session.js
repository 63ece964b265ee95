import { createSlice } from "@reduxjs/toolkit";

// The status is "none" at launch, then "signedIn", "signedOut" or "expired".
// An expired session still names its user, so that their forms can wait for them.
// `endedBy` is the code of the refusal with which the server signed the user out.
const NO_SESSION = {
  status: "none",
  userId: null,
  email: null,
  isNewAccount: false,
  endedBy: null,
};

export const session = createSlice({
  name: "session",
  initialState: NO_SESSION,
  reducers: {
    signedIn: (state, { payload }) => ({
      ...NO_SESSION,
      ...payload,
      status: "signedIn",
    }),
    signedOut: (state, { payload: endedBy = null }) => ({
      ...NO_SESSION,
      status: "signedOut",
      endedBy,
    }),
    sessionExpired(state) {
      state.status = "expired";
    },
  },
});

export const { signedIn, signedOut, sessionExpired } = session.actions;

export const selectIsSignedIn = (state) => state.session.status === "signedIn";

/** Null unless someone is signed in now. */
export const selectUserId = (state) =>
  selectIsSignedIn(state) ? state.session.userId : null;
