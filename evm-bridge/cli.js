#!/usr/bin/env node
import { once } from "node:events";
import { readSettingsFile } from "@tare/settings";
import { Command } from "commander";
import { openBridge } from "./bridge.js";
import { readConfig } from "./config.js";
import { openDatabase } from "./database/index.js";
import { resume } from "./networks.js";
import { listWaitingWithdrawals, readStatus } from "./status.js";
import { endByHand } from "./withdrawals.js";

const program = new Command("tare-evm-bridge")
  .description("Tare's custody bridge for Ethereum and chains like it")
  .option("--config <file>", "the settings", "bridge.json")
  .configureHelp({ showGlobalOptions: true });

const readSettings = () => readSettingsFile(program.opts().config, process.env);

async function withDatabase(work) {
  const config = readConfig(readSettings());
  const db = openDatabase(config);

  await work(db, config).finally(db.close);
}

async function serve() {
  const { url, log, run, stop } = await openBridge(readSettings());

  run();
  log.info({ url }, "Bridge started");
  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await stop();
}

async function printStatus(db, config) {
  for (const status of await readStatus(db, config.networks)) {
    const { network, blockNumber, spareAddresses, problems } = status;

    console.log(
      `${network}: block ${blockNumber}, spare addresses: ${spareAddresses}, open withdrawals: ${status.openWithdrawals}`,
    );
    for (const problem of problems) console.log(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }

  for (const { id, request, problem } of await listWaitingWithdrawals(db)) {
    const { amount, asset, network, address } = request;

    console.log(
      `${id}: ${amount} ${asset} on ${network} to ${address}. ${problem ?? "It is not signed yet."}`,
    );
  }
}

function markPaid(id, txHash) {
  if (!/^0x[\da-f]{64}$/i.test(txHash))
    throw new Error("A transaction's hash is 0x and 64 hexadecimal digits.");

  const ending = { status: "completed", txHash: txHash.toLowerCase() };
  return withDatabase((db) => endByHand(db, id, ending));
}

program.command("serve").description("run the bridge").action(serve);

program
  .command("status")
  .description("show each network and what waits; exits with 1 on any problem")
  .action(() => withDatabase(printStatus));

program
  .command("resume <network>")
  .description("sign again on a network that has halted")
  .action((network) => withDatabase((db) => resume(db, network)));

program
  .command("mark-paid <withdrawal> <hash>")
  .description("end a waiting withdrawal that this transaction has paid")
  .action(markPaid);

program
  .command("refuse <withdrawal> <reason>")
  .description("end a waiting withdrawal unpaid; its owner reads the reason")
  .action((id, reason) =>
    withDatabase((db) => endByHand(db, id, { status: "failed", reason })),
  );

// Failing to reach any of a host's addresses gives an error with a code and no message.
await program
  .parseAsync()
  .catch((error) => program.error(error.message || error.code));
