import { useFocusEffect } from "@react-navigation/native";
import { memo, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, useTheme } from "../../../theme";

const SWEEP_MS = 1100;
const FOREVER = -1;

// Most blocks are gone sooner than a highlight could be noticed, and an animation is costly to start.
const STILL_MS = 300;

const Highlight = () => {
  const { colors } = useTheme();
  const percent = useSharedValue(-100);

  useEffect(() => {
    percent.set(withRepeat(withTiming(100, { duration: SWEEP_MS }), FOREVER));
  }, [percent]);

  const sweep = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get()}%` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
      <LinearGradient
        colors={colors.shimmer}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};

/** One grey block with a passing highlight. A section builds its own shape from these. */
export const Skeleton = memo(
  ({ width = "100%", height = 14, round, style }) => {
    const { colors } = useTheme();
    const [isStill, setIsStill] = useState(true);

    // Out of view it may wait for ever, so its highlight rests.
    useFocusEffect(
      useCallback(() => {
        const timer = setTimeout(() => setIsStill(false), STILL_MS);

        return () => {
          clearTimeout(timer);
          setIsStill(true);
        };
      }, []),
    );

    return (
      <View
        style={[
          styles.block,
          round && styles.round,
          { width, height, backgroundColor: colors.field },
          style,
        ]}
      >
        {!isStill && <Highlight />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  block: { borderRadius: 6, overflow: "hidden" },
  round: { borderRadius: radius.pill },
});
