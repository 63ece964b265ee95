// Two other Tare sandboxes are the venues, through @tare/ccxt.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startBadLink } from "../../dev/support/bad-link.js";
import { startSandbox } from "../../e2e/support/sandbox.js";
import { eventually, openHome, serveProvider } from "./support/scene.js";

const BALANCES = { USDT: "100000", SOL: "1000" };

/** A sandbox whose SOL markets show that bid and ask, and an account there to hedge with. */
async function openVenue(bid, ask) {
  const sandbox = await startSandbox();
  after(sandbox.stop);

  const [maker, hedger] = await Promise.all([
    sandbox.createUser({ balances: BALANCES }),
    sandbox.createUser({ balances: BALANCES, twoFactor: true }),
    sandbox.setPrices({ SOL: bid }),
  ]);
  for (const symbol of ["SPOT_SOL_USDT", "PERP_SOL_USDT"]) {
    await maker.order({ symbol, side: "buy", quantity: "50", price: bid });
    await maker.order({ symbol, side: "sell", quantity: "50", price: ask });
  }

  const { subaccountId } = hedger;
  const { id: apiKey, secret } = await hedger.post("/api-keys", {
    subaccountId,
    name: "Hedges",
    scopes: ["read", "trade"],
    twoFactorCode: await hedger.currentCode(),
  });
  const link = await startBadLink(sandbox.urls.api);
  after(link.stop);

  const settings = { exchange: "tare", ccxt: { url: link.url } };
  return {
    link,
    settings,
    keyed: { ...settings, keys: { apiKey, secret } },

    async readHedges(symbol) {
      const query = new URLSearchParams({ subaccountId, symbol });
      const { items } = await hedger.get(`/fills?${query}`);

      return items.reverse().map(({ side, qty }) => `${side} ${qty}`);
    },
  };
}

const [{ exchange, scene }, north, south] = await Promise.all([
  openHome(),
  openVenue("100", "100.2"),
  openVenue("99.9", "100.1"),
]);
after(exchange.stop);

test("each fill is hedged exactly once, wherever the provider is killed", async (t) => {
  const { symbol, settingsFor, shows, trade, readInventory } = await scene(t, {
    coin: "SOL",
  });
  const settings = settingsFor({ North: north.keyed, South: south.settings });
  const provider = await serveProvider(t, settings);
  const quoted = () => shows("2 at 99.82", "2 at 100.39");
  const hedges = [];

  async function killAndExpect(hedge) {
    await provider.stop("SIGKILL");
    await shows("", "");
    north.link.mend();
    await provider.start();

    hedges.push(hedge);
    await eventually(() => north.readHedges(symbol), hedges);
    await eventually(readInventory, "0");
    await quoted();
  }

  await quoted();
  await Promise.all([
    north.link.loseReply(/^POST \/orders /),
    trade("buy", "1"),
  ]);
  await killAndExpect("buy 1");

  const [{ deliver }] = await Promise.all([
    north.link.loseRequest(/^POST \/orders /),
    trade("sell", "1.5"),
  ]);
  await killAndExpect("sell 1.5");
  assert.match(await deliver(), /key_closed/);

  // A hung provider never hears of this fill.
  provider.signal("SIGSTOP");
  await trade("sell", "0.5");
  await killAndExpect("sell 0.5");

  assert.equal(await provider.stop("SIGTERM"), 0);
  assert.deepEqual(await north.readHedges(symbol), hedges);
});

test("two providers make a perpetual's index, and hedges go to the better venue that works", async (t) => {
  const perp = await scene(t, { coin: "SOL", mode: "perp" });
  const { symbol, settingsFor, start, shows, trade, readInventory } = perp;
  await start(
    settingsFor({ North: north.keyed, South: south.keyed }, { leverage: 2 }),
  );

  const { tare } = (await scene(t)).settingsFor();
  await start({
    tare,
    venues: { South: south.settings },
    markets: { [symbol]: {} },
  });

  await eventually(
    async () => {
      const { sources } = await exchange.api.get(`/index/${symbol}`);
      return new Set(
        sources.map(({ price, venues }) => `${price} from ${venues}`),
      );
    },
    new Set(["100 from South", "100.05 from North,South"]),
  );
  await shows("2 at 99.82", "2 at 100.29");

  await trade("buy", "2");
  await eventually(() => south.readHedges(symbol), ["buy 2"]);
  await trade("sell", "1");
  await eventually(() => north.readHedges(symbol), ["sell 1"]);
  await eventually(readInventory, "0");

  north.link.cut();
  await shows("2 at 99.72", "2 at 100.29");
  await trade("sell", "0.5");
  await eventually(() => south.readHedges(symbol), ["buy 2", "sell 0.5"]);
  north.link.mend();
});
