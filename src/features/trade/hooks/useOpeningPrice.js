import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { tickers } from "../../../services/socket/tickers";

/**
 * Calls `refresh` as the screen comes into view, and with each tick until the market's price is a live one. It is
 * called again for another `owner`. Nothing repaints for this.
 */
export function useOpeningPrice(symbol, refresh, owner) {
  useFocusEffect(
    useCallback(() => {
      const stop = tickers.listen(symbol, onTick);

      function onTick() {
        const ticker = tickers.get(symbol);

        if (ticker?.isWatched && ticker.last) stop();
        refresh();
      }

      onTick();
      return stop;
    }, [symbol, refresh]),
  );

  useEffect(() => refresh(), [refresh, owner]);
}
