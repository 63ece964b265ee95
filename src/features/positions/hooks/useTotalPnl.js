import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { sumOf } from "../../../helpers/amounts";
import { tickers } from "../../../services/socket/tickers";
import { pnlAt } from "../../trade";

const livePnl = (position) =>
  pnlAt(
    position,
    tickers.get(position.symbol)?.markPrice ?? position.markPrice,
  );

function totalPnl(positions) {
  const parts = positions.map(livePnl);

  return parts.includes(null) ? null : sumOf(parts);
}

/** Follows the same ticks as each position's own PnL, so the total always agrees with its parts. */
export function useTotalPnl(positions) {
  const isFocused = useIsFocused();

  const listen = useCallback(
    (repaint) => {
      const followed = isFocused ? positions : [];
      const stops = followed.map(({ symbol }) =>
        tickers.listen(symbol, repaint),
      );

      return () => stops.forEach((stop) => stop());
    },
    [positions, isFocused],
  );

  return useSyncExternalStore(listen, () => totalPnl(positions));
}
