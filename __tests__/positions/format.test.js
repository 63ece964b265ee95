import { parseUnits } from "@tare/rules";

import { decimalsToAddUp } from "../../src/features/positions/helpers/format";

test.each([
  ["14", "0.05", undefined],
  ["10.004", "1.006", 4],
  ["2.006", "0.1024", 4],
  ["10.00496", "1", undefined],
  ["10.00501", "1.00004", 8],
])(
  "a closed position's PnL of %s and fees of %s add up to its net with %s decimals",
  (pnl, fees, decimals) => {
    expect(decimalsToAddUp(parseUnits(pnl), [parseUnits(fees)])).toBe(decimals);
  },
);
