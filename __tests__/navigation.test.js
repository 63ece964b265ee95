import { act, render, screen } from "@testing-library/react-native";

import { openScreen, ROUTES } from "../src/routes";
import { navigationRef } from "../src/routes";
import RootNavigator from "../src/navigation/RootNavigator";
import { tap } from "./support/controls";
import { emitNative } from "./support/native/events";

function mockScreen(name, options) {
  const Blank = () => null;

  return { name, component: Blank, ...options };
}

jest.mock("../src/hooks/useExchange", () => ({ useExchange: () => ({}) }));
jest.mock("../src/features/account", () => ({
  screens: [mockScreen("Account")],
}));
jest.mock("../src/features/alerts", () => ({ screens: [] }));
jest.mock("../src/features/auth", () => ({
  screens: [mockScreen("SignIn")],
  signedInScreens: [],
}));
jest.mock("../src/features/convert", () => ({ screens: [] }));
jest.mock("../src/features/markets", () => ({
  screens: [mockScreen("Markets")],
}));
jest.mock("../src/features/marketDetail", () => ({
  screens: [mockScreen("MarketDetail", { hidesTabBar: true })],
}));
jest.mock("../src/features/positions", () => ({
  screens: [mockScreen("Positions")],
}));
jest.mock("../src/features/staking", () => ({ screens: [] }));
jest.mock("../src/features/trade", () => ({ screens: [mockScreen("Trade")] }));
jest.mock("../src/features/wallet", () => ({
  screens: [mockScreen("Wallet"), mockScreen("Deposit")],
}));

jest.useFakeTimers();

const open = (name) => act(async () => openScreen(name));
const goBack = () => act(async () => navigationRef.goBack());
const currentScreen = () => navigationRef.getCurrentRoute().name;

test("another area's screen opens over the current one, and Back returns there", async () => {
  render(<RootNavigator signedIn />);
  await open(ROUTES.TRADE);

  await open(ROUTES.DEPOSIT);
  expect(currentScreen()).toBe(ROUTES.DEPOSIT);

  await goBack();
  expect(currentScreen()).toBe(ROUTES.TRADE);
});

test("a tab's first screen opens in its own tab, and Back returns to the tab before", async () => {
  render(<RootNavigator signedIn />);
  await open(ROUTES.TRADE);
  await open(ROUTES.DEPOSIT);
  await open(ROUTES.MARKETS);
  await open(ROUTES.MARKET_DETAIL);

  await open(ROUTES.TRADE);
  expect(currentScreen()).toBe(ROUTES.TRADE);

  await goBack();
  expect(currentScreen()).toBe(ROUTES.MARKET_DETAIL);
});

test("a page with a pinned footer hides the tab bar", async () => {
  render(<RootNavigator signedIn />);
  expect(screen.getByText("Wallet")).toBeVisible();

  await open(ROUTES.MARKET_DETAIL);
  expect(screen.queryByText("Wallet")).toBeNull();
});

test("the keyboard hides the tab bar for as long as it is up", async () => {
  render(<RootNavigator signedIn />);

  emitNative("keyboardWillShow", {});
  expect(screen.queryByText("Wallet")).toBeNull();

  emitNative("keyboardWillHide", {});
  expect(screen.getByText("Wallet")).toBeVisible();
});

test("a tab keeps its place, and a tap on the one in view goes back to its first screen", async () => {
  render(<RootNavigator signedIn />);
  await open(ROUTES.DEPOSIT);

  for (const [tab, route] of [
    ["Trade", ROUTES.TRADE],
    ["Markets", ROUTES.DEPOSIT],
    ["Markets", ROUTES.MARKETS],
  ]) {
    await tap(tab);
    await act(async () => jest.advanceTimersByTime(1000));

    expect(currentScreen()).toBe(route);
    expect(screen.getByRole("button", { name: tab })).toBeSelected();
  }
});

test("the kept state brings a user back to the same screen after signing in again", async () => {
  const keep = jest.fn();
  render(<RootNavigator signedIn onStateChange={keep} />);
  await open(ROUTES.DEPOSIT);

  screen.rerender(
    <RootNavigator
      signedIn={false}
      signedOutRoute={ROUTES.SIGN_IN}
      onStateChange={keep}
    />,
  );
  expect(currentScreen()).toBe(ROUTES.SIGN_IN);

  screen.rerender(
    <RootNavigator signedIn initialState={keep.mock.lastCall[0]} />,
  );
  expect(currentScreen()).toBe(ROUTES.DEPOSIT);
});
