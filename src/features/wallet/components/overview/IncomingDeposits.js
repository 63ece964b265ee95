import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { Notice } from "../../../../shared/components";
import { useMovements } from "../../queries";

/** Coins that the network has shown, and that no balance holds yet. */
export const IncomingDeposits = () => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const { data: deposits = [] } = useMovements("deposits");
  const confirming = deposits.filter(({ status }) => status === "pending");

  if (confirming.length === 0) return null;

  const [{ id, asset, amount }] = confirming;
  const open = () =>
    confirming.length === 1
      ? openScreen(ROUTES.DEPOSIT_DETAIL, { id })
      : openScreen(ROUTES.WALLET_HISTORY);

  return (
    <Notice
      tone="gold"
      icon="download"
      message={t("overview.incoming", {
        count: confirming.length,
        context: confirming.every(({ heldFor }) => heldFor)
          ? "held"
          : undefined,
        amount: mask(formatAmount(amount, { asset })),
      })}
      action={{ label: t("overview.track"), onPress: open }}
    />
  );
};
