import { useMemo, useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/**
 * What the worklet `select` makes of a shared value, as React state; null at first. It renders only when the result
 * differs, so text can follow a gesture without a render for each frame.
 */
export function useMirror(shared, select) {
  const [json, setJson] = useState("null");

  useAnimatedReaction(
    () => JSON.stringify(select(shared.get()) ?? null),
    (next, before) => {
      if (next !== before) scheduleOnRN(setJson, next);
    },
  );

  return useMemo(() => JSON.parse(json), [json]);
}
