import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { assertHas, columns, openVenue } from "./support/index.js";

const takeoversOf = (venue) =>
  venue.rows("positions").filter(({ userId }) => userId === null);
const writeOffs = (venue) =>
  columns(venue.notices("loan_written_off"), "amount", "asset");

test("a liquidated margin long is sold in the book and its loan repaid", () => {
  const { venue, dealer, ana } = openVenue();
  ana.margin(5).buyFromDealer("1", "100");
  dealer.spot.buy("1", { price: "80.3" });

  venue.setIndex("80.5");

  assertHas(ana.position, {
    status: "liquidated",
    loan: "0",
    realizedPnl: "-20",
  });
  assert.deepEqual(
    [ana.available(), venue.house("lending"), venue.house("insurance")],
    ["979.95", "10000", "1000.3"],
  );
});

test("what the book cannot take stays with insurance, with its loan", () => {
  const { venue, dealer, ana } = openVenue();
  ana.margin(5).buyFromDealer("4", "100");
  dealer.spot.buy("1", { price: "79" });

  venue.setIndex("79");

  assertHas(ana.position, {
    status: "liquidated",
    loan: "0",
    realizedPnl: "-80",
  });
  assertHas(venue.rows("liquidations")[0], {
    margin: "80",
    tradingLoss: "80",
  });
  assert.deepEqual(columns(takeoversOf(venue), "size", "margin", "loan"), [
    ["3", "0", "240"],
  ]);
});

test("takeovers pay no interest, survive a restart and are offered at each index update", () => {
  const { venue, dealer, ana, ben } = openVenue();
  ana.margin(5).sellToDealer("1", "100");
  ben.margin(5).sellToDealer("1", "100");
  venue.setIndex("125");

  venue.wait(3 * HOUR_MS);
  venue.restart();
  dealer.spot.sell("2", { price: "125.5" });
  assert.deepEqual(
    columns(takeoversOf(venue), "status", "size", "interestPaid"),
    [
      ["open", "1", "0"],
      ["open", "1", "0"],
    ],
  );

  venue.setIndex("125");
  assert.deepEqual(columns(takeoversOf(venue), "status"), [
    ["liquidated"],
    ["liquidated"],
  ]);
  assert.deepEqual(
    [venue.house("insurance"), venue.house("lending", "SOL")],
    ["989", "100"],
  );
  assert.deepEqual(writeOffs(venue), []);
});

test("the lending account writes off the USDT that the fund's budget cannot repay of a long", () => {
  const { venue, dealer, ana } = openVenue({ insurance: "30" });
  ana.margin(5).buyFromDealer("1", "100");
  dealer.spot.buy("1", { price: "70" });

  venue.setIndex("70");

  assert.deepEqual(
    [ana.available(), venue.house("insurance"), venue.house("lending")],
    ["979.95", "27", "9993"],
  );
  assert.deepEqual(writeOffs(venue), [["7", "USDT"]]);
});

test("the lending account writes off the coins that insurance cannot buy back for a short", () => {
  const { venue, dealer, ana } = openVenue({ insurance: "0" });
  ana.margin(5).sellToDealer("1", "100");
  dealer.spot.sell("1", { price: "140" });

  venue.setIndex("140");

  assert.deepEqual(
    [venue.house("lending", "SOL"), venue.house("lending")],
    ["99.857", "10000.02"],
  );
  assert.deepEqual(
    [ana.available(), venue.house("insurance")],
    ["979.95", "0"],
  );
  assert.deepEqual(writeOffs(venue), [["0.143", "SOL"]]);
});

test("without a gap or a provider, a loan is sold at a loss only after 10 seconds and under water", () => {
  const { venue, dealer, ana } = openVenue();
  ana.margin(5).buyFromDealer("1", "100");
  dealer.spot.buy("1", { price: "79.9" });

  venue.setIndex("80.1");
  venue.wait(10_000);
  assert.equal(venue.house("insurance"), "1000");

  venue.setIndex("79.95");
  assert.equal(venue.house("insurance"), "999.9");
});
