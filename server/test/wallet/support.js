// Sets a scene the way an operator and users would: through the API and the custodian.

import assert from "node:assert/strict";
import { after } from "node:test";
import { audit } from "../../audit/index.js";
import { OPERATOR_EMAIL, startExchange } from "../support/index.js";
import { inParallel } from "../support/outcomes.js";

export const ADDRESSES = {
  bitcoin: "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4",
  ethereum: "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed",
  tron: "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
  solana: "5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzrY",
  xrp: "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN",
};

const terms = (network, withdrawalFee, minWithdrawal, decimals) => ({
  network,
  withdrawalFee,
  minWithdrawal,
  decimals,
  confirmations: 2,
});

const ASSETS = {
  USDT: [terms("tron", "1", "10", 6), terms("ethereum", "3", "10", 6)],
  BTC: [terms("bitcoin", "0.0001", "0.0005", 8)],
  SOL: [terms("solana", "0.01", "0.1", 9)],
  XRP: [terms("xrp", "0.2", "1", 6)],
  TARE: [terms("ethereum", "10", "50", 18)],
};

const usualNetwork = (asset) => ASSETS[asset][0].network;

export async function listAssets({ operator }) {
  for (const [asset, networks] of Object.entries(ASSETS)) {
    await operator.post("/admin/assets", { asset, name: asset });
    for (const network of networks)
      await operator.post(`/admin/assets/${asset}/networks`, network);
  }
}

/** An exchange with its assets listed, which is audited and stopped after the calling test or file. */
export async function openExchange(options) {
  const exchange = await startExchange(options);
  after(async () => {
    const { problems } = await audit(exchange.db).finally(exchange.stop);
    assert.deepEqual(problems, []);
  });

  await listAssets(exchange);
  return exchange;
}

/** Sends the withdrawals that wait, then applies all that the custodian has to report. */
export async function syncCustody({ context }) {
  await context.jobs.runNow("withdrawals");
  await context.jobs.runNow("custody-events");
}

export const depositAddress = (user, asset, network = usualNetwork(asset)) =>
  user.post("/deposit-addresses", {
    subaccountId: user.subaccountId,
    asset,
    network,
  });

async function sendCoins(exchange, amounts, addressOf) {
  for (const [asset, amount] of Object.entries(amounts)) {
    exchange.custodian.deposit({ ...(await addressOf(asset)), amount });
  }
  await syncCustody(exchange);
}

export const deposit = (exchange, user, amounts) =>
  sendCoins(exchange, amounts, (asset) => depositAddress(user, asset));

export const fundHouse = (exchange, account, amounts) =>
  sendCoins(exchange, amounts, (asset) =>
    exchange.operator.post(`/admin/house/${account}/deposit-addresses`, {
      asset,
      network: usualNetwork(asset),
    }),
  );

/** A user with these balances, and with `staked` TARE on top. */
export async function createHolder(
  exchange,
  amounts,
  { staked, ...options } = {},
) {
  const user = await exchange.addUser(options);
  await deposit(exchange, user, amounts);

  if (staked) {
    await deposit(exchange, user, { TARE: staked });
    await user.post("/stake", { amount: staked });
  }
  return user;
}

export const createWithdrawer = (exchange, amounts, options) =>
  createHolder(exchange, amounts, { kyc: true, twoFactor: true, ...options });

/** The body of `POST /withdrawals`, in USDT unless it says otherwise. */
export const withdrawalOf = (
  user,
  amount,
  { asset = "USDT", network = usualNetwork(asset), ...rest } = {},
) => ({
  subaccountId: user.subaccountId,
  asset,
  network,
  address: ADDRESSES[network],
  amount,
  twoFactorCode: rest.twoFactorCode ?? user.recoveryCodes.pop(),
  ...rest,
});

export const withdraw = (user, ...request) =>
  user.post("/withdrawals", withdrawalOf(user, ...request));

export const previewOf = (user, amount, terms) =>
  user.post(
    "/withdrawals/preview",
    withdrawalOf(user, amount, { ...terms, twoFactorCode: "" }),
  );

/** `[available, locked]` */
export async function balanceOf(user, asset, subaccountId = user.subaccountId) {
  const { items } = await user.get(`/balances?subaccountId=${subaccountId}`);
  const { available = "0", locked = "0" } =
    items.find((balance) => balance.asset === asset) ?? {};

  return [available, locked];
}

export async function houseBalance({ operator }, account, asset) {
  const { items } = await operator.get("/admin/house");

  return items.find(
    (balance) => balance.account === account && balance.asset === asset,
  )?.available;
}

/** The named fields of each item of a list. */
export async function listed(client, path, ...fields) {
  const { items } = await client.get(path);

  return items.map((item) => fields.map((field) => item[field]));
}

export async function alertSubjects(exchange) {
  const mails = await exchange.mailTo(OPERATOR_EMAIL);

  return mails.map(({ subject }) => subject.replace("Tare alert: ", ""));
}

export const race = (client, path, bodies, options) =>
  inParallel(bodies.length, (index) =>
    client.request("POST", path, bodies[index], options),
  );

export const times = (length, make) =>
  Array.from({ length }, (_, index) => make(index));
