import { orderOf, SPOT } from "../../support/trading.js";

const bidOf = (customer) => orderOf(customer, "buy", "0.5", "98");

const BY_OPERATION = {
  authenticate: (customer, caller) => caller.freshToken(),
  ping: () => undefined,
  subscribe: () => "ticker",
  unsubscribe: () => "ticker",
  watch: () => ({ symbols: [SPOT] }),
  place: bidOf,
  amend: ({ ids }) => ({ id: ids["/orders"], triggerPrice: "121" }),
  cancel: ({ ids }) => ({ id: ids["/orders"] }),
  cancelAll: ({ subaccountId }) => ({ subaccountId, keepStops: true }),
  cancelAfter: ({ subaccountId }) => ({ subaccountId, timeoutMs: 600_000 }),
  batch: (customer) => ({
    cancel: [customer.ids["/orders"]],
    place: [bidOf(customer)],
  }),
  quote: () => ({
    symbol: SPOT,
    ttlMs: 1000,
    bids: [["99", "1"]],
    asks: [],
    leverage: 1,
  }),
  index: () => ({ prices: { SOL: "100" } }),
};

/** The data of a socket operation on a customer's things, as `caller` would send it. */
export function validData(name, customer, caller) {
  if (!BY_OPERATION[name])
    throw new Error(
      `No valid ${name} is known. Add one to guards/support/socket-samples.js.`,
    );

  return BY_OPERATION[name](customer, caller);
}
