import { DAY_MS } from "@tare/rules";
import { z } from "zod";
import { input } from "../http/index.js";
import { findLastRecord } from "./spans.js";

/** UTC days, both included. */
export const PeriodQuery = z
  .object({
    subaccountId: input.id.optional(),
    from: input.day.optional(),
    to: input.day.optional(),
  })
  .refine(({ from, to }) => !(from > to), {
    path: ["to"],
    error: "before_first_day",
  });

/**
 * The id of the first record at or after `timeMs`, or else `beforeId`. Ids rise with time, so halving finds it in a
 * few dozen one-row queries, and the busiest tables need no index on time.
 */
async function findFirstIdFrom(db, { accountIds, beforeId }, timeMs) {
  async function lateIdBelow(id) {
    const record = await findLastRecord(db, accountIds, id);
    return record?.createdAt >= timeMs ? record.id : undefined;
  }

  let lowest = 0;
  let lateId = await lateIdBelow(beforeId);
  if (!lateId) return beforeId;

  while (lowest < lateId) {
    const middle = Math.ceil((lowest + lateId) / 2);
    const found = await lateIdBelow(middle);

    if (found) lateId = found;
    else lowest = middle;
  }

  return lateId;
}

/** The ids between which lie the records from one time, and before another. */
export const findIdsOfTimes = async (db, accounts, { from, to }) => ({
  afterId: from ? (await findFirstIdFrom(db, accounts, from)) - 1 : 0,
  beforeId: await findFirstIdFrom(db, accounts, to),
});

export const findIdsOfDays = (db, accounts, { from, to }) =>
  findIdsOfTimes(db, accounts, {
    from: from && Date.parse(from),
    to: to ? Date.parse(to) + DAY_MS : Infinity,
  });
