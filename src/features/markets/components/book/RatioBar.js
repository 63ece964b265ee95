import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent } from "../../../../helpers/formatNumber";
import { Row, Text } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";

/** How the size on show divides between bids and asks. */
export const RatioBar = ({ bidPercent }) => {
  const { t } = useTranslation("markets");
  const { colors } = useTheme();

  if (bidPercent === null) return null;
  const askPercent = 100 - bidPercent;

  return (
    <Row
      accessible
      role="img"
      aria-label={t("book.ratio", { bidPercent, askPercent })}
      gap={2}
    >
      <Text variant="micro" color="upText" style={styles.share}>
        {formatPercent(bidPercent)}
      </Text>
      <View
        style={[styles.bar, { flex: bidPercent, backgroundColor: colors.up }]}
      />
      <View
        style={[styles.bar, { flex: askPercent, backgroundColor: colors.down }]}
      />
      <Text variant="micro" color="downText" align="right" style={styles.share}>
        {formatPercent(askPercent)}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  share: { minWidth: 28 },
  bar: { height: 3, borderRadius: radius.pill },
});
