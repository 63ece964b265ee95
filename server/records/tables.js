import * as accounts from "./areas/accounts.js";
import * as conversions from "./areas/conversions.js";
import * as engine from "./areas/engine.js";
import * as liquidations from "./areas/liquidations.js";
import * as markets from "./areas/markets.js";
import * as notices from "./areas/notices.js";
import * as orders from "./areas/orders.js";
import * as positions from "./areas/positions.js";
import * as staking from "./areas/staking.js";
import * as valuation from "./areas/valuation.js";
import * as wallet from "./areas/wallet.js";

const AREAS = [
  engine,
  notices,
  markets,
  accounts,
  orders,
  conversions,
  positions,
  liquidations,
  wallet,
  staking,
  valuation,
];

/** Every table that a batch writes, by name: all that the areas export. */
export const TABLES = Object.fromEntries(
  AREAS.flatMap(Object.values).map((table) => [table.name, table]),
);
