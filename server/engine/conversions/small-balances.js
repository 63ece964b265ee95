import {
  COLLATERAL,
  MAX_BATCH_CONVERSIONS,
  Refusal,
  attempt,
  compare,
  multiplyDown,
  symbolOf,
} from "@tare/rules";
import { findSubaccount, usdPriceOf } from "../lookup.js";
import { convert, planInBooks } from "./converting.js";

/** A conversion is never sliced, so a command that has spent its steps begins no more. */
const attemptInTurn = (state, action) =>
  attempt(() => {
    if (state.stepsLeft <= 0) throw new Refusal("market_busy");

    return action();
  });

/** Whether it has at least one lot, and is too small for an order. */
function isSmall(state, { asset, available }) {
  const market = state.markets.get(symbolOf("spot", asset));
  const price = market && usdPriceOf(state, asset);
  if (!price) return false;

  const { lotSize, minNotional } = market.instrument;
  return available >= lotSize && multiplyDown(available, price) < minNotional;
}

/** What each of a subaccount's small balances would fetch now, or why it cannot be sold. */
export function previewSmallBalances(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);

  return subaccount.balances
    .filter((balance) => isSmall(state, balance))
    .sort((a, b) => compare(a.asset, b.asset))
    .map(({ asset, available }) => {
      const request = { from: asset, to: COLLATERAL, amount: available };
      const { result, refusal } = attemptInTurn(state, () =>
        planInBooks(state, subaccount, request),
      );
      if (refusal) return { ...request, error: refusal.toJSON() };

      const { spent, received, minReceive, fee, cost } = result;
      return { ...request, spent, received, minReceive, fee, cost };
    })
    .sort((a, b) => compare("error" in a, "error" in b))
    .slice(0, MAX_BATCH_CONVERSIONS);
}

/** Each is all or nothing by itself. */
export const convertEach = (state, command) =>
  command.conversions.map((request) => {
    const { result, refusal } = attemptInTurn(state, () =>
      convert(state, command, request),
    );

    return refusal ? { error: refusal.toJSON() } : { conversion: result };
  });
