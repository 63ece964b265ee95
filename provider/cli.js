#!/usr/bin/env node
import { once } from "node:events";
import { formatUnits, readAmount } from "@tare/rules";
import { readSettingsFile } from "@tare/settings";
import { Command, InvalidArgumentError } from "commander";
import { readConfig } from "./config.js";
import { openLedger } from "./database/ledger.js";
import { startProvider } from "./provider.js";
import { connectToTare, identify } from "./tare/account.js";

const program = new Command("tare-provider")
  .description("Quotes and index prices for Tare, from other venues' books")
  .option("--config <file>", "the settings", "provider.json")
  .configureHelp({ showGlobalOptions: true });

const readSettings = () => readSettingsFile(program.opts().config, process.env);

function signedAmount(text) {
  const { units } = readAmount(text.replace(/^-/, ""));
  if (units === undefined)
    throw new InvalidArgumentError("It must be a decimal such as 1.5.");

  return text.startsWith("-") ? -units : units;
}

async function serve({ dryRun: isDryRun = false }) {
  const { log, metricsUrl, failure, stop } = await startProvider(
    readSettings(),
    { isDryRun },
  );
  const endings = [failure, once(process, "SIGTERM"), once(process, "SIGINT")];

  log.info({ metricsUrl, isDryRun }, "Provider started");
  await Promise.race(endings).finally(stop);

  // Some of ccxt's classes keep timers of their own.
  process.exit();
}

async function withLedger(work) {
  const config = readConfig(readSettings());
  if (!config.databaseUrl) throw new Error("databaseUrl is not set.");

  const ledger = await openLedger(
    config,
    await identify(connectToTare(config)),
  );
  try {
    const symbol = await work(ledger, config);
    const inventory = formatUnits(ledger.inventoryOf(symbol));

    console.log(`The inventory of ${symbol} is ${inventory}.`);
  } finally {
    await ledger.close();
  }
}

const setInventory = (market, amount) =>
  withLedger(async (ledger, { markets }) => {
    const symbol = market.toUpperCase();
    if (!markets.some((each) => each.symbol === symbol))
      throw new Error(`The settings have no market ${symbol}.`);

    await ledger.setInventory(symbol, amount);
    return symbol;
  });

const settle = (id, filled) =>
  withLedger(async (ledger) => {
    const hedge = ledger.openHedges().find((each) => each.id === id);
    if (!hedge) throw new Error(`No open hedge has the id ${id}.`);
    if (filled < 0n || filled > hedge.quantity)
      throw new Error(
        `It can have filled 0 to ${formatUnits(hedge.quantity)}.`,
      );

    await ledger.endHedge(hedge, filled);

    // This accounts for its trade, which has no id on record.
    await ledger.setInventory(hedge.symbol, ledger.inventoryOf(hedge.symbol));
    return hedge.symbol;
  });

program
  .command("serve")
  .description("quote, hedge and publish the index")
  .option("--dry-run", "log the quotes and the index, and send nothing")
  .action(serve);

program
  .command("set-inventory")
  .description("say what is unhedged, after you have traded it away yourself")
  .argument("<market>", "such as SPOT_ETH_USDT")
  .argument("<amount>", "in coins; below zero if short", signedAmount)
  .action(setInventory);

program
  .command("settle")
  .description("end a hedge whose outcome its venue does not tell")
  .argument("<hedge>", "its client order id")
  .argument("<filled>", "in coins", signedAmount)
  .action(settle);

// Failing to reach any of a host's addresses gives an error with a code and no message.
await program
  .parseAsync()
  .catch((error) => program.error(error.message || error.code));
