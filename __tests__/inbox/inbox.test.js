import { screen, waitFor } from "@testing-library/react-native";

import { SUBACCOUNT_ID } from "../../dev/fake-server/fixtures/common";
import { Bell, LiquidationBanners } from "../../src/features/inbox";
import InboxScreen from "../../src/features/inbox/screens/InboxScreen";
import { store } from "../../src/store";
import { tap } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { fill, liquidation, openSignedIn, push } from "./steps";

const server = withFakeServer();

test("the bell counts what is unread, up to 99", async () => {
  server.addNotices(fill(), { ...fill(), read: true });
  await openSignedIn(<Bell />);
  await screen.findByLabelText("Inbox, 1 unread");

  push(server, ...Array(99).fill(fill()));

  await screen.findByLabelText("Inbox, over 99 unread");
  expect(screen.getByText("99+")).toBeOnTheScreen();
});

test("a tap reads a notice and moves to its subaccount, and the rest can be read at once", async () => {
  server.addNotices(liquidation("1"), fill({ subaccountId: "2" }));
  await openSignedIn(<InboxScreen />);
  await screen.findByText("2 unread");

  await tap(/Buy order filled/);
  await screen.findByText("1 unread");
  expect(store.getState().selection.subaccountId).toBe("2");

  await tap("Mark all as read");
  await screen.findByText("All read");
  expect(server.callsTo("POST /notices/read").map(({ body }) => body)).toEqual([
    { ids: ["2"] },
    { upTo: "2" },
  ]);
});

test("a kind from a newer server shows in the words that came with it", async () => {
  server.addNotices({
    kind: "from_the_future",
    topic: "novelties",
    screen: "Teleporter",
    title: "Something new",
    body: "It has happened.",
  });
  await openSignedIn(<InboxScreen />);

  await tap(/Something new/);

  await screen.findByText("All read");
  expect(screen.getByText("It has happened.")).toBeOnTheScreen();
});

test("each liquidation has a banner until it is read", async () => {
  const notices = ["1", "2", "3", "4", "5"].map(liquidation);
  server.addNotices(...notices, { ...liquidation("6"), read: true });

  await openSignedIn(<LiquidationBanners subaccountId={SUBACCOUNT_ID} />);

  await waitFor(() =>
    expect(
      screen.getAllByText("Your SOL/USDT Perp long was liquidated"),
    ).toHaveLength(5),
  );
});
