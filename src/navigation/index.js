// The navigators import the features, and the features import this file, so it must not export a navigator.
export { openScreen } from "./openScreen";
export { ROUTES } from "./routes";
