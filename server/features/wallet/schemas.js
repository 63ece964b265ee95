import { z } from "zod";
import { output } from "../../http/index.js";

const { id, decimal, time } = output;
const text = z.string();

export const assetCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,12}$/, "must be 1 to 12 letters and digits");
export const networkName = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,32}$/, "is not the name of a network");

const Network = z.object({
  network: text,
  withdrawalFee: decimal,
  minWithdrawal: decimal,
  needsMemo: z.boolean(),
  contract: text.nullable(),
  decimals: z.int(),
  confirmations: z.int(),
});

export const Asset = z
  .object({
    asset: text,
    name: text,
    withdrawalsPaused: z.boolean(),
    networks: z.array(Network),
  })
  .meta({ id: "Asset" });

export const Subaccount = z
  .object({
    id,
    userId: output.uuid,
    name: text,
    isMain: z.boolean(),
    createdAt: time,
  })
  .meta({ id: "Subaccount" });

export const Balance = z
  .object({
    subaccountId: id,
    asset: text,
    available: decimal,
    locked: decimal,
  })
  .meta({ id: "Balance" });

export const Transfer = z
  .object({
    id,
    fromSubaccountId: id,
    toSubaccountId: id,
    asset: text,
    amount: decimal,
    createdAt: time,
  })
  .meta({ id: "Transfer" });

export const destination = {
  asset: text,
  network: text,
  address: text,
  memo: text.nullable(),
};

export const Deposit = z
  .object({
    id,
    subaccountId: id,
    ...destination,
    amount: decimal,
    txHash: text,
    confirmations: z.int(),
    status: z.enum(["pending", "completed", "failed"]),
    createdAt: time,
    updatedAt: time,
  })
  .meta({ id: "Deposit" });

export const Withdrawal = z
  .object({
    id,
    subaccountId: id,
    ...destination,
    amount: decimal,
    fee: decimal,
    free: z.boolean(),
    status: z.enum(["pending", "processing", "completed", "failed"]),
    underReview: z.boolean(),
    txHash: text.nullable(),
    reason: text.nullable(),
    createdAt: time,
    updatedAt: time,
  })
  .meta({ id: "Withdrawal" });
