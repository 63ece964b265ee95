import {
  COLLATERAL,
  formatUnits,
  multiplyUp,
  parseUnits,
  roundUpTo,
} from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "@tare/server/engine/index.js";
import { findAsset } from "../listings.js";
import { sandboxRefusal } from "../refusal.js";

const SHARE_LEFT = parseUnits("0.8");

const readTally = ({ exchange }) =>
  exchange.context.db.row(
    `SELECT (SELECT count(*) FROM liquidations) AS liquidations,
            (SELECT available FROM balances WHERE account_id = $1 AND asset = $2) AS insurance`,
    [HOUSE_ACCOUNT_IDS.insurance, COLLATERAL],
  );

/** Takes a fifth off an asset's price in one jump, and says what that did. */
export async function crash(sandbox, { asset }) {
  const { market } = sandbox;
  if (!market.prices[asset])
    throw sandboxRefusal(
      "no_price",
      `${asset} has no price yet. Set one first.`,
      "asset",
    );

  const fallen = multiplyUp(parseUnits(market.prices[asset]), SHARE_LEFT);
  const price = formatUnits(
    roundUpTo(fallen, parseUnits(findAsset(asset).market.tick)),
  );
  const before = await readTally(sandbox);
  await market.setPrices({ [asset]: price });
  const after = await readTally(sandbox);

  return {
    price,
    liquidations: after.liquidations - before.liquidations,
    paidByInsurance: formatUnits(before.insurance - after.insurance),
  };
}
