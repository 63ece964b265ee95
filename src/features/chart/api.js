import { api } from "../../services";

export async function readCandles(symbol, { interval, fromMs, toMs }) {
  const { items } = await api.get(`/candles/${symbol}`, {
    interval,
    from: new Date(fromMs).toISOString(),
    to: new Date(toMs).toISOString(),
  });
  return items;
}
