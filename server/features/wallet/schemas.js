import { NETWORKS } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";

const { decimal } = output;
const text = z.string();

export const networkName = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,32}$/, "network");
export const knownNetwork = networkName.pipe(z.enum(NETWORKS));

/** A destination as it was typed. */
export const typedPlace = {
  network: networkName,
  address: input.text(256),
  memo: input.text(256).nullish(),
};

const Network = z.object({
  network: text,
  name: text,
  coin: text.describe("The network's own coin"),
  tokenStandard: text.nullable(),
  chainId: z.int().nullable().describe("Of an EVM network"),
  withdrawalFee: decimal,
  minWithdrawal: decimal,
  takesMemo: z.boolean(),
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
export const Withdrawal = TABLES.withdrawals.schema;

export const place = { network: text, address: text, memo: text.nullable() };
export const destination = { asset: text, ...place };
