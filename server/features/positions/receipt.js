import { notFound } from "@tare/rules";
import { selectRecords } from "../../records/index.js";
import { nameSources } from "../../users/index.js";

/** The record of a position's liquidation, with its fills. */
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
  const indexSources = await nameSources(db, receipt.indexSources);

  return { ...receipt, indexSources, fills };
}
