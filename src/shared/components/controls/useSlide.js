import { useEffect } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { MOTION_MS } from "../../../theme";

/** A style that slides sideways to `offset`. With `withTiming` inside it, it would also run as its screen opens. */
export function useSlide(offset) {
  const shown = useSharedValue(offset);

  useEffect(() => {
    shown.set(withTiming(offset, { duration: MOTION_MS }));
  }, [offset, shown]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: shown.get() }] }));
}
