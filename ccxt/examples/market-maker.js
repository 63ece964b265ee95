// Keeps one bid and one ask around the index price, with ccxt's unified methods alone.
//
//   TARE_URL=… KEY_ID=… KEY_SECRET=… node market-maker.js [symbol] [amount]
//
// The key needs the scopes `read` and `trade`. The bot prints its orders and balances as a line of JSON whenever they change.

import { setTimeout as sleep } from "node:timers/promises";
import { Tare } from "@tare/ccxt";
import { AuthenticationError, BaseError } from "ccxt";

const [symbol = "SOL/USDT", amount = "1"] = process.argv.slice(2);
const PRICE_FACTORS = { buy: 0.998, sell: 1.002 };
const ROUND_MS = 250;

/** The exchange cancels the quotes if it hears nothing for this long. */
const DEAD_AFTER_MS = 10_000;

const exchange = new Tare({
  url: process.env.TARE_URL,
  apiKey: process.env.KEY_ID,
  secret: process.env.KEY_SECRET,
});

const orders = new Map();
let balance = {};
let fairPrice;
let lastReport;
let isRunning = true;

const openOrders = () =>
  [...orders.values()].filter(({ status }) => status === "open");

function report() {
  const quotes = openOrders()
    .map(({ id, side, price, remaining }) => ({ id, side, price, remaining }))
    .sort((one, other) => one.price - other.price);
  const { free, used } = balance;
  const line = JSON.stringify({ quotes, free, used });

  if (line !== lastReport) console.log(line);
  lastReport = line;
}

/** After a dropped link, the next `watch…` call connects again and brings what was missed. */
async function repeat(step) {
  while (isRunning) {
    try {
      await step();
      report();
    } catch (error) {
      if (!(error instanceof BaseError)) throw error;
      if (error instanceof AuthenticationError) throw error;

      console.error(error.message);
      await sleep(ROUND_MS);
    }
  }
}

async function followPrice() {
  try {
    const { indexPrice, last, info } = await exchange.watchTicker(symbol);

    // An index that has lost its sources stays where it was, while the world moves on.
    const isStale = indexPrice && !info.indexFresh;
    fairPrice = isStale ? undefined : (indexPrice ?? last);
  } catch (error) {
    fairPrice = undefined;
    throw error;
  }
}

async function followOrders() {
  for (const order of await exchange.watchOrders(symbol))
    orders.set(order.id, order);
}

async function followBalance() {
  balance = await exchange.watchBalance();
}

async function quote(side, price) {
  const resting = openOrders().filter((order) => order.side === side);
  const kept = resting.find((order) => order.price === price);

  for (const { id } of resting.filter((order) => order !== kept))
    orders.set(id, await exchange.cancelOrderWs(id, symbol));
  if (kept) return;

  const order = await exchange.createOrderWs(
    symbol,
    "limit",
    side,
    amount,
    price,
    { postOnly: true },
  );

  // The stream may already have told of a later state.
  if (!orders.has(order.id)) orders.set(order.id, order);
}

/** Without a price it lets the switch run out. */
async function quoteBothSides() {
  await sleep(ROUND_MS);
  for (const { id, status } of orders.values())
    if (status !== "open") orders.delete(id);

  if (fairPrice) await exchange.cancelAllOrdersAfter(DEAD_AFTER_MS);

  for (const [side, factor] of Object.entries(PRICE_FACTORS)) {
    if (!fairPrice) return;

    const price = Number(exchange.priceToPrecision(symbol, fairPrice * factor));
    await quote(side, price).catch(({ message }) => console.error(message));
  }
}

for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => (isRunning = false));

await exchange.cancelAllOrders(symbol);
const following = [followPrice, followOrders, followBalance].map(repeat);
await repeat(quoteBothSides);

await exchange.cancelAllOrders(symbol);
await exchange.cancelAllOrdersAfter(0);
await exchange.close();
await Promise.all(following);
