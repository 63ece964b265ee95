import {
  MAX_INDEX_VENUES,
  MINUTE_MS,
  VENUE_NAME_PATTERN,
  attempt,
} from "@tare/rules";
import { z } from "zod";
import { formatTime } from "../formats.js";
import { input, output, parseInput } from "../http/index.js";

const MAX_LEVELS = 20;
const MIN_TTL_MS = 100;
const MAX_TTL_MS = MINUTE_MS;

const levels = z
  .array(z.tuple([input.positiveDecimal, input.positiveDecimal]))
  .max(MAX_LEVELS);

const Quote = z.strictObject({
  symbol: input.symbol,
  ttlMs: z.int().min(MIN_TTL_MS).max(MAX_TTL_MS),
  bids: levels,
  asks: levels,
  leverage: z.int().min(1).optional(),
});

const Index = z.object({
  prices: z.record(input.text(20), input.positiveDecimal),
  venues: z
    .record(
      input.text(20),
      z.array(z.string().regex(VENUE_NAME_PATTERN)).max(MAX_INDEX_VENUES),
    )
    .optional()
    .describe("By asset, the venues that its price comes from"),
});

export const isProvider = (caller) =>
  ["quote", "index"].some((scope) => caller?.scopes?.includes(scope));

const clientsWithQuotes = new WeakSet();

// If the engine cannot be reached, the quotes end with its reload or at their expiry.
const endQuotes = ({ engine, log }, client, symbol) =>
  engine
    .submit({ type: "endQuotes", connectionId: client.id, symbol })
    .catch((err) => log.warn({ err }, "Quotes left to expire"));

async function replaceQuotes({ context }, { client, caller, data }) {
  const { result: quote, refusal } = attempt(() => parseInput(Quote, data));
  if (refusal) {
    // The provider meant to withdraw the old prices, whatever is wrong with the new ones.
    const { data: symbol } = input.symbol.safeParse(data?.symbol);
    if (symbol) await endQuotes(context, client, symbol);
    throw refusal;
  }

  if (!clientsWithQuotes.has(client)) {
    clientsWithQuotes.add(client);
    client.once("end", () => endQuotes(context, client));
  }

  const { expiresAt } = await context.engine.submit({
    type: "replaceQuotes",
    userId: caller.userId,
    subaccountId: caller.subaccountId,
    connectionId: client.id,
    ...quote,
  });

  return { expiresAt: formatTime(expiresAt) };
}

export const PROVIDER_OPERATIONS = {
  quote: {
    summary: "Replace your ladder of quotes in one market",
    access: "quote",
    input: Quote,
    response: z.object({ expiresAt: output.time }),
    handler: replaceQuotes,
  },
  index: {
    summary: "Publish your prices from outside markets, by asset",
    access: "index",
    input: Index,
    async handler({ context }, { caller, data }) {
      await context.engine.submit({
        type: "publishIndex",
        userId: caller.userId,
        ...parseInput(Index, data),
      });
    },
  },
};
