import { max, multiplyUp, parseUnits, splitSymbol } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { sumOf } from "../../helpers/amounts";
import { formatAmount } from "../../helpers/formatNumber";
import { useOpenOrders } from "../../hooks";
import { Notice } from "../components";
import { useAvailable } from "./holdings";

const isWaitingSpotStop = ({ mode, status, triggerPrice }) =>
  mode === "spot" && status === "new" && triggerPrice;

function needOf(
  { symbol, side, quantity, filledQty, price, triggerPrice },
  asset,
) {
  const { base, quote } = splitSymbol(symbol);
  if (asset !== (side === "sell" ? base : quote)) return 0n;

  const remaining = parseUnits(quantity) - parseUnits(filledQty);
  return side === "sell"
    ? remaining
    : multiplyUp(remaining, parseUnits(price ?? triggerPrice));
}

/** One move fires the stops of one direction, so a stop-loss and a take-profit may count on the same coins. */
function neededByStops(orders, asset) {
  const stops = orders.filter(isWaitingSpotStop);
  const neededWhen = (direction) =>
    sumOf(
      stops
        .filter((stop) => stop.triggerDirection === direction)
        .map((stop) => needOf(stop, asset)),
    );

  return max(neededWhen("rising"), neededWhen("falling"));
}

/** A spot stop holds no funds. This warns when spending `amount` units would leave too few for it. */
export const StopWarning = ({ subaccountId, asset, amount }) => {
  const { t } = useTranslation();
  const { data: orders = [] } = useOpenOrders(subaccountId);
  const available = useAvailable(subaccountId, asset);
  const needed = neededByStops(orders, asset);

  if (!(amount > 0n && amount <= available && available - amount < needed))
    return null;

  return (
    <Notice
      tone="warning"
      message={t("subaccount.neededByStops", {
        amount: formatAmount(needed, { asset }),
      })}
    />
  );
};
