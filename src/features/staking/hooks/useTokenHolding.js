import { parseUnits, TOKEN } from "@tare/rules";

import { usePortfolio } from "../../../shared/subaccounts";
import { useSpotMarket } from "../../trade";

/** Whether the user has no TARE to stake in any subaccount, its price, and the way to buy some if there is one. */
export function useTokenHolding() {
  const market = useSpotMarket(TOKEN);
  const { data: portfolio } = usePortfolio();
  const holding = portfolio?.assets.find(({ asset }) => asset === TOKEN);

  return {
    hasNone: Boolean(portfolio) && parseUnits(holding?.available ?? "0") === 0n,
    priceUsd: holding?.priceUsd,
    buy: market.isListed ? market.openToBuy : undefined,
  };
}
