import { HOUR_MS } from "@tare/rules";
import { listCoinHeldBy, newcomer } from "./cast.js";

async function listAndTrade(sandbox, asset, { tickSize, quantity, prices }) {
  const symbol = `SPOT_${asset}_USDT`;
  const seller = await newcomer(sandbox);
  const buyer = await sandbox.createUser({ balances: { USDT: "1000" } });
  await listCoinHeldBy(sandbox, seller, asset);
  await sandbox.operator.post("/admin/instruments", {
    symbol,
    tickSize,
    lotSize: "1",
    minNotional: "10",
    listingPrice: prices[0],
  });

  for (const price of prices) {
    await seller.order({ symbol, side: "sell", quantity, price });
    await buyer.order({ symbol, side: "buy", quantity, price });
  }
  await buyer.order({ symbol, side: "buy", quantity, price: prices[0] });
}

/** Arrives when BONK is priced in millionths, DAI has stood still for an hour, and ONE has just had its first trade. */
async function visitorOfThinMarkets(sandbox) {
  await listAndTrade(sandbox, "DAI", {
    tickSize: "0.0001",
    quantity: "20",
    prices: ["1"],
  });
  await sandbox.advanceClock(HOUR_MS);
  await listAndTrade(sandbox, "ONE", {
    tickSize: "0.01",
    quantity: "2",
    prices: ["12.5"],
  });
  await listAndTrade(sandbox, "BONK", {
    tickSize: "0.00000001",
    quantity: "2000000",
    prices: ["0.0000076", "0.00000915", "0.00000912"],
  });
  return newcomer(sandbox);
}

export const thinMarketScenes = {
  "thin-markets": {
    cast: visitorOfThinMarkets,
    async play({ shot, tap, tab, type, find, back, dismiss }) {
      async function open(asset) {
        await type("Search markets", asset);
        await tap(new RegExp(`^${asset}\\s*/USDT`));
      }

      await tap("Dismiss checklist");
      await shot("movers");
      await open("BONK");
      await shot("tiny-price");
      await tab("Depth");
      await find("img", "Depth chart").scrollIntoViewIfNeeded();
      await shot("one-bid");
      await back();

      await open("ONE");
      await tap("Chart settings");
      await tab("Line");
      await dismiss();
      await shot("one-trade");
      await back();

      await open("DAI");
      await tab("1H");
      await tap("Chart settings");
      await tab("Candles");
      for (const name of ["Bollinger Bands", "RSI", "MACD"])
        await find("switch", name).click();
      await dismiss();
      await shot("flat");
    },
  },
};
