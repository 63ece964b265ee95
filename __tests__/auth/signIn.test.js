import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { act, render, screen } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { PASSWORD, USERS } from "../../dev/fake-server/fixtures/account";
import App from "../../src/App";
import { formatDateTime } from "../../src/helpers/formatTime";
import { api, syncServerTime } from "../../src/services";
import { setTokens } from "../../src/services/session/tokens";
import { type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { findHome, openSignIn, press, submitSignIn } from "./steps";

jest.mock("../../src/navigation/MainTabs", () => require("./TabsStandIn"));

const server = withFakeServer();
const [TRADER, OTHER, GUARDED] = USERS;

const lastLogin = () => server.callsTo("POST /auth/login").at(-1).body;

test("an email is read as people type it, and the device is described", async () => {
  await openSignIn();
  await submitSignIn({ email: " Trader@Example.COM " });
  await findHome();

  expect(lastLogin()).toEqual({
    email: "trader@example.com",
    password: PASSWORD,
    device: { name: "Simulated phone", os: "iOS 1.0", rooted: false },
  });
});

test("the fifth wrong password locks sign-in for 15 minutes of the server's time", async () => {
  await openSignIn();
  server.moveClock(3 * DAY_MS);

  for (const password of ["one", "two", "three", "four"]) {
    await submitSignIn({ password });
    await screen.findByText("The email or password is wrong.");
  }
  await submitSignIn({ password: "five" });

  const countdown = /Try again in (15:00|14:\d\d)/;
  expect(await screen.findByRole("button", { name: countdown })).toBeDisabled();

  screen.getByText(/locked for 15 minutes/);

  server.moveClock(9 * MINUTE_MS);
  await act(syncServerTime);
  await type("Password", "six");
  screen.getByText(/locked for 6 minutes/);

  server.moveClock(6 * MINUTE_MS);
  await act(syncServerTime);
  await submitSignIn();
  expect(await findHome()).toBeVisible();
});

test("with 2FA a new phone needs a code, and a known one does not", async () => {
  await openSignIn();
  await submitSignIn(GUARDED);
  await type("2FA code", "123 456");
  await press("Sign out");
  expect(lastLogin().twoFactorCode).toBe("123456");

  await submitSignIn(GUARDED);
  expect(await findHome()).toBeVisible();
});

test("a lock that lasts a day names its end, and counts no minutes", async () => {
  await openSignIn();
  await submitSignIn(GUARDED);
  await screen.findByText("Confirm it’s you");

  const until = new Date(Date.now() + DAY_MS).toISOString();
  server.refuse("POST /auth/login", {
    status: 423,
    code: "two_factor_locked",
    params: { case: "long", until },
    retryAt: until,
  });
  await type("2FA code", "123456");

  await screen.findByText(`locked until ${formatDateTime(until)}`, {
    exact: false,
  });
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("a recovery code stands in for the authenticator", async () => {
  await openSignIn();
  await submitSignIn(GUARDED);
  await press("Use a recovery code");
  await type("Recovery code", " abcde-23456");
  await press("Confirm");

  expect(await findHome()).toBeVisible();
});

test("a rooted phone gets a warning, and says so at sign-in", async () => {
  phone.rooted = true;
  render(<App />);
  await press("I understand");

  await press("Sign in");
  await submitSignIn();
  await findHome();
  expect(lastLogin().device.rooted).toBe(true);
});

test("a new install ignores tokens that the keychain kept from the last one", async () => {
  await setTokens({
    userId: TRADER.id,
    email: TRADER.email,
    accessToken: "old",
    refreshToken: "old",
  });
  render(<App />);

  expect(await screen.findByText("Sign up")).toBeVisible();
  expect(phone.keychain).toEqual({});
});

describe("after a session expires", () => {
  beforeEach(async () => {
    await openSignIn();
    await submitSignIn();
    await press("Open the form");
    await type("Amount", "12,5");

    server.endSessions();
    await act(() => api.get("/me").catch(() => {}));
    await screen.findByText(/Your session has ended/);
  });

  test("the same user returns to the same screen, with its form as it was", async () => {
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TRADER.email);
    await submitSignIn();

    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("12,5");
  });

  test("another user starts afresh", async () => {
    await submitSignIn(OTHER);
    await press("Open the form");

    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("");
  });
});
