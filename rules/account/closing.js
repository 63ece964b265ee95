import { parseUnits } from "../decimal.js";

/** Balances worth less than this in all may be too small to trade or withdraw, so closing an account can forfeit them. */
export const DUST_LIMIT_USD = parseUnits("10");
