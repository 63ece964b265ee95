import assert from "node:assert/strict";
import { test } from "node:test";
import {
  DEFAULT_SETTINGS,
  attempt,
  holdAsset,
  maxQuantity,
  parseUnits,
  previewOrder,
  previewReversal,
  tierFor,
} from "@tare/rules";
import fc from "fast-check";
import { toUnits } from "./support/decimals.js";
import { PERP_SOL, SPOT_SOL, assertHas, openVenue } from "./support/index.js";

const RUNS = { seed: 3, numRuns: 400, unbiased: true };

const between = (least, most) => fc.bigInt(parseUnits(least), parseUnits(most));
const sides = fc.constantFrom("buy", "sell");

/** One order a level: the form sees only levels, and each fill's fee is rounded by itself. */
const levels = (least, most) =>
  fc.uniqueArray(
    fc.tuple(
      between(least, most).map((price) => price - (price % SPOT_SOL.tickSize)),
      between("0.11", "3"),
    ),
    {
      selector: ([price]) => price,
      maxLength: 6,
    },
  );

const scenes = fc
  .constantFrom(["spot", 1], ["margin", 5], ["perp", 20])
  .chain(([mode, mostLeverage]) => {
    const leverage = fc.integer({ min: 1, max: mostLeverage });
    const limit = fc.record({
      type: fc.constant("limit"),
      price: between("96.5", "103.5"),
      timeInForce: fc.constantFrom("gtc", "gtc", "ioc", "post_only"),
    });

    return fc.record({
      order: fc.record({
        mode: fc.constant(mode),
        side: sides,
        leverage,
        quantity: between("0.05", "6"),
      }),
      pricing: fc.oneof(limit, limit, fc.constant({ type: "market" })),
      opening: fc.option(
        fc.record({ side: sides, leverage, quantity: between("0.11", "3") }),
        { freq: 3 },
      ),
      funds: fc.record({
        USDT: between("320", "700"),
        SOL: between("3.2", "7"),
      }),
      staked: fc.constantFrom("1", "1", "10000"),
      bids: levels("97.5", "99.99"),
      asks: levels("100.01", "102.5"),
    });
  });

/** Sets the scene up in an engine, and reads from that engine what the app would know. */
function stage({
  order,
  pricing,
  opening,
  resting,
  funds,
  staked,
  bids,
  asks,
}) {
  const { venue, dealer } = openVenue({
    lending: { USDT: "1000000", SOL: "10000" },
  });
  const { mode } = order;
  const { symbol } = mode === "perp" ? PERP_SOL : SPOT_SOL;
  const instrument = toUnits(
    venue.send("saveInstrument", {
      instrument: { symbol, maxPositionSize: "40" },
    }),
  );

  const ana = venue.customer({ ...funds });
  const form = (leverage) => (mode === "spot" ? ana.spot : ana[mode](leverage));
  ana.stake(staked);
  if (opening) {
    const { buyFromDealer, sellToDealer } = form(opening.leverage);
    (opening.side === "buy" ? buyFromDealer : sellToDealer)(
      opening.quantity,
      "100.07",
    );
  }

  dealer.quote({ symbol, bids, asks });
  const own =
    resting &&
    form(5)[opening.side](resting.quantity, { price: resting.price });
  const book = toUnits(venue.book(instrument));
  const request = { ...order, ...pricing };

  return {
    venue,
    ana,
    own,
    request,
    market: {
      ...toUnits(venue.prices(instrument)),
      ...book,
      instrument,
      settings: DEFAULT_SETTINGS,
      bestBid: book.bids[0]?.[0] ?? null,
      bestAsk: book.asks[0]?.[0] ?? null,
    },
    account: {
      tier: tierFor(parseUnits(staked)),
      position: toUnits(ana.position) ?? null,
      available: parseUnits(ana.available(holdAsset(request, instrument))),
    },
    place: (quantity) =>
      attempt(() => form(order.leverage)[order.side](quantity, { ...pricing })),
  };
}

/** The preview counts what rests as filled later, so the dealer fills it. */
function fillRest({ dealer }, { symbol, side, price, status }) {
  if (status !== "new" && status !== "partially_filled") return;

  dealer.send("saveSetting", { name: "perpBandRate", value: "0.5" });
  dealer.quote({ symbol, [side === "buy" ? "asks" : "bids"]: [[price, "10"]] });
}

const sum = (rows, field) =>
  rows.reduce((total, row) => total + row[field], 0n);

