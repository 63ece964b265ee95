import { z } from "zod";
import { output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";

const { decimal } = output;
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

export const Subaccount = TABLES.subaccounts.schema;
export const Balance = TABLES.balances.schema;
export const Transfer = TABLES.transfers.schema;
export const Deposit = TABLES.deposits.schema;
export const Withdrawal = TABLES.withdrawals.schema;

export const destination = {
  asset: text,
  network: text,
  address: text,
  memo: text.nullable(),
};
