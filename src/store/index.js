export { draftChanged, draftCleared } from "./drafts";
export {
  connectionChanged,
  deviceDescribed,
  preferencesChanged,
  selectIsOnline,
  selectionChanged,
  selectMask,
} from "./records";
export {
  selectIsSignedIn,
  selectUserId,
  sessionExpired,
  signedIn,
  signedOut,
} from "./session";
export {
  REVIEW_PREFIX,
  sheetChanged,
  sheetClosed,
  sheetOpened,
} from "./sheets";
export { runWhile, setConnection, store, watch } from "./store";
export { decimalMarkChanged } from "./typedAmounts";
