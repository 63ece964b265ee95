import { useState } from "react";
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

const HOLD_MS = 250;

/**
 * A sideways drag or a hold moves the crosshair, and a tap sets or clears it. It keeps to its candle as new
 * ones arrive; `index` is -1 while there is none.
 */
export function useCrosshair(candles, layout) {
  const [time, setTime] = useState(null);
  const index = candles.findIndex((candle) => candle.time === time);

  const moveTo = ({ x }) => setTime(candles[layout.indexAt(x)].time);
  const toggle = (touch) => (index < 0 ? moveTo(touch) : setTime(null));

  // With `runOnJS` alone, each render would still copy all the candles to the UI thread.
  // With `runOnJS` in place of `disableReanimated`, each render would copy the candles to the UI thread.
  const drag = usePanGesture({
    disableReanimated: true,
    // A vertical move belongs to the page that scrolls behind the chart.
    activeOffsetX: [-8, 8],
    failOffsetY: [-8, 8],
    onActivate: moveTo,
    onUpdate: moveTo,
  });
  const hold = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_MS,
    onActivate: moveTo,
    onUpdate: moveTo,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDuration: HOLD_MS,
    onActivate: toggle,
  });

  return { gesture: useCompetingGestures(drag, hold, tap), index };
}
