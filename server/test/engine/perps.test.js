import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, assertHas, columns, openVenue } from "./support/index.js";

const LIQUIDATION_PRICES = [
  { leverage: 20, margin: "5", long: "95.5", short: "104.5" },
  { leverage: 20, added: "5", margin: "10", long: "90.5", short: "109.5" },
  { leverage: 5, margin: "20", long: "80.5", short: "119.5" },
  { leverage: 3, margin: "33.33333334", long: "67.17", short: "132.83" },
  { leverage: 1, added: "0.5", margin: "100.5", long: null, short: "200" },
];

for (const { leverage, added, margin, long, short } of LIQUIDATION_PRICES) {
  test(`1 at 100 with a margin of ${margin} is liquidated at ${long} if long and ${short} if short`, () => {
    const { ana, ben } = openVenue();
    ana.perp(leverage).buy("1", { price: "100" });
    ben.perp(leverage).sell("1");
    if (added) [ana, ben].forEach((customer) => customer.changeMargin(added));

    assertHas(ana.position, {
      side: "long",
      margin,
      liquidationPrice: long,
    });
    assertHas(ben.position, {
      side: "short",
      margin,
      liquidationPrice: short,
    });
  });
}

test("adding at another leverage adds that fill's own margin, and fees come from the balance", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.setIndex("110");

  ana.perp(5).buyFromDealer("1", "110");

  assertHas(ana.position, {
    size: "2",
    entryPrice: "105",
    margin: "27",
    liquidationPrice: "92.03",
    leverage: 8,
  });
  assert.equal(ana.available(), "972.895");
});

test("each subaccount has a position of its own", () => {
  const { ana } = openVenue();
  const hedge = ana.newSubaccount("Hedge", { USDT: "100" });

  ana.perp(20).buyFromDealer("1", "100");
  hedge.perp(20).sellToDealer("2", "100");

  assert.deepEqual(columns([ana.position, hedge.position], "side", "size"), [
    ["long", "1"],
    ["short", "2"],
  ]);
});

test("a short holds margin and fee at the higher of its limit and the best bid", () => {
  const { venue, dealer } = openVenue();
  dealer.perp(1).buy("1", { price: "102" });
  const ana = venue.customer({ USDT: "20.50199999" });
  const sell = () => ana.perp(10).sell("2", { price: "98" });
  venue.refuses("insufficient_funds", sell);

  venue.deposit(ana.subaccountId, { USDT: "0.00000001" });
  assertHas(sell(), { filledNotional: "102", hold: "9.849" });
});

test("a reduction keeps the entry and releases cost and margin in proportion", () => {
  const { ana } = openVenue();
  ana.perp(10).buyFromDealer("4", "100");

  ana.perp(10).sellToDealer("1", "102");

  assertHas(ana.position, {
    size: "3",
    cost: "300",
    margin: "30",
    entryPrice: "100",
    realizedPnl: "2",
    feesPaid: "0.251",
  });
  assert.equal(ana.available(), "971.749");
});

test("the clearing account equals the open shorts' cost minus the open longs'", () => {
  const { venue, ana, ben } = openVenue();
  ana.perp(10).buyFromDealer("1", "100");

  ben.perp(10).buy("1", { price: "102" });
  ana.close();
  assert.equal(venue.house("clearing"), "-2");

  ben.perp(10).sellToDealer("1", "101");
  assert.equal(venue.house("clearing"), "0");
});

test("a closing fee is never more than the close returns", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  venue.setIndex("96");
  dealer.perp(1).buy("1", { price: "95.01" });

  assertHas(ana.close(), { status: "filled", fee: "0.01" });
  assert.equal(ana.available(), "994.95");
});

test("a close may use the whole band, and one of the whole position may be of any worth", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("2.05", "100");
  for (const price of ["100", "97", "96.99"])
    dealer.perp(1).buy("1", { price });
  assertHas(ana.close(), { status: "cancelled", filledNotional: "197" });

  venue.setIndex("97");
  venue.refuses("below_min_notional", () => ana.close("0.04"));
  assertHas(ana.close(), { status: "filled", quantity: "0.05" });
});

