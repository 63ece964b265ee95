import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DEFAULT_SETTINGS,
  TIERS,
  attempt,
  formatUnits,
  offersInLevels,
  parseUnits,
  planConversion,
} from "@tare/rules";
import { toDecimals, toUnits } from "./support/decimals.js";
import {
  SPOT_SOL,
  SPOT_TARE,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";
import { Random } from "./support/random.js";

/** SOL at 99.9 and 100.1, with more behind, and TARE offered at 0.25. */
function openBooks() {
  const scene = openVenue();
  const { venue, dealer } = scene;
  venue.deposit(dealer.subaccountId, { TARE: "10000" });

  dealer.spot.buy("1", { price: "99.9" });
  dealer.spot.buy("5", { price: "99.5" });
  dealer.spot.sell("1", { price: "100.1" });
  dealer.spot.sell("5", { price: "100.5" });
  dealer.spot.sell("1000", { price: "0.25", symbol: SPOT_TARE.symbol });

  return scene;
}

const convert = (user, amount, from, to, minReceive = "0") =>
  user.send("convert", { from, to, amount, minReceive });

test("all of a balance buys whole lots over two levels, at the full fee, and the rest stays", () => {
  const { venue } = openBooks();
  const user = venue.customer({ USDT: "200" });

  // 1 at 100.1 and 0.993 at 100.5 are 199.8965, and 0.05% of that is the fee.
  assertHas(convert(user, "200", "USDT", "SOL", "1.993"), {
    spent: "199.99644825",
    received: "1.993",
    fee: "0.09994825",
    leftover: "0",
  });
  assert.deepEqual(
    [user.available(), user.locked(), user.available("SOL")],
    ["0.00355175", "0", "1.993"],
  );
});

test("two coins convert by way of USDT, as two spot orders", () => {
  const { ana } = openBooks();

  assertHas(convert(ana, "1.0005", "SOL", "TARE"), {
    spent: "1",
    received: "399.2",
    fee: "0.09985",
    leftover: "0.00015",
  });
  assert.deepEqual(
    ["SOL", "TARE", "USDT"].map((asset) => ana.available(asset)),
    ["9", "399.2", "1000.00015"],
  );
  assert.deepEqual(columns(ana.rows("orders"), "side", "status", "origin"), [
    ["sell", "filled", "conversion"],
    ["buy", "filled", "conversion"],
  ]);
});

test("nothing is sold unless all can be bought, and for no less than was confirmed", () => {
  const { venue, ana } = openBooks();

  venue.refuses("no_liquidity", () => convert(ana, "3", "SOL", "TARE"));
  venue.refuses("no_liquidity", () =>
    convert(ana, "1", "SOL", "TARE", "399.21"),
  );

  venue.send("haltMarket", { symbol: SPOT_TARE.symbol });
  venue.refuses("market_halted", () => convert(ana, "1", "SOL", "TARE"));
});

test("it refuses what an order would", () => {
  const { venue, dealer, ana } = openBooks();
  dealer.spot.sell("50", { price: "102" });

  venue.refuses("same_asset", () => convert(ana, "1", "SOL", "SOL"));
  venue.refuses("unknown_asset", () => convert(ana, "1", "SOL", "DOT"));
  venue.refuses("insufficient_funds", () => convert(ana, "11", "SOL", "USDT"));
  venue.refuses("below_min_notional", () => convert(ana, "9", "USDT", "SOL"));
  venue.refuses("no_liquidity", () => convert(ana, "1000", "USDT", "SOL"));

  ana.send("freezeUser", { frozen: true });
  venue.refuses("account_frozen", () => convert(ana, "1", "SOL", "USDT"));
});

test("it passes nobody who waits in a market's line", () => {
  const { venue, ana, ben } = openBooks();
  venue.stepsPerCommand = 1;
  venue.finishesWork = false;
  ben.spot.buy("2");

  venue.refuses("market_busy", () => convert(ana, "50", "USDT", "SOL"));
});

test("its owner's order is no liquidity, and is cancelled when met", () => {
  const { venue, ana } = openBooks();
  const own = ana.spot.sell("1", { price: "100" });

  assert.equal(convert(ana, "50", "USDT", "SOL").received, "0.499");
  assertHas(venue.latest(own), { reasonCode: "self_trade" });
});

test("a maker that will be dismissed is not counted on", () => {
  const { venue, ana, ben } = openBooks();
  ben.margin(2).sell("1", { price: "100" });
  venue.letIndexGoStale();

  assertHas(convert(ana, "50.03", "USDT", "SOL"), { received: "0.499" });
});

test("nor is one whose position cap hangs on their loss limit, though their spot orders are", () => {
  const { venue, ana, ben } = openVenue({
    lending: { USDT: "1000", ETH: "10" },
  });
  const eth = { ...SPOT_SOL, symbol: "SPOT_ETH_USDT", base: "ETH" };
  const at100 = { symbol: eth.symbol, price: "100" };
  venue.send("saveInstrument", { instrument: eth });
  for (const userId of ["north", "south"])
    venue.send("publishIndex", { userId, prices: { ETH: "100" } });

  const other = ben.newSubaccount("Other", { USDT: "100", ETH: "2" });
  ben.send("setLimits", { dailyLoss: "500" });
  ben.margin(2).buy("2", { price: "100" });
  ben.margin(2).sell("0.5", at100);
  other.margin(2).sell("1", at100);
  other.spot.sell("0.2", at100);
  venue.send("saveInstrument", {
    instrument: { ...eth, maxPositionSize: "1" },
  });

  venue.refuses("no_liquidity", () => convert(ana, "1.2", "SOL", "ETH"));

  other.spot.sell("1", at100);
  assertHas(convert(ana, "1.2", "SOL", "ETH"), {
    received: "1.198",
    leftover: "0.0801",
  });
});

test("a balance under the minimum sells whole, and only whole", () => {
  const { venue } = openBooks();
  const user = venue.customer({ SOL: "0.0405", TARE: "4", USDT: "1" });
  venue.refuses("below_min_notional", () =>
    convert(user, "0.03", "SOL", "USDT"),
  );

  const small = user.send("previewSmallBalances");
  assertHas(small[0], { from: "SOL", received: "3.994002", cost: "0.005998" });
  assertHas(small[1].error, { code: "no_liquidity" });

  const [sold, unsold] = user.send("convertEach", { conversions: small });
  assertHas(sold.conversion, { spent: "0.04", received: "3.994002" });
  assertHas(unsold.error, { code: "no_liquidity" });
  assert.equal(user.available("SOL"), "0.0005");
});

const MARKETS = { SOL: SPOT_SOL, TARE: SPOT_TARE };

/** By asset, its price and about 100 USDT's worth. */
const USUAL = { USDT: ["1", "100"], SOL: ["100", "1"], TARE: ["0.25", "400"] };

/** The rules' market, from what the exchange publishes. */
function publishedMarket(venue, instrument) {
  const { bids, asks } = toUnits(venue.book(instrument));

  return {
    ...toUnits(venue.prices(instrument)),
    instrument,
    settings: DEFAULT_SETTINGS,
    bids,
    asks,
    bestBid: bids[0][0],
    bestAsk: asks[0][0],
  };
}

test("a preview from the published book is what the engine then does", () => {
  const random = new Random(19);
  const some = (amount, ...range) =>
    formatUnits(random.percentOf(parseUnits(amount), ...range));
  let made = 0;

  for (let round = 0; round < 100; round += 1) {
    const { venue, dealer, ana } = openVenue();
    for (const { subaccountId } of [dealer, ana])
      venue.deposit(subaccountId, { TARE: "10000" });

    for (const { base, symbol } of Object.values(MARKETS)) {
      const [mid, size] = USUAL[base];
      const at = (permille) => ({
        symbol,
        price: formatUnits((parseUnits(mid) * (1000n + permille)) / 1000n),
      });

      for (const away of [1n, 4n, 9n, 20n]) {
        dealer.spot.buy(some(size, 11, 150), at(-away));
        dealer.spot.sell(some(size, 11, 150), at(away));
      }
    }

    const from = random.pick(Object.keys(USUAL));
    const to = random.pick(Object.keys(USUAL).filter((each) => each !== from));
    const amount = some(USUAL[from][1], 1, 250);

    const { result: plan, refusal } = attempt(() =>
      planConversion(toUnits({ from, to, amount }), {
        tier: TIERS[0],
        available: parseUnits(ana.available(from)),
        marketOf: (asset) => publishedMarket(venue, MARKETS[asset]),
        offersIn: offersInLevels([]),
      }),
    );
    if (refusal) {
      venue.refuses(refusal.code, () => convert(ana, amount, from, to));
      continue;
    }

    const { spent, received, fee, leftover } = plan;
    assertHas(
      convert(ana, amount, from, to),
      toDecimals({ spent, received, fee, leftover }),
    );
    made += 1;
  }

  assert.ok(made > 50);
});
