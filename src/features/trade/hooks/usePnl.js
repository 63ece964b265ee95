import { useMemo } from "react";

import { sumOf } from "../../../helpers/amounts";
import { directionColor } from "../../../helpers/formatNumber";
import { peekTicker, useIsAnyMarkOld, useTickers } from "../../../hooks";
import { pnlAt } from "../helpers/rulesInput";

const livePnl = (position) =>
  pnlAt(position, peekTicker(position.symbol)?.markPrice ?? position.markPrice);

function totalPnl(positions) {
  const parts = positions.map(livePnl);

  return parts.includes(null) ? null : sumOf(parts);
}

/** The live PnL of one position or several, and its colour, which is grey until their marks are live. */
export function usePnl(positions) {
  const symbols = useMemo(
    () => positions.map(({ symbol }) => symbol),
    [positions],
  );
  const pnl = useTickers(symbols, () => totalPnl(positions));

  return {
    pnl,
    color: useIsAnyMarkOld(symbols) ? "muted" : directionColor(pnl),
  };
}
