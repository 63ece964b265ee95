import { Refusal, splitSymbol, SYMBOL_PATTERN } from "@tare/rules";
import { z } from "zod";
import { input, output, ROLES, toList } from "../../http/index.js";
import { Instrument, symbolParams } from "./schemas.js";

const Terms = z.strictObject({
  tickSize: input.positiveDecimal,
  lotSize: input.positiveDecimal,
  minNotional: input.decimal,
  maxLeverage: z.int().min(1).optional(),
  maxPositionSize: input.positiveDecimal.nullish(),
  listingPrice: input.positiveDecimal.nullish(),
});

const Listing = Terms.extend({
  symbol: input.symbol.regex(SYMBOL_PATTERN, "new_symbol"),
});

const Delisting = z
  .strictObject({
    at: z.iso
      .datetime({ offset: true, error: "time" })
      .transform(Date.parse)
      .optional()
      .describe("At least 30 minutes from now; in 7 days if left out"),
    now: z.boolean().optional().describe("Settle at once, at the last index"),
  })
  .refine(({ at, now }) => !(at && now), "delist_when");

export function instrumentRoutes({ engine, markets }) {
  const send = (type, { symbol }, fields) =>
    engine.submit({ type, symbol, ...fields });
  const save = (instrument) =>
    engine.submit({ type: "saveInstrument", instrument });

  /** A delisted market may be listed again. */
  function add({ symbol, ...terms }) {
    const isListed = ({ instrument }) =>
      instrument.symbol === symbol && instrument.status !== "delisted";
    if (markets.all().some(isListed))
      throw new Refusal("instrument_exists", { symbol }, "symbol");

    return save({ symbol, ...splitSymbol(symbol), maxLeverage: 1, ...terms });
  }

  const list = {
    method: "GET",
    summary: "List the instruments",
    response: output.list(Instrument),
    handler: () => toList(markets.all().map(({ instrument }) => instrument)),
  };
  const aboutOne = {
    access: "operator",
    roles: ["markets"],
    params: symbolParams,
    response: Instrument,
  };

  return [
    { ...list, path: "/instruments", access: "public" },
    { ...list, path: "/admin/instruments", access: "operator", roles: ROLES },
    {
      method: "POST",
      path: "/admin/instruments",
      summary: "Open a new market",
      access: "operator",
      roles: ["markets"],
      body: Listing,
      response: Instrument,
      handler: ({ body }) => add(body),
    },
    {
      ...aboutOne,
      method: "GET",
      path: "/admin/instruments/{symbol}",
      summary: "Show an instrument",
      roles: ROLES,
      handler: ({ params }) => markets.find(params.symbol).instrument,
    },
    {
      ...aboutOne,
      method: "PATCH",
      path: "/admin/instruments/{symbol}",
      summary: "Change an instrument's terms",
      body: Terms.partial(),
      handler: ({ params, body }) => save({ ...params, ...body }),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/halt",
      summary: "Halt a market; its orders stay and can be cancelled",
      handler: ({ params }) => send("haltMarket", params),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/resume",
      summary: "Resume a halted market",
      handler: ({ params }) => send("resumeMarket", params),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/delist",
      summary:
        "End a market: at its time, orders are cancelled and positions settled",
      body: Delisting,
      handler: ({ params, body }) => send("delistMarket", params, body),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/keep",
      summary: "Call off an announced delisting",
      handler: ({ params }) => send("keepMarket", params),
    },
  ];
}
