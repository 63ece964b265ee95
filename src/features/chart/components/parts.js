import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";
import { FLAG_HEIGHT, FLAG_PADDING } from "../helpers/layout";

/** The chart's lettering has a fixed size, since its places are measured out. */
export const ChartText = (props) => (
  <Text
    variant="micro"
    weight="regular"
    color="muted"
    numberOfLines={1}
    allowFontScaling={false}
    {...props}
  />
);

/** A dashed line, `width` long or else `height` tall. */
export const Dashes = memo(
  ({ width = 1, height = 1, color, pattern = "4 3" }) => {
    const { colors } = useTheme();

    return (
      <Svg width={width} height={height}>
        <Path
          d={height > 1 ? `M0.5 0V${height}` : `M0 0.5H${width}`}
          stroke={colors[color]}
          strokeDasharray={pattern}
        />
      </Svg>
    );
  },
);

/** A value that stands out on an axis. */
export const Flag = ({ fill = "primary", ink = "onPrimary", children }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.flag, { backgroundColor: colors[fill] }]}>
      <ChartText weight="semibold" color={ink}>
        {children}
      </ChartText>
    </View>
  );
};

export const placing = StyleSheet.create({
  /** A row across the chart whose middle is at the height that it is moved to. */
  level: {
    position: "absolute",
    top: -FLAG_HEIGHT / 2,
    height: FLAG_HEIGHT + 1,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
});

const styles = StyleSheet.create({
  flag: {
    height: FLAG_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: FLAG_PADDING,
    borderRadius: radius.tag,
  },
});
