import { Refusal, splitSymbol, SYMBOL_PATTERN } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { Instrument, symbolInput, symbolParams } from "./schemas.js";

const Terms = z.strictObject({
  tickSize: input.positiveDecimal,
  lotSize: input.positiveDecimal,
  minNotional: input.decimal,
  maxLeverage: z.int().min(1).optional(),
  maxPositionSize: input.positiveDecimal.nullish(),
  listingPrice: input.positiveDecimal.nullish(),
});

const Listing = Terms.extend({
  symbol: symbolInput.regex(
    SYMBOL_PATTERN,
    "must be of the form SPOT_BTC_USDT or PERP_BTC_USDT",
  ),
});

export function instrumentRoutes({ engine, markets }) {
  const save = (instrument) =>
    engine.submit({ type: "saveInstrument", instrument });

  function add({ symbol, ...terms }) {
    if (markets.prices(symbol))
      throw new Refusal(
        "instrument_exists",
        `${symbol} is already listed.`,
        "symbol",
      );

    return save({ symbol, ...splitSymbol(symbol), maxLeverage: 1, ...terms });
  }

  const change = ({ symbol }, fields) =>
    save({ symbol: markets.find(symbol).instrument.symbol, ...fields });

  const list = {
    method: "GET",
    summary: "List the instruments",
    response: output.list(Instrument),
    handler: () => toList(markets.all().map(({ instrument }) => instrument)),
  };
  const aboutOne = {
    access: "operator",
    params: symbolParams,
    response: Instrument,
  };

  return [
    { ...list, path: "/instruments", access: "public" },
    { ...list, path: "/admin/instruments", access: "operator" },
    {
      method: "POST",
      path: "/admin/instruments",
      summary: "Open a new market",
      access: "operator",
      body: Listing,
      response: Instrument,
      handler: ({ body }) => add(body),
    },
    {
      ...aboutOne,
      method: "GET",
      path: "/admin/instruments/{symbol}",
      summary: "Show an instrument",
      handler: ({ params }) => markets.find(params.symbol).instrument,
    },
    {
      ...aboutOne,
      method: "PATCH",
      path: "/admin/instruments/{symbol}",
      summary: "Change an instrument's terms",
      body: Terms.partial(),
      handler: ({ params, body }) => change(params, body),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/halt",
      summary: "Halt a market; its orders stay and can be cancelled",
      handler: ({ params }) => change(params, { status: "halted" }),
    },
    {
      ...aboutOne,
      method: "POST",
      path: "/admin/instruments/{symbol}/resume",
      summary: "Resume a halted market",
      handler: ({ params }) => change(params, { status: "trading" }),
    },
  ];
}
