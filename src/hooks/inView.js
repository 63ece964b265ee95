// `useIsFocused` would repaint every caller on two screens at each switch of tabs. These hooks start and stop their
// work as the screen comes and goes, and repaint only what has changed.

import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";

function createRelay() {
  let listener;

  return {
    repaint: () => listener?.(),
    subscribe(next) {
      listener = next;
      return () => (listener = undefined);
    },
  };
}

/** `useSyncExternalStore`, which listens only while its screen is in view. `listen` must keep its identity. */
export function useStoreInView(listen, read) {
  const [{ subscribe, repaint }] = useState(createRelay);
  const value = useSyncExternalStore(subscribe, read);

  useFocusEffect(useCallback(() => listen(repaint), [listen, repaint]));
  return value;
}

function repaintAtBothEnds(repaint) {
  repaint();
  return repaint;
}

/** Whether `condition` holds and the screen is in view. */
export function useIsInViewAnd(condition) {
  const navigation = useNavigation();

  return useStoreInView(
    repaintAtBothEnds,
    () => condition && navigation.isFocused(),
  );
}
