import { callExchange } from "./actions.js";
import { path } from "./client.js";

const orNone = (text) => (text === "none" ? null : text);

const withTerms = (command) =>
  command
    .option("--tick-size <price>", "the step of prices")
    .option("--lot-size <quantity>", "the step of quantities")
    .option("--min-notional <amount>", "the smallest order, in USDT")
    .option(
      "--max-leverage <times>",
      "1 for none; up to 5 on spot and 20 on a perpetual",
      Number,
    )
    .option(
      "--max-position-size <quantity>",
      'the most that one user may hold, or "none" for the usual cap',
    )
    .option(
      "--listing-price <price>",
      'its price before any trade or index, or "none"',
    );

const termsOf = (options) =>
  Object.fromEntries(
    Object.entries(options).map(([name, value]) => [name, orNone(value)]),
  );

const STATUS_CHANGES = {
  halt: "stop trading in a market; its orders stay and can be cancelled",
  resume: "resume a halted market",
  keep: "call off an announced delisting",
};

export function addInstrumentCommands(admin) {
  const instruments = admin
    .command("instruments")
    .description("list, change, halt and delist markets");

  instruments
    .command("list")
    .description("show all instruments")
    .action(callExchange((api) => api.get("/admin/instruments")));

  instruments
    .command("show <symbol>")
    .description("show one instrument")
    .action(
      callExchange((api, symbol) =>
        api.get(path`/admin/instruments/${symbol}`),
      ),
    );

  withTerms(instruments.command("add <symbol>"))
    .description(
      "open a market such as SPOT_BTC_USDT; it needs a tick, a lot and a minimum notional",
    )
    .action(
      callExchange((api, symbol, options) =>
        api.post("/admin/instruments", { symbol, ...termsOf(options) }),
      ),
    );

  withTerms(instruments.command("change <symbol>"))
    .description(
      "change the terms given; a new tick or lot cancels the orders that do not fit it",
    )
    .action(
      callExchange((api, symbol, options) =>
        api.patch(path`/admin/instruments/${symbol}`, termsOf(options)),
      ),
    );

  instruments
    .command("delist <symbol>")
    .description(
      "announce a market's end, when its positions are settled at the index",
    )
    .option("--at <time>", "such as 2027-03-01T08:00:00Z; in 7 days by default")
    .option("--now", "settle at once, at the last index")
    .action(
      callExchange((api, symbol, options) =>
        api.post(path`/admin/instruments/${symbol}/delist`, options),
      ),
    );

  for (const [action, description] of Object.entries(STATUS_CHANGES)) {
    instruments
      .command(`${action} <symbol>`)
      .description(description)
      .action(
        callExchange((api, symbol) =>
          api.post(path`/admin/instruments/${symbol}/${action}`),
        ),
      );
  }
}
