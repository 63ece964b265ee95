import { MODES, ONE, parseUnits, rehearse, symbolOf } from "@tare/rules";
import { useMemo } from "react";

import { unitsOrNull } from "../../../helpers/amounts";
import {
  useAllTickers,
  useBalances,
  useExchange,
  useInstruments,
  useOpenOrders,
  useOpenPositions,
  useStake,
} from "../../../hooks";
import {
  toRulesMarket,
  toRulesOrder,
  toRulesPosition,
  useLimits,
} from "../../trade";

const lossLeftOf = ({ lossLeft }) => lossLeft;

/** The rules' markets of these symbols, or null while one of them has no price. */
function marketsOf(symbols, instruments, tickers) {
  const needed = instruments.filter(({ symbol }) => symbols.includes(symbol));
  if (needed.some(({ symbol }) => !tickers[symbol])) return null;

  return Object.fromEntries(
    needed.map((instrument) => [
      instrument.symbol,
      toRulesMarket({ instrument, ticker: tickers[instrument.symbol] }),
    ]),
  );
}

function setStage({
  balances,
  positions,
  orders,
  instruments,
  tickers,
  ...terms
}) {
  const markets = marketsOf(
    [
      ...balances.map(({ asset }) => symbolOf("spot", asset)),
      ...[...positions, ...orders].map(({ symbol }) => symbol),
    ],
    instruments,
    tickers,
  );
  if (!markets) return undefined;

  const isKnown = ({ mode, symbol }) => mode in MODES && symbol in markets;
  const account = {
    ...terms,
    balances: balances.map(({ asset, available, locked }) => ({
      asset,
      available: parseUnits(available),
      locked: parseUnits(locked),
    })),
    positions: positions.filter(isKnown).map(toRulesPosition),
    orders: orders.filter(isKnown).map(toRulesOrder).reverse(),
  };

  return {
    account,
    markets,
    worthNow: rehearse({ ...account, orders: [] }, markets, 0n).worth,
  };
}

/** A query whose data is what a move of `percent` in every market would do to the subaccount. */
export function useRehearsal(subaccountId, percent) {
  const queries = [
    useBalances(subaccountId),
    useOpenPositions(subaccountId),
    useOpenOrders(subaccountId),
    useInstruments(),
    useStake(),
    useLimits(subaccountId, { select: lossLeftOf }),
  ];
  const [balances, positions, orders, instruments, stake, lossLeft] =
    queries.map(({ data }) => data);
  const unready = queries.find(({ data }) => data === undefined);
  const isReady = !unready;

  const tickers = useAllTickers();
  const tier = useExchange().tierAt(stake?.tier ?? 0);
  const stage = useMemo(
    () =>
      isReady
        ? setStage({
            balances,
            positions,
            orders,
            instruments,
            tickers,
            tier,
            lossLeft: unitsOrNull(lossLeft),
          })
        : undefined,
    [
      isReady,
      balances,
      positions,
      orders,
      instruments,
      tickers,
      tier,
      lossLeft,
    ],
  );
  if (!stage) return unready ?? {};

  const rate = (BigInt(percent) * ONE) / 100n;
  return {
    data: { ...stage, ...rehearse(stage.account, stage.markets, rate) },
  };
}
