import { formatUnits, parseUnits, TOKEN } from "@tare/rules";

import { openScreen, ROUTES } from "../../../routes";
import { usePortfolio } from "../../../shared/subaccounts";
import { useSpotMarket } from "../../trade";

/** With the amount filled in that buys `quantity` units, if that is given. */
const buy = ({ subaccountId, quantity }) =>
  openScreen(ROUTES.CONVERT, {
    subaccountId,
    to: TOKEN,
    receive: quantity && formatUnits(quantity),
  });

/** Whether the user has no TARE to stake in any subaccount, its price, and the way to buy some if there is one. */
export function useTokenHolding() {
  const market = useSpotMarket(TOKEN);
  const { data: portfolio } = usePortfolio();
  const holding = portfolio?.assets.find(({ asset }) => asset === TOKEN);

  return {
    hasNone: Boolean(portfolio) && parseUnits(holding?.available ?? "0") === 0n,
    priceUsd: holding?.priceUsd,
    buy: market.isListed ? buy : undefined,
  };
}
