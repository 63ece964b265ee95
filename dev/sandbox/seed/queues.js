// Something for each of the console's queues, made as customers and operators would make it.

import { readFileSync } from "node:fs";
import { catchUpWithCustody } from "../custody.js";
import { createActor } from "./actor.js";

const WASH_USD = 30_000;

const photo = (name) =>
  readFileSync(new URL(`photos/${name}.png`, import.meta.url), "base64");

const passport = (name, legalName, dateOfBirth) => ({
  legalName,
  dateOfBirth,
  documentType: "passport",
  photos: { front: photo(`${name}-front`), selfie: photo(`${name}-selfie`) },
});

/** One person with two accounts, which trade with each other for the rebate. It comes up for review the next day. */
export async function washTrade(sandbox) {
  const twins = [];

  for (const email of ["robin@example.com", "robin.s@example.com"]) {
    const twin = await createActor(sandbox, {
      email,
      balances: { USDT: "35000", BTC: "1", TARE: "1800" },
      referralCode: twins[0]?.referralCode,
    });
    await twin.post("/stake", { amount: "1800" });
    await twin.post("/kyc", passport("sample", "Robin Sample", "1995-02-03"));
    twins.push(twin);
  }

  for (const [seller, buyer] of [twins, twins.toReversed()]) {
    await seller.order("sell", "spot", "BTC", WASH_USD, { priceFactor: 1 });
    await buyer.order("buy", "spot", "BTC", WASH_USD, { priceFactor: 1 });
  }
}

export async function fillQueues(sandbox) {
  const alex = await createActor(sandbox, { email: "alex@example.com" });
  await alex.post("/kyc", passport("specimen", "Alex Specimen", "1988-08-12"));

  const coin = { asset: "XRP", network: "xrp" };
  // A local chain has no network with memos.
  if (!sandbox.chain) {
    const { address } = await alex.post("/deposit-addresses", {
      subaccountId: alex.subaccountId,
      ...coin,
    });
    await sandbox.custodian.deposit({ ...coin, address, amount: "2500" });
    await catchUpWithCustody(sandbox);
  }

  const whale = await createActor(sandbox, {
    email: "whale@example.com",
    balances: { USDT: "120000" },
    kyc: true,
    twoFactor: true,
  });
  await whale.withdraw("85000");

  await sandbox.operator.post("/admin/house/transfers", {
    from: "rewards",
    to: whale.subaccountId,
    asset: "USDT",
    amount: "250",
  });
}
