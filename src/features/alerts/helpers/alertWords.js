import { compare, parseUnits } from "@tare/rules";
import i18next from "i18next";

import { percentOf } from "../../../helpers/amounts";
import {
  formatAmount,
  formatPrice,
  formatSignedPercent,
} from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";

/** An alert may lie between two ticks, and is never shown rounded. */
function formatAlertPrice(price, instrument) {
  const isOnTick =
    instrument && parseUnits(price) % parseUnits(instrument.tickSize) === 0n;

  return isOnTick ? formatPrice(price, instrument) : formatAmount(price);
}

/** `Rises to 70,000.0` */
export const describeCondition = ({ direction, price }, instrument) =>
  i18next.t(`alerts:condition.${direction}`, {
    price: formatAlertPrice(price, instrument),
  });

/** `BTC/USDT rises to 70,000` */
export const describeAlert = ({ symbol, direction, price }) =>
  i18next.t(`alerts:sentence.${direction}`, {
    market: marketName(symbol),
    price: formatAmount(price),
  });

/** `+4.25%`: how far the market must move from its `last` price. */
export const formatDistance = ({ price }, last) =>
  formatSignedPercent(
    last && percentOf(parseUnits(price) - parseUnits(last), parseUnits(last)),
  );

/** Market by market, the highest price first. */
export const sortAlerts = (alerts) =>
  [...alerts].sort(
    (a, b) =>
      compare(marketName(a.symbol), marketName(b.symbol)) ||
      compare(parseUnits(b.price), parseUnits(a.price)),
  );
