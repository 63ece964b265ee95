import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { PASSWORD, USERS } from "../../dev/fake-server/fixtures/account";
import { expireSession } from "../../src/services";
import { type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { findHome, openSignIn, press, submitSignIn } from "./steps";

jest.mock("../../src/navigation/MainTabs", () => require("./TabsStandIn"));

const server = withFakeServer();

const ENTRY_NAME = "keychain:tare.password";
const UNLOCK = "Unlock with Face ID";
const TOGGLE = { name: "Saved password" };
const SAVED = {
  username: USERS[0].email,
  password: PASSWORD,
  accessControl: "BiometryCurrentSet",
};

const savedEntry = () => JSON.parse(phone.keychain[ENTRY_NAME] ?? null);

describe("a password saved at sign-in", () => {
  beforeEach(async () => {
    await openSignIn();
    await press("Save password");
    await submitSignIn();
    await press("Sign out");
  });

  test("outlives sign-out behind biometrics, and waits to be asked for", async () => {
    await screen.findByText(UNLOCK);
    expect(savedEntry()).toEqual(SAVED);
    expect(server.callsTo("POST /auth/login")).toHaveLength(1);

    await press(UNLOCK);
    expect(await findHome()).toBeVisible();
  });

  test.each(["cancel", "fail", "absent"])(
    "falls back to typing when biometrics answer %s",
    async (outcome) => {
      await screen.findByText(UNLOCK);
      phone.biometrics = outcome;
      await press(UNLOCK);
      await screen.findByText(/You can type it instead/);

      await submitSignIn();
      await findHome();
      expect(savedEntry()).toEqual(SAVED);
    },
  );

  test("is not offered again once the server refuses it", async () => {
    server.refuse("POST /auth/login", {
      status: 401,
      code: "invalid_credentials",
      reason: "Wrong.",
    });
    await press(UNLOCK);
    await screen.findByText(/no longer works/);

    expect(screen.queryByText(UNLOCK)).toBeNull();
    expect(savedEntry()).toBeNull();
  });

  test("is not offered again once the system has destroyed it", async () => {
    delete phone.keychain[ENTRY_NAME];
    await press(UNLOCK);
    await screen.findByText(/You can type it instead/);

    expect(screen.queryByText(UNLOCK)).toBeNull();
  });

  test("is removed if its box is unticked before unlocking", async () => {
    await press("Save password");
    await press(UNLOCK);
    await findHome();

    expect(savedEntry()).toBeNull();
  });

  test("is not offered to someone else whose session has ended", async () => {
    await submitSignIn(USERS[1]);
    await findHome();
    await act(() => expireSession("unauthorized"));

    await screen.findByText("Save password");
    expect(screen.queryByText(UNLOCK)).toBeNull();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(USERS[1].email);
    expect(server.callsTo("POST /auth/login")).toHaveLength(2);
  });

  test("is left alone when someone else signs in", async () => {
    await submitSignIn(USERS[1]);
    await findHome();

    expect(savedEntry()).toEqual(SAVED);
    expect(screen.getByRole("switch", TOGGLE)).not.toBeChecked();
  });
});

test("the toggle saves only a password that the server accepts, and removes it", async () => {
  await openSignIn();
  await submitSignIn();
  fireEvent.press(
    await screen.findByRole("switch", { ...TOGGLE, disabled: false }),
  );

  server.refuse("POST /auth/password/check", {
    code: "password_wrong",
    reason: "Wrong.",
    field: "password",
  });
  await type("Password", "a guess");
  await press("Save password");
  await screen.findByText("Wrong.");
  expect(savedEntry()).toBeNull();

  server.restore("POST /auth/password/check");
  await type("Password", PASSWORD);
  await press("Save password");
  const toggle = await screen.findByRole("switch", {
    ...TOGGLE,
    checked: true,
  });
  expect(savedEntry()).toEqual(SAVED);

  fireEvent.press(toggle);
  await waitFor(() => expect(savedEntry()).toBeNull());
});
