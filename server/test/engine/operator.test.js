import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../engine/index.js";
import { PERP_SOL, SPOT_SOL, SPOT_TARE, openVenue } from "./support/index.js";

const change = (venue, { symbol }, fields) =>
  venue.send("saveInstrument", { instrument: { symbol, ...fields } });

test("an instrument that the rules cannot serve is refused, naming the field", () => {
  const { venue } = openVenue();
  const faultOf = (instrument, fields) =>
    venue.refuses("invalid_instrument", () => change(venue, instrument, fields))
      .field;

  assert.equal(faultOf(SPOT_SOL, { lotSize: "0.0000001" }), "lotSize");
  assert.equal(faultOf(SPOT_SOL, { maxLeverage: 6 }), "maxLeverage");
  assert.equal(faultOf(SPOT_SOL, { base: "BTC" }), "symbol");
  assert.equal(faultOf(SPOT_TARE, { maxLeverage: 2 }), "maxLeverage");
});

test("a change to a market that is not listed says so", () => {
  const { venue } = openVenue();

  venue.refuses("not_found", () =>
    change(venue, { symbol: "SPOT_NONE_USDT" }, { minNotional: "1" }),
  );
});

test("a halted market takes only cancels, and its liquidations wait until it trades again", () => {
  const { venue, dealer, ana, ben } = openVenue();
  ana.perp(20).buyFromDealer("1", "100");
  const order = ben.perp(1).buy("1", { price: "99" });
  dealer.quote({ symbol: PERP_SOL.symbol, asks: [["101", "1"]] });

  venue.send("haltMarket", { symbol: PERP_SOL.symbol });
  venue.setIndex("90");

  venue.refuses("market_halted", () => ana.close());
  ben.cancel(order);
  assert.deepEqual(venue.book(PERP_SOL), { bids: [], asks: [] });
  assert.equal(ana.position.status, "open");

  venue.send("resumeMarket", { symbol: PERP_SOL.symbol });
  assert.equal(ana.position.status, "liquidated");
});

test("a setting keeps to its range and survives a restart", () => {
  const { venue, ana } = openVenue();
  const save = (name, value) => venue.send("saveSetting", { name, value });
  venue.refuses("invalid_setting", () => save("spotBandRate", "0.51"));
  venue.refuses("not_found", () => save("toString", "1"));

  save("spotBandRate", "0.01");
  venue.restart();
  venue.setIndex("100");

  venue.refuses("price_out_of_band", () =>
    ana.spot.buy("1", { price: "101.01" }),
  );
});

test("the operator can move only the house's own money, and no loan that is reserved", () => {
  const { venue, ana } = openVenue();
  const toInsurance = (fromAccountId, amount) =>
    venue.send("moveHouseFunds", {
      fromAccountId,
      toAccountId: HOUSE.insurance,
      asset: "USDT",
      amount,
    });
  ana.margin(5).buy("1", { price: "100" });

  for (const accountId of [
    ana.subaccountId,
    HOUSE.custody,
    HOUSE.clearing,
    HOUSE.suspense,
  ]) {
    venue.refuses("not_found", () => toInsurance(accountId, "1"));
  }
  venue.refuses("insufficient_funds", () =>
    toInsurance(HOUSE.lending, "9920.01"),
  );

  toInsurance(HOUSE.lending, "9920");
  assert.equal(venue.house("insurance"), "10920");
});
