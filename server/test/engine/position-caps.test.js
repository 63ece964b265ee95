import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP_SOL, openVenue } from "./support/index.js";

const { symbol } = PERP_SOL;
const TOO_LARGE = "position_too_large";

const capAt = (venue, value) =>
  venue.send("saveSetting", { name: "positionCapUsd", value });

test("a user may hold 1,000,000 USDT in a market, over all subaccounts and with the orders that would add", () => {
  const { venue } = openVenue();
  const whale = venue.customer({ USDT: "100000" });
  const second = whale.newSubaccount("Second", { USDT: "100000" });
  whale.perp(20).buyFromDealer("4000", "100");
  const bid = whale.perp(20).buy("2000", { price: "99" });
  whale.perp(20).sell("9000", { price: "101" });

  second.perp(20).sell("4000", { price: "102" });
  const oneMore = () => second.perp(20).sell("0.1", { price: "102" });
  assert.deepEqual(venue.refuses(TOO_LARGE, oneMore).params, {
    most: "10000",
    asset: "SOL",
  });

  venue.restart();
  venue.setIndex("100");
  venue.refuses(TOO_LARGE, oneMore);

  whale.cancel(bid);
  assert.equal(oneMore().status, "new");
});

test("a position above a new cap stays, and can only shrink", () => {
  const { venue, dealer, ana } = openVenue();
  ana.perp(20).buyFromDealer("10", "100");
  const bid = ana.perp(20).buy("1", { price: "99" });
  venue.send("setPositionCap", { userId: dealer.userId, cap: "10000" });
  capAt(venue, "500");

  venue.refuses(TOO_LARGE, () => ana.perp(20).buy("1", { price: "98" }));
  venue.refuses(TOO_LARGE, () => ana.perp(20).sell("16", { price: "101" }));
  dealer.perp(1).sell("1", { price: "99", timeInForce: "ioc" });
  ana.perp(20).sellToDealer("2", "100");

  assert.equal(venue.latest(bid).reasonCode, TOO_LARGE);
  assert.equal(ana.position.size, "8");
});

test("a provider's quotes fill up to the cap, or to the one that the operator has set for it", () => {
  const { venue, dealer, ana, ben } = openVenue();
  const offerTo = (customer) => {
    dealer.quote({ symbol, asks: [["100", "50"]] });
    return customer.perp(20).buy("4").filledQty;
  };
  capAt(venue, "500");
  assert.deepEqual([offerTo(ana), offerTo(ben)], ["4", "0"]);

  venue.send("setPositionCap", { userId: dealer.userId, cap: "800" });
  venue.restart();
  venue.setIndex("100");

  assert.equal(offerTo(ben), "4");
  assert.equal(dealer.send("readLimits").raisedPositionCap, "800");
});
