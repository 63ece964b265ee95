// A stand-in for the part of Binance's spot API that a provider uses, from its public documentation
// (github.com/binance/binance-spot-api-docs).

import { createHmac, randomUUID } from "node:crypto";
import { once } from "node:events";
import { formatUnits, min, multiplyUp, parseUnits } from "@tare/rules";
import ccxt from "ccxt";
import express from "express";
import { WebSocketServer } from "ws";

const FEE_RATE = parseUnits("0.001");

const describeSymbol = ([baseAsset, quoteAsset]) => ({
  symbol: baseAsset + quoteAsset,
  status: "TRADING",
  baseAsset,
  baseAssetPrecision: 8,
  quoteAsset,
  quotePrecision: 8,
  orderTypes: ["LIMIT", "MARKET"],
  isSpotTradingAllowed: true,
  permissions: ["SPOT"],
  filters: [
    {
      filterType: "PRICE_FILTER",
      minPrice: "0.0001",
      maxPrice: "100000",
      tickSize: "0.0001",
    },
    {
      filterType: "LOT_SIZE",
      minQty: "0.01",
      maxQty: "9000",
      stepSize: "0.01",
    },
    { filterType: "NOTIONAL", minNotional: "50", maxNotional: "9000000" },
  ],
});

/** Every address that the class knows, moved to loopback. */
function redirect(urls, host) {
  const moved = JSON.stringify(urls).replace(
    /(http|ws)s?:\/\/[^/"]+/g,
    `$1://${host}`,
  );
  return JSON.parse(moved);
}

/** An immediate-or-cancel order meets the best level, which stays as it is. A buyer pays the fee in the coin. */
function execute(book, request, orderId) {
  const { symbol, side, type, timeInForce, quantity, price } = request;
  const isBuy = side === "BUY";
  const [best, size] = (isBuy ? book.asks : book.bids)[0];
  const isInReach = isBuy ? Number(price) >= best : Number(price) <= best;
  const filled = isInReach ? min(parseUnits(quantity), parseUnits(size)) : 0n;
  const cost = multiplyUp(filled, parseUnits(best));

  const fill = {
    tradeId: orderId,
    price: best,
    qty: formatUnits(filled),
    commission: formatUnits(multiplyUp(isBuy ? filled : cost, FEE_RATE)),
    commissionAsset: isBuy ? book.baseAsset : book.quoteAsset,
  };
  return {
    ...{ symbol, side, type, timeInForce, price, orderId },
    clientOrderId: request.newClientOrderId,
    transactTime: Date.now(),
    origQty: quantity,
    executedQty: fill.qty,
    cummulativeQuoteQty: formatUnits(cost),
    status: filled === parseUnits(quantity) ? "FILLED" : "EXPIRED",
    fills: filled > 0n ? [fill] : [],
  };
}

function createApi(venue, books) {
  const { orders, keys } = venue;
  const refuse = (response, code, msg) =>
    response.status(400).json({ code, msg });
  const ordersIn = ({ symbol }) =>
    orders.filter((each) => each.symbol === symbol);
  const asQueried = ({ fills, transactTime: time, ...order }) => ({
    ...order,
    time,
  });

  function requireSignature(request, response, next) {
    const text = request.body || request.url.split("?")[1] || "";
    const [signed, signature] = text.split("&signature=");
    const isSigned =
      request.get("X-MBX-APIKEY") === keys.apiKey &&
      signature ===
        createHmac("sha256", keys.secret).update(signed).digest("hex");

    if (isSigned) next();
    else refuse(response, -1022, "Signature for this request is not valid.");
  }

  function place(request, response) {
    const fields = Object.fromEntries(new URLSearchParams(request.body));
    if (venue.refusal) return refuse(response, -2010, venue.refusal);
    if (venue.loses === "request") return request.socket.destroy();

    const order = execute(books.get(fields.symbol), fields, orders.length + 1);
    const { symbol, orderId, clientOrderId, transactTime } = order;
    const receipt = { symbol, orderId, clientOrderId, transactTime };

    if (venue.leavesOpen && order.status === "EXPIRED")
      order.status = "PARTIALLY_FILLED";

    orders.push(order);
    if (venue.loses === "reply") request.socket.destroy();
    else response.json(fields.newOrderRespType === "ACK" ? receipt : order);
  }

  function query(request, response) {
    const { orderId, origClientOrderId } = request.query;
    const order = ordersIn(request.query).find(
      (each) =>
        String(each.orderId) === orderId ||
        each.clientOrderId === origClientOrderId,
    );

    if (order) response.json(asQueried(order));
    else refuse(response, -2013, "Order does not exist.");
  }

  function cancel({ orderId }) {
    const order = orders.find((each) => String(each.orderId) === orderId);

    venue.beforeCancel(order);
    order.status = "CANCELED";
    return asQueried(order);
  }

  const tradesOf = ({ fills, symbol, orderId, side, transactTime: time }) =>
    fills.map(({ tradeId: id, ...fill }) => ({
      ...{ ...fill, id, symbol, orderId, time },
      isBuyer: side === "BUY",
      isMaker: false,
    }));

  function depthOf({ symbol }) {
    const { lastUpdateId, bids, asks } = books.get(symbol);

    venue.snapshots += 1;
    return { lastUpdateId, bids, asks };
  }

  const answer = (make) => (request, response) =>
    response.json(make(request.query));

  return express()
    .get(
      "/api/v3/exchangeInfo",
      answer(() => ({ symbols: [...books.values()] })),
    )
    .get("/api/v3/depth", answer(depthOf))
    .use(express.text({ type: "*/*" }), requireSignature)
    .post("/api/v3/order", place)
    .get("/api/v3/order", query)
    .delete("/api/v3/order", answer(cancel))
    .get(
      "/api/v3/openOrders",
      answer(() => []),
    )
    .get(
      "/api/v3/allOrders",
      answer((asked) => ordersIn(asked).map(asQueried)),
    )
    .get(
      "/api/v3/myTrades",
      answer((asked) => ordersIn(asked).flatMap(tradesOf)),
    );
}

/** `symbols` are such as "SOL/USDT". Gives the `settings` that make it a provider's venue. */
export async function startBinance(symbols) {
  const books = new Map();
  for (const listed of symbols.map((each) => describeSymbol(each.split("/"))))
    books.set(listed.symbol, {
      ...listed,
      lastUpdateId: 1,
      bids: [],
      asks: [],
    });

  const venue = {
    keys: { apiKey: randomUUID(), secret: randomUUID() },
    orders: [],
    snapshots: 0,

    /** The message with which orders are refused, and whether their "request" or "reply" is lost. */
    refusal: null,
    loses: null,

    /** Unlike Binance, some venues ignore immediate-or-cancel. Such an order can fill further until its cancel. */
    leavesOpen: false,
    beforeCancel() {},
  };

  const server = createApi(venue, books).listen(0, "127.0.0.1");
  await once(server, "listening");
  const host = `127.0.0.1:${server.address().port}`;

  const sockets = new WebSocketServer({ server }).on("connection", (socket) => {
    socket.streams = [];
    socket.on("message", (bytes) => {
      const { id, method, params } = JSON.parse(bytes);

      if (method === "SUBSCRIBE") socket.streams.push(...params);
      socket.send(JSON.stringify({ result: null, id }));
    });
  });

  return Object.assign(venue, {
    settings: {
      exchange: "binance",
      ccxt: {
        urls: redirect(new ccxt.pro.binance().urls, host),
        enableRateLimit: false,
        options: {
          fetchMarkets: { types: ["spot"] },
          fetchCurrencies: false,
          fetchMargins: false,
        },
      },
    },

    setBook(symbol, bids, asks) {
      const book = books.get(symbol.replace("/", ""));
      const removed = (levels) => levels.map(([price]) => [price, "0"]);
      const id = book.lastUpdateId + 1;
      const update = JSON.stringify({
        ...{ e: "depthUpdate", E: Date.now(), s: book.symbol, U: id, u: id },
        b: [...new Map([...removed(book.bids), ...bids])],
        a: [...new Map([...removed(book.asks), ...asks])],
      });

      Object.assign(book, { bids, asks, lastUpdateId: id });
      for (const socket of sockets.clients) {
        if (socket.streams.includes(`${book.symbol.toLowerCase()}@depth@100ms`))
          socket.send(update);
      }
    },

    /** Connections stay open and answer pings, but bring no more updates. */
    forgetSubscriptions() {
      for (const socket of sockets.clients) socket.streams = [];
    },

    stop() {
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
    },
  });
}
