import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatQuantity } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { Icon, Row } from "../../../shared/components";
import { HAIRLINE, radius, useTheme } from "../../../theme";
import { TAG_HEIGHT } from "../helpers/tags";
import { ChartText } from "./parts";

/** What a line stands for, and its `price`. One that is `beyond` the scale is plainer, and points the way. */
export const LineTag = ({
  line,
  price,
  beyond,
  canMove,
  isDragged,
  instrument,
}) => {
  const { t } = useTranslation("chart");
  const { colors } = useTheme();
  const mask = useMask();
  const { kind, side, quantity, color, isStop } = line;

  const isFar = Boolean(beyond) && !isDragged;
  const ink = isDragged ? "page" : color;
  const edge = colors[isFar ? "hairline" : color];

  const word = t(`lines.${kind}`, { context: side });
  const name = quantity
    ? `${word} ${mask(formatQuantity(quantity, instrument))}`
    : word;

  return (
    <Row
      accessible
      role="group"
      aria-label={t("lineAt", { name, price })}
      gap={4}
      style={[
        styles.tag,
        {
          borderColor: edge,
          backgroundColor: colors[isDragged ? color : "page"],
        },
      ]}
    >
      {canMove && <Icon name="menu" size={10} color={ink} />}
      <ChartText weight="medium" color={ink}>
        {isFar || isStop ? word : name}
      </ChartText>
      <View style={[styles.divider, { backgroundColor: edge }]} />
      <ChartText weight="medium" color={isDragged ? ink : "text"}>
        {price}
      </ChartText>
      {isFar && <Icon name={`arrow-${beyond}`} size={11} color="muted" />}
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    height: TAG_HEIGHT,
    paddingHorizontal: 4,
    borderWidth: HAIRLINE,
    borderRadius: radius.tag,
  },
  divider: { alignSelf: "stretch", width: HAIRLINE },
});
