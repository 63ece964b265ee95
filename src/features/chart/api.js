import { api } from "../../services";

const FILLS_PER_READ = 200;

// A program may have millions in one span, and each new fill has the latest span read again.
const MOST_FILLS = 1000;

const spanQuery = ({ fromMs, toMs }) => ({
  from: new Date(fromMs).toISOString(),
  to: new Date(toMs).toISOString(),
});

export async function readCandles(symbol, { interval, ...span }) {
  const query = { interval, ...spanQuery(span) };
  return (await api.get(`/candles/${symbol}`, query)).items;
}

/** A subaccount's `fills` in one market and span, newest first. If the list `isCut`, older ones are missing. */
export async function readFills(symbol, { subaccountId, ...span }) {
  const query = {
    symbol,
    subaccountId,
    limit: FILLS_PER_READ,
    ...spanQuery(span),
  };
  const fills = [];
  let cursor;

  do {
    const page = await api.get("/fills", { ...query, cursor });
    fills.push(...page.items);
    cursor = page.next;
  } while (cursor && fills.length < MOST_FILLS);

  return {
    fills: fills.slice(0, MOST_FILLS),
    isCut: Boolean(cursor) || fills.length > MOST_FILLS,
  };
}
