import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { ROUTES } from "../../src/routes";
import { deviceDescribed, store } from "../../src/store";
import { tap, type } from "../support/controls";
import { setNetwork, withFakeServer } from "../support/fakeServer";
import { openAccountScreen } from "./steps";

const server = withFakeServer();

const findFundsMail = () =>
  screen.findByRole("switch", { name: "Funds: Email" });

test("Account shows the tier, the identity and a rooted phone's warning", async () => {
  await openAccountScreen(ROUTES.ACCOUNT);
  await screen.findByText("Tier 0");
  expect(screen.getAllByText("Verified")).toHaveLength(2);
  expect(screen.queryByText("This phone may not be safe")).toBeNull();

  act(() => store.dispatch(deviceDescribed({ rooted: true })));

  expect(screen.getByText("This phone may not be safe")).toBeOnTheScreen();
});

test("the chosen theme is remembered", async () => {
  await openAccountScreen(ROUTES.ACCOUNT);

  await tap(/^Theme/);
  fireEvent.press(await screen.findByRole("radio", { name: /Dark/ }));

  expect(store.getState().preferences.theme).toBe("dark");
});

test("signing out asks first", async () => {
  await openAccountScreen(ROUTES.ACCOUNT);

  await tap("Sign out");
  await screen.findByText("Sign out of Tare?");
  expect(server.callsTo("POST /auth/logout")).toEqual([]);
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

  await waitFor(() =>
    expect(server.callsTo("POST /auth/logout")).toHaveLength(1),
  );
});

test("a notification switch moves before the server answers", async () => {
  server.delay("PATCH /me", 60_000);
  await openAccountScreen(ROUTES.NOTIFICATIONS);

  fireEvent.press(await findFundsMail());

  expect(
    await screen.findByRole("switch", { name: "Funds: Email", checked: false }),
  ).toBeOnTheScreen();
});

test("a refused notification switch moves back and says why", async () => {
  server.refuse("PATCH /me", {
    status: 429,
    code: "rate_limited",
    reason: "Too many requests.",
  });
  await openAccountScreen(ROUTES.NOTIFICATIONS);

  fireEvent.press(await findFundsMail());
  await screen.findByText("Too many requests.");

  expect(
    await screen.findByRole("switch", { name: "Funds: Email", checked: true }),
  ).toBeOnTheScreen();
});

test("notification switches are disabled only while offline", async () => {
  await openAccountScreen(ROUTES.NOTIFICATIONS);
  await findFundsMail();

  setNetwork(false);
  expect(await findFundsMail()).toBeDisabled();

  setNetwork(true);
  expect(await findFundsMail()).toBeEnabled();
});

test("a subaccount name of 25 characters is not sent", async () => {
  await openAccountScreen(ROUTES.SUBACCOUNTS);

  await tap("New subaccount");
  await type("Name", "x".repeat(25));
  await tap("Create");

  await screen.findByText("A name can have at most 24 characters.");
  expect(server.callsTo("POST /subaccounts")).toEqual([]);
});

test("deleting a key that is already gone counts as done", async () => {
  server.refuse("DELETE /api-keys/:id", {
    status: 404,
    code: "not_found",
    reason: "No such API key.",
  });
  await openAccountScreen(ROUTES.API_KEYS);

  await tap("Delete");
  await screen.findByText("Delete this key?");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));

  await waitFor(() => expect(phone.toasts).toEqual(["API key deleted"]));
});

test("at ten subaccounts, the limit is named before a name is asked for", async () => {
  const items = Array.from({ length: 10 }, (_, index) => ({
    id: String(index + 1),
    name: `Desk ${index}`,
    isMain: index === 0,
  }));
  server.answer("GET /subaccounts", { items, next: null });
  await openAccountScreen(ROUTES.SUBACCOUNTS);

  await screen.findByText("10 of 10");
  await tap("New subaccount");

  await screen.findByText(/limit of 10 subaccounts/);
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("closing waits for a deposit, and names the rewards that would be given up", async () => {
  server.answer("GET /me/incoming", {
    confirmingDeposits: [{ asset: "BTC", amount: "0.5" }],
    unpaidRewards: [{ asset: "TARE", amount: "1812.5" }],
  });
  await openAccountScreen(ROUTES.CLOSE_ACCOUNT);

  await screen.findByText("Still confirming: 0.5 BTC");
  expect(
    screen.getByRole("checkbox", { name: /of 1,812.5 TARE/ }),
  ).not.toBeChecked();
});
