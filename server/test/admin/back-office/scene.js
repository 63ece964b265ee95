import { IDENTITY, PHOTO } from "../../support/index.js";
import { fund, listSolMarkets } from "../../support/trading.js";
import { createWithdrawer, openExchange } from "../../wallet/support.js";

export const exchange = await openExchange();
export const { operator, context, clock, db } = exchange;

await listSolMarkets(exchange);
await fund(exchange, "lending", { USDT: "5000", SOL: "100" });

/** A customer who has deposited, and can trade and withdraw. */
export const createTrader = (options) =>
  createWithdrawer(
    exchange,
    { USDT: "5000", TARE: "500", SOL: "100" },
    options,
  );

const photoWith = (text) =>
  Buffer.concat([Buffer.from(PHOTO, "base64"), Buffer.from(text)]).toString(
    "base64",
  );

export async function applicant(
  legalName,
  { front = legalName, dateOfBirth = "1980-02-03" } = {},
) {
  const user = await exchange.createUser();
  const photos = { front: photoWith(front), selfie: photoWith(user.id) };
  await user.post("/kyc", { ...IDENTITY, legalName, dateOfBirth, photos });

  return user;
}
