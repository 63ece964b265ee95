import { z } from "zod";
import { describeTable } from "../table.js";
import {
  amount,
  day,
  flag,
  id,
  integer,
  json,
  text,
  time,
  uuid,
  word,
} from "../types.js";

export const liquidations = describeTable("liquidations", {
  shown: {
    positionId: id,
    orderId: id,
    size: amount,
    entryPrice: amount,
    margin: amount,
    liquidationPrice: amount.nullable(),
    markPrice: amount,
    indexPrice: amount,
    indexSources: json(z.array(z.object({ price: amount, publishedAt: time }))),
    tradingLoss: amount,
    toInsurance: amount.describe("Negative if insurance paid a shortfall"),
    takenOverSize: amount.describe(
      "What passed to the fund without a fill: zero since release 1.1",
    ),
    takenOverMargin: amount,
    createdAt: time,
  },
});

export const marketRisks = describeTable("marketRisks", {
  key: ["symbol"],
  live: "true",
  kept: {
    symbol: text,
    breaches: json(),
    charges: json(),
    fundingInClearing: amount,
    losses: json(),
    reopensAt: time,
    indexSum: amount,
    indexSummedTo: time,
    announcement: word,
    announcedTo: integer,
    formerTickSize: amount,
    formerLotSize: amount,
    isWindingUp: flag,
    suspendedFrom: time,
  },
});

export const positionCaps = describeTable("positionCaps", {
  title: "PositionCap",
  key: ["userId"],
  live: "cap IS NOT NULL",
  shown: { userId: uuid, cap: amount.nullable().describe("In USDT") },
});

export const insuranceDays = describeTable("insuranceDays", {
  key: ["date"],
  shown: { date: day, balance: amount },
});
