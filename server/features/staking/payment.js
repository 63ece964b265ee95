import { formatUnits } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../../engine/index.js";
import { takeGuard, yieldToOtherProcess } from "../../sequencer/index.js";
import { REWARD_KINDS } from "./rewards.js";

/** Orders are committed in the same batches, and so wait for one chunk at most. */
const CHUNK_SIZE = 50;

const selectPayable = (db, kind, afterId) =>
  db.rows(
    `SELECT id, user_id, kind, date, asset, amount, review_reason FROM rewards
     WHERE status = 'due' AND kind = $1 AND id > $2
       AND amount <= (SELECT available FROM balances WHERE account_id = $3 AND asset = rewards.asset)
     ORDER BY id LIMIT $4`,
    [kind, afterId, HOUSE_ACCOUNT_IDS.rewards, CHUNK_SIZE],
  );

async function payInChunks(context) {
  const { db, engine } = context;

  for (const kind of REWARD_KINDS) {
    let afterId = 0;

    while (true) {
      const checkpoint = await takeGuard(db, "rewards");
      const rewards = await selectPayable(db, kind, afterId);
      if (rewards.length === 0) break;

      await engine.submit({ type: "payRewards", rewards, checkpoint });
      afterId = rewards.at(-1).id;
    }
  }
}

/** By asset: what is due, and whether the rewards account has less. */
const selectDebts = (db) =>
  db.rows(
    `SELECT rewards.asset, sum(amount) AS due, sum(amount) > coalesce(max(available), 0) AS is_short
     FROM rewards LEFT JOIN balances ON account_id = $1 AND balances.asset = rewards.asset
     WHERE status = 'due' GROUP BY rewards.asset`,
    [HOUSE_ACCOUNT_IDS.rewards],
  );

/** Staking rewards go first. What the rewards account cannot cover stays due, and is paid once it can. */
export async function payDueRewards(context) {
  const debts = await selectDebts(context.db);
  if (debts.length === 0) return;

  await payInChunks(context).catch(yieldToOtherProcess);

  for (const { asset, due } of debts.filter(({ isShort }) => isShort)) {
    await context.alertOperator({
      kind: "rewards_short",
      subject: `The rewards account is short of ${asset}`,
      text: `It could not pay all of the ${formatUnits(due)} ${asset} that were due. The rest waits for: tare admin house fund rewards ${asset} <network>`,
    });
  }
}
