import { tierFor } from "@tare/rules";
import { z } from "zod";
import { describeTable } from "../table.js";
import {
  amount,
  day,
  derive,
  flag,
  id,
  integer,
  json,
  text,
  time,
  uuid,
  word,
} from "../types.js";

export const traders = describeTable("traders", {
  key: ["userId"],
  live: "closed_at IS NULL",
  shown: {
    staked: amount,
    unstaking: amount,
    unstakeAvailableAt: time.nullable(),
  },
  kept: {
    userId: uuid,
    stakeAccountId: id,
    frozen: flag,
    freeWithdrawalDay: day,
    freeWithdrawalsUsed: integer,
    requestedUsd: amount,
    country: text,
    isVerified: flag,
    knowsOfBlock: flag,
    closedAt: time,
  },
  derived: { tier: derive(integer, ({ staked }) => tierFor(staked).level) },
});

export const compliance = describeTable("compliance", {
  title: "Compliance",
  key: ["onlyRow"],
  live: "true",
  shown: {
    blockedCountries: json(z.array(z.string()))
      .nullable()
      .describe("Null until the operator has decided"),
    identityBeforeDeposits: flag,
    identityBeforeLeverage: flag,
  },
  kept: { onlyRow: flag, revision: id },
});

export const subaccounts = describeTable("subaccounts", {
  title: "Subaccount",
  key: ["id"],
  live: "deleted_at IS NULL",
  shown: { id, userId: uuid, name: text, isMain: flag, createdAt: time },
  kept: { deletedAt: time },
});

export const personalLimits = describeTable("personalLimits", {
  key: ["subaccountId"],
  live: "daily_loss IS NOT NULL OR max_leverage IS NOT NULL",
  kept: {
    subaccountId: id,
    dailyLoss: amount,
    maxLeverage: integer,
    wantedDailyLoss: amount,
    wantedMaxLeverage: integer,
    loosensAt: time,
    lockedUntil: time,
  },
});

export const closedResults = describeTable("closedResults", {
  key: ["subaccountId"],
  live: "true",
  kept: { subaccountId: id, day: time, result: amount },
});

export const balances = describeTable("balances", {
  title: "Balance",
  key: ["accountId", "asset"],
  live: "available <> 0 OR locked <> 0",
  shown: { asset: text, available: amount, locked: amount },
  kept: { accountId: id },
  derived: { subaccountId: derive(id, ({ accountId }) => accountId) },
});

export const ledger = describeTable("ledger", {
  kept: {
    id,
    fromAccountId: id,
    toAccountId: id,
    referenceId: id,
    createdAt: time,
    asset: text,
    amount,
    cause: word,
  },
});
