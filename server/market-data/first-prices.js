import { utcDay } from "@tare/rules";

/** Picks each coin's first price out of batches' prices. After a reload it picks one again, which the table ignores. */
export function createFirstPrices() {
  const priced = new Set();

  return (prices, nowMs) => {
    const firsts = [];

    for (const { symbol, valuationPrice: price } of prices) {
      if (price === null || priced.has(symbol)) continue;

      priced.add(symbol);
      firsts.push({ symbol, date: utcDay(nowMs), price });
    }
    return firsts;
  };
}
