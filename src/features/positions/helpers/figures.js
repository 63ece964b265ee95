// What the screens show of a position, from the API's record and a mark price as a decimal string.

import { max, MODES, parseUnits, warningLevel } from "@tare/rules";

import { percentOf, wholePercentOf } from "../../../helpers/amounts";
import { toRulesPosition } from "../../trade";

const CRITICAL_ROOM_PERCENT = 20;

/** Null if there is no margin to compare with: funding and interest can use it all up. */
export const percentOfMargin = (pnl, margin) =>
  pnl !== null && margin > 0n ? percentOf(pnl, margin) : null;

export const chargesOf = ({ feesPaid, fundingPaid, interestPaid }) =>
  [feesPaid, fundingPaid, interestPaid].map((paid) => parseUnits(paid));

/**
 * How near a position with a liquidation price is to it. `distancePercent` is the move of the mark that would
 * get there, and `roomPercent` is what is left of the way from the entry price.
 */
export function liquidationRisk(position, markPrice, instrument) {
  const mark = parseUnits(markPrice);
  const liquidation = parseUnits(position.liquidationPrice);
  const warning =
    position.mode in MODES
      ? warningLevel(toRulesPosition(position), parseUnits(instrument.tickSize))
      : liquidation;
  const adverseMove = (from, to) =>
    max(0n, position.side === "long" ? from - to : to - from);

  const room = adverseMove(mark, liquidation);
  const roomAtEntry = max(
    1n,
    adverseMove(parseUnits(position.entryPrice), liquidation),
  );
  const roomPercent = wholePercentOf(room, roomAtEntry);

  let level = "calm";
  if (adverseMove(mark, warning) === 0n) level = "warning";
  if (roomPercent <= CRITICAL_ROOM_PERCENT) level = "critical";

  return { level, roomPercent, distancePercent: percentOf(room, mark) };
}
