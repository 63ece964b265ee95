import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import {
  CODE,
  PASSWORD,
  RECOVERY_CODE,
  USERS,
} from "../../dev/fake-server/fixtures/account";
import { ROUTES } from "../../src/routes";
import { queryClient, readDeviceToken } from "../../src/services";
import {
  savePassword,
  unlockPassword,
} from "../../src/services/device/savedPassword";
import { tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { findStart, openAccountScreen } from "./steps";

const server = withFakeServer();

const [{ email }, OTHER_USER, GUARDED_USER] = USERS;
const NEW_PASSWORD = "a newer secret 7";

async function changePassword() {
  await openAccountScreen(ROUTES.CHANGE_PASSWORD);
  await type("Current password", PASSWORD);
  await type("New password", NEW_PASSWORD);
  await tap("Save new password");
}

test("a saved password follows a password change", async () => {
  await savePassword({ email, password: PASSWORD });

  await changePassword();
  await findStart();

  expect(await unlockPassword()).toEqual({ email, password: NEW_PASSWORD });
});

test("a password change leaves someone else's saved password alone", async () => {
  const saved = { email: OTHER_USER.email, password: PASSWORD };
  await savePassword(saved);

  await changePassword();
  await findStart();

  expect(await unlockPassword()).toEqual(saved);
});

test("a refused password change keeps the saved password", async () => {
  const reason = "That password is wrong.";
  server.refuse("POST /auth/password/change", {
    code: "password_wrong",
    reason,
    field: "currentPassword",
  });
  await savePassword({ email, password: PASSWORD });

  await changePassword();
  await screen.findByText(reason);

  expect(await unlockPassword()).toEqual({ email, password: PASSWORD });
});

async function beginTwoFactor() {
  const stack = await openAccountScreen(ROUTES.TWO_FACTOR);
  await type("Password", PASSWORD);
  await tap("Continue");
  return stack;
}

test("the 2FA key stays the same when a reconnect refetches everything", async () => {
  await beginTwoFactor();
  await screen.findByText(/^JBSW Y3DP/);

  await act(() => queryClient.invalidateQueries());

  expect(server.callsTo("POST /auth/2fa/setup")).toHaveLength(1);
});

test("recovery codes can be shared, and cannot be left before they are saved", async () => {
  const { goBack } = await beginTwoFactor();
  await type("Email code", CODE);
  await type("2FA code", CODE);

  await tap("Share");
  expect(phone.shares[0].message).toBe(`Tare recovery codes\n${RECOVERY_CODE}`);

  act(goBack);
  expect(screen.getByText(RECOVERY_CODE)).toBeOnTheScreen();
  expect(phone.toasts).toEqual([
    "This won’t be shown again. Save it, then tick the box.",
  ]);

  fireEvent.press(screen.getByRole("checkbox"));
  await tap("Done");
  expect(await findStart()).toBeOnTheScreen();
});

test("without 2FA, a new API key leads to setting it up", async () => {
  await openAccountScreen(ROUTES.NEW_API_KEY);

  expect(
    await screen.findByRole("button", { name: "Set up 2FA" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Create key")).toBeNull();
});

test("a new API key can only read, unless trading is switched on", async () => {
  await openAccountScreen(ROUTES.NEW_API_KEY, GUARDED_USER);
  await type("Name", " Tax  tool ");
  await type("Allowed IP addresses", "203.0.113.7, 10.0.0.0/8");
  await type("2FA code", CODE);

  await tap("Create key");
  await screen.findByText("not-a-real-secret");
  fireEvent.press(screen.getByRole("checkbox"));

  expect(server.callsTo("POST /api-keys")[0].body).toEqual({
    name: "Tax tool",
    subaccountId: "1",
    scopes: ["read"],
    addresses: ["203.0.113.7", "10.0.0.0/8"],
    twoFactorCode: CODE,
  });
});

test("a key's secret is shown even if its answer comes after Back", async () => {
  await openAccountScreen(ROUTES.NEW_API_KEY, GUARDED_USER);
  await type("Name", "Grid bot");
  await type("2FA code", CODE);
  server.loseReply("POST /api-keys");
  server.loseRequest("POST /outcomes");
  await tap("Create key");
  await screen.findByText("Create the API key “Grid bot”");

  await tap("Back");
  await findStart();
  server.restore("POST /api-keys");
  server.restore("POST /outcomes");

  expect(await screen.findByText("not-a-real-secret")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("checkbox"));
});

test("the current password is not sent as the new one", async () => {
  await openAccountScreen(ROUTES.CHANGE_PASSWORD);
  await type("Current password", PASSWORD);
  await type("New password", PASSWORD);
  await tap("Save new password");

  await screen.findByText("That is your current password. Choose another.");
  expect(server.callsTo("POST /auth/password/change")).toEqual([]);
});

test("the saved password and this phone's trust follow a new email", async () => {
  const moved = "moved@example.com";
  await savePassword({ email, password: PASSWORD });
  await openAccountScreen(ROUTES.ACCOUNT);
  await tap("Change email");
  await type("New email", moved);
  await type("Password", PASSWORD);
  await tap("Continue");

  await type("Code sent to your new email", CODE);
  await type("Code sent to your current email", CODE);
  server.answer("GET /me", { ...USERS[0], email: moved });
  await tap("Save new email");

  await waitFor(async () =>
    expect(await readDeviceToken(moved)).toBe(await readDeviceToken(email)),
  );
  expect(await unlockPassword()).toEqual({ email: moved, password: PASSWORD });
});
