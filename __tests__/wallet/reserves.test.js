import { screen } from "@testing-library/react-native";

import { OwnAmounts } from "../../src/features/solvency/components/OwnAmounts";
import { Reserves } from "../../src/features/solvency/components/Reserves";
import { renderWithTheme } from "../support/render";
import { renderWithServices } from "../support/services";

test("an asset that is short is never among the folded rows", async () => {
  const totals = Array.from({ length: 40 }, (_, at) => ({
    asset: `COIN${at + 1}`,
    liabilities: "100",
    reserves: at === 39 ? "99" : "100",
    inFlight: "0",
  }));
  renderWithTheme(<Reserves totals={totals} />);

  await screen.findByText("COIN23");
  expect(screen.getByText("COIN40")).toBeOnTheScreen();
  expect(screen.queryByText("COIN24")).toBeNull();
});

test("nor is an amount of the user's that failed its check", async () => {
  const items = Array.from({ length: 40 }, (_, at) => ({
    asset: `COIN${at + 1}`,
    amount: "5",
    inPositions: "0",
  }));
  const check = {
    snapshot: { takenAt: "2027-01-06T14:00:00.000Z" },
    proof: { items },
    flaws: [{ asset: "COIN40" }],
  };
  renderWithServices(<OwnAmounts check={check} />);

  await screen.findByText("COIN23");
  expect(screen.getByText("COIN40")).toBeOnTheScreen();
  expect(screen.queryByText("COIN24")).toBeNull();
});
