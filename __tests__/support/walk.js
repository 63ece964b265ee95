import { act, render, screen, waitFor } from "@testing-library/react-native";
import i18next from "i18next";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import App from "../../src/App";
import { screens as signedOutScreens } from "../../src/features/auth";
import { navigationRef, openScreen, ROUTES, TABS } from "../../src/routes";
import { queryClient } from "../../src/services";
import { writeStored } from "../../src/services/storage";
import { press } from "./controls";
import { signIn, waitForCalls } from "./fakeServer";

const PARAMS = {
  id: "1",
  orderId: "1",
  positionId: "1",
  symbol: "SPOT_SOL_USDT",
  transfer: FIXED_ANSWERS["GET /transfers"].items[0],
};

export const SIGNED_OUT_ROUTES = signedOutScreens.map(({ name }) => name);

const SIGNED_IN_ROUTES = Object.values(ROUTES).filter(
  (route) => !SIGNED_OUT_ROUTES.includes(route),
);

const loaded = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

export async function openApp(server) {
  await signIn();
  await writeStored("preferences", { onboardingSeen: true });
  render(<App />);
  await waitForCalls(server, "subscribe account", 1);
}

export async function visit(route) {
  await act(async () => openScreen(route, PARAMS));
  await loaded();
}

/** On Android, the bottom bar's buttons have this role too. */
const otherTabs = () =>
  screen
    .queryAllByRole("tab", { selected: false })
    .filter(
      ({ props }) =>
        !TABS.some(
          ({ name }) =>
            props.accessibilityLargeContentTitle === i18next.t(`tabs.${name}`),
        ),
    );

/** Calls `look(route)` on every screen of a signed-in user, and on each of its tabs. */
export async function walkScreens(look) {
  for (const route of SIGNED_IN_ROUTES) {
    await visit(route);
    look(route);

    for (const tab of otherTabs()) {
      await press(tab);
      await loaded();
      look(route);
    }
    await act(async () =>
      navigationRef.resetRoot({ routes: [{ name: "account" }] }),
    );
  }
}
