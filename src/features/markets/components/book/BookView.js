import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../../../hooks";
import { EmptyState, QueryView } from "../../../../shared/components";

/** A `QueryView` of a live book, which may not have come yet, or be empty. */
export const BookView = ({ book, skeleton, children }) => {
  const { t } = useTranslation("markets");
  const isOnline = useIsOnline();

  return (
    <QueryView
      compact
      query={{ data: book, isPaused: !isOnline }}
      skeleton={skeleton}
      isEmpty={({ bids, asks }) => bids.length + asks.length === 0}
      empty={
        <EmptyState
          compact
          title={t("book.emptyTitle")}
          hint={t("book.emptyHint")}
        />
      }
    >
      {children}
    </QueryView>
  );
};
