import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { SkeletonRows } from "./SkeletonRows";

/**
 * Shows what a react-query result calls for. Data wins over a failed or paused refetch, so reads fall back to
 * the cache. `children` is a function of the data.
 */
export const QueryView = ({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  compact,
  children,
}) => {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }

  if (query.isPaused) {
    return (
      <EmptyState
        drawing="offline"
        title={t("offline.title")}
        hint={t("offline.hint")}
        compact={compact}
      />
    );
  }

  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        compact={compact}
      />
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      {skeleton}
    </View>
  );
};
