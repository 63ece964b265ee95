export { ROUTES, TABS, tabWithRoot } from "./names";
export { navigationRef, openScreen } from "./openScreen";
