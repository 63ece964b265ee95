import { screen, within } from "@testing-library/react-native";
import { formatUnits } from "@tare/rules";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { sumDays } from "../../src/features/performance/helpers/sumDays";
import { ROUTES } from "../../src/routes";
import { syncServerTime } from "../../src/services/api/serverTime";
import { button, choose, tap } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { changeAnswer, open } from "./steps";

const server = withFakeServer();

const [TODAY, YESTERDAY] = FIXED_ANSWERS["GET /portfolio/history"].items;

async function openToday(route) {
  server.moveClock(Date.parse(`${TODAY.date}T12:00:00Z`) - Date.now());
  await syncServerTime();
  await open(route);
}

test("Wallet's change of today leaves deposits out, and leads to figures that add up", async () => {
  await openToday(ROUTES.WALLET);
  await screen.findByText("+$15.00 (+1.01%)");
  await tap(/Today/);

  await screen.findByText("+$5.00 (+0.33%)");
  for (const line of [
    "Value at the start: $0.00",
    "Net deposits: +$1,500.00",
    "PnL: +$5.00",
    "Value now: $1,505.00",
    "Funding: −$0.50",
  ])
    expect(screen.getByLabelText(line)).toBeOnTheScreen();

  await choose("tab", "Markets");
  await tap("SOL/USDT Perp: +$5.00");
  expect(screen.getByLabelText("Fees: −$1.00")).toBeOnTheScreen();
});

test("a folded list of markets keeps the largest gains and losses in view", async () => {
  const [market] = FIXED_ANSWERS["GET /portfolio/pnl"].markets;
  changeAnswer("GET /portfolio/pnl", {
    markets: Array.from({ length: 41 }, (_, at) => ({
      ...market,
      symbol: `SPOT_C${at}_USDT`,
      pnlUsd: String(20 - at),
    })),
  });
  await openToday(ROUTES.PERFORMANCE);
  await choose("tab", "Markets");

  await screen.findByLabelText("C40/USDT: −$20.00");
  expect(button("C0/USDT: +$20.00")).toBeOnTheScreen();
  expect(screen.queryByText("C20/USDT")).toBeNull();

  await tap("Show all (41)");
  await screen.findByText("C20/USDT");
  expect(await screen.findAllByText("C40/USDT")).toHaveLength(1);
});

test("a period, a subaccount and a day of the calendar each ask for their own figures", async () => {
  const asked = () =>
    server.callsTo("GET /portfolio/pnl").map(({ query }) => query);
  await openToday(ROUTES.PERFORMANCE);
  await choose("tab", "7 days");
  await choose("tab", "Savings");

  await screen.findByLabelText(/^Net deposits and transfers/);
  expect(asked()).toContainEqual({ from: "2027-01-01", subaccountId: "2" });
  expect(button("5 Jan 2027")).toBeDisabled();

  await tap("6 Jan 2027, −$10.00");
  await within(await screen.findByLabelText("6 Jan 2027")).findByText("Fees");
  expect(asked()).toContainEqual({
    from: "2027-01-06",
    to: "2027-01-06",
    subaccountId: "2",
  });
});

test("what is not known is said", async () => {
  const [cost] = FIXED_ANSWERS["GET /portfolio/costs"].items;
  changeAnswer("GET /portfolio/history", {
    items: [TODAY, { ...YESTERDAY, estimated: true }],
    unknownBefore: YESTERDAY.date,
  });
  changeAnswer("GET /portfolio/costs", {
    items: [
      { ...cost, unknownQuantity: "2000", averageCostUsd: null, gainUsd: null },
    ],
  });
  await openToday(ROUTES.PERFORMANCE);

  await screen.findByText("Cost not known");
  expect(screen.getByText(/earlier days can’t be valued/)).toBeOnTheScreen();
  expect(screen.getByText(/was down when 6 Jan 2027 ended/)).toBeOnTheScreen();
});

test("hidden balances leave no amount, rate or sign on the page", async () => {
  await openToday(ROUTES.WALLET);
  await tap("Hide balances");
  await tap(/Today/);
  await screen.findByText("Your coins");

  const telling = /[$%+−]|\d[.,]\d/;
  expect(screen.queryAllByText(telling)).toEqual([]);
  expect(screen.queryAllByLabelText(telling)).toEqual([]);
});

test("a rate counts all that was put in, also if it was withdrawn that day", () => {
  const { pnl, capital } = sumDays([
    {
      totalUsd: "110",
      netDepositsUsd: "10",
      depositsUsd: "1000",
      pnlUsd: "100",
    },
  ]);

  expect([pnl, capital].map(formatUnits)).toEqual(["100", "1000"]);
});

test("the figures add up in cents, and rounding makes no gain", () => {
  const { opening, netDeposits, pnl, closing } = sumDays([
    {
      totalUsd: "20.008",
      netDepositsUsd: "10.004",
      depositsUsd: "10.004",
      pnlUsd: "0",
    },
  ]);

  expect([opening, netDeposits, pnl, closing].map(formatUnits)).toEqual([
    "10.01",
    "10",
    "0",
    "20.01",
  ]);
});
