// The forms that spend a balance, while they cannot read it.

import { screen } from "@testing-library/react-native";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { ROUTES } from "../../src/routes";
import { button, tap } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { holdInMain, open } from "./steps";

const server = withFakeServer();

const PROTECTED = USERS.find((user) => user.twoFactorEnabled);

async function openStaking() {
  await open(ROUTES.STAKING);
  await tap("Stake");
}

test.each([
  ["Transfer", () => open(ROUTES.TRANSFER), "USDT", "Amount", "70"],
  ["Convert", () => open(ROUTES.CONVERT), "USDT", "You pay", "70"],
  ["Withdraw", () => open(ROUTES.WITHDRAW, PROTECTED), "USDT", "Amount", "69"],
  ["Stake", openStaking, "TARE", "Amount", "70"],
])(
  "MAX in %s waits for the balance",
  async (_, openForm, asset, label, most) => {
    holdInMain(asset, "70");
    server.refuse("GET /balances", { code: "unavailable", reason: "Not now." });
    await openForm();

    await screen.findByRole("button", { name: "Retry" });
    expect(button("MAX")).toBeDisabled();

    server.restore("GET /balances");
    await tap("Retry");
    await tap("MAX");

    expect(screen.getByLabelText(label)).toHaveDisplayValue(most);
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  },
);
