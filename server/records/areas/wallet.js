import { INTERNAL_HASH_PREFIX, renderRefusal } from "@tare/rules";
import { describeTable } from "../table.js";
import {
  amount,
  derive,
  flag,
  id,
  integer,
  oneOf,
  text,
  time,
  uuid,
  word,
} from "../types.js";

const destination = {
  asset: text,
  network: text,
  address: text,
  memo: text.nullable(),
};

export const deposits = describeTable("deposits", {
  title: "Deposit",
  key: ["id"],
  shown: {
    id,
    ...destination,
    amount,
    txHash: text,
    confirmations: integer,
    createdAt: time,
    updatedAt: time,
  },
  kept: {
    userId: uuid,
    accountId: id,
    outputIndex: integer,
    status: word,
    reason: text,
  },
  derived: {
    status: derive(oneOf(["pending", "completed", "failed"]), ({ status }) =>
      status === "held" ? "pending" : status,
    ),
    heldFor: derive(
      oneOf(["country_blocked", "identity_needed"])
        .nullable()
        .describe("Why it stays pending although it is confirmed"),
      ({ status, reason }) => (status === "held" ? reason : null),
    ),
    subaccountId: derive(id, ({ accountId }) => accountId),
    internal: derive(
      flag.describe("From an account of this exchange"),
      ({ txHash }) => txHash.startsWith(INTERNAL_HASH_PREFIX),
    ),
  },
});

export const withdrawals = describeTable("withdrawals", {
  title: "Withdrawal",
  key: ["id"],
  live: "status IN ('pending', 'processing')",
  shown: {
    id,
    subaccountId: id,
    ...destination,
    internal: flag.describe("To an address of this exchange"),
    amount,
    fee: amount,
    free: flag,
    status: oneOf(["pending", "processing", "completed", "failed"]),
    underReview: flag,
    txHash: text.nullable(),
    reasonCode: text.nullable(),
    createdAt: time,
    updatedAt: time,
  },
  // A stored reason is the custodian's or an operator's own words.
  kept: { userId: uuid, custodyId: text, valueUsd: amount, reason: text },
  derived: {
    reason: derive(text.nullable(), ({ reasonCode, reason }) =>
      reasonCode ? renderRefusal({ code: reasonCode }) : reason,
    ),
  },
});

export const transfers = describeTable("transfers", {
  title: "Transfer",
  shown: {
    id,
    fromSubaccountId: id,
    toSubaccountId: id,
    asset: text,
    amount,
    createdAt: time,
  },
  kept: { userId: uuid },
});
