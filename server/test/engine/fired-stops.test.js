import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, columns, openVenue } from "./support/index.js";

const told = (customer) =>
  columns(
    customer.notices("stop_triggered"),
    "stopKind",
    "outcome",
    "reasonCode",
  );

function withLong(leverage = 5) {
  const scene = openVenue();
  scene.ana.perp(leverage).buyFromDealer("1", "100");

  return {
    ...scene,
    bid: (size, price) => scene.dealer.perp(1).buy(size, { price }),
  };
}

test("a stop-loss whose limit lies beyond the band sells to the bid that waits", () => {
  const { venue, ana, bid } = withLong();
  ana.perp(5).sell("1", { triggerPrice: "95", price: "91", reduceOnly: true });
  bid("1", "94.99");

  venue.setIndex("95");

  assert.deepEqual(told(ana), [["stop_loss", "filled", null]]);
  assertHas(ana.notices("stop_triggered")[0], {
    subaccountId: ana.subaccountId,
    filledQty: "1",
    averagePrice: "94.99",
  });
});

test("a take-profit that fires into an empty book waits for its trigger again", () => {
  const { venue, ana, bid } = withLong();
  const stop = ana.attach({ triggerPrice: "105" });

  venue.setIndex("105");
  venue.wait(1000);
  assert.deepEqual(told(ana), [["take_profit", "waiting", "no_liquidity"]]);

  venue.restart();
  venue.setIndex("95");
  bid("1", "95");
  venue.wait(6000);
  assertHas(venue.latest(stop), { status: "new", triggeredAt: null });

  venue.setIndex("104.99");
  bid("1", "104.9");
  assertHas(venue.latest(stop), { status: "new", stage: null });

  venue.setIndex("105");
  assertHas(venue.latest(stop), { status: "filled", filledNotional: "104.9" });
});

test("a take-profit takes only what lies within 1% of its trigger, for as long as the trigger is reached", () => {
  const { venue, ana, bid } = withLong();
  const stop = ana.attach({ triggerPrice: "105" });
  venue.setIndex("104");
  bid("0.4", "103.95");
  bid("1", "103.94");

  venue.setIndex("105");
  assertHas(venue.latest(stop), { filledQty: "0.4", triggeredAt: null });

  bid("1", "104");
  assertHas(venue.latest(stop), { status: "filled", filledNotional: "103.98" });
  assert.deepEqual(told(ana), [
    ["take_profit", "waiting", "no_liquidity"],
    ["take_profit", "filled", null],
  ]);
});

test("a spot take-profit that waits again holds nothing, and can be moved", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const stop = ana.spot.sell("2", { triggerPrice: "104" });
  dealer.spot.buy("1", { price: "103" });

  ben.spot.sellToDealer("1", "104");
  assert.equal(ana.locked("SOL"), "0");

  ana.send("amendOrder", { orderId: stop.id, triggerPrice: "104.5" });
  dealer.spot.buy("1", { price: "104" });
  assertHas(venue.latest(stop), { filledQty: "1", stage: null });
});

test("a reduce-only stop keeps trying, down to less than the market's minimum", () => {
  const { venue, ana, bid } = withLong();
  const stop = ana
    .perp(5)
    .sell("0.5", { triggerPrice: "95", reduceOnly: true });
  bid("0.45", "95");

  venue.setIndex("95");
  assertHas(venue.latest(stop), { filledQty: "0.45", stage: "retrying" });

  bid("1", "92.14");
  assert.equal(venue.latest(stop).filledQty, "0.45");

  bid("1", "94");
  assertHas(venue.latest(stop), { status: "filled", filledNotional: "47.45" });
  assert.deepEqual(told(ana), [
    ["stop_loss", "retrying", "no_liquidity"],
    ["stop_loss", "filled", null],
  ]);
});

test("a stop that would lose more than the margin lets others pass, and trades once margin is added", () => {
  const { venue, ana, ben, bid } = withLong(20);
  ben.perp(5).buyFromDealer("1", "100");
  const [first, second] = [ana, ben].map((each) =>
    each.attach({ triggerPrice: "96" }),
  );
  bid("2", "94");

  venue.setIndex("96");
  assert.deepEqual(told(ana), [["stop_loss", "retrying", "beyond_bankruptcy"]]);
  assert.equal(venue.latest(second).status, "filled");

  ana.changeMargin("1");
  assertHas(venue.latest(first), { status: "filled", filledNotional: "94" });
});

