import { z } from "zod";
import { output } from "../http/index.js";

const { decimal, time } = output;

export const CustodyBalance = z.object({
  asset: z.string(),
  owed: decimal,
  inFlight: decimal,
  held: decimal,
  shortfall: decimal,
  checkedAt: time,
});

/** The last reconciliation. */
export const selectCustodyBalances = (db) =>
  db.rows("SELECT * FROM custody_balances ORDER BY asset");
