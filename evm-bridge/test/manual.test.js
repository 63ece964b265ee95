import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { parseEther } from "viem/utils";
import { startChain } from "../../dev/chain/index.js";
import { freePort } from "../../dev/support/free-port.js";
import { temporaryFolder } from "../../dev/support/temporary-folder.js";
import { startBinance } from "../../provider/test/support/binance.js";
import {
  eventually,
  serveProvider,
} from "../../provider/test/support/scene.js";
import { codeUnder, runShell } from "../../server/test/operations/manual.js";
import { createMigratedDatabase } from "../../server/test/support/database.js";
import { startExchange, waitFor } from "../../server/test/support/index.js";
import { supervise } from "../../server/test/support/processes.js";
import { fund, listMarket, place } from "../../server/test/support/trading.js";
import { CLI_PATH, ETH, newAddress } from "./support/scene.js";

const PAGE = "evm-bridge.md";
const SETTINGS = JSON.parse(codeUnder(PAGE, "Set it up"));
const { assets, confirmations, walletGas } = SETTINGS.networks.ethereum;
const USDT = { asset: "USDT", ...assets.USDT };
const symbol = "SPOT_ETH_USDT";

async function followTheManual(t) {
  const port = await freePort();
  const env = {
    CUSTODY_URL: `http://127.0.0.1:${port}`,
    CUSTODY_TOKEN: randomUUID(),
  };
  const [chain, database] = await Promise.all([
    startChain(),
    createMigratedDatabase(),
  ]);
  t.after(chain.stop);
  await chain.addTokens([USDT]);

  const file = path.join(temporaryFolder("bridge"), "bridge.json");
  writeFileSync(file, JSON.stringify({ ...SETTINGS, port, pollMs: 200 }));
  const bridge = await supervise(t, {
    program: process.execPath,
    options: [CLI_PATH, "serve", "--config", file],
    env: {
      ...env,
      DATABASE_URL: database.url,
      NODE_URL: chain.url,
      SIGNER_URL: chain.url,
      WALLET: chain.wallet,
      GAS_ACCOUNT: chain.gasAccount,
    },
    startedLine: "Bridge started",
  });

  const exchange = await startExchange({ env, stored: { database } });
  t.after(exchange.stop);
  const operate = (script, variables) =>
    runShell(script, {
      env: {
        ...variables,
        TARE_URL: exchange.adminUrl,
        TARE_OPERATOR_TOKEN: exchange.operatorToken,
      },
    });
  await operate(codeUnder(PAGE, "Check it"), env);

  /** Does the act, and lets the chain and the exchange run until the new item of a user's list is completed. */
  async function complete(user, list, act) {
    const countCompleted = async () =>
      (await user.get(list)).items.filter(
        ({ status }) => status === "completed",
      ).length;
    const before = await countCompleted();

    await act();
    await waitFor(async () => {
      await exchange.context.jobs.runNow("withdrawals");
      // What the bridge sends amid a round of mining needs more blocks, though nothing waits.
      await chain.mine((await chain.countWaiting()) ? confirmations : 1);
      await exchange.context.jobs.runNow("custody-events");

      return (await countCompleted()) > before;
    });
  }

  const coinOf = ({ subaccountId }, { asset }) => ({
    subaccountId,
    asset,
    network: "ethereum",
  });

  async function deposit(user, coin, amount) {
    const { address } = await user.post(
      "/deposit-addresses",
      coinOf(user, coin),
    );

    await complete(user, "/deposits", () => chain.pay(coin, address, amount));
  }

  async function withdraw(user, coin, address, amount) {
    await complete(user, "/withdrawals", () =>
      user.post("/withdrawals", {
        ...coinOf(user, coin),
        address,
        amount,
        twoFactorCode: user.currentCode(),
      }),
    );

    const [{ txHash }] = (await user.get("/withdrawals")).items;
    return chain.rpc("eth_getTransactionReceipt", txHash);
  }

  /** The manual's settings, with these venues in place of its real ones. */
  async function addProvider(name, venues) {
    const user = await exchange.createUser({ twoFactor: true });
    await deposit(user, USDT, "30000");
    await deposit(user, ETH, "10");

    const key = await exchange.createApiKey(user, { scopes: ["read"] });
    const variables = {
      API_URL: exchange.url,
      DATABASE_URL: database.url,
      KEY_ID: key.id,
      KEY_SECRET: key.secret,
      SOURCE_NAME: name,
    };
    await operate(codeUnder("provider.md", "Set it up"), variables);

    const settings = JSON.parse(codeUnder("provider.md", "Run it"));
    return serveProvider(t, { ...settings, venues }, variables);
  }

  return { chain, exchange, bridge, deposit, withdraw, addProvider };
}

