import { EventType } from "@notifee/react-native";
import { act, waitFor } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";

import { phone } from "../../dev/app/phone";
import { ScreenStack } from "../../src/navigation/ScreenStack";
import { navigationRef, ROUTES } from "../../src/routes";
import { store } from "../../src/store";
import { fill, openSignedIn, push } from "../inbox/steps";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { emitNative } from "../support/native/events";

const server = withFakeServer();

const EVENT = "app.notifee.notification-event";
const SCREENS = [ROUTES.INBOX, ROUTES.ORDER_DETAIL].map((name) => ({
  name,
  component: Blank,
}));

function Blank() {
  return null;
}

const tapInApp = (event) => emitNative(EVENT, event);
const tapFromOutside = Platform.select({
  ios: (event) => emitNative(`${EVENT}-background`, event),
  android: (event) => act(() => AppRegistry.startHeadlessTask(1, EVENT, event)),
});

test.each([
  ["over the app", tapInApp],
  ["from another app", tapFromOutside],
])(
  "a notification that is tapped %s opens its screen in its subaccount, and is read",
  async (_, tap) => {
    await openSignedIn(<ScreenStack screens={SCREENS} />);
    push(server, fill({ subaccountId: "2", orderId: "9" }));
    await waitFor(() => expect(phone.notifications).toHaveLength(1));

    tap({
      type: EventType.PRESS,
      detail: { notification: phone.notifications[0] },
    });

    await waitForCalls(server, "POST /notices/read", 1);
    expect(store.getState().selection.subaccountId).toBe("2");
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: ROUTES.ORDER_DETAIL,
      params: { orderId: "9" },
    });
  },
);
