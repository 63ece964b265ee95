import {
  amountToReceive,
  attempt,
  offersInLevels,
  ONE,
  ownOrdersMet,
  parseUnits,
  planConversion,
  Refusal,
  symbolOf,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { percentOf } from "../../../helpers/amounts";
import {
  useExchange,
  useInstrument,
  useStake,
  useTradingBlock,
} from "../../../hooks";
import { useLiveMarket, useOwnOrders } from "../../trade";
import { describePlan } from "../helpers/words";

const HIGH_COST_PERCENT = ONE;

/** USDT has no market of its own. */
function useLeg(asset) {
  const symbol = symbolOf("spot", asset);
  const { data: instrument } = useInstrument(symbol);

  return {
    market: useLiveMarket(instrument),
    orders: useOwnOrders({ symbol }),
    block: useTradingBlock(instrument?.symbol, {
      needsBook: Boolean(instrument),
    }),
  };
}

/**
 * What the form's conversion would come to now: its `figures` and `warnings`, or a `refusal`, or the `block` that
 * keeps it from being known. It repaints its caller with both books, so that must be small.
 */
export function useQuote({ from, to, amount, available, receive }) {
  const { t } = useTranslation("convert");
  const { tierAt } = useExchange();
  const { data: stake } = useStake();
  const legs = { [from]: useLeg(from), [to]: useLeg(to) };

  const block = legs[from].block ?? legs[to].block;
  if (block || !stake || available === undefined) return { block };

  function marketOf(asset) {
    if (legs[asset].market) return legs[asset].market;

    throw new Refusal("unknown_asset", { case: "market", asset });
  }

  const orders = [...legs[from].orders, ...legs[to].orders];
  const books = {
    tier: tierAt(stake.tier),
    available,
    marketOf,
    offersIn: offersInLevels(orders),
  };

  if (receive) {
    const { result: amountNeeded, refusal } = attempt(() =>
      amountToReceive(to, parseUnits(receive), books),
    );
    return { amountNeeded, refusal };
  }
  if (!amount) return {};

  const request = { from, to, amount };
  const { result: plan, refusal } = attempt(() =>
    planConversion(request, books),
  );
  if (refusal) return { refusal };

  const count = ownOrdersMet(plan, orders).length;
  const warnings = [
    percentOf(plan.cost, plan.worth) > HIGH_COST_PERCENT && t("highCost"),
    count > 0 && t("selfTrade", { count }),
  ].filter(Boolean);

  return {
    minReceive: plan.minReceive,
    figures: describePlan(request, plan),
    warnings,
  };
}
