import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { startTransition, useCallback, useEffect, useState } from "react";

import { createQueue } from "../../../helpers/createQueue";

const waitingParts = createQueue();

/**
 * A costly part of a screen that may be mounted before it is seen. Such parts mount one by one, while the thread has
 * nothing else to do. In view, they mount at once.
 */
export const IdlePart = ({ children }) => {
  const navigation = useNavigation();
  const [isDue, setIsDue] = useState(() => navigation.isFocused());
  const mount = useCallback(() => setIsDue(true), []);

  useFocusEffect(mount);

  useEffect(() => {
    if (isDue) return undefined;

    let request;
    const leave = waitingParts.join(() => {
      request = requestIdleCallback(() => startTransition(mount));
    });

    return () => {
      if (request) cancelIdleCallback(request);
      leave();
    };
  }, [isDue, mount]);

  return isDue && children;
};
