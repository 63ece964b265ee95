import { useMemo } from "react";

import { sumOf } from "../../../helpers/amounts";
import { peekTicker, useTickers } from "../../../hooks";
import { pnlAt } from "../../trade";

const livePnl = (position) =>
  pnlAt(position, peekTicker(position.symbol)?.markPrice ?? position.markPrice);

function totalPnl(positions) {
  const parts = positions.map(livePnl);

  return parts.includes(null) ? null : sumOf(parts);
}

/** Follows the same ticks as each position's own PnL, so the total always agrees with its parts. */
export function useTotalPnl(positions) {
  const symbols = useMemo(
    () => positions.map(({ symbol }) => symbol),
    [positions],
  );

  return useTickers(symbols, () => totalPnl(positions));
}
