import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

const BRACKET = { takeProfit: "104", stopLoss: "97" };

const stopsOf = (customer) =>
  customer.rows("orders").filter(({ entryId }) => entryId !== null);

const describeStops = (customer) =>
  columns(stopsOf(customer), "triggerPrice", "quantity", "status");

for (const mode of ["perp", "margin"]) {
  test(`a ${mode} entry's first fill arms the position's stops, and the stop-loss ends the entry`, () => {
    const { venue, dealer, ana } = openVenue();
    const book = mode === "perp" ? dealer.perp(1) : dealer.spot;
    const entry = ana[mode](5).buy("4", { price: "99", ...BRACKET });
    assert.deepEqual(stopsOf(ana), []);

    venue.restart();
    venue.setIndex("100");
    book.sell("1");
    book.sell("1");
    assert.deepEqual(describeStops(ana), [
      ["104", "2", "new"],
      ["97", "2", "new"],
    ]);

    venue.restart();
    venue.setIndex("100");
    book.buy("5", { price: "96.9" });
    venue.setIndex("97");
    venue.wait(6000);

    assertHas(venue.latest(entry), { reasonCode: "stop_loss_fired" });
    assertHas(ana.position, { status: "closed", realizedPnl: "-4.2" });
    assert.equal(ana.locked(), "0");
  });
}

test("each stop must lie on its own side of the entry, and a stop-loss before liquidation", () => {
  const { venue, dealer, ana } = openVenue();
  dealer.perp(1).sell("5", { price: "100.5" });
  const perp = ana.perp(20);

  for (const [code, field, send, terms] of [
    [
      "stop_on_wrong_side",
      "stopLoss",
      perp.buy,
      { price: "99", stopLoss: "99" },
    ],
    [
      "stop_on_wrong_side",
      "stopLoss",
      perp.buy,
      { price: "102", stopLoss: "101" },
    ],
    [
      "stop_on_wrong_side",
      "takeProfit",
      perp.sell,
      { price: "101", takeProfit: "102" },
    ],
    [
      "stop_on_wrong_side",
      "takeProfit",
      perp.buy,
      { triggerPrice: "102", takeProfit: "101" },
    ],
    [
      "stop_beyond_liquidation",
      "stopLoss",
      perp.buy,
      { price: "100", stopLoss: "95.5" },
    ],
    ["would_trigger", "stopLoss", perp.buy, { stopLoss: "100.2" }],
    [
      "would_trigger",
      "stopLoss",
      ana.spot.sell,
      { price: "104", stopLoss: "101" },
    ],
    [
      "invalid_request",
      "takeProfit",
      ana.spot.sell,
      { price: "104", takeProfit: "105" },
    ],
    [
      "invalid_request",
      "stopLoss",
      perp.buy,
      { trailDelta: "1", stopLoss: "97" },
    ],
  ]) {
    assert.equal(venue.refuses(code, () => send("1", terms)).field, field);
  }

  perp.buy("1");
  venue.refuses("invalid_request", () =>
    perp.sell("1", { price: "101", stopLoss: "102" }),
  );
});

test("an entry replaces the position's stop once, and protects the next position too", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("1", "100");
  const stop = ana.attach({ triggerPrice: "90" });
  ana.perp(5).buy("3", { price: "99", stopLoss: "97" });

  dealer.perp(1).sell("1");
  assertHas(venue.latest(stop), { triggerPrice: "97", quantity: "2" });

  ana.send("amendOrder", { orderId: stop.id, triggerPrice: "98" });
  dealer.perp(1).sell("1");
  assertHas(venue.latest(stop), { triggerPrice: "98", quantity: "3" });

  dealer.perp(1).buy("3", { price: "100" });
  ana.close();
  dealer.perp(1).sell("1");
  assert.deepEqual(describeStops(ana).at(-1), ["97", "1", "new"]);
});

test("a stop-loss that the price passed while its entry waited fires with the fill", () => {
  const { venue, dealer, ana, ben } = openVenue();
  ana.perp(5).buy("1", { price: "99", stopLoss: "98" });
  ben.perp(5).buy("1", { price: "97.4" });
  venue.setIndex("97.5");

  dealer.perp(1).sell("1", { price: "99" });

  assertHas(ana.position, { status: "closed", realizedPnl: "-1.6" });
});

