import { screen, waitFor } from "@testing-library/react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ROUTES } from "../../src/routes";
import { queryClient, queryKeys } from "../../src/services";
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
  expect(
    await screen.findByText("You need 8,000 TARE more."),
  ).toBeOnTheScreen();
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
        reviewReason: "fee_free_trading",
      },
    ],
  });
  await open(ROUTES.STAKING);
  await choose("tab", "Rebates");

  expect(await screen.findByText("Under review")).toBeOnTheScreen();
  expect(screen.getByText("2,400 TARE")).toBeOnTheScreen();
  expect(
    screen.getByText(/mostly earned with other stakers/),
  ).toBeOnTheScreen();
});

test("Stake starts from the subaccount that has the tokens", async () => {
  changeAnswer("GET /balances", {
    items: [
      { subaccountId: "2", asset: "TARE", available: "2000", locked: "0" },
    ],
  });
  await open(ROUTES.STAKING);
  await waitFor(() =>
    expect(
      queryClient.getQueryData(queryKeys.portfolio("balances")),
    ).toBeDefined(),
  );
  await tap("Stake");

  expect(
    await screen.findByRole("button", { name: "From, Savings" }),
  ).toBeOnTheScreen();
});

test("a tier, reward kind or status that the app does not know is still shown", async () => {
  const [reward] = FIXED_ANSWERS["GET /rewards"].items;
  changeAnswer("GET /stake", { staked: "900000", tier: 7 });
  changeAnswer("GET /rewards", {
    items: [{ ...reward, kind: "airdrop", status: "vesting" }],
  });
  await open(ROUTES.STAKING);

  expect(await screen.findByText("Reward")).toBeOnTheScreen();
  expect(screen.getByText("Tier 7")).toBeOnTheScreen();
});

test("hidden balances stay hidden in Staking and its form", async () => {
  await open(ROUTES.WALLET);
  await tap("Hide balances");
  await tap("Staking");
  await tap("Stake");
  await screen.findByText("•••• available");

  expect(screen.queryAllByText(/\$|\d (TARE|USDT)/)).toEqual([]);
});
