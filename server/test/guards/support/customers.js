import {
  fund,
  listSolMarkets,
  place,
  setIndex,
  SPOT,
} from "../../support/trading.js";
import {
  ADDRESSES,
  createWithdrawer,
  openExchange,
  withdraw,
} from "../../wallet/support.js";
import { NEWCOMERS } from "./samples.js";

const RISKY = { mode: "perp", leverage: 20 };
const SAFE = { mode: "perp", leverage: 2 };

/** An exchange with its assets and SOL listed, and a dealer who offers SOL's perp at 100 and bids 99. */
export async function openVenue() {
  const exchange = await openExchange();
  await listSolMarkets(exchange);
  await setIndex(exchange, { SOL: "100" });

  const dealer = await exchange.addUser();
  for (const owner of [dealer, "fees", "insurance"])
    await fund(exchange, owner, { USDT: "1000000" });
  await place(dealer, "sell", "200", "100", SAFE);
  await place(dealer, "buy", "200", "99", SAFE);
  await fund(exchange, dealer, { SOL: "1000" });
  await place(dealer, "sell", "1000", "100");

  return exchange;
}

/** A user with one of each thing that has an id. `ids` has them by the path that they are found under. */
export async function createCustomer(exchange) {
  const user = await createWithdrawer(
    exchange,
    { USDT: "5000", TARE: "500" },
    { staked: "100" },
  );
  const newestIn = async (path) =>
    (await user.get(`${path}?subaccountId=${user.subaccountId}`)).items[0].id;

  await place(user, "buy", "1", undefined, RISKY);
  const liquidatedId = await newestIn("/positions");
  await setIndex(exchange, { SOL: "94" });
  await setIndex(exchange, { SOL: "100" });
  await place(user, "buy", "1", undefined, SAFE);

  const stop = await place(user, "buy", "1", undefined, {
    type: "stop",
    triggerPrice: "120",
  });
  const saved = await user.post("/address-book", {
    name: "Saved",
    network: "bitcoin",
    address: ADDRESSES.bitcoin,
    twoFactorCode: user.recoveryCodes.pop(),
  });
  const alert = await user.post("/alerts", { symbol: SPOT, price: "500" });
  // Too large to be paid for, so that it changes no balance behind a test's back.
  const recurringBuy = await user.post("/recurring-buys", {
    subaccountId: user.subaccountId,
    asset: "SOL",
    amount: "900000",
    frequency: "weekly",
  });
  const ids = {
    "/recurring-buys": recurringBuy.id,
    "/alerts": alert.id,
    "/address-book": saved.id,
    "/orders": stop.id,
    "/positions": await newestIn("/positions"),
    "/deposits": await newestIn("/deposits"),
    // TARE has no price here, so this one waits for review.
    "/withdrawals": (await withdraw(user, "50", { asset: "TARE" })).id,
    "/subaccounts": (await user.post("/subaccounts", { name: "Spare" })).id,
    "/sessions": (await user.get("/sessions")).items[0].id,
    "/api-keys": (await exchange.createApiKey(user)).id,
  };

  return { ...user, ids, liquidatedId };
}

/** Someone who can carry an operation out. A read changes nothing, so `reader` does them all. */
export const ownerFor = (exchange, { name, method }, reader) =>
  method === "GET" ? reader : (NEWCOMERS[name] ?? createCustomer)(exchange);
