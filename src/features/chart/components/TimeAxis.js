import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { useLanguage } from "../../../hooks";
import { HAIRLINE, useTheme } from "../../../theme";
import { xOf } from "../helpers/frame";
import { TIME_FLAG_WIDTH } from "../helpers/layout";
import { formatCandleTime, markedSpan, timeMarks } from "../helpers/timeMarks";
import { useMirror } from "../hooks/useMirror";
import { ChartText } from "./parts";

const MARK_WIDTH = 48;
const FADE_POINTS = 8;

const TimeMark = memo(({ number, unit, lengthMs, frame, pick, layout }) => {
  useLanguage();
  const { colors } = useTheme();
  const { plotWidth, floor } = layout;

  // It fades before an edge can cut its label.
  const place = useAnimatedStyle(() => {
    const x = clamp(
      Math.round(xOf(frame.get(), number)),
      MARK_WIDTH / 2,
      plotWidth,
    );
    const room = Math.min(x - MARK_WIDTH / 2, plotWidth - x);

    return {
      opacity: Math.min(1, room / FADE_POINTS),
      transform: [{ translateX: x }],
    };
  });

  const clearOfFlag = useAnimatedStyle(() => {
    const gap = Math.abs(pick.get()?.number - number) * frame.get().slot;
    return { opacity: gap < TIME_FLAG_WIDTH ? 0 : 1 };
  });

  return (
    <Animated.View style={[styles.mark, place]}>
      <View
        style={[
          styles.rule,
          { height: floor, backgroundColor: colors.hairline },
        ]}
      />
      <Animated.View style={clearOfFlag}>
        <ChartText>{formatCandleTime(number, lengthMs, unit)}</ChartText>
      </Animated.View>
    </Animated.View>
  );
});

export const TimeAxis = memo((props) => {
  const { frame, lengthMs } = props;

  const span = useMirror(
    frame,
    useCallback(
      (now) => {
        "worklet";
        return markedSpan(now, lengthMs);
      },
      [lengthMs],
    ),
  );

  return (
    span &&
    timeMarks(span, lengthMs).map((mark) => (
      <TimeMark key={mark.number} {...mark} {...props} />
    ))
  );
});

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    left: -MARK_WIDTH / 2,
    width: MARK_WIDTH + 1,
    alignItems: "center",
    gap: 4,
  },
  rule: { width: HAIRLINE, opacity: 0.6 },
});
