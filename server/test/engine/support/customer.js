import { PERP_SOL, SPOT_SOL } from "./instruments.js";

function orderType({ price, triggerPrice, trailDelta }) {
  if (trailDelta) return "trailing_stop";
  if (triggerPrice) return "stop";

  return price ? "limit" : "market";
}

/**
 * A user in one of their subaccounts, trading SOL: `ana.spot.buy("1")` is a market order,
 * `ana.perp(20).sell("1", { price: "101" })` a limit order, and a `triggerPrice` or `trailDelta` makes a stop.
 */
export class Customer {
  #venue;

  constructor(venue, userId, subaccountId) {
    this.#venue = venue;
    this.userId = userId;
    this.subaccountId = subaccountId;
  }

  send(type, fields) {
    const { userId, subaccountId } = this;

    return this.#venue.send(type, { userId, subaccountId, ...fields });
  }

  get spot() {
    return this.#orderForm(SPOT_SOL, "spot", 1);
  }

  margin(leverage) {
    return this.#orderForm(SPOT_SOL, "margin", leverage);
  }

  perp(leverage) {
    return this.#orderForm(PERP_SOL, "perp", leverage);
  }

  cancel(order) {
    return this.send("cancelOrder", { orderId: order.id });
  }

  quote(ladder) {
    const usual = {
      symbol: SPOT_SOL.symbol,
      connectionId: this.userId,
      ttlMs: 5000,
      bids: [],
      asks: [],
    };

    return this.send("replaceQuotes", { ...usual, ...ladder });
  }

  /** The newest one, open or not. */
  get position() {
    return this.rows("positions").at(-1);
  }

  close(quantity) {
    return this.send("closePosition", {
      positionId: this.position.id,
      quantity,
    });
  }

  changeMargin(amount) {
    return this.send("changeMargin", { positionId: this.position.id, amount });
  }

  attach(stop) {
    return this.send("attachStop", {
      positionId: this.position.id,
      stop: { type: orderType(stop), ...stop },
    });
  }

  /** Deposits the tokens first. */
  stake(amount) {
    this.#venue.deposit(this.subaccountId, { TARE: amount });

    return this.send("stake", { amount });
  }

  newSubaccount(name, balances = {}) {
    const { id } = this.send("createSubaccount", { name });
    this.#venue.deposit(id, balances);

    return new Customer(this.#venue, this.userId, id);
  }

  available(asset = "USDT") {
    return this.#venue.balance(this.subaccountId, asset).available;
  }

  locked(asset = "USDT") {
    return this.#venue.balance(this.subaccountId, asset).locked;
  }

  rows(table) {
    return this.#venue
      .rows(table)
      .filter((row) => row.subaccountId === this.subaccountId);
  }

  /** The details of what the user has been told. */
  notices(kind) {
    return this.#venue.notices(kind, this.userId);
  }

  #orderForm({ symbol }, mode, leverage) {
    const { subaccountId } = this;
    const place =
      (side) =>
      (quantity, terms = {}) =>
        this.send("placeOrder", {
          order: {
            subaccountId,
            symbol,
            mode,
            side,
            leverage,
            quantity,
            type: orderType(terms),
            ...terms,
          },
        });

    // The venue's dealer takes the other side.
    const trade = (side, otherSide) => (quantity, price) => {
      const { dealer } = this.#venue;
      const dealersForm = mode === "perp" ? dealer.perp(1) : dealer.spot;
      dealersForm[otherSide](quantity, { price });

      return place(side)(quantity, { price });
    };

    return {
      buy: place("buy"),
      sell: place("sell"),
      buyFromDealer: trade("buy", "sell"),
      sellToDealer: trade("sell", "buy"),
    };
  }
}
