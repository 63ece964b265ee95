import { candleNumber, candleStart, parseUnits } from "@tare/rules";
import groupBy from "lodash/groupBy";
import { useEffect, useMemo } from "react";

import { sumOf } from "../../../helpers/amounts";
import { useActiveSubaccount } from "../../../hooks";
import { useLatestFills } from "../queries";

// Each new fill has them all read again.
const MOST_FILLS = 600;

function total(fills) {
  const quantity = sumOf(fills.map(({ qty }) => parseUnits(qty)));
  const worth = sumOf(
    fills.map(({ qty, price }) => parseUnits(qty) * parseUnits(price)),
  );
  const [{ number, side }] = fills;

  return { number, side, quantity, price: worth / quantity };
}

/** What the active subaccount bought and sold in each candle: `{ number, side, quantity, price }`, at its average price. */
export function useOwnFills(symbol, { from, lengthMs }, isWanted) {
  const { subaccountId } = useActiveSubaccount();
  const {
    data: fills,
    hasNextPage,
    fetchNextPage,
  } = useLatestFills(subaccountId, isWanted);

  const needsOlder =
    isWanted &&
    hasNextPage &&
    fills.length < MOST_FILLS &&
    Date.parse(fills.at(-1).ts) > candleStart(from, lengthMs);

  useEffect(() => {
    if (needsOlder) fetchNextPage({ cancelRefetch: false });
  }, [needsOlder, fills, fetchNextPage]);

  return useMemo(() => {
    const own = ((isWanted && fills) || [])
      .filter((fill) => fill.symbol === symbol)
      .map((fill) => ({
        ...fill,
        number: candleNumber(Date.parse(fill.ts), lengthMs),
      }));

    return Object.values(
      groupBy(own, ({ number, side }) => `${number}:${side}`),
    ).map(total);
  }, [fills, symbol, lengthMs, isWanted]);
}
