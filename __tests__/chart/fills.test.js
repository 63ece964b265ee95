import { waitFor } from "@testing-library/react-native";
import { candleNumber, candleStart, HOUR_MS } from "@tare/rules";

import { TIME } from "../../dev/fake-server/fixtures/common";
import { PAGE_SIZE } from "../../src/features/chart/helpers/pages";
import { useOwnFills } from "../../src/features/chart/hooks/useOwnFills";
import { signIn, withFakeServer } from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

const symbol = "SPOT_SOL_USDT";
const NOW = candleNumber(Date.parse(TIME), HOUR_MS);
const LONG_AGO = NOW - PAGE_SIZE;

const fill = (number, side, qty, price) => ({
  symbol,
  side,
  qty,
  price,
  ts: new Date(candleStart(number, HOUR_MS)).toISOString(),
});

const FILLS = [
  { ...fill(NOW, "buy", "1", "64000"), symbol: "SPOT_BTC_USDT" },
  ...Array(1001).fill(fill(NOW, "sell", "0.1", "100")),
  fill(LONG_AGO, "buy", "3", "90"),
  fill(LONG_AGO, "buy", "1", "94"),
];

withFakeServer({
  "GET /fills"({ query }) {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    const fills = FILLS.filter(
      (each) =>
        each.symbol === query.symbol &&
        each.ts >= query.from &&
        each.ts < query.to,
    );

    return {
      items: fills.slice(start, end),
      next: end < fills.length ? String(end) : null,
    };
  },
});

test("a flood of later fills hides no old one, and a total that was cut short says so", async () => {
  await signIn();
  const history = {
    from: LONG_AGO,
    to: NOW + 1,
    earliest: LONG_AGO,
    latest: NOW,
    lengthMs: HOUR_MS,
  };
  const { result } = renderHookWithServices(() =>
    useOwnFills(symbol, history, true),
  );

  await waitFor(() =>
    expect(result.current).toEqual([
      {
        number: LONG_AGO,
        side: "buy",
        quantity: "4",
        price: "91",
        isPartial: false,
      },
      {
        number: NOW,
        side: "sell",
        quantity: "100",
        price: "100",
        isPartial: true,
      },
    ]),
  );
});
