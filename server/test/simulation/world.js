// Who and what takes part in a run.

import { parseUnits } from "@tare/rules";
import {
  PERP_SOL,
  SPOT_SOL,
  SPOT_TARE,
  instrument,
} from "../engine/support/instruments.js";

/** XRP's tick × lot is one unit, so its fees and margins nearly always need rounding. */
export const INSTRUMENTS = [
  SPOT_SOL,
  PERP_SOL,
  instrument("spot", "XRP", "0.0001", "0.0001", 5),
  {
    ...instrument("perp", "XRP", "0.0001", "0.0001", 20),
    maxPositionSize: parseUnits("4000"),
  },
  SPOT_TARE,
];

export const FIRST_PRICES = {
  USDT: parseUnits("1"),
  SOL: parseUnits("100"),
  XRP: parseUnits("0.6137"),
  TARE: parseUnits("0.25"),
};

export const ASSETS = Object.keys(FIRST_PRICES);
export const COINS = ["SOL", "XRP", "TARE"];
export const INDEX_PROVIDERS = ["index-1", "index-2", "index-3"];

/** The users who also quote. Each has one connection, named after them. */
export const QUOTERS = ["user-0", "user-1"];

export const PROVIDER = "provider";
export const CONNECTIONS = [...QUOTERS, PROVIDER];

/** Fee-free accounts that act together. Between their schemes they are users like any other. */
export const HEDGERS = ["hedger-1", "hedger-2", "hedger-3"];

/** How much of an asset was worth this many USDT at the start. */
export const worth = (usdt, asset) =>
  (BigInt(usdt) * 10n ** 16n) / FIRST_PRICES[asset];
