import { COLLATERAL, formatUnits, previewReversal } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { availableIn } from "../../../helpers/amounts";
import { useBalances, useMask } from "../../../hooks";
import {
  restingOrderWarnings,
  toRulesLimits,
  toRulesPosition,
  useLimits,
  wordRefusal,
} from "../../trade";

/**
 * What reversing would do, and the `request` for exactly that, or null while it cannot be done. Unlike a close it
 * opens a position, so it needs live prices.
 */
export function useReversal(
  { position, market, ...account },
  { isChosen, block, instrument },
) {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const subaccountId = isChosen ? position.subaccountId : undefined;
  const { data: balances } = useBalances(subaccountId);
  const { data: limits } = useLimits(subaccountId, { select: toRulesLimits });

  if (!isChosen || block || !market || !balances)
    return {
      preview: {},
      request: null,
      warning: block === "silent" ? t("reverse.unpriced") : undefined,
    };

  const leverage = Math.min(
    position.leverage,
    market.instrument.maxLeverage,
    limits?.maxLeverage ?? Infinity,
  );
  const { refusal, ...preview } = previewReversal(
    toRulesPosition(position),
    { subaccountId, leverage },
    market,
    {
      ...account,
      limits,
      available: availableIn(balances, COLLATERAL),
    },
  );

  return {
    preview,
    warning: refusal
      ? wordRefusal(refusal, mask)
      : restingOrderWarnings(preview, instrument).join("\n"),
    request: refusal
      ? null
      : {
          size: position.size,
          leverage,
          worstPrice: formatUnits(preview.limitPrice),
        },
  };
}
