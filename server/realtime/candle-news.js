import { CANDLE_INTERVALS, candleNumber, candleStart } from "@tare/rules";
import { readLatestCandles } from "../features/markets/index.js";
import {
  candleOfTrade,
  extendCandle,
  quietCandle,
} from "../market-data/candles.js";

const startOf = ({ lengthMs }, timeMs) =>
  candleStart(candleNumber(timeMs, lengthMs), lengthMs);

/** Moves a chart's `latest` candle on by these trades and to this time. Gives the candles that have changed. */
function advance(chart, trades, nowMs) {
  const changed = new Set();

  for (const part of trades.map(candleOfTrade)) {
    part.time = startOf(chart, part.time);

    if (chart.latest?.time === part.time && chart.latest.volume > 0n)
      extendCandle(chart.latest, part);
    else chart.latest = part;
    changed.add(chart.latest);
  }

  if (chart.latest?.time < startOf(chart, nowMs)) {
    chart.latest = quietCandle(startOf(chart, nowMs), chart.latest);
    changed.add(chart.latest);
  }

  return [...changed];
}

/** Works out the messages of `candles:{symbol}:{interval}`. A chart is read once, and then follows the trades. */
export function createCandleNews(context, audiences, publish) {
  const { clock, log, markets } = context;
  const charts = new Map();

  markets.onReload(() => charts.clear());

  function giveUp(channel, err) {
    log.warn({ err, channel }, "Candles not loaded");
    charts.delete(channel);
    for (const { client } of audiences.of(channel)) client.close("restart");
  }

  async function read(chart) {
    const { candles, lastTradeId } = await readLatestCandles(context, chart);

    chart.latest =
      candles.length > 0 ? { ...candles.at(-1), quoteVolume: 0n } : null;
    chart.lastTradeId = lastTradeId;
    chart.loading = null;

    return candles;
  }

  function load(channel, chart, onLoaded) {
    chart.loading = read(chart).then(onLoaded, (error) =>
      giveUp(channel, error),
    );
  }

  function publishChanges(channel, chart) {
    const trades = chart.unseen
      .splice(0)
      .flat()
      .filter(({ id }) => id > chart.lastTradeId);
    const send = (items) => items.length > 0 && publish(channel, { items });

    // A trade in a candle's last moment may be committed only after the next has begun.
    if (trades[0]?.ts < chart.latest?.time) load(channel, chart, send);
    else send(advance(chart, trades, clock.now()));
  }

  return {
    async snapshot(channel, symbol, interval) {
      // A chart that has been without an audience may have missed trades.
      if (!audiences.has(channel)) {
        const lengthMs = CANDLE_INTERVALS[interval];

        charts.set(channel, { symbol, lengthMs, unseen: [] });
        load(channel, charts.get(channel));
      }

      const chart = charts.get(channel);
      await chart.loading;

      return { items: chart.latest ? [chart.latest] : [] };
    },

    publishDue(tradesBySymbol) {
      for (const [channel, chart] of charts) {
        chart.unseen.push(tradesBySymbol.get(chart.symbol) ?? []);

        if (!audiences.has(channel)) charts.delete(channel);
        else if (!chart.loading) publishChanges(channel, chart);
      }
    },
  };
}
