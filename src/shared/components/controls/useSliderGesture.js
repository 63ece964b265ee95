import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TOUCH_TARGET } from "../../../theme";

/** The room at each end of the track for half of the knob. */
export const TRACK_INSET = 10;

/** `dragged` is the value under the finger, on the UI thread, or null between drags. */
export function useSliderGesture({ trackWidth, min, max, marks, onChange }) {
  const dragged = useSharedValue(null);
  const valuePerPoint = (max - min) / Math.max(trackWidth, 1);

  const valueAt = (x) => {
    "worklet";
    const offset = Math.round((x - TRACK_INSET) * valuePerPoint);
    return clamp(min + offset, min, max);
  };

  const follow = ({ x }) => {
    "worklet";
    const value = valueAt(x);
    if (value === dragged.get()) return;

    dragged.set(value);
    scheduleOnRN(onChange, value);
  };

  const drag = usePanGesture({
    // A vertical move belongs to the page that scrolls behind the slider.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => {
      "worklet";
      dragged.set(null);
    },
  });

  const tap = useTapGesture({
    onActivate: ({ x }) => {
      "worklet";
      const value = valueAt(x);
      const reach = (TOUCH_TARGET / 2) * valuePerPoint;
      const mark = marks.find((each) => Math.abs(each - value) <= reach);

      scheduleOnRN(onChange, mark ?? value);
    },
  });

  return { gesture: useCompetingGestures(drag, tap), dragged };
}
