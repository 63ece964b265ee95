import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Touchable } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";

const VIEWS = {
  both: { next: "bids", top: "down", bottom: "up" },
  bids: { next: "asks", top: "up", bottom: "up" },
  asks: { next: "both", top: "down", bottom: "down" },
};

/** Steps through both sides of the book, bids only and asks only. */
export const ViewSwitch = memo(({ view, onChange }) => {
  const { t } = useTranslation("markets");
  const { colors } = useTheme();
  const { next, top, bottom } = VIEWS[view];

  return (
    <Touchable
      label={t(`book.show.${next}`)}
      onPress={() => onChange(next)}
      style={styles.button}
    >
      <Svg width={28} height={28}>
        <Rect width={28} height={28} rx={radius.chip} fill={colors.soft} />
        <Rect x={7} y={7} width={6} height={6} rx={1} fill={colors[top]} />
        <Rect x={7} y={15} width={6} height={6} rx={1} fill={colors[bottom]} />
        <Path
          d="M15 8h6M15 12h6M15 16h6M15 20h6"
          stroke={colors.outline}
          strokeWidth={1.5}
        />
      </Svg>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: "flex-end" },
});
