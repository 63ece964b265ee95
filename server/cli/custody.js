import {
  NETWORKS,
  readAddress,
  readAmount,
  readMemo,
  SECOND_MS,
} from "@tare/rules";
import { InvalidArgumentError, Option } from "commander";
import { readCustodyConfig } from "../config.js";
import { checkBridge } from "../custody/check/index.js";
import { print } from "./print.js";

const SHOWN_BREACHES = 20;

function toAmount(text) {
  const { units } = readAmount(text);
  if (!units) throw new InvalidArgumentError("Give an amount such as 0.5.");

  return units;
}

function toSeconds(text) {
  if (!/^\d+$/.test(text))
    throw new InvalidArgumentError("Give a whole number of seconds.");

  return Number(text);
}

function readWithdrawal({ network, withdraw: amount, to, memo = null }) {
  if (!amount !== !to) throw new Error("--withdraw and --to go together.");
  if (!amount) return undefined;

  const read = {
    ...readMemo(memo, { network }),
    ...readAddress(to, { network }),
  };
  if (read.refusal) throw new Error(read.refusal.reason);

  return { address: read.address, memo: read.memo, amount };
}

function readPlan(options) {
  const { asset, network, deposit, withdraw, wait } = options;
  if ((asset || network || deposit || withdraw) && !(asset && network))
    throw new Error("Name the coin with both --asset and --network.");

  return {
    coin: asset && { asset: asset.trim().toUpperCase(), network },
    deposit,
    withdrawal: readWithdrawal(options),
    waitMs: wait * SECOND_MS,
    tell: console.error,
  };
}

function describe({ name, ran, breaches }) {
  if (!ran) return `${name}: not tried`;
  if (breaches.length === 0) return `${name}: ok`;

  const more = breaches.length - SHOWN_BREACHES;
  return [
    `${name}: FAILED`,
    // They quote the bridge, and a terminal would obey its control characters.
    ...breaches
      .slice(0, SHOWN_BREACHES)
      .map((text) => text.replace(/\p{Cc}/gu, " ")),
    ...(more > 0 ? [`--json lists ${more} more.`] : []),
  ].join("\n  ");
}

async function check(options, command) {
  const plan = readPlan(options);
  const report = await checkBridge(readCustodyConfig(process.env), plan);

  if (options.json) print(report, command);
  else console.log(report.checks.map(describe).join("\n"));
  if (!report.ok) process.exitCode = 1;
}

export function defineCommand(group) {
  group
    .command("check")
    .description(
      "run the custody contract against CUSTODY_URL; exits with 1 on any breach",
    )
    .option("--asset <asset>", "also ask for addresses of this asset")
    .addOption(
      new Option("--network <network>", "on this network").choices(NETWORKS),
    )
    .option("--deposit", "show an address, and follow what you send to it")
    .option("--withdraw <amount>", "really pay this much, once", toAmount)
    .option("--to <address>", "to this address of yours")
    .option("--memo <memo>", "with this memo")
    .option("--wait <seconds>", "how long a payment may take", toSeconds, 7200)
    .option("--json", "print JSON instead of sentences")
    .action(check);
}
