import { screen } from "@testing-library/react-native";

import { Reserves } from "../../src/features/solvency/components/Reserves";
import { renderWithTheme } from "../support/render";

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
