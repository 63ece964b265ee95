import { MINUTE_MS, attempt } from "@tare/rules";
import { z } from "zod";
import { formatTime } from "../formats.js";
import { input, parseInput } from "../http/index.js";
import { callerWith } from "./requests.js";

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
});

export const isProvider = (caller) =>
  ["quote", "index"].some((scope) => caller?.scopes?.includes(scope));

export function providerHandlers({ engine, log }, socket) {
  const connectionId = socket.id;
  let hasQuoted = false;

  // If the engine cannot be reached, the quotes end with its reload or at their expiry.
  const endQuotes = (symbol) =>
    engine
      .submit({ type: "endQuotes", connectionId, symbol })
      .catch((err) => log.warn({ err }, "Quotes left to expire"));

  socket.on("disconnect", () => hasQuoted && endQuotes());

  return {
    async quote(message) {
      const { userId, subaccountId } = callerWith(socket, "quote");

      const { result: quote, refusal } = attempt(() =>
        parseInput(Quote, message),
      );
      if (refusal) {
        // The provider meant to withdraw the old prices, whatever is wrong with the new ones.
        const { data: symbol } = input.symbol.safeParse(message?.symbol);
        if (symbol) await endQuotes(symbol);
        throw refusal;
      }

      hasQuoted = true;
      const { expiresAt } = await engine.submit({
        type: "replaceQuotes",
        userId,
        subaccountId,
        connectionId,
        ...quote,
      });

      return { expiresAt: formatTime(expiresAt) };
    },

    index(message) {
      const { userId } = callerWith(socket, "index");

      return engine.submit({
        type: "publishIndex",
        userId,
        ...parseInput(Index, message),
      });
    },
  };
}
