/** The `timestamp` and `datetime` that every unified structure has. */
export function dated(time) {
  return { timestamp: Date.parse(time), datetime: time };
}

/** Tare's name for a market, or undefined where all markets are meant. */
export async function marketIdOf(exchange, symbol) {
  await exchange.loadMarkets();

  return exchange.marketOrNull(symbol ?? undefined)?.id;
}

/** The `symbol` for a query: the exchange can filter by one market, but not by several. */
export const soleMarketId = (exchange, symbols) =>
  symbols?.length === 1 ? exchange.marketId(symbols[0]) : undefined;

export async function marketOf(exchange, symbol) {
  await exchange.loadMarkets();

  return exchange.market(symbol);
}

/** At least one must be named. */
export async function marketsOf(exchange, symbols) {
  await exchange.loadMarkets();

  return exchange.marketsForSymbols(
    exchange.marketSymbols(symbols, undefined, false),
  );
}

/** A test of unified symbols, which all pass if none is named. */
export async function symbolFilter(exchange, symbols) {
  await exchange.loadMarkets();
  const wanted = new Set(exchange.marketSymbols(symbols ?? []));

  return ({ symbol }) => wanted.size === 0 || wanted.has(symbol);
}
