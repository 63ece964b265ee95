import {
  MODES,
  ONE,
  parseUnits,
  rehearse,
  SECOND_MS,
  symbolOf,
} from "@tare/rules";
import { useMemo, useRef } from "react";

import { unitsOrNull } from "../../../helpers/amounts";
import {
  peekTicker,
  useBalances,
  useExchange,
  useInstruments,
  useOpenOrders,
  useOpenPositions,
  useStake,
  useTickers,
} from "../../../hooks";
import {
  toRulesMarket,
  toRulesOrder,
  toRulesPosition,
  useLimits,
} from "../../trade";

const RENEW_MS = 5 * SECOND_MS;

const lossLeftOf = ({ lossLeft }) => lossLeft;

/** The markets in which the subaccount has something at stake. */
function instrumentsAtStake({ balances, positions, orders, instruments }) {
  const symbols = [
    ...balances.map(({ asset }) => symbolOf("spot", asset)),
    ...[...positions, ...orders].map(({ symbol }) => symbol),
  ];

  return instruments.filter(({ symbol }) => symbols.includes(symbol));
}

/** The rules' markets by symbol, renewed every few seconds. Undefined until each has a price. */
function useMarkets(instruments) {
  const shown = useRef({});
  const symbols = useMemo(
    () => instruments?.map(({ symbol }) => symbol) ?? [],
    [instruments],
  );

  return useTickers(symbols, () => {
    const before = shown.current;
    const areLive = symbols.every((symbol) => peekTicker(symbol)?.isWatched);
    const isDue =
      instruments !== before.instruments ||
      areLive !== before.areLive ||
      Date.now() - before.atMs > RENEW_MS;
    if (!instruments || !isDue || !symbols.every(peekTicker))
      return before.markets;

    const entries = instruments.map((instrument) => [
      instrument.symbol,
      toRulesMarket({ instrument, ticker: peekTicker(instrument.symbol) }),
    ]);
    shown.current = {
      instruments,
      areLive,
      atMs: Date.now(),
      markets: Object.fromEntries(entries),
    };
    return shown.current.markets;
  });
}

function setStage({ balances, positions, orders, markets, ...terms }) {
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

  const markets = useMarkets(
    useMemo(
      () =>
        isReady
          ? instrumentsAtStake({ balances, positions, orders, instruments })
          : undefined,
      [isReady, balances, positions, orders, instruments],
    ),
  );
  const tier = useExchange().tierAt(stake?.tier ?? 0);
  const stage = useMemo(
    () =>
      isReady && markets
        ? setStage({
            balances,
            positions,
            orders,
            markets,
            tier,
            lossLeft: unitsOrNull(lossLeft),
          })
        : undefined,
    [isReady, balances, positions, orders, markets, tier, lossLeft],
  );
  if (!stage) return unready ?? {};

  const rate = (BigInt(percent) * ONE) / 100n;
  return {
    data: { ...stage, ...rehearse(stage.account, stage.markets, rate) },
  };
}
