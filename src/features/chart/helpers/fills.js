import { candleNumber, formatUnits, parseUnits } from "@tare/rules";
import groupBy from "lodash/groupBy";

import { sumOf } from "../../../helpers/amounts";

/**
 * What was bought and sold in each candle: `{ number, side, quantity, price, isPartial }`, at its average price. The
 * candle in which a cut list ends may hold more.
 */
export function totalFills({ fills, isCut }, lengthMs) {
  const numberOf = ({ ts }) => candleNumber(Date.parse(ts), lengthMs);
  const groups = groupBy(fills, (fill) => `${numberOf(fill)}:${fill.side}`);

  return Object.values(groups).map((group) => {
    const number = numberOf(group[0]);
    const quantity = sumOf(group.map(({ qty }) => parseUnits(qty)));
    const worth = sumOf(
      group.map(({ qty, price }) => parseUnits(qty) * parseUnits(price)),
    );

    return {
      number,
      side: group[0].side,
      quantity: formatUnits(quantity),
      price: formatUnits(worth / quantity),
      isPartial: isCut && number === numberOf(fills.at(-1)),
    };
  });
}
