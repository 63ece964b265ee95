import { describeTable } from "../table.js";
import { amount, day, flag, id, text, time, word } from "../types.js";

export const dayPrices = describeTable("dayPrices", {
  kept: {
    symbol: text,
    date: day,
    price: amount,
    markPrice: amount,
    isEstimate: flag,
  },
});

export const firstPrices = describeTable("firstPrices", {
  key: ["symbol"],
  merge: "price = first_prices.price",
  kept: { symbol: text, date: day, price: amount },
});

export const ledgerPrices = describeTable("ledgerPrices", {
  kept: { id, price: amount },
});

export const positionCharges = describeTable("positionCharges", {
  kept: {
    id,
    subaccountId: id,
    positionId: id,
    createdAt: time,
    symbol: text,
    cause: word,
    amount,
  },
});
