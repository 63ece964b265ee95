import { screen, waitFor } from "@testing-library/react-native";

import { TICKERS } from "../../dev/fake-server/fixtures/markets";
import { AlertSheet, useAlertOpener } from "../../src/features/alerts";
import AlertsScreen from "../../src/features/alerts/screens/AlertsScreen";
import { api } from "../../src/services";
import { Button } from "../../src/shared/components";
import { button, tap, type } from "../support/controls";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const server = withFakeServer();
const symbol = "SPOT_SOL_USDT";

const Chart = () => {
  const open = useAlertOpener();

  return (
    <>
      <Button
        label="Here"
        onPress={() => open({ symbol, suggested: "104.996" })}
      />
      <AlertSheet />
    </>
  );
};

async function openSheet() {
  await signIn();
  renderWithServices(<Chart />);
  await tap("Here");
  await screen.findByText(/SOL\/USDT rises to 105 \(\+5.00%\)/);
}

test("a chart's price goes to the nearest tick, and is sent with the direction that the sheet shows", async () => {
  await openSheet();

  server.emit("ticker", { items: [{ ...TICKERS[1], last: "110" }] });
  await screen.findByText(/SOL\/USDT falls to 105 \(−4.55%\)/);
  await tap("Set alert");

  await waitForCalls(server, "POST /alerts", 1);
  expect(server.callsTo("POST /alerts")[0].body).toEqual({
    symbol,
    price: "105",
    direction: "falling",
  });
});

test("the present price is refused, and a shortcut or a decimal comma gives another", async () => {
  await openSheet();

  await type("Alert price", "100");
  expect(screen.getByText(/That is the price now/)).toBeOnTheScreen();
  expect(button("Set alert")).toBeDisabled();

  await tap("−5%");
  expect(screen.getByText(/falls to 95 /)).toBeOnTheScreen();

  await type("Alert price", "100,5");
  expect(screen.getByText(/rises to 100.5 /)).toBeOnTheScreen();
});

test("the list shows every digit, and loses an alert that is deleted or fires", async () => {
  await signIn();
  await api.post("/alerts", { symbol, price: "110", direction: "rising" });
  await api.post("/alerts", { symbol, price: "99.995", direction: "falling" });
  renderWithServices(<AlertsScreen />);
  await screen.findByText("Rises to 110.00");
  await waitForCalls(server, "subscribe account", 1);

  await tap("Delete alert: SOL/USDT rises to 110");
  await waitFor(() =>
    expect(screen.queryByText(/^Rises/)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("Falls to 99.995")).toBeOnTheScreen();

  server.fireAlerts();
  server.emit("account", {
    notices: server.addNotices({
      kind: "price_alert",
      topic: "prices",
      params: { symbol, price: "99.995", direction: "falling" },
    }),
  });
  await screen.findByText("No price alerts");
});
