import { multiplyDown, ratioDown, splitSymbol, usdPrice } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { NO_MARKET } from "./booking.js";

const { decimal } = output;

const AssetCost = z
  .object({
    asset: z.string(),
    quantity: decimal,
    unknownQuantity: decimal.describe(
      "The part that came at no known price, which the other figures leave out",
    ),
    costUsd: decimal,
    averageCostUsd: decimal.nullable(),
    gainUsd: decimal.nullable(),
  })
  .meta({ id: "AssetCost" });

function describeCost({ symbol, ...holding }, { prices }) {
  const asset = splitSymbol(symbol).base;
  const known = holding.quantity - holding.unknownQuantity;
  if (known === 0n)
    return { ...holding, asset, averageCostUsd: null, gainUsd: null };

  const priceUsd = usdPrice(asset, prices);
  return {
    ...holding,
    asset,
    averageCostUsd: ratioDown(holding.costUsd, known),
    gainUsd: priceUsd && multiplyDown(known, priceUsd) - holding.costUsd,
  };
}

export const costsRoute = {
  path: "/portfolio/costs",
  summary: "List the average cost and the gain of each coin that you hold",
  query: z.object({ subaccountId: input.id.optional() }),
  response: output.list(AssetCost),

  async describe({ db, markets }, { accountIds }) {
    const holdings = await db.rows(
      `SELECT symbol, sum(quantity) AS quantity, sum(uncosted) AS unknown_quantity, sum(cost) AS cost_usd
       FROM holding_days
       WHERE account_id = ANY($1) AND until = 'infinity' AND symbol <> $2 AND quantity > 0
       GROUP BY symbol ORDER BY symbol`,
      [accountIds, NO_MARKET],
    );

    return toList(holdings.map((holding) => describeCost(holding, markets)));
  },
};
