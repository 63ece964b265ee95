import { useMemo } from "react";
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";

import { END_GAP } from "../helpers/frame";

const MIN_SPAN = 12;
const MAX_SPAN = 240;

// At the start of history, candles still fill this much of the view.
const LEAST_FILLED = 0.75;

const RETURN = { duration: 350, easing: Easing.out(Easing.cubic) };

function withinHistory(position, span, { earliest, latest }) {
  "worklet";
  return Math.min(latest, Math.max(position, earliest + span * LEAST_FILLED));
}

/**
 * What is in view, on the UI thread: `position` numbers the candle at the right, and `span` is how many fit. Its moves
 * are worklets that take points.
 */
export function useViewport({ earliest, latest, count, plotWidth }) {
  const position = useSharedValue(latest);
  const span = useSharedValue(count);
  const room = useDerivedValue(() => ({
    earliest,
    latest,
    width: plotWidth - END_GAP,
  }));

  // A view of the present follows each new candle. One of the past stays where it is.
  useAnimatedReaction(
    () => room.get().latest,
    (now, before) => {
      if (before !== null && now !== before && position.get() > before - 1)
        position.set(now);
    },
  );

  // A fling has no end set beforehand, since more history may load on its way.
  useAnimatedReaction(
    () => withinHistory(position.get(), span.get(), room.get()),
    (allowed) => {
      if (allowed !== position.get()) position.set(allowed);
    },
  );

  return useMemo(() => {
    const candlesPerPoint = () => {
      "worklet";
      return span.get() / room.get().width;
    };

    const moveBy = (candles) => {
      "worklet";
      position.set(
        withinHistory(position.get() + candles, span.get(), room.get()),
      );
    };

    return {
      position,
      span,

      hold: () => {
        "worklet";
        cancelAnimation(position);
      },

      pan: (points) => {
        "worklet";
        moveBy(-points * candlesPerPoint());
      },

      fling: (pointsPerSecond) => {
        "worklet";
        position.set(
          withDecay({
            velocity: -pointsPerSecond,
            velocityFactor: candlesPerPoint(),
          }),
        );
      },

      /** The candle at `x` stays in its place, unless the view is of the present, which it then keeps to. */
      zoom: (factor, x) => {
        "worklet";
        const before = span.get();
        const isAtNow = position.get() >= room.get().latest;

        span.set(clamp(before / factor, MIN_SPAN, MAX_SPAN));
        if (!isAtNow)
          moveBy((span.get() - before) * (1 - x / room.get().width));
      },

      returnToNow: () => {
        "worklet";
        const now = room.get().latest;

        // Gliding all the way would draw every page between.
        position.set(Math.max(position.get(), now - span.get()));
        position.set(withTiming(now, RETURN));
      },
    };
  }, [position, span, room]);
}
