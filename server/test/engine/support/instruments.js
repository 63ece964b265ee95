import { parseUnits } from "@tare/rules";

export const instrument = (type, base, tick, lot, maxLeverage) => ({
  symbol: `${type.toUpperCase()}_${base}_USDT`,
  type,
  base,
  quote: "USDT",
  tickSize: parseUnits(tick),
  lotSize: parseUnits(lot),
  minNotional: parseUnits("10"),
  maxLeverage,
});

export const SPOT_SOL = instrument("spot", "SOL", "0.01", "0.001", 5);
export const PERP_SOL = instrument("perp", "SOL", "0.01", "0.001", 20);
export const SPOT_TARE = {
  ...instrument("spot", "TARE", "0.0001", "0.01", 1),
  listingPrice: parseUnits("0.25"),
};
