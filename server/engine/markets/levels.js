// A market's book as the feed takes it: `{ symbol, bids, asks }`, each level a `[price, size]`.

export const inUnits = ({ priceTicks, lots }, { tickSize, lotSize }) => [
  BigInt(priceTicks) * tickSize,
  BigInt(lots) * lotSize,
];

const describe = ({ bids, asks }, instrument) => ({
  symbol: instrument.symbol,
  bids: bids.map((level) => inUnits(level, instrument)),
  asks: asks.map((level) => inUnits(level, instrument)),
});

export const allLevels = ({ book, instrument }) =>
  describe({ bids: book.bids.levels(), asks: book.asks.levels() }, instrument);

const takeChanges = ({ book, instrument }) =>
  describe(book.takeChanges(), instrument);

/** The levels that have changed since the last call, or null. */
export function takeChangedLevels(market) {
  if (market.former !== null) return takeChangesOfBothBooks(market);

  return market.book.hasChanges ? takeChanges(market) : null;
}

function sizeAt({ book, instrument }, side, price) {
  const { tickSize, lotSize } = instrument;
  if (price % tickSize !== 0n) return 0n;

  return BigInt(book[side].lotsAt(Number(price / tickSize))) * lotSize;
}

/** While orders move to a new tick or lot, a level may lie partly in each book. */
function takeChangesOfBothBooks(market) {
  const { symbol, former } = market;
  const changes = [former, market].map(takeChanges);
  if (!market.risk.isRefitting) market.former = null;

  function levelsOf(side) {
    const prices = new Map(changes.flatMap((each) => each[side])).keys();

    return [...prices].map((price) => [
      price,
      sizeAt(former, side, price) + sizeAt(market, side, price),
    ]);
  }

  return { symbol, bids: levelsOf("bids"), asks: levelsOf("asks") };
}
