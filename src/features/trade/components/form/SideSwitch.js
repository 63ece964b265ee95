import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useLanguage } from "../../../../hooks";
import { Text, Touchable } from "../../../../shared/components";
import { HAIRLINE, radius, TOUCH_TARGET, useTheme } from "../../../../theme";
import { SIDE_COLORS } from "../../../markets";
import { sideName } from "../../helpers/orderWords";

const HEIGHT = 36;
const POINT_WIDTH = 14;
const INSET = (TOUCH_TARGET - HEIGHT) / 2;

// An arrow point with softened corners, POINT_WIDTH by HEIGHT.
const POINT = "M0 0q3 0 4.5 2.5L13 16q1.2 2 0 4L4.5 33.5Q3 36 0 36z";

export const SideSwitch = memo(({ mode, side, edit }) => {
  useLanguage();
  const { colors } = useTheme();
  const fill = colors[SIDE_COLORS[side]];

  return (
    <View role="radiogroup" style={styles.switch}>
      <View
        style={[styles.layer, styles.outline, { borderColor: colors.track }]}
      />
      <View style={[styles.layer, side === "sell" && styles.mirrored]}>
        <View style={[styles.half, { backgroundColor: fill }]} />
        <Svg width={POINT_WIDTH} height={HEIGHT}>
          <Path d={POINT} fill={fill} />
        </Svg>
      </View>

      {["buy", "sell"].map((each) => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === side}
          onPress={() => edit({ side: each })}
          style={styles.option}
        >
          <Text
            weight="semibold"
            color={each === side ? "onDirection" : "muted"}
            align="center"
          >
            {sideName({ mode, side: each })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  switch: { height: TOUCH_TARGET, flexDirection: "row", marginBottom: -INSET },
  layer: {
    position: "absolute",
    top: INSET,
    left: 0,
    right: 0,
    height: HEIGHT,
    flexDirection: "row",
  },
  outline: { borderWidth: HAIRLINE, borderRadius: radius.chip },
  mirrored: { transform: [{ scaleX: -1 }] },
  half: {
    width: "47%",
    // The point overlaps it, or a seam would show between them.
    marginRight: -HAIRLINE,
    borderTopLeftRadius: radius.chip,
    borderBottomLeftRadius: radius.chip,
  },
  option: { flex: 1 },
});
