// Schemas for what callers send (`input`) and for what they get back (`output`).

import {
  abs,
  asciiDigits,
  DECIMALS,
  isDecimal,
  normalizeCode,
  ONE,
  parseUnits,
} from "@tare/rules";
import { z } from "zod";
import { amount, day, id, ID_PATTERN, time, uuid } from "../records/index.js";

const MAX_UNITS = 10n ** 12n * ONE;

const storable = z
  .string()
  .refine(
    (value) => value.isWellFormed() && !value.includes("\0"),
    "unstorable",
  );

const text = (maxLength) => storable.max(maxLength);

/** A string that one of the shared `…Problem` rules accepts, after `normalize`. */
const ruled = (findProblem, normalize = String) =>
  storable.transform((typed, context) => {
    const value = normalize(typed);
    const problem = findProblem(value);
    if (problem)
      context.addIssue({
        code: "custom",
        message: "rule",
        params: { problem },
      });
    return value;
  });

/** Text in which every script's decimal digits count. */
const numeric = z.string().overwrite(asciiDigits);

const signedDecimal = numeric
  .refine(isDecimal, { error: "decimal", params: { decimals: DECIMALS } })
  .meta({ format: "decimal", example: "12.5" })
  .transform(parseUnits)
  .refine((units) => abs(units) <= MAX_UNITS, {
    error: "at_most",
    params: { bound: MAX_UNITS },
  });

export const END_OF_TIME = Date.UTC(9999, 0);

const instant = numeric
  .check(z.iso.datetime({ offset: true, error: "time" }))
  .transform(Date.parse)
  .refine((timeMs) => timeMs >= 0, "time");

const instantOr = (usualMs) =>
  instant.optional().transform((timeMs) => timeMs ?? usualMs);

export const input = {
  text,
  ruled,
  id: numeric.regex(ID_PATTERN, "id").transform(Number),
  day: numeric.check(z.iso.date("day")),
  time: instant,
  /** The times between which a history is read. */
  period: {
    from: instantOr(0).describe("Inclusive"),
    to: instantOr(END_OF_TIME).describe("Exclusive"),
  },
  symbol: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^\w{1,40}$/, "symbol"),
  asset: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,12}$/, "asset"),
  uuid: z.uuid().toLowerCase(),
  signedDecimal,
  decimal: signedDecimal.refine((units) => units >= 0n, "negative"),
  positiveDecimal: signedDecimal.refine((units) => units > 0n, "not_positive"),
  /** A code as it was typed. Whether it is needed, and right, is a rule's business and so a 422. */
  optionalCode: text(64)
    .nullish()
    .transform((typed) => normalizeCode(typed ?? "") || undefined),
};

export const output = {
  id,
  uuid,
  decimal: amount,
  time,
  day,
  nothing: z.object({}),
  list: (item) =>
    z.object({ items: z.array(item), next: z.string().nullable() }),
  error: z
    .object({
      code: z.string(),
      params: z.record(z.string(), z.unknown()),
      reason: z.string(),
      field: z.string().optional(),
      retryAt: z.iso.datetime().optional(),
    })
    .meta({ id: "Error" }),
};

export const idParams = z.object({ id: input.id });
