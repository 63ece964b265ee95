import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { TICKERS } from "../../dev/fake-server/fixtures/markets";
import MarketsScreen from "../../src/features/markets/screens/MarketsScreen";
import { sortMarkets } from "../../src/features/markets/helpers/sortMarkets";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const server = withFakeServer();

async function openMarkets() {
  await signIn();
  renderWithServices(<MarketsScreen />);
  await waitForCalls(server, "subscribe watchlist", 1);
  await screen.findAllByText("Vol 2.50M");
}

const listedMarkets = () =>
  screen
    .queryAllByLabelText(/^Favourite /)
    .map(({ props }) => props.accessibilityLabel.replace("Favourite ", ""));

test("search and the chips narrow the list together", async () => {
  await openMarkets();

  fireEvent.changeText(screen.getByLabelText("Search markets"), " sol usdt");
  expect(listedMarkets()).toEqual(["SOL/USDT"]);

  await userEvent.press(screen.getByRole("tab", { name: "Perp" }));
  expect(listedMarkets()).toEqual(["SOL/USDT Perp"]);

  fireEvent.changeText(screen.getByLabelText("Search markets"), "btc");
  expect(screen.getByText("Nothing matches “btc”")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Search Spot" }));
  expect(listedMarkets()).toEqual(["BTC/USDT"]);
});

test.each(["sol perp", "PERP sol", "SOL-PERP"])(
  "“%s” under Spot leads to the perpetual",
  async (words) => {
    await openMarkets();

    fireEvent.changeText(screen.getByLabelText("Search markets"), words);
    await userEvent.press(screen.getByRole("button", { name: "Search Perp" }));

    expect(listedMarkets()).toEqual(["SOL/USDT Perp"]);
  },
);

test("a tick changes its own market's price, volume and change", async () => {
  await openMarkets();

  server.emit("ticker", {
    items: [
      {
        ...TICKERS[0],
        last: "64210.5",
        change24h: "-0.5",
        volume24h: "1234000000",
      },
    ],
  });

  await screen.findByText("64,210.50");

  expect(screen.getByRole("button", { name: /BTC/ })).toHaveTextContent(
    /BTC\/USDT.*64,210.50Vol 1.23B−0.50%$/,
  );
  expect(screen.getByRole("button", { name: /SOL/ })).toHaveTextContent(
    /100.00Vol 2.50M\+1.25%$/,
  );
});

test("a star that the server refuses goes out again, with the reason", async () => {
  server.refuse("PUT /favourites/:symbol", {
    status: 404,
    code: "not_found",
    reason: "That market is not listed.",
  });
  await openMarkets();

  await userEvent.press(screen.getByLabelText("Favourite BTC/USDT"));

  await waitFor(() =>
    expect(phone.toasts).toEqual(["That market is not listed."]),
  );
  await waitFor(() =>
    expect(screen.getByLabelText("Favourite BTC/USDT")).not.toBeChecked(),
  );
});

describe("sorting", () => {
  const instruments = ["ETH", "NEW", "BTC", "GRT"].map((base) => ({
    symbol: base,
    base,
  }));
  const tickers = {
    BTC: { last: "64000", change24h: "-10", volume24h: "90" },
    ETH: { last: "900", change24h: "-2", volume24h: "1000" },
    GRT: { last: "0.00000012", change24h: "0", volume24h: "200" },
  };

  test.each([
    ["name", false, "BTC ETH GRT NEW"],
    ["name", true, "NEW GRT ETH BTC"],
    ["price", false, "GRT ETH BTC NEW"],
    ["price", true, "BTC ETH GRT NEW"],
    ["change", false, "BTC ETH GRT NEW"],
    ["change", true, "GRT ETH BTC NEW"],
    ["volume", true, "ETH GRT BTC NEW"],
  ])("by %s, descending %s, gives %s", (column, isDescending, expected) => {
    const sorted = sortMarkets(instruments, tickers, { column, isDescending });

    expect(sorted.map(({ base }) => base).join(" ")).toBe(expected);
  });
});
