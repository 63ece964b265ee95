import { usePanGesture } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import { ticksAt } from "../helpers/frame";
import { TAG_HEIGHT } from "../helpers/tags";
import { useMirror } from "./useMirror";

function ticksOf(dragged) {
  "worklet";
  return dragged?.ticks;
}

/**
 * Drags a line from where it is at `rest`, or from its tag if it is off the scale. `dragged` is `{ y, ticks }` on the UI
 * thread, and null between drags. `onDrop` gets the ticks that were last shown, however the scale has moved since.
 */
export function useLineDrag({ enabled, rest, frame, priceFloor, onDrop }) {
  const startY = useSharedValue(0);
  const dragged = useSharedValue(null);
  const drop = useLatestCallback(onDrop);

  const gesture = usePanGesture({
    enabled,
    // Sooner than the page behind starts to scroll.
    activeOffsetY: [-4, 4],
    onActivate: () => {
      "worklet";
      startY.set(rest.get().lineY ?? rest.get().tagY);
    },
    onUpdate: ({ translationY }) => {
      "worklet";
      const y = clamp(startY.get() + translationY, TAG_HEIGHT / 2, priceFloor);
      dragged.set({ y, ticks: ticksAt(frame.get(), y) });
    },
    onDeactivate: ({ canceled }) => {
      "worklet";
      if (!canceled && dragged.get()) scheduleOnRN(drop, dragged.get().ticks);
      dragged.set(null);
    },
  });

  return { gesture, dragged, draggedTicks: useMirror(dragged, ticksOf) };
}
