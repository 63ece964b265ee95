import { toJson } from "../database/index.js";
import { wouldArrive } from "./rehearsal.js";
import { issue, paymentOf, roomOf } from "./transactions.js";

// Less than `minSweep` stays where it is, so dust costs the gas account nothing. The fullest addresses go first, and
// each waits until its last sweep or top-up is final.
const SELECT_DUE = `
  SELECT address, asset, coins
  FROM jsonb_to_recordset($2) AS listed(asset text, "minSweep" numeric),
    LATERAL (
      SELECT address, coins FROM evm_bridge.holdings
      WHERE network = $1 AND asset = listed.asset AND coins >= "minSweep" AND sweep_after <= now() AND address <> $3
        AND address NOT IN (
          SELECT unnest(ARRAY[sender, target]) FROM evm_bridge.transactions WHERE network = $1 AND NOT is_final
        )
      ORDER BY coins DESC LIMIT $4
    ) AS held
  ORDER BY coins / "minSweep" DESC LIMIT $4`;

export async function selectDueSweeps(pass) {
  const { name, assets, wallet, gasAccount } = pass.network;

  return pass.db.rows(SELECT_DUE, [
    name,
    toJson([...assets.values()]),
    wallet,
    await roomOf(pass, gasAccount),
  ]);
}

/** A frozen address or a paused token must not burn gas, or hold up other sweeps, block after block. */
export async function restSweep(pass, holding, reason, interval = "1 hour") {
  const { address, asset } = holding;

  pass.log.warn({ address, asset, reason }, "Sweep put off");
  await pass.db.rows(
    "UPDATE evm_bridge.holdings SET sweep_after = now() + $4 WHERE (network, address, asset) = ($1, $2, $3)",
    [pass.network.name, address, asset, interval],
  );
}

export async function sweep(pass, holding) {
  const { assets, wallet } = pass.network;
  const { address, asset, coins } = holding;
  const payment = paymentOf(assets.get(asset), address, wallet, coins);

  try {
    if (await wouldArrive(pass.network, payment))
      await issue(pass, { ...payment, purpose: "sweep" });
    else await restSweep(pass, holding, "It would not arrive in full.");
  } catch (error) {
    await restSweep(pass, holding, error.message, "1 minute");
    throw error;
  }
}
