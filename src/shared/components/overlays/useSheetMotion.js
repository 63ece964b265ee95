import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION_MS } from "../../../theme";

const CLOSING_DISTANCE = 90;
const CLOSING_SPEED = 800;
const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.quad) };

export function useSheetMotion({ visible, onClose }) {
  const window = useWindowDimensions();
  const height = useSharedValue(window.height);
  const openness = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => {
    openness.set(withTiming(visible ? 1 : 0, SLIDE));
  }, [visible, openness]);

  const drag = usePanGesture({
    activeOffsetY: 6,
    onUpdate: ({ translationY }) => {
      "worklet";
      dragged.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      "worklet";
      const closes =
        translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED;
      if (closes) scheduleOnRN(onClose);

      // The sheet slides back in any case, since `onClose` may decline to close it.
      dragged.set(withDelay(closes ? MOTION_MS : 0, withTiming(0, SLIDE)));
    },
  });

  const fade = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragged.get() + (1 - openness.get()) * height.get() },
    ],
  }));

  const measure = ({ nativeEvent }) => height.set(nativeEvent.layout.height);

  return { drag, fade, slide, measure };
}
