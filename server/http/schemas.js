// Schemas for what callers send (`input`) and for what they get back (`output`).

import {
  abs,
  DECIMALS,
  isDecimal,
  normalizeCode,
  ONE,
  parseUnits,
} from "@tare/rules";
import { z } from "zod";

const MAX_UNITS = 10n ** 12n * ONE;
const ID = /^[1-9]\d{0,14}$/;

const storable = z
  .string()
  .refine(
    (value) => value.isWellFormed() && !value.includes("\0"),
    "contains a character that cannot be stored",
  );

const text = (maxLength) => storable.max(maxLength);

/** A string that one of the shared `…Problem` rules accepts, after `normalize`. */
const ruled = (findProblem, normalize = String) =>
  storable.transform((typed, context) => {
    const value = normalize(typed);
    const problem = findProblem(value);
    if (problem) context.addIssue(problem.reason);
    return value;
  });

const signedDecimal = z
  .string()
  .refine(
    isDecimal,
    `must be a decimal string such as "12.5", with no exponent and at most ${DECIMALS} decimals`,
  )
  .meta({ format: "decimal", example: "12.5" })
  .transform(parseUnits)
  .refine(
    (units) => abs(units) <= MAX_UNITS,
    "must not be above 1000000000000",
  );

export const input = {
  text,
  ruled,
  id: z.string().regex(ID, "is not a valid id").transform(Number),
  uuid: z.uuid().toLowerCase(),
  signedDecimal,
  decimal: signedDecimal.refine((units) => units >= 0n, "must not be negative"),
  positiveDecimal: signedDecimal.refine(
    (units) => units > 0n,
    "must be above zero",
  ),
  /** A code as it was typed. Whether it is needed, and right, is a rule's business and so a 422. */
  optionalCode: text(64)
    .nullish()
    .transform((typed) => normalizeCode(typed ?? "") || undefined),
};

export const output = {
  id: z.string().regex(ID),
  uuid: z.uuid(),
  decimal: z
    .string()
    .regex(/^-?(0|[1-9]\d*)(\.\d*[1-9])?$/)
    .meta({ format: "decimal", example: "12.5" }),
  time: z.iso.datetime(),
  day: z.iso.date(),
  nothing: z.object({}),
  list: (item) =>
    z.object({ items: z.array(item), next: z.string().nullable() }),
  error: z
    .object({
      code: z.string(),
      reason: z.string(),
      field: z.string().optional(),
      retryAt: z.iso.datetime().optional(),
    })
    .meta({ id: "Error" }),
};

export const idParams = z.object({ id: input.id });
