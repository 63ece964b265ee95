import { COLLATERAL, ONE } from "@tare/rules";

export const spotSymbolOf = (asset) => `SPOT_${asset}_${COLLATERAL}`;

/** With USDT at 1 USD. Null for an asset that nothing gives a price. */
export const usdPriceOf = ({ markets }, asset) =>
  asset === COLLATERAL
    ? ONE
    : (markets.prices(spotSymbolOf(asset))?.valuationPrice ?? null);
