import { randomBytes } from "node:crypto";
import {
  abs,
  divideUp,
  formatUnits,
  min,
  multiplyDown,
  ratioDown,
} from "@tare/rules";
import { InvalidOrder } from "ccxt";
import { levelAt, mergeSide, widen } from "../pricing/merging.js";
import { toUnits } from "../venues/numbers.js";

/** Short, and a letter and then letters and digits, which is what the stricter venues allow. */
const newClientOrderId = () => `t${randomBytes(8).toString("hex")}`;

/** Rounds down to the venue's step. ccxt throws if nothing is left. */
function toStep(exchange, symbol, amount) {
  try {
    return toUnits(exchange.amountToPrecision(symbol, formatUnits(amount)));
  } catch (error) {
    if (error instanceof InvalidOrder) return 0n;
    throw error;
  }
}

/** An order for as much of `wanted` as the venue takes, unless that is below its minimum. */
function orderAt(book, side, wanted, slippage) {
  const { exchange, name } = book.venue;
  const { symbol, contractSize } = book.listing;
  const { amount: amounts, cost: costs } = exchange.market(symbol).limits;

  const contracts = ratioDown(wanted, contractSize);
  const most = amounts?.max ? toUnits(amounts.max) : contracts;
  const amount = toStep(exchange, symbol, min(contracts, most));

  const last = levelAt(book[side], wanted) ?? book[side].at(-1);
  const limit = widen(toUnits(last.venuePrice), side, slippage);
  const price = exchange.priceToPrecision(symbol, formatUnits(limit));
  const lowest = min(toUnits(price), toUnits(book[side][0].venuePrice));

  const isTooSmall =
    amount === 0n ||
    amount < toUnits(amounts?.min ?? 0, divideUp) ||
    multiplyDown(amount, multiplyDown(lowest, contractSize)) <
      toUnits(costs?.min ?? 0, divideUp);
  if (isTooSmall) return undefined;

  return {
    id: newClientOrderId(),
    venue: name,
    venueSymbol: symbol,
    side: side === "bids" ? "sell" : "buy",
    quantity: multiplyDown(amount, contractSize),
    contractSize,
    price,
  };
}

/** By book, best first: how much of the cheapest `quantity` lies in it. */
function sharesOf(books, side, quantity) {
  const shares = new Map();
  let left = quantity;

  for (const { book, size } of mergeSide(books, side)) {
    const taken = min(size, left);

    shares.set(book, (shares.get(book) ?? 0n) + taken);
    left -= taken;
  }
  return shares;
}

/** The next order that lessens the inventory: the best venue's share or, if shares are too small, all at one venue. */
export function planHedge(books, inventory, { slippage }) {
  const side = inventory > 0n ? "bids" : "asks";
  const shares = [...sharesOf(books, side, abs(inventory))];
  const wholes = shares.map(([book]) => [book, abs(inventory)]);

  for (const [book, quantity] of [...shares, ...wholes]) {
    const order = orderAt(book, side, quantity, slippage);
    if (order) return order;
  }
}
