import { DAY_MS } from "@tare/rules";
import { z } from "zod";
import { input } from "../http/index.js";
import { findIdsOfPeriod } from "../periods.js";
import { lastRecordBelow } from "./spans.js";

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

/** The ids between which lie the records from one time, and before another. */
export const findIdsOfTimes = (db, { accountIds, beforeId }, period) =>
  findIdsOfPeriod(
    db,
    { owner: accountIds, lastBelow: lastRecordBelow, beforeId },
    period,
  );

export const findIdsOfDays = (db, accounts, { from, to }) =>
  findIdsOfTimes(db, accounts, {
    from: from && Date.parse(from),
    to: to ? Date.parse(to) + DAY_MS : Infinity,
  });
