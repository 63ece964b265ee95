import { Refusal } from "../refusal.js";

/** Which way a market must move to reach a price alert. `last` is null if the market has no price. */
export function alertDirection(price, last) {
  if (last === null)
    throw new Refusal("invalid_price", { case: "alert_unpriced" }, "price");
  if (price === last)
    throw new Refusal("invalid_price", { case: "alert_at_last" }, "price");

  return price > last ? "rising" : "falling";
}
