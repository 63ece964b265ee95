import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Row, Text, Touchable } from "../../../../shared/components";
import { gutter, useTheme } from "../../../../theme";

const Carets = ({ direction }) => {
  const { colors } = useTheme();
  const inkFor = (own) => (own === direction ? colors.text : colors.track);

  return (
    <Svg width={7} height={11}>
      <Path d="M0 4.5h7L3.5 0z" fill={inkFor("ascending")} />
      <Path d="M0 6.5h7L3.5 11z" fill={inkFor("descending")} />
    </Svg>
  );
};

export const SortHeader = ({ sort, onSort }) => {
  const { t } = useTranslation("markets");
  const activeDirection = sort.isDescending ? "descending" : "ascending";

  const heading = (column, style) => {
    const isActive = column === sort.column;
    const direction = isActive ? activeDirection : "none";
    const name = t(`sort.columns.${column}`);

    return (
      <Touchable
        label={t(`sort.${direction}`, { name })}
        onPress={() => onSort(column)}
        style={style}
      >
        <Row gap={4}>
          <Text
            variant="caption"
            weight="medium"
            color={isActive ? "text" : "muted"}
          >
            {name}
          </Text>
          <Carets direction={direction} />
        </Row>
      </Touchable>
    );
  };

  return (
    <Row gap={10} style={styles.header}>
      {heading("name")}
      <View style={styles.space} />
      {heading("volume")}
      {heading("price", styles.price)}
      {heading("change", styles.change)}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: gutter.list },
  space: { flex: 1 },
  price: { alignItems: "flex-end" },
  change: { minWidth: 72, alignItems: "flex-end" },
});
