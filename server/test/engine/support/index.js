import { Venue } from "./venue.js";

export { assertHas } from "../../support/assertions.js";
export { PERP_SOL, SPOT_SOL, SPOT_TARE } from "./instruments.js";

/** SOL at 100, a rich dealer, and two tier 0 customers with 1,000 USDT and 10 SOL each. */
export function openVenue(options) {
  const venue = new Venue(options);
  const funds = { USDT: "1000", SOL: "10" };

  return {
    venue,
    dealer: venue.dealer,
    ana: venue.customer(funds),
    ben: venue.customer(funds),
  };
}

export const columns = (rows, ...fields) =>
  rows.map((row) => fields.map((field) => row[field]));
