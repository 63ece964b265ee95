import { memo } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";

import { numberAt, ticksAt } from "../helpers/frame";
import { useWheel } from "../hooks/useWheel";

const HOLD_MS = 250;
const SLOP = 8;

/**
 * A drag pans and a pinch zooms. A long press moves the crosshair, which stays when the finger lifts, and a tap sets or
 * clears it. `pick` is its `{ number, ticks }`, with no ticks below the price's pane.
 */
export const TouchSurface = memo(({ viewport, frame, pick, priceFloor }) => {
  const { hold, pan, fling, zoom } = viewport;

  const pointAt = ({ x, y }) => {
    "worklet";
    pick.set({
      number: numberAt(frame.get(), x),
      ticks: y < priceFloor ? ticksAt(frame.get(), Math.max(0, y)) : null,
    });
  };

  const drag = usePanGesture({
    // A vertical move belongs to the page that scrolls behind the chart.
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    averageTouches: true,
    onBegin: hold,
    onActivate: () => {
      "worklet";
      pick.set(null);
    },
    onUpdate: ({ changeX }) => {
      "worklet";
      pan(changeX);
    },
    onDeactivate: ({ velocityX }) => {
      "worklet";
      fling(velocityX);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      "worklet";
      zoom(scaleChange, focalX);
    },
  });

  const press = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate: pointAt,
    onUpdate: pointAt,
  });

  const tap = useTapGesture({
    maxDuration: HOLD_MS,
    maxDistance: SLOP,
    onActivate: (touch) => {
      "worklet";
      if (pick.get()) pick.set(null);
      else pointAt(touch);
    },
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(drag, pinch),
    press,
    tap,
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={useWheel(viewport)}
        collapsable={false}
        style={styles.surface}
      />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
