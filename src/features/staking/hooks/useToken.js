import { COLLATERAL, parseUnits, TOKEN } from "@tare/rules";

import { useSelectedMarket } from "../../../hooks";
import { openScreen, ROUTES } from "../../../navigation";
import { usePortfolio } from "../../../shared/subaccounts";

/** Whether the user has no TARE to stake in any subaccount, its price, and the way to buy some. */
export function useToken() {
  const { selectMarket } = useSelectedMarket();
  const { data: portfolio } = usePortfolio();
  const holding = portfolio?.assets.find(({ asset }) => asset === TOKEN);

  function buy() {
    selectMarket({ symbol: `SPOT_${TOKEN}_${COLLATERAL}`, mode: "spot" });
    openScreen(ROUTES.TRADE);
  }

  return {
    hasNone: Boolean(portfolio) && parseUnits(holding?.available ?? "0") === 0n,
    priceUsd: holding?.priceUsd,
    buy,
  };
}
