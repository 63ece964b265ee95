import { compare, parseUnits } from "@tare/rules";

export const MOST_TRADED_FIRST = { column: "volume", isDescending: true };

const TICKER_FIELDS = {
  volume: "volume24h",
  price: "last",
  change: "change24h",
};

function sortValue(instrument, ticker, column) {
  if (column === "name") return instrument.base;

  const value = ticker?.[TICKER_FIELDS[column]];
  return value ? parseUnits(value) : null;
}

/** A market without a value in the column comes last in both directions. */
export function sortMarkets(instruments, tickers, { column, isDescending }) {
  const rows = instruments.map((instrument) => ({
    instrument,
    value: sortValue(instrument, tickers[instrument.symbol], column),
  }));

  rows.sort((a, b) => {
    if (a.value === null || b.value === null)
      return compare(a.value === null, b.value === null);
    return isDescending ? compare(b.value, a.value) : compare(a.value, b.value);
  });

  return rows.map(({ instrument }) => instrument);
}
