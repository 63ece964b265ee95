import { z } from "zod";
import { PriceTick } from "../features/markets/index.js";
import { parseInput } from "../http/index.js";
import { presenterOf } from "../records/index.js";

const MAX_WATCHED = 500;

const Watchlist = z.object({
  symbols: z
    .array(z.string().max(64))
    .max(MAX_WATCHED)
    .meta({ example: ["SPOT_SOL_USDT"] }),
});
const Added = z.object({ items: z.array(PriceTick) });

export const WATCHLIST_OPERATIONS = {
  watch: {
    summary:
      "Replace the markets of your `watchlist` channel, and get the tickers of those that are new to it",
    access: "public",
    input: Watchlist,
    response: Added,
    runsAlone: true,
    handler: (hub, { client, data }) =>
      presenterOf(Added)(
        hub.watch(client, parseInput(Watchlist, data).symbols),
      ),
  },
};
