export { draftChanged, draftCleared } from "./drafts";
export {
  connectionChanged,
  deviceDescribed,
  preferencesChanged,
  selectIsOnline,
  selectionChanged,
} from "./records";
export {
  selectIsSignedIn,
  sessionExpired,
  signedIn,
  signedOut,
} from "./session";
export { runWhile, store, watch } from "./store";
