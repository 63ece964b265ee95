import { ONE } from "@tare/rules";
import { PROVIDER } from "../world.js";

/** A ladder around the outside price. Each level is `usdt` deep and lies so many thousandths away. */
export function ladderOf(run, userId, symbol, { usdt, permilles, ttlMs }) {
  const price = run.outsidePrices[run.tables.instruments.get(symbol).base];
  const size = (BigInt(usdt) * ONE * ONE) / price;
  const levelAt = (permille) => [(price * (1000n + permille)) / 1000n, size];

  return {
    type: "replaceQuotes",
    userId,
    subaccountId: run.mainIds.get(userId),
    connectionId: userId,
    symbol,
    ttlMs,
    leverage: 1,
    bids: permilles.map((permille) => levelAt(-permille)),
    asks: permilles.map(levelAt),
  };
}

/** The honest provider: rich, close to the outside price, and gone within seconds unless it quotes again. */
export function quoteHonestly(run, symbol, usdt = 50_000) {
  run.send(
    ladderOf(run, PROVIDER, symbol, { usdt, permilles: [1n, 4n], ttlMs: 5000 }),
  );
}
