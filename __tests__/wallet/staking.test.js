import { screen } from "@testing-library/react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ROUTES } from "../../src/routes";
import { button, choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

withFakeServer();

test("the preview reaches tier 1 at exactly 1,800", async () => {
  await open(ROUTES.STAKING);
  await tap("Stake");

  await type("Amount", "799.99999999");
  expect(screen.getByLabelText("Tier: Tier 0")).toBeOnTheScreen();

  await tap("Reach Tier 1");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("800");
  expect(screen.getByLabelText("Taker fee: 0.05% → 0%")).toBeOnTheScreen();
});

test("more than is available cannot be staked, and leads to buying", async () => {
  await open(ROUTES.STAKING);
  await tap("Stake");
  await tap("Reach Tier 2");

  await screen.findByText("Only 1,000 TARE is available.");
  expect(button("Confirm stake")).toBeDisabled();
  expect(button("Buy TARE")).toBeEnabled();
});

test("Unstake warns only when the tier would drop", async () => {
  changeAnswer("GET /stake", { staked: "2000", tier: 1 });
  await open(ROUTES.STAKING);
  await tap("Unstake");

  await type("Amount", "200");
  expect(screen.queryByText(/You will drop/)).toBeNull();

  await type("Amount", "200.00000001");
  expect(screen.getByText("You will drop to Tier 0 at once")).toBeOnTheScreen();
  expect(button("Unstake and drop to Tier 0")).toBeEnabled();
});

test("a held rebate shows as under review, not as a gain", async () => {
  const [reward] = FIXED_ANSWERS["GET /rewards"].items;
  changeAnswer("GET /rewards", {
    items: [
      {
        ...reward,
        kind: "trade_rebate",
        amount: "2400",
        status: "under_review",
      },
    ],
  });
  await open(ROUTES.STAKING);
  await choose("tab", "Rebates");

  expect(await screen.findByText("Under review")).toBeOnTheScreen();
  expect(screen.getByText("2,400")).toBeOnTheScreen();
});
