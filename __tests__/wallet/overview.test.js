import { formatUnits } from "@tare/rules";
import { fireEvent, screen } from "@testing-library/react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { allocate } from "../../src/features/wallet/helpers/holdings";
import { ROUTES } from "../../src/routes";
import { store } from "../../src/store";
import { choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer, holdInMain, open } from "./steps";

withFakeServer();

async function openWallet() {
  await open(ROUTES.WALLET);
  await screen.findByText("Tether");
}

test("hiding balances leaves no amount on the screen", async () => {
  changeAnswer("GET /deposits", {
    items: [{ ...FIXED_ANSWERS["GET /deposits/:id"], status: "pending" }],
  });
  await openWallet();
  await screen.findByText("100 USDT is on its way");
  expect(screen.getByLabelText("Total value: $1,505.00")).toBeOnTheScreen();

  await tap("Hide balances");
  expect(screen.queryAllByText(/\$|\d{3}/)).toEqual([]);
});

test("hide zero drops empty assets, and a search still finds them", async () => {
  await openWallet();
  expect(screen.getByText("Bitcoin")).toBeOnTheScreen();

  await choose("checkbox", "Hide zero");
  expect(screen.queryByText("Bitcoin")).toBeNull();

  await type("Search", "bitc");
  expect(screen.getByText("Bitcoin")).toBeOnTheScreen();
  expect(screen.queryByText("Tether")).toBeNull();
});

test("an asset with no price is flagged, not shown as worth nothing", async () => {
  const { assets } = FIXED_ANSWERS["GET /portfolio"];
  const unpriced = {
    ...assets[0],
    asset: "SOL",
    priceUsd: null,
    valueUsd: null,
  };
  changeAnswer("GET /portfolio", {
    assets: [...assets, unpriced],
    unpricedAssets: ["SOL"],
  });
  holdInMain("SOL", "1000");
  await openWallet();

  expect(
    screen.getByText("SOL has no price, so the total leaves it out."),
  ).toBeOnTheScreen();
  expect(await screen.findByText("No price")).toBeOnTheScreen();
});

test("a tap in the breakdown switches the active subaccount, and a chip only looks", async () => {
  await openWallet();
  await choose("tab", "Subaccounts");
  await choose("radio", /Savings/);
  expect(store.getState().selection.subaccountId).toBe("2");

  await choose("tab", "Assets");
  expect(screen.getByRole("tab", { name: "All" })).toBeSelected();

  await choose("tab", "Main");
  expect(store.getState().selection.subaccountId).toBe("2");
});

test("under All, an asset's actions start from the subaccount that holds it", async () => {
  changeAnswer("GET /balances", {
    items: [{ subaccountId: "2", asset: "USDT", available: "5", locked: "0" }],
  });
  await openWallet();
  await tap(/Tether/);
  await screen.findByText("In orders and withdrawals");
  fireEvent.press(screen.getAllByRole("button", { name: "Transfer" }).at(-1));

  expect(
    await screen.findByRole("button", { name: "From, Savings" }),
  ).toBeOnTheScreen();
});

test("the ring gathers what follows its four largest assets, and leaves out the unpriced", () => {
  const values = {
    BTC: "50",
    ETH: "20",
    SOL: "12",
    XRP: "10",
    UNI: "5",
    CRV: "3",
    NEW: null,
  };
  const assets = Object.entries(values).map(([asset, valueUsd]) => ({
    asset,
    valueUsd,
  }));

  expect(
    allocate({ assets }).map(({ asset, percent }) => [
      asset,
      formatUnits(percent),
    ]),
  ).toEqual([
    ["BTC", "50"],
    ["ETH", "20"],
    ["SOL", "12"],
    ["XRP", "10"],
    [undefined, "8"],
  ]);
});
