import { screen } from "@testing-library/react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ROUTES } from "../../src/routes";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const server = withFakeServer();

function report(changes) {
  const deposits = [{ ...FIXED_ANSWERS["GET /deposits/:id"], ...changes }];

  changeAnswer("GET /deposits", { items: deposits });
  server.emit("account", { deposits });
}

test.each([
  ["completed", "Completed"],
  ["failed", "Failed"],
])(
  "a deposit counts its confirmations until it has %s",
  async (status, label) => {
    report({ status: "pending", confirmations: 1 });
    await open(ROUTES.DEPOSIT);
    await screen.findByText("Confirming 1/19");
    await waitForCalls(server, "subscribe account", 1);

    report({ status: "pending", confirmations: 12 });
    await screen.findByText("Confirming 12/19");

    report({ status });
    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);
