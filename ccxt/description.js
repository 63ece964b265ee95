import { EXCEPTIONS } from "./errors.js";

export const MAX_BATCH = 20;
export const MAX_CANDLES = 1000;
export const PAGE_SIZE = 200;

const flag = (value, names) =>
  Object.fromEntries(names.map((name) => [name, value]));

/** Each of these has a twin on the socket, whose name ends in `Ws`. */
const ORDER_ENTRY = [
  "cancelAllOrders",
  "cancelOrder",
  "cancelOrders",
  "createLimitBuyOrder",
  "createLimitSellOrder",
  "createMarketBuyOrder",
  "createMarketSellOrder",
  "createOrder",
  "createOrderWithTakeProfitAndStopLoss",
  "createOrders",
  "createPostOnlyOrder",
  "createReduceOnlyOrder",
  "createStopLimitOrder",
  "createStopLossOrder",
  "createStopMarketOrder",
  "createStopOrder",
  "createTakeProfitOrder",
  "createTrailingPercentOrder",
  "createTriggerOrder",
  "editOrder",
];

const REST = [
  "addMargin",
  "cancelAllOrdersAfter",
  "cancelOrderWithClientOrderId",
  "cancelOrdersWithClientOrderIds",
  "closePosition",
  "createMarketBuyOrderWithCost",
  "editOrderWithClientOrderId",
  "fetchBalance",
  "fetchBidsAsks",
  "fetchCanceledAndClosedOrders",
  "fetchCanceledOrders",
  "fetchClosedOrders",
  "fetchCurrencies",
  "fetchDepositAddress",
  "fetchDepositWithdrawFee",
  "fetchDepositWithdrawFees",
  "fetchDeposits",
  "fetchFundingHistory",
  "fetchFundingRate",
  "fetchFundingRateHistory",
  "fetchFundingRates",
  "fetchLedger",
  "fetchMarkPrice",
  "fetchMarkPrices",
  "fetchMarkets",
  "fetchMyTrades",
  "fetchOHLCV",
  "fetchOpenInterest",
  "fetchOpenInterests",
  "fetchOpenOrders",
  "fetchOrder",
  "fetchOrderBook",
  "fetchOrderTrades",
  "fetchOrderWithClientOrderId",
  "fetchOrders",
  "fetchPosition",
  "fetchPositionHistory",
  "fetchPositions",
  "fetchPositionsHistory",
  "fetchStatus",
  "fetchTicker",
  "fetchTickers",
  "fetchTime",
  "fetchTrades",
  "fetchTradingFee",
  "fetchTradingFees",
  "fetchTransfers",
  "fetchWithdrawals",
  "reduceMargin",
];

const STREAMS = [
  "unWatchOHLCV",
  "unWatchOrderBook",
  "unWatchOrderBookForSymbols",
  "unWatchTicker",
  "unWatchTickers",
  "unWatchTrades",
  "unWatchTradesForSymbols",
  "watchBalance",
  "watchMyTrades",
  "watchOHLCV",
  "watchOrderBook",
  "watchOrderBookForSymbols",
  "watchOrders",
  "watchPositions",
  "watchTicker",
  "watchTickers",
  "watchTrades",
  "watchTradesForSymbols",
];

/** Tare takes leverage with each order and has one margin mode, so the instance answers these. */
const EMULATED = [
  "fetchLeverage",
  "fetchMarginMode",
  "setLeverage",
  "setMarginMode",
];

const historyFeatures = { limit: PAGE_SIZE };

export const DESCRIPTION = {
  id: "tare",
  name: "Tare",
  pro: true,
  userAgent: "tare-ccxt",

  // A little under the exchange's 600 requests in 10 s, and with no pause between those of a burst.
  rateLimiterAlgorithm: "rollingWindow",
  rollingWindowSize: 10_000,
  rateLimit: 18,

  has: {
    ...flag(true, ["spot", "margin", "swap", "ws"]),
    ...flag(true, [...ORDER_ENTRY, ...REST, ...STREAMS]),
    ...flag(
      true,
      ORDER_ENTRY.map((name) => `${name}Ws`),
    ),
    ...flag("emulated", EMULATED),
    ...flag(false, ["future", "option", "sandbox", "transfer", "withdraw"]),
  },

  timeframes: Object.fromEntries(
    ["1m", "5m", "15m", "1h", "4h", "1d", "1w"].map((name) => [name, name]),
  ),
  fees: { trading: { feeSide: "quote", percentage: true, tierBased: true } },

  // A fill has one fee, and summing fees is much of the cost of parsing it.
  reduceFees: false,

  exceptions: { exact: EXCEPTIONS },
  streaming: { keepAlive: 5000 },

  options: {
    retryWritesForMs: 20_000,
    leverages: {},
    tradesLimit: 1000,
    ordersLimit: 1000,
    OHLCVLimit: 1000,
    ws: { backoff: { base: 250, max: 5000 } },
    networks: {
      ARBITRUM: "arbitrum",
      BASE: "base",
      BTC: "bitcoin",
      ERC20: "ethereum",
      SOL: "solana",
      TRC20: "tron",
      XRP: "xrp",
    },
  },

  features: {
    spot: {
      sandbox: false,
      createOrder: {
        marginMode: true,
        leverage: true,
        triggerPrice: true,
        triggerDirection: true,
        stopLossPrice: true,
        takeProfitPrice: true,
        attachedStopLossTakeProfit: { price: false },
        trailing: true,
        timeInForce: { IOC: true, FOK: true, PO: true, GTD: false },
        marketBuyByCost: true,
        marketBuyRequiresPrice: false,
        hedged: false,
        iceberg: false,
      },
      createOrders: { max: MAX_BATCH },
      fetchOrder: {},
      fetchOpenOrders: {},
      fetchOrders: historyFeatures,
      fetchClosedOrders: historyFeatures,
      fetchMyTrades: historyFeatures,
      fetchOHLCV: { limit: MAX_CANDLES },
    },
    swap: {
      linear: { extends: "spot", createOrder: { marketBuyByCost: false } },
    },
  },
};
