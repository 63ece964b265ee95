import { MINUTE_MS } from "@tare/rules";
import { render, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import App from "../../src/App";
import { showToast } from "../../src/services";
import { store } from "../../src/store";
import { choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { leaveFor } from "../support/native/events";
import { findHome, openSignIn, press, submitSignIn } from "./steps";

jest.mock("../../src/navigation/MainTabs", () => require("./TabsStandIn"));

withFakeServer();

const LOCKED = "Tare is locked";

beforeEach(async () => {
  await openSignIn();
  await submitSignIn();
  await choose("switch", "App lock");
  await screen.findByRole("switch", { name: "App lock", checked: true });
  phone.biometrics = "fail";
});

test("a minute away hides the app until its owner returns to the form as it was", async () => {
  await press("Open the form");
  await type("Amount", "12");

  leaveFor(MINUTE_MS / 4);
  expect(screen.queryByText(LOCKED)).toBeNull();

  leaveFor(MINUTE_MS);
  await tap("Unlock");
  await screen.findByRole("button", { name: "Unlock", disabled: false });
  expect(screen.queryByLabelText("Amount")).toBeNull();

  phone.biometrics = "succeed";
  await tap("Unlock");
  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("12");
});

test("an open sheet is hidden too", async () => {
  await choose("switch", "Saved password");
  await screen.findByText("Save your password");

  leaveFor(MINUTE_MS);

  await screen.findByText(LOCKED);
  expect(screen.queryByText("Save your password", { hidden: true })).toBeNull();
});

test("news waits behind the lock, and is not told to someone who signs out", async () => {
  leaveFor(MINUTE_MS);
  showToast("Your deposit has arrived");
  await screen.findByRole("button", { name: "Unlock", disabled: false });
  expect(phone.toasts).not.toContain("Your deposit has arrived");

  phone.biometrics = "succeed";
  await tap("Unlock");
  await findHome();
  expect(phone.toasts).toContain("Your deposit has arrived");

  phone.biometrics = "fail";
  leaveFor(MINUTE_MS);
  showToast("Your stop has fired");
  await press("Sign out and use my password");
  await screen.findByText("Welcome back");
  expect(phone.toasts).not.toContain("Your stop has fired");
});

test("it starts locked, and the password is a way in", async () => {
  screen.unmount();
  render(<App />);

  await press("Sign out and use my password");
  await submitSignIn();

  expect(await findHome()).toBeVisible();
  expect(store.getState().preferences.appLock).toBe(true);
});

test("removing the phone's screen lock signs the user out rather than opening the app", async () => {
  delete phone.keychain["keychain:tare.appLock"];

  leaveFor(MINUTE_MS);

  expect(await screen.findByText("Welcome back")).toBeVisible();
  await waitFor(() =>
    expect(phone.toasts.at(-1)).toMatch(/screen lock has changed/),
  );
});

test("only the phone's owner turns it off", async () => {
  await choose("switch", "App lock");
  leaveFor(0);
  expect(store.getState().preferences.appLock).toBe(true);

  phone.biometrics = "succeed";
  await choose("switch", "App lock");
  expect(
    await screen.findByRole("switch", { name: "App lock", checked: false }),
  ).toBeVisible();
});
