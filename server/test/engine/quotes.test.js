import assert from "node:assert/strict";
import { test } from "node:test";
import {
  PERP_SOL,
  SPOT_SOL,
  assertHas,
  columns,
  openVenue,
} from "./support/index.js";

const LADDER = { bids: [["99", "1"]], asks: [["101", "1"]] };
const EMPTY = { bids: [], asks: [] };

test("providers share one book, and a new ladder replaces the whole old one", () => {
  const { venue, ana, ben } = openVenue();
  ana.quote(LADDER);
  ben.quote(LADDER);
  assert.deepEqual(venue.book(), { bids: [["99", "2"]], asks: [["101", "2"]] });

  ana.quote({ bids: [["99.5", "3"]] });
  assert.deepEqual(venue.book(), {
    bids: [
      ["99.5", "3"],
      ["99", "1"],
    ],
    asks: [["101", "1"]],
  });
});

test("an unchanged level keeps its place and a changed one goes to the back", () => {
  const { dealer, ana, ben } = openVenue();
  ana.quote(LADDER);
  ben.quote(LADDER);
  ana.quote({ ...LADDER, asks: [["101", "2"]] });

  dealer.spot.sell("1");
  dealer.spot.buy("1");

  assert.deepEqual(columns(ana.rows("fills"), "price"), [["99"]]);
  assert.deepEqual(columns(ben.rows("fills"), "price"), [["101"]]);
});

test("quotes are backed by funds but not stored, and a level that trades is stored as a filled order", () => {
  const { venue, dealer, ana } = openVenue();
  ana.quote({ asks: [["101", "10"]] });

  assert.deepEqual([ana.rows("orders"), ana.locked("SOL")], [[], "0"]);
  venue.refuses("insufficient_funds", () =>
    ana.spot.sell("1", { price: "102" }),
  );

  dealer.spot.buy("4");
  assert.deepEqual(
    columns(ana.rows("orders"), "origin", "status", "quantity", "fee"),
    [["quote", "filled", "4", "0.1212"]],
  );
  assert.equal(ana.available("SOL"), "6");
});

test("a quote that crosses a resting order trades at the resting price", () => {
  const { ana, ben } = openVenue();
  ben.spot.sell("1", { price: "98" });

  ana.quote(LADDER);

  assert.deepEqual(columns(ana.rows("fills"), "liquidity", "price"), [
    ["taker", "98"],
  ]);
});

const REFUSED_LADDERS = {
  insufficient_funds: {
    bids: [
      ["99", "6"],
      ["98", "6"],
    ],
  },
  crossed_quote: { bids: [["100", "1"]], asks: [["100", "1"]] },
  price_out_of_band: { bids: [["106", "1"]] },
};

for (const [code, ladder] of Object.entries(REFUSED_LADDERS)) {
  test(`the old ladder goes even if the new one is refused with ${code}`, () => {
    const { venue, ana } = openVenue();
    ana.quote(LADDER);
    venue.finishesWork = false;

    venue.refuses(code, () => ana.quote(ladder));

    assert.deepEqual(venue.book(), EMPTY);
  });
}

const ENDINGS = {
  expiry: (venue) => venue.wait(1),
  disconnect: (venue, connectionId) =>
    venue.send("endQuotes", { connectionId }),
  restart: (venue) => venue.restart(),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`quotes end on ${ending} and free their funds`, () => {
    const { venue, ana } = openVenue();
    ana.quote({ ...LADDER, ttlMs: 5000 });
    venue.wait(4999);
    assert.deepEqual(venue.book(), LADDER);

    end(venue, ana.userId);

    assert.deepEqual(venue.book(), EMPTY);
    assert.equal(ana.spot.sell("10", { price: "101" }).hold, "10");
  });
}

test("ending quotes spares other connections and, if it names a market, other markets", () => {
  const { venue, ana, ben } = openVenue();
  ana.quote(LADDER);
  ana.quote({ ...LADDER, symbol: PERP_SOL.symbol });
  ben.quote(LADDER);

  venue.send("endQuotes", {
    connectionId: ana.userId,
    symbol: SPOT_SOL.symbol,
  });

  assert.deepEqual([venue.book(), venue.book(PERP_SOL)], [LADDER, LADDER]);
});

test("a perp quote holds margin at its leverage, and its position is like any other", () => {
  const { dealer, ana } = openVenue();
  ana.quote({ symbol: PERP_SOL.symbol, leverage: 10, bids: [["100", "90"]] });

  dealer.perp(1).sell("2");

  assertHas(ana.position, {
    side: "long",
    size: "2",
    margin: "20",
    liquidationPrice: "90.5",
  });
});
