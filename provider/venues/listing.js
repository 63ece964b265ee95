import { ONE, divideUp } from "@tare/rules";
import { toUnits } from "./numbers.js";

/** A hedge in any other currency would only swap one risk for another. */
const DOLLARS = ["USD", "USDC", "USDT"];

/** The venue's own market between its quote currency and Tare's. */
function findRate({ markets }, from, to) {
  if (from === to) return null;

  const market = markets[`${from}/${to}`] ?? markets[`${to}/${from}`];
  return market && { symbol: market.symbol, isInverse: market.base === to };
}

function objectionTo(listed, { exchange, hasKeys, takerFee }, market) {
  if (!listed || listed.active === false)
    return `is not listed. Name this venue's symbol, or leave the venue out, under markets.${market.symbol}.venues`;
  if (listed.base !== market.base)
    return `trades ${listed.base}, not ${market.base}`;
  if (!listed.spot && !(listed.swap && listed.linear && listed.contractSize))
    return "is neither spot nor a linear perpetual";
  if (findRate(exchange, listed.quote, market.quote) === undefined)
    return `is priced in ${listed.quote}, and the venue has no market between that and ${market.quote}`;
  if (hasKeys && !DOLLARS.includes(listed.quote))
    return `cannot hedge ${market.symbol}: it would leave you with a risk in ${listed.quote}`;
  if (hasKeys && (takerFee ?? listed.taker) === undefined)
    return "has no fee that ccxt knows of. Set the venue's takerFee";
}

export const findListed = ({ markets }, symbol) =>
  markets[symbol] ?? markets[symbol.toUpperCase()];

/** How a venue's market stands to one of Tare's. Throws if it cannot stand in for it. */
export function describeListing(venue, symbol, market) {
  const { exchange, hasKeys, takerFee } = venue;
  const listed = findListed(exchange, symbol);

  const objection = objectionTo(listed, venue, market);
  if (objection) throw new Error(`${symbol} ${objection}.`);

  return {
    symbol: listed.symbol,
    contractSize: listed.spot ? ONE : toUnits(listed.contractSize),
    rate: findRate(exchange, listed.quote, market.quote),
    fee: hasKeys ? (takerFee ?? toUnits(listed.taker, divideUp)) : 0n,
  };
}
