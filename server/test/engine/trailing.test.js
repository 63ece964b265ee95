import assert from "node:assert/strict";
import { test } from "node:test";
import { columns, openVenue } from "./support/index.js";
import { Random } from "./support/random.js";

const FUNDS = { USDT: "10000000", SOL: "100000" };

test("a new peak is stored once, however many stops it raises, and survives a reload", () => {
  const { venue, ben } = openVenue();
  const owner = venue.customer(FUNDS);
  const trailAt = (price) => {
    ben.spot.sellToDealer("0.2", price);
    return owner.spot.sell("1", { trailDelta: "10" });
  };
  const stops = ["104", "101", "100", "100", "99"].map(trailAt);

  ben.spot.sellToDealer("0.2", "102");

  assert.deepEqual(columns(venue.lastRecords.trailingPeaks, "side", "price"), [
    ["sell", "102"],
  ]);
  assert.deepEqual(owner.rows("orders"), stops);

  stops.push(trailAt("98"));
  venue.reload();
  assert.deepEqual(
    stops.map((stop) => owner.cancel(stop).triggerPrice),
    ["93.6", "91.8", "91.8", "91.8", "91.8", "88.2"],
  );
});

/** The obvious way, in cents and hundredths of a percent: every stop looks at every price. */
function firedByModel(stops, cents) {
  const fired = [];

  for (const [id, stop] of stops) {
    const sign = stop.side === "sell" ? 1 : -1;
    if (sign * cents > sign * stop.peak) stop.peak = cents;
    if (sign * (stop.peak - cents) * 10_000 < stop.peak * stop.trail) continue;

    fired.push([id, String(stop.peak / 100)]);
    stops.delete(id);
  }

  return fired;
}

test("trailing stops fire when, and from the peak that, a plain model says", () => {
  for (let seed = 1; seed <= 4; seed += 1) {
    const random = new Random(seed);
    const { venue } = openVenue({ index: null });
    const [owner, mover] = [venue.customer(FUNDS), venue.customer(FUNDS)];
    const model = new Map();
    let cents = 10_000;

    for (let round = 0; round < 250; round += 1) {
      cents += random.integer(-60, 60);
      mover.spot.sellToDealer("1", String(cents / 100));

      const fired = venue.lastRecords.orders
        .filter(({ triggeredAt }) => triggeredAt !== null)
        .sort((a, b) => a.id - b.id);
      assert.deepEqual(
        columns(fired, "id", "peakPrice"),
        firedByModel(model, cents),
      );

      for (let count = random.integer(0, 4); count > 0; count -= 1) {
        const side = random.pick(["buy", "sell"]);
        const trail = 10 * random.integer(1, 50);
        const { id } = owner.spot[side]("1", {
          trailDelta: String(trail / 100),
        });
        model.set(id, { side, trail, peak: cents });
      }

      const id = random.pick([...model.keys()]);
      if (random.chance(0.5) && model.delete(id)) owner.cancel({ id });
      if (random.chance(0.03)) venue.reload();
    }
  }
});