test("a spot buy's stops cover what it bought, outlive it, and end each other", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const entry = ana.spot.buy("5", { price: "99", ...BRACKET });
  dealer.spot.sell("1");
  venue.reload();
  dealer.spot.sell("2");
  ana.cancel(entry);
  venue.reload();

  // The take-profit finds a buyer for one coin, so the stop-loss stays for two.
  dealer.spot.buy("2", { price: "104" });
  ben.spot.sell("1");
  assert.deepEqual(describeStops(ana), [
    ["104", "3", "partially_filled"],
    ["97", "2", "new"],
  ]);

  dealer.spot.buy("5", { price: "97" });
  ben.spot.sell("1");
  assert.deepEqual(columns(stopsOf(ana), "status", "reasonCode"), [
    ["cancelled", "stop_loss_fired"],
    ["filled", null],
  ]);
  assert.equal(ana.available("SOL"), "10");
});

test("a spot stop-loss sells the coins that are left, and waits for a buyer", () => {
  const { venue, dealer, ben } = openVenue();
  const cleo = venue.customer();
  dealer.spot.sell("3", { price: "100" });
  cleo.spot.buy("3", BRACKET);
  cleo.spot.sellToDealer("1", "100");

  ben.spot.sellToDealer("1", "97");
  assertHas(stopsOf(cleo)[1], { stage: "retrying", quantity: "2" });

  dealer.spot.buy("5", { price: "96.5" });
  assert.equal(cleo.available("SOL"), "0");
});

test("a spot sell and its stop-loss share one hold, and the trigger sells what is left", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const sell = ana.spot.sell("10", { price: "103", stopLoss: "97" });
  assert.equal(ana.locked("SOL"), "10");

  dealer.spot.buy("4");
  assert.deepEqual(describeStops(ana), [["97", "6", "new"]]);

  venue.reload();
  dealer.spot.buy("7", { price: "97" });
  ben.spot.sell("1");

  assertHas(venue.latest(sell), {
    filledQty: "4",
    reasonCode: "stop_loss_fired",
  });
  assert.deepEqual([ana.available("SOL"), ana.locked("SOL")], ["0", "0"]);
});

test("a spot sell's stop-loss follows its edit, its fill and its cancel", () => {
  const { dealer, ana } = openVenue();
  const first = ana.spot.sell("2", { price: "102", stopLoss: "97" });
  const second = ana.spot.sell("2", { price: "104", stopLoss: "96" });

  ana.send("amendOrder", { orderId: first.id, quantity: "3" });
  dealer.spot.buy("3");
  ana.cancel(second);

  assert.deepEqual(columns(stopsOf(ana), "quantity", "status", "reasonCode"), [
    ["3", "cancelled", "other_filled"],
    ["2", "cancelled", null],
  ]);
});

test("cancelling all can spare the stops that protect something", () => {
  const { venue, ana } = openVenue();
  ana.perp(5).buyFromDealer("1", "100");
  const ending = [
    ana.spot.sell("1", { price: "104", stopLoss: "96" }),
    ana.perp(5).buy("1", { triggerPrice: "105" }),
  ];
  const staying = [
    ...stopsOf(ana),
    ana.attach({ triggerPrice: "95" }),
    ana.perp(5).sell("1", { triggerPrice: "94" }),
  ];

  const cancelled = ana.send("cancelAllOrders", { keepStops: true });

  assert.deepEqual(columns(cancelled, "id"), columns(ending, "id"));
  for (const stop of staying) assert.equal(venue.latest(stop).status, "new");
});

test("an entry's stop-loss that liquidation would now precede leaves the position its own", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(2).buy("1", { price: "99", stopLoss: "70", takeProfit: "110" });
  ana.perp(20).buyFromDealer("10", "100");
  const stop = ana.attach({ triggerPrice: "97" });

  venue.reload();
  venue.setIndex("100");
  dealer.perp(1).sell("1");

  assert.equal(ana.position.liquidationPrice, "91.37");
  assertHas(venue.latest(stop), { triggerPrice: "97", quantity: "11" });
  assert.deepEqual(describeStops(ana), [["110", "11", "new"]]);
});

test("the margin that an entry has yet to post counts for its stop-loss", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  const stop = ana.attach({ triggerPrice: "97" });
  ana.perp(2).buy("10", { price: "99", stopLoss: "70" });

  dealer.perp(1).sell("0.2");

  assert.equal(ana.position.liquidationPrice, "87.92");
  assertHas(venue.latest(stop), { triggerPrice: "70", quantity: "1.2" });
});
