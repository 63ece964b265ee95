import {
  ONE,
  SYMBOL_PATTERN,
  MAX_INDEX_VENUES,
  VENUE_NAME_PATTERN,
  readAmount,
  splitSymbol,
} from "@tare/rules";
import {
  MONITORING,
  checkSettings,
  databaseUrl,
  serviceUrl,
  wholeNumber,
} from "@tare/settings";
import { z } from "zod";
import { classOf } from "./venues/classes.js";

const MAX_LEVELS = 20;
const MAX_MARKETS = 200;
const MAX_PERCENT = 20n;

const text = z.string().trim().min(1, "is empty");

const amount = z.unknown().transform((given, context) => {
  const { units, readings } = readAmount(
    typeof given === "object" ? "" : String(given),
  );

  if (readings) context.addIssue(`could mean ${readings.join(" or ")}`);
  else if (!units) context.addIssue('must be above zero, such as "0.5"');
  return units;
});

/** As a rate. The sign is required, since 0.1 could mean 10% too. */
const percent = z.unknown().transform((given, context) => {
  const [, number = ""] = /^(.*)%\s*$/.exec(given) ?? [];
  const { units } = readAmount(number);

  if (units <= MAX_PERCENT * ONE) return units / 100n;
  context.addIssue(`must be a percent up to ${MAX_PERCENT}, such as "0.1%"`);
});

const positivePercent = percent.refine(
  (rate) => rate !== 0n,
  "must be above zero",
);

const Venue = z.strictObject({
  exchange: text
    .toLowerCase()
    .refine(classOf, 'must be "tare" or the id of one of ccxt\'s exchanges'),
  ccxt: z.looseObject({ url: serviceUrl.optional() }).default({}),
  keys: z.record(z.string(), text).optional(),
  takerFee: percent.optional(),
  staleMs: wholeNumber(500, 60_000).default(5000),
});

const Market = z.strictObject({
  venues: z.record(z.string(), text).optional(),
  minVenues: wholeNumber(1, MAX_INDEX_VENUES).default(1),
  tolerance: positivePercent.prefault("0.5%"),
  markup: positivePercent.optional(),
  sizes: z
    .array(amount, `must list 1 to ${MAX_LEVELS} amounts, such as ["1", "2"]`)
    .min(1)
    .max(MAX_LEVELS)
    .optional(),
  maxInventory: amount.optional(),
  leverage: wholeNumber(1, 20).default(1),
  slippage: percent.prefault("0.2%"),
});

const QUOTING_SETTINGS = ["markup", "sizes", "maxInventory"];

function describeMarket(name, given, venueNames, refuse) {
  const symbol = name.trim().toUpperCase();
  const { type, base, quote } = splitSymbol(symbol);
  const twin =
    type === "perp" ? `${base}/${quote}:${quote}` : `${base}/${quote}`;
  const listings = given.venues
    ? Object.entries(given.venues)
    : venueNames.map((venue) => [venue, twin]);

  const missing = QUOTING_SETTINGS.filter((key) => given[key] === undefined);
  const isQuoted = missing.length < QUOTING_SETTINGS.length;

  if (!SYMBOL_PATTERN.test(symbol))
    refuse([], "must be named like SPOT_ETH_USDT or PERP_ETH_USDT");
  if (isQuoted) for (const key of missing) refuse([key], "is not set");
  if (type === "spot" && given.leverage > 1)
    refuse(["leverage"], "is only for perpetuals");
  if (listings.length < given.minVenues)
    refuse([], `needs at least ${given.minVenues} of the venues`);
  for (const [venue] of listings) {
    if (!venueNames.includes(venue))
      refuse(["venues", venue], `is none of ${venueNames.join(", ")}`);
  }

  return { ...given, symbol, type, base, quote, listings, isQuoted };
}

const originOf = ({ exchange, ccxt }) => JSON.stringify([exchange, ccxt]);

function describe(given, context) {
  const refuse = (path, message) => context.addIssue({ path, message });
  const names = Object.keys(given.venues);
  const venues = names.map((name) => ({ name, ...given.venues[name] }));
  const markets = Object.entries(given.markets).map(([name, market]) =>
    describeMarket(name, market, names, (path, message) =>
      refuse(["markets", name, ...path], message),
    ),
  );

  for (const name of names.filter((each) => !VENUE_NAME_PATTERN.test(each)))
    refuse(["venues", name], "needs a name of up to 24 letters and digits");
  if (venues.length === 0 || venues.length > MAX_INDEX_VENUES)
    refuse(["venues"], `must name 1 to ${MAX_INDEX_VENUES}`);
  if (new Set(venues.map(originOf)).size < venues.length)
    refuse(["venues"], "names one venue twice, which would give it two votes");
  if (markets.length === 0 || markets.length > MAX_MARKETS)
    refuse(["markets"], `must name 1 to ${MAX_MARKETS}`);
  if (new Set(markets.map(({ symbol }) => symbol)).size < markets.length)
    refuse(["markets"], "names one market twice");
  if (!given.databaseUrl && markets.some(({ isQuoted }) => isQuoted))
    refuse(["databaseUrl"], "is not set");

  return { ...given, venues, markets };
}

const Config = z
  .strictObject({
    tare: z.strictObject({ url: serviceUrl, keyId: text, secret: text }),
    databaseUrl: databaseUrl.optional(),
    ttlMs: wholeNumber(1000, 60_000).default(3000),
    ...MONITORING,
    venues: z.record(z.string(), Venue),
    markets: z.record(z.string(), Market),
  })
  .transform(describe);

export const readConfig = (settings) => checkSettings(Config, settings);
