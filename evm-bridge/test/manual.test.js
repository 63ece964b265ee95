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
import { codeUnder, runShell } from "../../server/test/operations/manual.js";
import { createMigratedDatabase } from "../../server/test/support/database.js";
import { startExchange, waitFor } from "../../server/test/support/index.js";
import { supervise } from "../../server/test/support/processes.js";
import { place, setIndex } from "../../server/test/support/trading.js";
import { CLI_PATH, ETH, newAddress } from "./support/scene.js";

const PAGE = "evm-bridge.md";
const SETTINGS = JSON.parse(codeUnder(PAGE, "Set it up"));
const { assets, confirmations, walletGas } = SETTINGS.networks.ethereum;
const USDT = { asset: "USDT", ...assets.USDT };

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
  writeFileSync(file, JSON.stringify({ ...SETTINGS, port, pollMs: 50 }));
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
  await runShell(codeUnder(PAGE, "Check it"), {
    env: {
      ...env,
      TARE_URL: exchange.adminUrl,
      TARE_OPERATOR_TOKEN: exchange.operatorToken,
    },
  });

  /** Lets the chain and the exchange run until the newest item of a user's list is completed. */
  const completion = (user, list) =>
    waitFor(async () => {
      await exchange.context.jobs.runNow("withdrawals");
      if (await chain.countWaiting()) await chain.mine(confirmations);
      await exchange.context.jobs.runNow("custody-events");

      return (await user.get(list)).items[0]?.status === "completed";
    });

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

    await chain.pay(coin, address, amount);
    await completion(user, "/deposits");
  }

  async function withdraw(user, coin, address, amount) {
    await user.post("/withdrawals", {
      ...coinOf(user, coin),
      address,
      amount,
      twoFactorCode: user.currentCode(),
    });
    await completion(user, "/withdrawals");

    const [{ txHash }] = (await user.get("/withdrawals")).items;
    return chain.rpc("eth_getTransactionReceipt", txHash);
  }

  return { chain, exchange, bridge, deposit, withdraw };
}

test("by the manual, coins come in, trade and go out, and the published reserves are the chain's", async (t) => {
  const { chain, exchange, bridge, deposit, withdraw } =
    await followTheManual(t);
  const [ana, ben] = await Promise.all(
    [1, 2].map(() => exchange.createUser({ kyc: true, twoFactor: true })),
  );
  const outside = newAddress();

  await deposit(ana, USDT, "5000");
  await deposit(ben, ETH, "2");
  await setIndex(exchange, { ETH: "3000" });
  await place(ben, "sell", "1", "3000", { symbol: "SPOT_ETH_USDT" });
  await place(ana, "buy", "1", "3000", { symbol: "SPOT_ETH_USDT" });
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
  assert.deepEqual(reserves, { ETH: "1.5", USDT: "3800" });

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
