import { min } from "@tare/rules";
import { formatUnits } from "viem/utils";
import { NEWEST_EVENT_ID } from "./events.js";

// An asset may have other decimals on each network.
const COMMON_DECIMALS = 36;

// Tare reads 20 whole digits. A token that is minted without end must not make the other totals unreadable.
const LARGEST_TOTAL = 10n ** BigInt(20 + COMMON_DECIMALS) - 1n;

/** Customers' coins in final blocks. One statement reads them and the cursor, and so at one moment. */
export async function readBalances(db, networks) {
  const rows = await db.rows(
    `SELECT (${NEWEST_EVENT_ID}) AS cursor, network, asset, coins
     FROM (SELECT) AS always_one_row
     LEFT JOIN (SELECT network, asset, sum(coins) AS coins FROM evm_bridge.holdings GROUP BY 1, 2) AS held ON true`,
  );

  const totals = new Map();
  for (const { name, assets } of networks) {
    for (const { asset, decimals } of assets.values()) {
      const { coins = 0n } =
        rows.find((row) => row.network === name && row.asset === asset) ?? {};
      const scaled = coins * 10n ** BigInt(COMMON_DECIMALS - decimals);

      totals.set(asset, (totals.get(asset) ?? 0n) + scaled);
    }
  }

  const balances = [...totals].map(([asset, total]) => [
    asset,
    formatUnits(min(total, LARGEST_TOTAL), COMMON_DECIMALS),
  ]);
  return { balances: Object.fromEntries(balances), cursor: rows[0].cursor };
}
