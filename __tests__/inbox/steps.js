import { waitFor } from "@testing-library/react-native";

import { SUBACCOUNT_ID } from "../../dev/fake-server/fixtures/common";
import { queryClient } from "../../src/services";
import { readStored } from "../../src/services/storage";
import { signIn } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

export const fill = (params) => ({
  kind: "order_filled",
  topic: "fills",
  screen: "OrderDetail",
  params: {
    subaccountId: SUBACCOUNT_ID,
    symbol: "SPOT_SOL_USDT",
    side: "buy",
    quantity: "1800",
    averagePrice: "100.5",
    ...params,
  },
});

export const liquidation = (positionId) => ({
  kind: "liquidation",
  topic: "risk",
  screen: "LiquidationReceipt",
  params: {
    positionId,
    subaccountId: SUBACCOUNT_ID,
    symbol: "PERP_SOL_USDT",
    side: "long",
    margin: "5",
  },
});

/** Resolves once the app has caught up with the inbox. */
export async function openSignedIn(element) {
  await signIn();
  renderWithServices(element);

  await waitFor(async () => {
    expect(await readStored("announced")).not.toBeNull();
    expect(queryClient.isFetching()).toBe(0);
  });
}

export const push = (server, ...notices) =>
  server.emit("account", { notices: server.addNotices(...notices) });
