import { describeNetwork, formatOf, NETWORKS } from "@tare/rules";
import {
  MONITORING,
  checkSettings,
  databaseUrl,
  port,
  serviceUrl,
  wholeNumber,
} from "@tare/settings";
import { parseUnits } from "viem/utils";
import { z } from "zod";

const COIN_DECIMALS = 18;
const GWEI_DECIMALS = 9;
const MAX_FEE_GWEI = 100_000;

const EVM_NETWORKS = NETWORKS.filter(
  (network) => describeNetwork({ network }).chainId,
);

/** A rollup also charges for its data on Ethereum: Arbitrum in extra gas, and the OP Stack in a fee beside the gas. */
const USUAL_TRAITS = { maxGas: 250_000, isOpStack: false };
const TRAITS = { arbitrum: { maxGas: 5_000_000 }, base: { isOpStack: true } };

const amount = z
  .string('must be a decimal above zero, in quotes, such as "0.5"')
  .regex(/^(?=.*[1-9])\d+(\.\d+)?$/);

const address = z.string().transform((text, context) => {
  const read = formatOf({ network: "ethereum" }).decode(text.trim());
  if (read.problem) context.addIssue("must be an address with a good checksum");

  return read.address?.toLowerCase();
});

const Asset = z.strictObject({
  contract: address.optional(),
  decimals: wholeNumber(0, 36).optional(),
  minSweep: amount,
});

const Network = z.strictObject({
  nodeUrl: serviceUrl,
  signerUrl: serviceUrl,
  wallet: address,
  gasAccount: address,
  confirmations: wholeNumber(1, 100_000),
  finality: z.enum(["latest", "safe", "finalized"]).default("finalized"),
  walletGas: amount,
  maxFeeGwei: amount.refine(
    (text) => !(Number(text) > MAX_FEE_GWEI),
    `must be in gwei, and at most ${MAX_FEE_GWEI}`,
  ),
  maxGas: wholeNumber(100_000, 16_000_000).optional(),
  replaceAfterSeconds: wholeNumber(0, 86_400).default(120),
  assets: z.record(
    z.string().regex(/^[A-Z\d]+$/),
    Asset,
    "needs Tare's name for each asset, in capitals",
  ),
});

function describe(name, given, context) {
  const { coin, chainId } = describeNetwork({ network: name });
  const traits = { ...USUAL_TRAITS, ...TRAITS[name], ...given };
  const refuse = (path, message) => context.addIssue({ path, message });

  function describeAsset([asset, { contract = null, decimals, minSweep }]) {
    if (asset === coin && (contract || decimals !== undefined))
      refuse(["assets", asset], "is no token: it has only a minSweep");
    if (asset !== coin && (!contract || decimals === undefined))
      refuse(["assets", asset], "needs its contract and decimals");

    decimals ??= COIN_DECIMALS;
    const smallest = parseUnits(minSweep, decimals) || 1n;
    return { asset, contract, decimals, minSweep: smallest };
  }

  const assets = Object.entries(given.assets).map(describeAsset);
  const tokens = assets.filter(({ contract }) => contract);
  if (!given.assets[coin]) refuse(["assets", coin], "is not set");
  if (new Set(tokens.map(({ contract }) => contract)).size < tokens.length)
    refuse(["assets"], "has one contract under two names");
  if (given.wallet === given.gasAccount)
    refuse(["gasAccount"], "must differ from the wallet");

  return {
    ...traits,
    name,
    coin,
    chainId,
    tokens,
    assets: new Map(assets.map((listing) => [listing.asset, listing])),
    maxGas: BigInt(traits.maxGas),
    walletGas: parseUnits(given.walletGas, COIN_DECIMALS),
    maxFeePerGas: parseUnits(given.maxFeeGwei, GWEI_DECIMALS),
  };
}

const Networks = z
  .strictObject(
    Object.fromEntries(
      EVM_NETWORKS.map((name) => [
        name,
        Network.transform((...given) => describe(name, ...given)).optional(),
      ]),
    ),
    `this bridge serves only ${EVM_NETWORKS.join(", ")}`,
  )
  .transform((byName) => Object.values(byName))
  .refine(
    (networks) => networks.length > 0,
    `needs one of ${EVM_NETWORKS.join(", ")}`,
  );

const Config = z.strictObject({
  host: z.string().default("127.0.0.1"),
  port: port.default(8090),
  ...MONITORING,
  token: z
    .string("needs 32 characters or more; make one with `openssl rand -hex 32`")
    .regex(/^[!-~]{32,}$/),
  databaseUrl,
  databasePoolSize: wholeNumber(1, 100).default(10),
  webhook: z
    .strictObject({
      url: serviceUrl,
      secret: z
        .string("needs 24 bytes or more in base64")
        .regex(/^(whsec_)?[A-Za-z\d+/]{32,}={0,2}$/),
    })
    .optional(),
  pollMs: wholeNumber(10, 60_000).default(2000),
  networks: Networks,
});

export const readConfig = (settings) => checkSettings(Config, settings);
