import { max, min, MINUTE_MS } from "@tare/rules";
import { instrumentsOf } from "../listings.js";
import { drawBook } from "./book.js";
import { createProviderConnection } from "./provider-connection.js";

const QUOTE_TTL_MS = MINUTE_MS;

/** Each names two made-up venues, and shares one with its neighbour. */
function venuesOf(prices, seat) {
  const names = [1, 2].map((number) => `Simulated venue ${seat + number}`);

  return Object.fromEntries(Object.keys(prices).map((asset) => [asset, names]));
}

/** The providers, acting together. */
export function createProviders(sandbox) {
  const providers = sandbox.memory.saved.providers.map((account) =>
    createProviderConnection(sandbox, account),
  );
  const each = (act) => Promise.all(providers.map(act));

  function quoteMarket(symbol, { bids, asks }) {
    return each((provider, seat) => {
      const isOwn = (level, depth) => depth % providers.length === seat;
      const quote = {
        symbol,
        ttlMs: QUOTE_TTL_MS,
        bids: bids.filter(isOwn),
        asks: asks.filter(isOwn),
      };

      // A halted market, or a price that a provider cannot afford, must not stop the other books.
      return provider
        .send("quote", quote)
        .catch((err) =>
          sandbox.log.info({ err, symbol }, "Simulated quote refused"),
        );
    });
  }

  return {
    stayConnected: async () =>
      (await each((provider) => provider.stayConnected())).includes(true),
    close: () => each((provider) => provider.close()),

    publishIndex: (prices) =>
      each((provider, seat) =>
        provider.send("index", { prices, venues: venuesOf(prices, seat) }),
      ),

    /** The spread spans both prices, so no provider's new quotes meet another's old ones. */
    quote(coin, oldPrice, newPrice = oldPrice) {
      const [low, high] = [min(oldPrice, newPrice), max(oldPrice, newPrice)];
      return Promise.all(
        instrumentsOf(coin).map(({ symbol, type }) =>
          quoteMarket(symbol, drawBook(coin, type, low, high)),
        ),
      );
    },
  };
}
