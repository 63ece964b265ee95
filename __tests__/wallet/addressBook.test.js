import { screen } from "@testing-library/react-native";

import { CODE, USERS } from "../../dev/fake-server/fixtures/account";
import { ROUTES } from "../../src/routes";
import { choose, tap, type } from "../support/controls";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const server = withFakeServer();

const openBook = () =>
  open(
    ROUTES.ADDRESS_BOOK,
    USERS.find((user) => user.twoFactorEnabled),
  );

async function bodyOf(route) {
  await waitForCalls(server, route, 1);
  const [{ body, idempotencyKey }] = server.callsTo(route);

  expect(idempotencyKey).toBeTruthy();
  return body;
}

test("an address is renamed, and removed only after a question", async () => {
  await openBook();
  await tap("Manage Cold wallet");
  await type("Name", "Safe");
  await tap("Save name");
  expect(await bodyOf("PATCH /address-book/:id")).toEqual({ name: "Safe" });

  await tap("Manage Cold wallet");
  await tap("Remove address");
  await screen.findByText("You can save it again at any time.");
  expect(server.callsTo("DELETE /address-book/:id")).toEqual([]);
  await tap("Remove");
  await bodyOf("DELETE /address-book/:id");
});

test("turning the allowlist off takes a code, and says until when it stays on", async () => {
  changeAnswer("GET /allowlist", { enabled: true });
  changeAnswer("PUT /allowlist", { endsAt: "2099-01-02T12:00:00Z" });
  await openBook();
  await choose("switch", "Allowlist");
  await type("2FA code", CODE);

  expect(await bodyOf("PUT /allowlist")).toEqual({
    enabled: false,
    twoFactorCode: CODE,
  });
  expect(
    await screen.findByText(/^Turning off\. It still applies until . Jan 2099/),
  ).toBeOnTheScreen();
});