test("a larger opposite order closes the position and opens a new one", () => {
  const { ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");

  ana.perp(10).sellToDealer("3", "101");

  assert.deepEqual(
    columns(
      ana.rows("positions"),
      "status",
      "side",
      "size",
      "margin",
      "realizedPnl",
    ),
    [
      ["closed", "long", "0", "0", "1"],
      ["open", "short", "2", "20.2", "0"],
    ],
  );
});

test("a resting order holds margin for its whole size, unless it is reduce-only", () => {
  const { ana } = openVenue();
  ana.perp(10).buyFromDealer("1", "100");

  assert.equal(ana.perp(10).sell("1", { price: "110" }).hold, "11.055");
  assertHas(ana.perp(10).sell("5", { price: "110", reduceOnly: true }), {
    hold: "0",
    quantity: "1",
  });
});

test("reduce-only orders are trimmed when the position shrinks, furthest first", () => {
  const { venue, ana } = openVenue();
  ana.perp(10).buyFromDealer("3", "100");
  const exits = ["130", "110", "120"].map((price) =>
    ana.perp(10).sell("1", { price, reduceOnly: true }),
  );

  ana.perp(10).sellToDealer("1.5", "100");

  assert.deepEqual(venue.book(PERP_SOL).asks, [
    ["110", "1"],
    ["120", "0.5"],
  ]);
  assertHas(venue.latest(exits[0]), {
    status: "cancelled",
    reasonCode: "nothing_to_reduce",
  });
});

test("removable margin counts a loss but not a profit", () => {
  const { venue, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  ana.changeMargin("5");

  venue.setIndex("120");
  venue.refuses("insufficient_margin", () => ana.changeMargin("-5.00000001"));

  venue.setIndex("98");
  venue.refuses("insufficient_margin", () => ana.changeMargin("-3.00000001"));
  assertHas(ana.changeMargin("-3"), {
    margin: "7",
    liquidationPrice: "93.5",
  });
  assert.equal(ana.available(), "992.95");
  venue.refuses("insufficient_funds", () => ana.changeMargin("992.96"));
  venue.refuses("invalid_amount", () => ana.changeMargin("0"));
});

test("no order may open a position that is liquidatable at the mark", () => {
  const { venue, ana } = openVenue();
  venue.send("saveSetting", { name: "perpBandRate", value: "0.1" });

  venue.refuses("would_liquidate", () =>
    ana.perp(20).buy("1", { price: "104.71" }),
  );
  assert.equal(ana.perp(20).buy("1", { price: "104.7" }).status, "new");
});

test("a resting order is checked again when it matches, and cancelled if it fails", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const risky = ana.perp(20).buy("1", { price: "100" });
  ben.perp(5).buy("1", { price: "99" });
  venue.setIndex("95");

  assert.equal(dealer.perp(1).sell("1", { price: "95" }).filledNotional, "99");
  assert.deepEqual(
    columns(ana.notices("order_cancelled"), "orderId", "reasonCode"),
    [[risky.id, "would_liquidate"]],
  );
  assert.equal(ana.available(), "1000");
});

test("no order may close a position beyond its bankruptcy price", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("2", "100");
  venue.setIndex("96");
  for (const price of ["95", "94.99"]) dealer.perp(1).buy("1", { price });

  assertHas(ana.close(), {
    filledNotional: "95",
    reasonCode: "beyond_bankruptcy",
  });
  venue.refuses("beyond_bankruptcy", () => ana.close());
});

test("the instrument caps leverage and position size", () => {
  const { venue, ana } = openVenue();
  venue.send("saveInstrument", {
    instrument: {
      symbol: PERP_SOL.symbol,
      maxLeverage: 10,
      maxPositionSize: "2",
    },
  });
  ana.perp(10).buyFromDealer("1", "100");

  venue.refuses("leverage_too_high", () =>
    ana.perp(11).buy("1", { price: "100" }),
  );
  venue.refuses("position_too_large", () =>
    ana.perp(10).buy("1.001", { price: "100" }),
  );
  assert.equal(ana.perp(10).sellToDealer("3", "100").status, "filled");
});
