import { COLLATERAL, parseUnits, TOKEN } from "@tare/rules";
import { fund } from "../custody.js";
import { COINS, instrumentsOf } from "../listings.js";
import { quantityWorth } from "../market/book.js";
import { createBot } from "../users.js";

const PROVIDER_COUNT = 3;
const TRADER_COUNT = 3;

const ofEveryAsset = (usd) => ({
  [COLLATERAL]: String(usd * COINS.length),
  ...Object.fromEntries(
    COINS.map((coin) => [
      coin.asset,
      quantityWorth(coin, usd, parseUnits(coin.market.price)),
    ]),
  ),
});

const HOUSE_FUNDS = {
  insurance: { [COLLATERAL]: "5000000" },
  lending: ofEveryAsset(20_000_000),
  rewards: { [COLLATERAL]: "1000000", [TOKEN]: "100000000" },
};
const BOT_FUNDS = ofEveryAsset(50_000_000);

const createBots = (sandbox, name, count) =>
  Promise.all(
    Array.from({ length: count }, () => createBot(sandbox, name, BOT_FUNDS)),
  );

async function listMarkets({ assets, operator }) {
  for (const { networks, asset, name } of assets) {
    await operator.post("/admin/assets", { asset, name });
    for (const network of networks)
      await operator.post(`/admin/assets/${asset}/networks`, network);
  }

  for (const { type, ...instrument } of COINS.flatMap(instrumentsOf))
    await operator.post("/admin/instruments", instrument);
}

async function addProviders(sandbox) {
  const providers = await createBots(sandbox, "Provider", PROVIDER_COUNT);

  for (const [place, { key }] of providers.entries()) {
    await sandbox.operator.post(`/admin/api-keys/${key.keyId}/scopes`, {
      scopes: ["quote", "index"],
      sourceName: `Sandbox feed ${place + 1}`,
    });
  }
  sandbox.memory.save({ providers });
}

/** What an operator does with an empty database, through the same admin routes. */
export async function openForBusiness(sandbox) {
  const { exchange, memory, operator } = sandbox;

  memory.save({
    operatorToken: await exchange.context.operators.add("sandbox"),
  });
  await listMarkets(sandbox);

  for (const [account, balances] of Object.entries(HOUSE_FUNDS)) {
    await fund(sandbox, balances, (coin) =>
      operator.post(`/admin/house/${account}/deposit-addresses`, coin),
    );
  }
  await addProviders(sandbox);
}

export async function addTraders(sandbox) {
  sandbox.memory.save({
    traders: await createBots(sandbox, "Trader", TRADER_COUNT),
  });
}
