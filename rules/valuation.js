import { ONE } from "./decimal.js";
import { symbolOf } from "./symbols.js";
import { COLLATERAL } from "./trading/index.js";

/**
 * An asset's one price in USD: USDT is 1, and any other is worth its spot market's `valuationPrice`, which
 * `pricesOf(symbol)` gives. Null for an asset that nothing gives a price.
 */
export const usdPrice = (asset, pricesOf) =>
  asset === COLLATERAL
    ? ONE
    : (pricesOf(symbolOf("spot", asset))?.valuationPrice ?? null);
