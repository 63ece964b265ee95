// For each method that `has` may claim, the arguments of a call that succeeds, or a function that prepares them.

import { waitFor } from "../../../server/test/support/index.js";

export function callsIn({ bot, spot, swap, other }) {
  const bid = [spot, "limit", "buy", 0.2, 90];
  const exit = [swap, "market", "sell", 0.2, undefined];
  const placed = (params) => bot.createOrder(...bid, params);
  const onOrder =
    (toArguments = (id) => [id]) =>
    async () =>
      toArguments((await placed()).id);

  async function named(clientOrderId, ...rest) {
    await placed({ clientOrderId });
    return [clientOrderId, ...rest];
  }

  /** Trades once the call has subscribed. */
  const withTrade =
    (kind, ...given) =>
    () => {
      const subscription = () =>
        Object.entries(bot.clients[bot.urls.api.ws]?.subscriptions ?? {}).find(
          ([channel]) => channel.startsWith(kind),
        );

      waitFor(subscription)
        .then(([, { started }]) => started)
        .then(() => bot.createMarketBuyOrder(spot, 0.2));
      return given;
    };

  const byArguments = [
    [
      [],
      "fetchBalance fetchBidsAsks fetchCurrencies fetchDeposits fetchLedger",
    ],
    [[], "fetchDepositWithdrawFees fetchFundingHistory fetchFundingRates"],
    [[], "fetchMarkPrices fetchMarkets fetchMyTrades fetchOpenInterests"],
    [[], "fetchCanceledAndClosedOrders fetchCanceledOrders fetchClosedOrders"],
    [[], "fetchOpenOrders fetchOrders fetchPositions fetchPositionsHistory"],
    [[], "fetchStatus fetchTickers fetchTime fetchTradingFees fetchTransfers"],
    [[], "fetchWithdrawals fetchCurrenciesWs cancelAllOrders"],
    [[], "watchBalance watchPositions watchTickers unWatchTickers"],
    [[spot], "fetchOHLCV fetchOrderBook fetchL2OrderBook fetchTicker"],
    [[spot], "fetchTrades fetchTradingFee watchOrderBook watchTicker"],
    [[spot], "unWatchOHLCV unWatchOrderBook unWatchTicker unWatchTrades"],
    [[[spot]], "watchOrderBookForSymbols unWatchOrderBookForSymbols"],
    [[[spot]], "unWatchTradesForSymbols"],
    [[swap], "fetchFundingRate fetchFundingRateHistory fetchOpenInterest"],
    [[swap], "fetchLeverage fetchMarginMode fetchMarkPrice"],
    [[swap], "fetchPosition fetchPositionHistory"],
    [["SOL"], "fetchDepositAddress fetchDepositWithdrawFee"],
    [bid, "createOrder createPostOnlyOrder"],
    [[...exit, 95], "createStopLossOrder createStopOrder createTriggerOrder"],
    [[spot, 0.2], "createMarketBuyOrder createMarketSellOrder"],
    [onOrder(), "cancelOrder fetchOrder fetchOrderTrades"],
    [withTrade("orders"), "watchOrders watchMyTrades"],
  ];

  const calls = {
    ...Object.fromEntries(
      byArguments.flatMap(([given, names]) =>
        names.split(" ").map((name) => [name, given]),
      ),
    ),
    addMargin: [swap, 10],
    cancelAllOrdersAfter: [0],
    cancelOrders: onOrder((id) => [[id]]),
    cancelOrderWithClientOrderId: () => named("gone"),
    cancelOrdersWithClientOrderIds: async () => [
      (await named("also gone")).slice(0, 1),
    ],
    closePosition: [swap, undefined, { amount: 0.2 }],
    createLimitOrder: [spot, "buy", 0.2, 90],
    createLimitBuyOrder: [spot, 0.2, 90],
    createLimitSellOrder: [spot, 0.2, 110],
    createMarketOrder: [spot, "buy", 0.2],
    createMarketBuyOrderWithCost: [spot, 20],
    createOrders: [[{ symbol: spot, type: "market", side: "buy", amount: 1 }]],
    createOrderWithTakeProfitAndStopLoss: [...bid, 120, 80],
    createReduceOnlyOrder: exit,
    createStopLimitOrder: [swap, "sell", 0.2, 94, 95],
    createStopMarketOrder: [swap, "sell", 0.2, 95],
    createTakeProfitOrder: [...exit, 110],
    createTrailingPercentOrder: [...exit, 2],
    editOrder: onOrder((id) => [id, ...bid.with(4, 91)]),
    editOrderWithClientOrderId: () => named("moved", ...bid.with(4, 91)),
    fetchOrderWithClientOrderId: () => named("found"),
    reduceMargin: [swap, 1],
    setLeverage: [2, swap],
    setMarginMode: ["isolated", swap],
    watchOHLCV: withTrade("candles", spot),
    watchTrades: withTrade("trades", spot),
    watchTradesForSymbols: withTrade("trades", [spot]),
  };

  return {
    async prepare() {
      for (const mode of ["spot", "perp"]) {
        await other("sell", "20", "100", mode);
        await other("buy", "20", "99.9", mode);
      }
      await bot.createMarketBuyOrder(swap, 10, { leverage: 2 });
    },

    argumentsOf(name) {
      const given = calls[name] ?? calls[name.replace(/Ws$/, "")];

      return typeof given === "function" ? given() : given;
    },
  };
}
