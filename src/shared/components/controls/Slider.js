import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { radius, TOUCH_TARGET, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { TRACK_INSET, useSliderGesture } from "./useSliderGesture";

const SCREEN_READER_STOPS = 20;
const LABEL_WIDTH = 60;

const MarkLabels = ({ marks, value, offsetOf, formatValue }) => {
  const labelOf = (mark, style) => (
    <Text
      key={mark}
      variant="micro"
      color={mark === value ? "text" : "muted"}
      align="center"
      style={style}
    >
      {formatValue(mark)}
    </Text>
  );

  // The two end labels keep inside the slider's edges; the others centre under their marks.
  return (
    <View style={styles.labels}>
      {labelOf(marks[0])}
      {marks
        .slice(1, -1)
        .map((mark) =>
          labelOf(mark, [styles.innerLabel, { left: offsetOf(mark) }]),
        )}
      {labelOf(marks.at(-1))}
    </View>
  );
};

/** Picks a whole number. `marks` run from `min` to `max`, and a tap near one picks it. It fills from `origin`. */
export const Slider = ({
  label,
  value,
  onChange,
  min = 0,
  max = 100,
  origin = min,
  marks = [min, max],
  formatValue = String,
  variant = "diamonds",
  color = "primary",
}) => {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const { gesture, dragged } = useSliderGesture({
    trackWidth,
    min,
    max,
    marks,
    onChange,
  });

  const offsetOf = (position) => {
    "worklet";
    return clamp((position - min) / (max - min), 0, 1) * trackWidth;
  };
  const fillSpan = useAnimatedStyle(() => {
    const start = offsetOf(origin);
    const end = offsetOf(dragged.get() ?? value);

    return { left: Math.min(start, end), width: Math.abs(end - start) };
  });
  const knobOffset = useAnimatedStyle(() => ({
    left: offsetOf(dragged.get() ?? value),
  }));

  const adjust = ({ nativeEvent }) => {
    const stride = Math.ceil((max - min) / SCREEN_READER_STOPS);
    const change = nativeEvent.actionName === "increment" ? stride : -stride;

    onChange(clamp(value + change, min, max));
  };

  const shape = SHAPES[variant];
  const outlined = (isReached) => ({
    borderColor: isReached ? colors[color] : colors.track,
    backgroundColor: isReached ? colors[color] : colors.page,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={adjust}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        style={styles.slider}
      >
        <View
          style={styles.rail}
          onLayout={({ nativeEvent }) =>
            setTrackWidth(nativeEvent.layout.width)
          }
        >
          <View style={[shape.track, { backgroundColor: colors.track }]} />
          <Animated.View
            style={[
              styles.onRail,
              shape.track,
              { backgroundColor: colors[color] },
              fillSpan,
            ]}
          />

          {marks.map((mark) => (
            <View
              key={mark}
              style={[
                styles.onRail,
                shape.mark,
                outlined((mark - origin) * (mark - value) <= 0),
                { left: offsetOf(mark) },
              ]}
            />
          ))}

          <Animated.View
            style={[
              styles.onRail,
              shape.knob,
              { borderColor: colors[color], backgroundColor: colors.page },
              knobOffset,
            ]}
          />
        </View>

        <MarkLabels
          marks={marks}
          value={value}
          offsetOf={offsetOf}
          formatValue={formatValue}
        />
      </View>
    </GestureDetector>
  );
};

const diamond = (size, borderWidth) => ({
  width: size,
  height: size,
  marginLeft: -size / 2,
  borderWidth,
  borderRadius: size / 4,
  transform: [{ rotate: "45deg" }],
});

const SHAPES = {
  diamonds: StyleSheet.create({
    track: { height: 2 },
    mark: diamond(8, 2),
    knob: diamond(14, 3),
  }),
  ticks: StyleSheet.create({
    track: { height: 4, borderRadius: radius.pill },
    mark: {
      width: 2,
      height: 10,
      marginLeft: -1,
      borderWidth: 1,
      borderRadius: 1,
    },
    knob: diamond(18, 4),
  }),
};

const styles = StyleSheet.create({
  slider: { minHeight: TOUCH_TARGET },
  rail: { height: 30, justifyContent: "center", marginHorizontal: TRACK_INSET },
  onRail: { position: "absolute" },
  labels: { flexDirection: "row", justifyContent: "space-between" },
  innerLabel: {
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: TRACK_INSET - LABEL_WIDTH / 2,
  },
});
