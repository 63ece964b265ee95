import { formatUnits, normalizeCode, normalizeEmail } from "@tare/rules";
import { fields } from "@tare/server/users/index.js";
import { input } from "@tare/server/http/index.js";
import { z } from "zod";
import { ASSETS, COINS, NETWORKS } from "../listings.js";
import { timeMs } from "../options.js";

const amountsOf = (assets, decimal) =>
  z.strictObject(
    Object.fromEntries(
      assets.map(({ asset }) => [
        asset,
        decimal.transform(formatUnits).optional(),
      ]),
    ),
  );

// A chain takes any asset, address and precision. What the exchange makes of an odd one is worth trying.
export const Deposit = z.object({
  asset: input.text(32).trim().min(1),
  network: z.enum(NETWORKS),
  address: input.text(200).trim().min(1),
  memo: input.text(200).nullish(),
  amount: z
    .string()
    .regex(
      /^(?=.*[1-9])\d{1,12}(\.\d{1,18})?$/,
      'must be a decimal string above zero, such as "12.5"',
    ),
});

export const NewUser = z.object({
  email: fields.email.optional(),
  balances: amountsOf(ASSETS, input.decimal).optional(),
  kyc: z.boolean().optional(),
  twoFactor: z.boolean().optional(),
  referralCode: input.optionalCode,
});

const base32 = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().regex(/^[A-Z2-7]{16,}=*$/));

export const Secret = z.object({ secret: base32 });
export const Prices = amountsOf(COINS, input.positiveDecimal);
export const Coin = z.object({
  asset: z.enum(COINS.map(({ asset }) => asset)),
});
export const Time = z.object({ now: timeMs });
export const Applicant = z.object({ email: z.string().min(1) });
export const Nothing = z.object({});

export const Mailbox = z.object({
  to: z.string().transform(normalizeEmail).optional(),
});

export const Custody = z.object({
  withdrawals: z.enum(["complete", "fail", "hang"]),
});
