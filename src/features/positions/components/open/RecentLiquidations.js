import { DAY_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import { serverNow } from "../../../../services";
import { Notice } from "../../../../shared/components";
import { openReceipt } from "../../helpers/links";
import { useSeenReceipts } from "../../hooks/useSeenReceipts";
import { useLatestClosed } from "../../queries";

const isRecentLiquidation = ({ status, updatedAt }) =>
  status === "liquidated" && serverNow() - Date.parse(updatedAt) < DAY_MS;

/** A position must not simply vanish. Its notice stays for a day, or until its receipt is opened. */
export const RecentLiquidations = ({ subaccountId }) => {
  const { t } = useTranslation("positions");
  const [seen] = useSeenReceipts();
  const { data: closed = [] } = useLatestClosed(subaccountId);

  return closed
    .filter((position) => isRecentLiquidation(position) && !seen[position.id])
    .map(({ id, symbol, side, updatedAt }) => (
      <Notice
        key={id}
        tone="error"
        title={t(`liquidated.${side}`, { market: marketName(symbol) })}
        message={formatDateTime(updatedAt)}
        action={{ label: t("receipt.link"), onPress: () => openReceipt(id) }}
        style={styles.notice}
      />
    ));
};

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
});