test("the preview equals what the engine then does", () => {
  const outcomes = new Set();

  const property = fc.property(scenes, (scene) => {
    const { venue, ana, request, market, account, place } = stage(scene);
    const preview = previewOrder(request, market, account);

    const { result: placed, refusal } = place(request.quantity);
    outcomes.add(refusal?.code ?? placed.status);
    assert.equal(preview.refusal?.reason, refusal?.reason);
    if (refusal) return;

    fillRest(venue, placed);
    const { quantity, price, reduceOnly, filledQty, filledNotional, fee } =
      toUnits(venue.latest(placed));
    const fills = toUnits(ana.rows("fills")).filter(
      ({ orderId }) => orderId === placed.id,
    );
    assertHas(preview, {
      quantity,
      price,
      reduceOnly,
      filledQty,
      fee,
      notional: filledNotional,
    });
    assertHas(preview, {
      rebate: sum(fills, "rebate"),
      realizedPnl: sum(fills, "realizedPnl"),
    });

    assert.equal(preview.position !== null, ana.position?.status === "open");
    if (preview.position) {
      assertHas(toUnits(ana.position), {
        ...preview.position,
        liquidationPrice: preview.liquidationPrice,
      });
    }
  });
  fc.assert(property, RUNS);

  assert.deepEqual([...outcomes].sort(), [
    "below_min_notional",
    "cancelled",
    "filled",
    "insufficient_funds",
    "new",
    "no_liquidity",
    "partially_filled",
    "price_out_of_band",
    "would_trade",
  ]);
});

test("the preview of a stop has the engine's trigger, or its refusal", () => {
  const stops = fc.oneof(
    fc.record({
      type: fc.constant("stop"),
      triggerPrice: between("90", "110"),
      price: fc.option(between("90", "110")),
    }),
    fc.record({
      type: fc.constant("trailing_stop"),
      trailDelta: between("0", "11"),
    }),
  );

  const property = fc.property(scenes, stops, (scene, pricing) => {
    const { request, market, account, place } = stage({ ...scene, pricing });
    const preview = previewOrder(request, market, account);

    const { result: placed, refusal } = place(request.quantity);
    assert.equal(preview.refusal?.reason, refusal?.reason);
    if (refusal) return;

    const { quantity, price, triggerPrice, triggerDirection } = toUnits(placed);
    assertHas(preview, { quantity, price, triggerPrice, triggerDirection });
  });

  fc.assert(property, { ...RUNS, numRuns: 100 });
});

test("the preview of a reversal equals what the engine then does, also to the user's own order", () => {
  const outcomes = new Set();
  const withPosition = scenes.filter(
    ({ order, opening }) => opening && order.mode !== "spot",
  );
  const ticksAway = fc.bigInt(1n, 100n);

  const property = fc.property(withPosition, ticksAway, (scene, ticks) => {
    const sign = scene.opening.side === "buy" ? -1n : 1n;
    const price = parseUnits("100") + sign * ticks * SPOT_SOL.tickSize;
    // The form cannot see an order's place within its level, and warns as if it were first.
    fc.pre([...scene.bids, ...scene.asks].every(([level]) => level !== price));

    const { venue, ana, own, market, account } = stage({
      ...scene,
      resting: { price, quantity: "0.5" },
    });
    const { subaccountId } = ana;
    const terms = { subaccountId, leverage: scene.order.leverage };
    const preview = previewReversal(account.position, terms, market, {
      ...account,
      available: parseUnits(ana.available()),
      openOrders: [toUnits(own)],
    });

    const { result: orders, refusal } = attempt(() =>
      ana.send("reversePosition", { positionId: ana.position.id, ...terms }),
    );
    const { status, reasonCode, reduceOnly } = venue.latest(own);
    const fate = reasonCode ?? (reduceOnly ? "reduceOnly" : status);
    outcomes.add(refusal?.code ?? fate);
    assert.equal(preview.refusal?.reason, refusal?.reason);
    if (refusal) return;

    const fills = toUnits(ana.rows("fills")).filter(({ orderId }) =>
      orders.some(({ id }) => id === orderId),
    );
    assertHas(preview, {
      filledQty: sum(toUnits(orders), "filledQty"),
      realizedPnl: sum(fills, "realizedPnl"),
      fee: sum(fills, "fee"),
    });
    assertHas(toUnits(ana.position), {
      ...preview.position,
      liquidationPrice: preview.liquidationPrice,
    });
    assert.equal(preview.selfTrades.length > 0, fate === "self_trade");
    assert.equal(preview.madeReduceOnly.length > 0, fate === "reduceOnly");
  });
  fc.assert(property, RUNS);

  for (const outcome of ["new", "no_liquidity", "reduceOnly", "self_trade"])
    assert.ok(outcomes.has(outcome), outcome);
});

test("the engine accepts the maximum quantity, and not one lot more", () => {
  const property = fc.property(scenes, (scene) => {
    const { request, market, account, place } = stage(scene);
    const most = maxQuantity(request, market, account);

    const { result: placed, refusal } = place(most || request.quantity);
    fc.pre(
      !["no_liquidity", "price_out_of_band", "would_trade"].includes(
        refusal?.code,
      ),
    );
    assert.equal(refusal, undefined);
    assert.equal(parseUnits(placed.quantity), most);

    const more = stage(scene).place(most + market.instrument.lotSize);
    if (placed.reduceOnly) assert.equal(more.result.quantity, placed.quantity);
    else
      assert.match(
        more.refusal.code,
        /^(insufficient_funds|position_too_large)$/,
      );
  });

  fc.assert(property, { ...RUNS, numRuns: 200 });
});
