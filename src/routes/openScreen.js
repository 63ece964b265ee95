import { createNavigationContainerRef } from "@react-navigation/native";

import { tabWithRoot } from "./names";

export const navigationRef = createNavigationContainerRef();

/**
 * Opens any screen, from a component or from outside one. A tab's first screen opens in its own tab. Any
 * other opens on top of the current screen, so Back returns to where the user was.
 */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) return;

  const tab = tabWithRoot(name);
  if (tab) {
    navigationRef.navigate(tab.name, { screen: name, params, pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
