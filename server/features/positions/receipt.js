import { notFound } from "@tare/rules";
import { formatTime } from "../../formats.js";
import { selectRecords } from "../../sequencer/index.js";
import { presentFill } from "../trade/index.js";

/** The record of a position's liquidation, as the API shows it. */
export async function loadReceipt(db, positionId) {
  const receipt = await db.row(
    `SELECT liquidations.*, symbol, mode, side
     FROM liquidations JOIN positions ON positions.id = position_id
     WHERE position_id = $1`,
    [positionId],
  );
  if (!receipt) throw notFound("liquidation");

  const fills = await selectRecords(
    db,
    "fills",
    "WHERE order_id = $1 ORDER BY id",
    [receipt.orderId],
  );

  return {
    ...receipt,
    positionId: String(receipt.positionId),
    orderId: String(receipt.orderId),
    indexSources: receipt.indexSources.map(({ price, publishedAt }) => ({
      price,
      publishedAt: formatTime(publishedAt),
    })),
    fills: fills.map(presentFill),
  };
}
