import { MINUTE_MS } from "@tare/rules";
import { waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { USERS } from "../../dev/fake-server/fixtures/account";
import { Bell } from "../../src/features/inbox";
import { queryClient, queryKeys } from "../../src/services";
import { withFakeServer } from "../support/fakeServer";
import { leaveFor } from "../support/native/events";
import { fill, liquidation, openSignedIn, push } from "./steps";

const server = withFakeServer();

const expectTitles = (titles) =>
  waitFor(() =>
    expect(phone.toasts.map((toast) => toast.split("\n")[0])).toEqual(titles),
  );

test("a fill is told with its price and subaccount, in the app and through the PushService", async () => {
  await openSignedIn(<Bell />);
  queryClient.setQueryData(queryKeys.subaccounts(), [
    { id: "1", name: "Main" },
    { id: "2", name: "Savings" },
  ]);

  push(server, fill({ subaccountId: "2" }));

  const title = "Buy order filled · Savings";
  const body = "Bought 1,800 SOL at 100.5 on SOL/USDT";
  await waitFor(() => expect(phone.toasts).toEqual([`${title}\n${body}`]));
  expect(phone.notifications).toMatchObject([{ title, body }]);
});

test("a stop says which kind it was, how it ended and why", async () => {
  await openSignedIn(<Bell />);

  push(server, {
    ...fill({
      side: "sell",
      stopKind: "stop_loss",
      outcome: "rejected",
      reasonCode: "insufficient_funds",
      reasonParams: { asset: "SOL", needed: "1800", available: "2" },
    }),
    kind: "stop_triggered",
    topic: "risk",
  });

  await expectTitles(["Stop-loss rejected"]);
  expect(phone.toasts[0]).toMatch(/not placed\. Not enough SOL.+1,800/);
});

test("five liquidations are all told, first, and a burst of fills is counted", async () => {
  await openSignedIn(<Bell />);

  push(
    server,
    ...Array(8).fill(fill()),
    ...["1", "2", "3", "4", "5"].map(liquidation),
  );

  await expectTitles([
    ...Array(5).fill("Position liquidated"),
    ...Array(3).fill("Buy order filled"),
    "5 more notices",
  ]);
});

test("a topic that is turned off makes no toast, and an unknown one does", async () => {
  await openSignedIn(<Bell />);
  const notifications = { fills: { inApp: false } };
  queryClient.setQueryData(queryKeys.me(), { ...USERS[0], notifications });

  push(server, fill(), { kind: "from_the_future", topic: "novelties" });

  await expectTitles(["News about your account"]);
});

test("what happened in the background is told on return, and nothing twice", async () => {
  server.addNotices(liquidation("1"));
  await openSignedIn(<Bell />);
  push(server, fill());
  await expectTitles(["Buy order filled"]);

  leaveFor(MINUTE_MS, () =>
    server.addNotices(fill({ side: "sell" }), { ...fill(), read: true }),
  );

  await expectTitles([
    "Buy order filled",
    "While you were away: Sell order filled",
  ]);
});

test("news is told although the phone's first look at the inbox saw it before the socket brought it", async () => {
  const [, news] = server.addNotices(liquidation("1"), fill());
  await openSignedIn(<Bell />);

  server.emit("account", { notices: [news] });

  await expectTitles(["Buy order filled"]);
});
