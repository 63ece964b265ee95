import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { formatDate } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { AmountRow, Text } from "../../../shared/components";

const TONES = { due: "info", under_review: "warning", refused: "error" };

export const RewardRow = ({
  reward: { kind, asset, amount, date, status, reviewReason },
}) => {
  const { t } = useTranslation("staking", { keyPrefix: "rewards" });
  const mask = useMask();

  const row = {
    title: t([`${kind}.name`, "other"]),
    caption: formatDate(date),
  };
  if (status === "paid") {
    return (
      <AmountRow
        role="listitem"
        {...row}
        amount={mask(formatAmount(amount, { signed: true }))}
        color="goldText"
        note={asset}
      />
    );
  }

  return (
    <View role="listitem">
      <AmountRow
        {...row}
        amount={mask(formatAmount(amount, { asset }))}
        color="muted"
        tag={{
          label: t([`status.${status}`, "status.due"]),
          tone: TONES[status],
        }}
      />
      <Text variant="caption" color="muted" style={styles.why}>
        {t([`why.${status}`, "why.due"], { context: reviewReason })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  why: { marginTop: -6, marginBottom: 10 },
});
