import { useEffect } from "react";

import { useInstrument } from "../../../hooks";
import { QueryView } from "../../../shared/components";
import { EntrySkeleton } from "./EntrySkeleton";

/** `children` is a function of the symbol's instrument. */
export const WithInstrument = ({ symbol, children }) => {
  const query = useInstrument(symbol);
  const { refetch } = query;

  // It has been traded, so it was listed after this phone last read the markets.
  const isNewlyListed = query.data === null;
  useEffect(() => {
    if (isNewlyListed) refetch({ cancelRefetch: false });
  }, [isNewlyListed, refetch]);

  return (
    <QueryView
      compact
      query={query}
      skeleton={<EntrySkeleton />}
      isEmpty={() => isNewlyListed}
      empty={<EntrySkeleton />}
    >
      {children}
    </QueryView>
  );
};
