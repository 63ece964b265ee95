/**
 * All that differs between the ways to trade.
 *
 * - `instrumentType`: the kind of market whose book it trades in. Each kind is named after its plainest mode.
 * - `hasPositions`: fills make a position, which posts margin and can be liquidated
 * - `borrows`: a position has a loan from the lending account, and pays interest
 * - `delivers`: the coins and their price change hands. Otherwise only profit and loss do, through clearing.
 * - `paysFunding`: longs and shorts pay each other, and the mark follows the book
 * - `turnsAround`: a larger opposite order reverses a position. Otherwise it only reduces.
 * - `stopsWatch`: the price that sets stops off, the `last` trade or the `mark`
 * - `bandSetting`: the setting that gives the width of the price band
 * - `keepsStaleBand`: the band stays around the last mark while the index is stale
 */
export const MODES = {
  spot: {
    instrumentType: "spot",
    maxLeverage: 1,
    hasPositions: false,
    borrows: false,
    delivers: true,
    paysFunding: false,
    turnsAround: false,
    stopsWatch: "last",
    bandSetting: "spotBandRate",
    keepsStaleBand: false,
  },
  margin: {
    instrumentType: "spot",
    maxLeverage: 5,
    hasPositions: true,
    borrows: true,
    delivers: true,
    paysFunding: false,
    turnsAround: false,
    stopsWatch: "mark",
    bandSetting: "spotBandRate",
    keepsStaleBand: false,
  },
  perp: {
    instrumentType: "perp",
    maxLeverage: 20,
    hasPositions: true,
    borrows: false,
    delivers: false,
    paysFunding: true,
    turnsAround: true,
    stopsWatch: "mark",
    bandSetting: "perpBandRate",
    keepsStaleBand: true,
  },
};

export const MODE_NAMES = Object.keys(MODES);

export const POSITION_MODES = MODE_NAMES.filter(
  (mode) => MODES[mode].hasPositions,
);

export const maxLeverage = (mode, instrument) =>
  Math.min(MODES[mode].maxLeverage, instrument.maxLeverage);

/** Nothing is lent in a market that allows no leverage. */
export function tradesIn(instrument, mode) {
  const { instrumentType, borrows } = MODES[mode];

  return (
    instrumentType === instrument.type &&
    (!borrows || instrument.maxLeverage > 1)
  );
}

export const modesOf = (instrument) =>
  MODE_NAMES.filter((mode) => tradesIn(instrument, mode));

/** The mode of the positions in a market, whether or not it still opens any. */
export const positionModeOf = (instrument) =>
  POSITION_MODES.find((mode) => MODES[mode].instrumentType === instrument.type);