/** ETH is at 3,000 on a stand-in for Binance, and at 3,002 on another Tare. */
async function startVenues(t) {
  const [binance, other] = await Promise.all([
    startBinance(["ETH/USDT"]),
    startExchange(),
  ]);
  t.after(() => Promise.all([binance.stop(), other.stop()]));
  binance.setBook("ETH/USDT", [["2999", "50"]], [["3001", "50"]]);

  const maker = await other.createUser();
  await listMarket(other, symbol);
  await fund(other, maker, { USDT: "200000", ETH: "50" });
  await place(maker, "buy", "50", "3001", { symbol });
  await place(maker, "sell", "50", "3003", { symbol });

  return {
    North: { Binance: binance.settings },
    South: { Other: { exchange: "tare", ccxt: { url: other.url } } },
  };
}

test("by the manual, coins come in, trade at other venues' prices and go out, and the published reserves are the chain's", async (t) => {
  const { chain, exchange, bridge, deposit, withdraw, addProvider } =
    await followTheManual(t);
  const [ana, ben] = await Promise.all(
    [1, 2].map(() => exchange.createUser({ kyc: true, twoFactor: true })),
  );
  const outside = newAddress();

  const providers = [];
  for (const [name, venues] of Object.entries(await startVenues(t)))
    providers.push(await addProvider(name, venues));

  const readIndex = () => exchange.api.get(`/index/${symbol}`);
  await eventually(async () => (await readIndex()).price, "3001");
  assert.deepEqual((await readIndex()).sources, [
    { price: "3000", name: "North", venues: ["Binance"], alsoQuotes: true },
    { price: "3002", name: "South", venues: ["Other"], alsoQuotes: true },
  ]);

  await deposit(ana, USDT, "5000");
  await deposit(ben, ETH, "2");

  // North's ask and South's bid, with the markup of 0.1% and the maker's fee of 0.03%.
  for (const [user, side, price] of [
    [ana, "buy", "3004.91"],
    [ben, "sell", "2997.09"],
  ]) {
    const terms = { symbol, timeInForce: "fok" };
    const order = await waitFor(() =>
      place(user, side, "1", price, terms).catch(() => null),
    );
    assert.equal(order.averagePrice, price);
  }
  for (const provider of providers)
    assert.equal(await provider.stop("SIGTERM"), 0);

  const receipts = [
    await withdraw(ana, ETH, outside, "0.5"),
    await withdraw(ben, USDT, outside, "1200"),
  ];

  assert.equal(await chain.balanceOf(ETH, outside), "0.5");
  assert.equal(await chain.balanceOf(USDT, outside), "1200");
  assert.equal(
    await runShell("tare audit", { env: exchange.environment }),
    "No problems found.\n",
  );

  exchange.clock.advance(HOUR_MS);
  await exchange.context.jobs.runNow("solvency");
  const { items } = await exchange.api.get("/solvency");
  const reserves = Object.fromEntries(
    items.map((item) => [item.asset, item.reserves]),
  );
  assert.deepEqual(reserves, { ETH: "21.5", USDT: "63800" });

  const gasLeft = receipts.reduce(
    (left, each) =>
      left - BigInt(each.gasUsed) * BigInt(each.effectiveGasPrice),
    parseEther(walletGas),
  );
  assert.equal(await chain.balanceOf(USDT, chain.wallet), reserves.USDT);
  assert.equal(
    parseEther(await chain.balanceOf(ETH, chain.wallet)) - gasLeft,
    parseEther(reserves.ETH),
  );
  assert.equal(await bridge.stop("SIGTERM"), 0);
});
