import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../../src/App";
import { choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { openSignIn, press } from "./steps";

jest.mock("../../src/navigation/MainTabs", () => require("./TabsStandIn"));

withFakeServer();

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test("a country is found by the names that people call it", async () => {
  const countries = {
    USA: /United States/,
    UK: /United Kingdom/,
    turkey: /Türkiye/,
    cote: /Ivory Coast/,
    deutsch: /Germany/,
  };
  render(<App />);
  await press("Sign up");
  await tap(/^Country/);

  for (const [typed, name] of Object.entries(countries)) {
    await type("Search", typed);
    expect(await screen.findByRole("radio", { name })).toBeOnTheScreen();
  }
});

test("sign-up names the operator, and opens its terms", async () => {
  render(<App />);
  await press("Sign up");

  await screen.findByRole("checkbox", { name: /of Example Markets$/ });
  await choose("link", "Terms of service");
  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/terms");
});

test("support and Help are in reach without signing in", async () => {
  await openSignIn();
  await press("support@example.com");
  expect(Linking.openURL).toHaveBeenCalledWith("mailto:support@example.com");

  await tap("Help");
  await tap("I’ve lost my authenticator");
  expect(
    await screen.findByText(/^Tap “Use a recovery code”/),
  ).toBeOnTheScreen();
  expect(screen.getByText("Example Markets")).toBeOnTheScreen();
});
