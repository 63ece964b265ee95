import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * Every FlashList's `CellRendererComponent`. A layout event can arrive after its row has left the list,
 * as in a search, and FlashList then throws: https://github.com/Shopify/flash-list/issues/2291
 */
export const ListCell = ({ index, onLayout, ...viewProps }) => {
  const listener = useRef(null);

  useLayoutEffect(() => {
    listener.current = onLayout;

    return () => {
      listener.current = null;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={(event) => listener.current?.(event)} />
  );
};
