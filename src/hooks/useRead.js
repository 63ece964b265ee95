import { useFocusEffect } from "@react-navigation/native";
import { notifyManager, QueryObserver } from "@tanstack/react-query";
import { useCallback, useEffect, useReducer, useRef, useState } from "react";

import { queryClient } from "../services";
import { useStoreInView } from "./inView";

/** One of react-query's observers as a store, which changes only with those fields of its result that were read. */
function asStore(observer) {
  const readFields = new Set(["data"]);
  let shown;

  return {
    observer,

    resultFor(options) {
      shown = observer.getOptimisticResult(options);
      return observer.trackResult(shown, (field) => readFields.add(field));
    },

    read() {
      const result = observer.getCurrentResult();

      for (const field of readFields)
        if (result[field] !== shown[field]) shown = result;
      return shown;
    },

    listen(repaint) {
      const stop = observer.subscribe(notifyManager.batchCalls(repaint));

      observer.updateResult();
      repaint();
      return stop;
    },
  };
}

/** A screen that is mounted before it is seen reads what this phone has never had, once, and so opens whole. */
function useReadAhead(observer, { isPending, isEnabled }) {
  const [, repaint] = useReducer((count) => count + 1, 0);
  const isMissing = isPending && isEnabled;
  const wasSeen = useRef(false);

  useFocusEffect(
    useCallback(() => {
      wasSeen.current = true;
    }, []),
  );
  useEffect(() => {
    if (isMissing && !wasSeen.current)
      observer
        .refetch({ cancelRefetch: false })
        .then(notifyManager.batchCalls(repaint));
  }, [isMissing, observer]);
}

/** In place of react-query's own hooks, which can only stop listening by a repaint. */
export function useObserver(Observer, givenOptions) {
  const options = queryClient.defaultQueryOptions({
    ...givenOptions,
    notifyOnChangeProps: "all",
  });
  const [store] = useState(() => asStore(new Observer(queryClient, options)));
  const result = store.resultFor(options);

  useEffect(() => store.observer.setOptions(options));
  useStoreInView(store.listen, store.read);
  useReadAhead(store.observer, result);

  return result;
}

/** `useQuery` for a screen: it rests while the screen is blurred, and catches up on return. */
export const useRead = (queryKey, read, options) =>
  useObserver(QueryObserver, { queryKey, queryFn: () => read(), ...options });
