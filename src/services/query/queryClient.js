import { QueryCache, QueryClient } from "@tanstack/react-query";
import { SECOND_MS } from "@tare/rules";

import { ApiError } from "../api/ApiError";
import { reportError } from "../crashReports/reporter";

// After a timeout the user has waited long enough, and a refusal would only be repeated.
const isWorthAnotherTry = (error) =>
  Boolean(error.outcomeUnknown) && error.code !== "timeout";

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (!(error instanceof ApiError)) reportError(error);
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      // Whatever was read once may be needed offline.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && isWorthAnotherTry(error),
    },
    // By default a write made offline would wait, and go out when nobody expects it.
    // A finished one is dropped at once, since it may hold a password.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
