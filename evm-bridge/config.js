import { readFileSync } from "node:fs";
import { describeNetwork, formatOf, NETWORKS } from "@tare/rules";
import { parseUnits } from "viem/utils";
import { z } from "zod";

const COIN_DECIMALS = 18;
const GWEI_DECIMALS = 9;
const LOOPBACK = /^(|localhost|127(\.\d+){3}|\[::1\])$/;
const VARIABLE = /^\$([A-Za-z_]\w*)$/;

const EVM_NETWORKS = NETWORKS.filter(
  (network) => describeNetwork({ network }).chainId,
);

/** A rollup also charges for its data on Ethereum: Arbitrum in extra gas, and the OP Stack in a fee beside the gas. */
const USUAL_TRAITS = { maxGas: 250_000, isOpStack: false };
const TRAITS = { arbitrum: { maxGas: 5_000_000 }, base: { isOpStack: true } };

const wholeNumber = (min, max) =>
  z.int(`must be a whole number from ${min} to ${max}`).min(min).max(max);

const amount = z
  .string('must be a decimal above zero, in quotes, such as "0.5"')
  .regex(/^(?=.*[1-9])\d+(\.\d+)?$/);

const address = z.string().transform((text, context) => {
  const read = formatOf({ network: "ethereum" }).decode(text.trim());
  if (read.problem) context.addIssue("must be an address with a good checksum");

  return read.address?.toLowerCase();
});

const url = (protocol, example, isSafe, advice) =>
  z
    .url({ protocol, abort: true, error: `must be such as ${example}` })
    .refine((text) => {
      const parsed = new URL(text);
      return isSafe(parsed) || LOOPBACK.test(parsed.hostname);
    }, `${advice} unless it is on this machine`);

const serviceUrl = url(
  /^https?$/,
  "https://host/path",
  ({ protocol }) => protocol === "https:",
  "must start with https://",
);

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
  maxFeeGwei: amount,
  maxGas: wholeNumber(100_000, 16_000_000).optional(),
  replaceAfterSeconds: wholeNumber(0, 86_400).default(120),
  assets: z.record(z.string().regex(/^[A-Z\d]+$/), Asset),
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
  )
  .transform((byName) => Object.values(byName))
  .refine(
    (networks) => networks.length > 0,
    `needs one of ${EVM_NETWORKS.join(", ")}`,
  );

const port = wholeNumber(0, 65_535);

const Config = z.strictObject({
  host: z.string().default("127.0.0.1"),
  port: port.default(8090),
  metricsHost: z.string().default("127.0.0.1"),
  metricsPort: port.optional(),
  token: z
    .string("needs 32 characters or more; make one with `openssl rand -hex 32`")
    .regex(/^[!-~]{32,}$/),
  databaseUrl: url(
    /^postgres(ql)?$/,
    "postgres://user:password@host/tare",
    ({ searchParams }) => searchParams.has("sslmode"),
    "must state an sslmode, such as ?sslmode=verify-full,",
  ),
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
  logLevel: z.enum(["info", "warn", "error", "silent"]).default("info"),
  networks: Networks,
});

/** Names every problem at once, and never a value: most are secrets. */
export function readConfig(settings) {
  const { data, error } = Config.safeParse(settings, { reportInput: true });
  if (data) return data;

  const problems = error.issues.map(({ path, code, input, message }) => {
    const isMissing = code === "invalid_type" && input === undefined;
    return `  ${path.join(".") || "The file"}: ${isMissing ? "is not set" : message}`;
  });
  throw new Error(
    ["These settings are missing or wrong:", ...new Set(problems)].join("\n"),
  );
}

/** A value such as "$NODE_URL" is taken from that variable. */
export function readSettingsFile(file, environment) {
  function resolve(key, value) {
    const [, name] = (typeof value === "string" && VARIABLE.exec(value)) || [];
    if (name && !environment[name])
      throw new Error(`${file} takes ${key} from ${name}, which is not set.`);

    return name ? environment[name].trim() : value;
  }

  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(file)), resolve);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;

    // The parser's own message may quote the file.
    const [place = ""] = / at position \d+/.exec(error.message) ?? [];
    throw new Error(`${file} is not JSON in UTF-8${place}.`);
  }
}
