import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { gutter, useTheme } from "../../../theme";
import { Notice } from "../display/Notice";
import { ListCell } from "../layout/ListCell";
import { usePullToRefresh } from "../layout/usePullToRefresh";
import { QueryView } from "./QueryView";

// FlashList would otherwise hold the first visible row in place, and hide new rows above it.
const SHOW_NEW_ROWS = { disabled: true };

const NO_ROWS = [];

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("loading")}
        color={colors.muted}
        style={styles.status}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <Notice
      tone="error"
      message={query.error.reason ?? t("error.hint")}
      action={{ label: t("retry"), onPress: () => query.fetchNextPage() }}
      style={styles.status}
    />
  );
};

/**
 * A FlashList of a query whose data is an array, with its states, pull to refresh and next page. `items` replaces
 * the query's own rows, as after a search or a sort.
 */
export const QueryList = ({
  query,
  items,
  skeleton,
  empty,
  inset = gutter.list,
  onRefresh = query.refetch,
  ...listProps
}) => {
  const refreshControl = usePullToRefresh(onRefresh);

  const loadNextPage = () => {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      data={items ?? query.data ?? NO_ROWS}
      keyExtractor={(item) => item.id}
      refreshControl={refreshControl}
      onStartReached={query.startOver}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      contentContainerStyle={{ paddingHorizontal: inset }}
      CellRendererComponent={ListCell}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  status: { marginVertical: 16 },
});
