import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Row, Text } from "../../../shared/components";
import { HAIRLINE, useTheme } from "../../../theme";
import { tierName } from "../helpers/tiers";

const CELL_WIDTHS = ["20%", "25%", "30%"];

const TierLine = ({ row: { level, caption, cells }, heads, isCurrent }) => {
  const { t } = useTranslation("staking");
  const { colors } = useTheme();

  const name = tierName({ level });
  const spoken = [caption, ...cells]
    .map((cell, index) => `${heads[index]} ${cell}`)
    .join(", ");

  return (
    <Row
      accessible
      role="group"
      aria-label={`${isCurrent ? t("table.current", { tier: name }) : name}: ${spoken}`}
      gap={0}
      style={[
        styles.line,
        styles.ruled,
        { borderColor: colors.hairline },
        isCurrent && { backgroundColor: colors.goldTint },
      ]}
    >
      <View style={styles.first}>
        <Text weight="semibold" color={isCurrent ? "goldText" : "text"}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant="label"
          weight="medium"
          align="right"
          style={{ width: CELL_WIDTHS[index] }}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
};

/** A line for each tier: `{ level, caption, cells }`. The first of `heads` names the caption. */
export const TierTable = ({ heads, rows, currentLevel }) => (
  <Card style={styles.table}>
    <Row aria-hidden gap={0} style={styles.line}>
      {heads.map((head, index) => (
        <Text
          key={head}
          variant="micro"
          color="muted"
          align={index === 0 ? "left" : "right"}
          style={index === 0 ? styles.first : { width: CELL_WIDTHS[index - 1] }}
        >
          {head}
        </Text>
      ))}
    </Row>

    {rows.map((row) => (
      <TierLine
        key={row.level}
        row={row}
        heads={heads}
        isCurrent={row.level === currentLevel}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  table: { padding: 0, overflow: "hidden" },
  line: { paddingHorizontal: 12, paddingVertical: 10 },
  ruled: { borderTopWidth: HAIRLINE },
  first: { flex: 1 },
});
