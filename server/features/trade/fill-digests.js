import { DECIMALS, formatUnits, MINUTE_MS } from "@tare/rules";
import { marketName } from "../../formats.js";

const VERBS = { buy: "bought", sell: "sold" };

const describeTotal = ({
  name,
  symbol,
  side,
  qty,
  averagePrice,
  fee,
  feeAsset,
}) =>
  `${marketName(symbol)}, in ${name}: ${VERBS[side]} ${formatUnits(qty)} at an average of ${formatUnits(averagePrice)}, fee ${formatUnits(fee)} ${feeAsset}`;

const selectTotals = (tx, from, until) =>
  tx.rows(
    `SELECT user_id, name, symbol, side, fee_asset, sum(qty) AS qty, sum(fee) AS fee,
            trunc(sum(price * qty) / sum(qty), $3) AS average_price
     FROM fills
       JOIN subaccounts ON subaccounts.id = subaccount_id
       JOIN users ON users.id = user_id
     WHERE ts >= $1 AND ts < $2 AND notifications->'fills'->>'mail' = 'true'
     GROUP BY user_id, name, symbol, side, fee_asset
     ORDER BY name, symbol, side`,
    [from, until, DECIMALS],
  );

async function mailFills({ clock, db, engine, notifyUser }) {
  // Once a later command is answered, every fill before this time is committed.
  const until = new Date(clock.now());
  await engine.submit({ type: "tick" });

  await db.transaction(async (tx) => {
    const { mailedUntil } = await tx.row(
      "SELECT mailed_until FROM fill_digests FOR UPDATE",
    );

    const linesByUser = {};
    for (const total of await selectTotals(tx, new Date(mailedUntil), until)) {
      (linesByUser[total.userId] ??= []).push(describeTotal(total));
    }

    for (const [userId, lines] of Object.entries(linesByUser)) {
      await notifyUser(
        {
          userId,
          topic: "fills",
          subject: "Your latest fills",
          text: lines.join("\n"),
        },
        tx,
      );
    }
    await tx.query(
      "UPDATE fill_digests SET mailed_until = greatest(mailed_until, $1)",
      [until],
    );
  });
}

/** One mail sums up a user's fills since the last, however many there were. */
export const fillDigestJob = (context) => ({
  name: "mail-fills",
  everyMs: 5 * MINUTE_MS,
  besideEngine: true,
  run: () => mailFills(context),
});