test("stops that keep trying are served in the order in which they fired", () => {
  const { venue, ana, ben, bid } = withLong();
  ben.perp(5).buyFromDealer("1", "100");
  const second = ana.attach({ triggerPrice: "95" });
  const first = ben.attach({ triggerPrice: "96" });
  venue.setIndex("95");

  bid("1.5", "95");

  assert.equal(venue.latest(first).filledQty, "1");
  assert.equal(venue.latest(second).filledQty, "0.5");
});

test("a spot stop-loss sells although the fall has made it worth less than the minimum", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const stop = ana.spot.sell("0.102", { triggerPrice: "99" });
  dealer.spot.buy("1", { price: "96" });

  ben.spot.sellToDealer("1", "99");

  assertHas(venue.latest(stop), { status: "filled", filledNotional: "9.792" });
});

test("the owner of a stop that is rejected is told why", () => {
  const { ana, ben } = openVenue();
  ana.spot.sell("1", { triggerPrice: "99" });

  ben.spot.sellToDealer("1", "99");

  assert.deepEqual(told(ana), [["stop_loss", "rejected", "no_liquidity"]]);
});

test("a user is told, once, that a freeze has cancelled their stops", () => {
  const { venue, ana, ben } = openVenue();
  for (const triggerPrice of ["98", "99"]) ana.spot.sell("1", { triggerPrice });

  for (const { userId } of [ana, ben])
    venue.send("freezeUser", { userId, frozen: true });

  assert.equal(ana.notices("orders_frozen").length, 1);
  assert.equal(ben.notices("orders_frozen").length, 0);
});

test("the owner of a resting stop is told when it gives way to their nearer orders", () => {
  const { venue, ana } = withLong();
  const exit = (quantity, terms) =>
    ana.perp(5).sell(quantity, { reduceOnly: true, ...terms });
  const stop = exit("1", { triggerPrice: "95", price: "97" });
  venue.setIndex("95");

  exit("0.4", { price: "96" });
  exit("0.6", { price: "96" });

  assert.deepEqual(
    columns(ana.notices("order_reduced"), "orderId", "quantity"),
    [[stop.id, "0.6"]],
  );
  assert.deepEqual(
    columns(ana.notices("order_cancelled"), "orderId", "reasonCode"),
    [[stop.id, "nothing_to_reduce"]],
  );
});

test("a stop that a restart catches half way waits for the providers to come back", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const stop = ana.spot.sell("2", { triggerPrice: "99.9" });
  dealer.quote({
    bids: [
      ["99.8", "1"],
      ["99.7", "1"],
    ],
  });
  venue.finishesWork = false;
  ben.spot.sellToDealer("1", "99.9");
  venue.send("work", { steps: 1 });
  venue.send("work", { steps: 1 });
  assertHas(venue.latest(stop), { stage: "trading", filledQty: "1" });

  venue.finishesWork = true;
  venue.restart();
  dealer.quote({ bids: [["99.7", "1"]] });

  assertHas(venue.latest(stop), { status: "filled", filledNotional: "199.5" });
});

test("a take-profit that waits for a price follows a new slippage without a restart", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(5).buyFromDealer("1", "100");
  const stop = ana.attach({ triggerPrice: "102" });
  dealer.perp(1).buy("1", { price: "100.5" });
  venue.setIndex("102");
  assertHas(venue.latest(stop), { stage: "retrying", filledQty: "0" });

  venue.send("saveSetting", { name: "marketSlippageRate", value: "0.02" });

  assertHas(ana.position, { status: "closed", realizedPnl: "0.5" });
});

test("a stop that keeps trying takes a bid as soon as a wider band reaches it", () => {
  const { venue, ana, bid } = withLong();
  const stop = ana.attach({ triggerPrice: "95" });
  bid("1", "90");
  venue.setIndex("95");
  assertHas(venue.latest(stop), { stage: "retrying", filledQty: "0" });

  venue.send("saveSetting", { name: "perpBandRate", value: "0.1" });

  assertHas(venue.latest(stop), { status: "filled", filledNotional: "90" });
});

test("without an index, it takes a far bid as soon as somebody has traded there", () => {
  const { dealer, ana, ben } = openVenue({ index: null });
  dealer.spot.sell("1", { price: "100" });
  ana.spot.buy("1", { price: "100", stopLoss: "99" });
  dealer.spot.buy("1", { price: "99" });
  dealer.spot.buy("2", { price: "70" });

  ben.spot.sell("1", { price: "99" });
  assert.deepEqual(told(ana), [["stop_loss", "retrying", "no_liquidity"]]);

  ben.spot.sell("1", { price: "70" });
  assert.deepEqual(told(ana).at(-1), ["stop_loss", "filled", null]);
});
