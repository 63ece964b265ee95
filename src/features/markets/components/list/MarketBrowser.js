import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Chips,
  EmptyState,
  NoMatches,
  QueryList,
  Row,
  SearchField,
  SkeletonRows,
} from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { useMarketList } from "../../hooks/useMarketList";
import { TopMovers } from "../movers/TopMovers";
import { FavouriteSuggestions } from "./FavouriteSuggestions";
import { MarketRow } from "./MarketRow";
import { SortHeader } from "./SortHeader";

const FILTERS = ["spot", "perp", "favourites"];

const NoMarkets = ({ list: { search, filter, foundUnder, setFilter } }) => {
  const { t } = useTranslation("markets");
  const isSearching = search.trim() !== "";

  if (isSearching && foundUnder) {
    const name = t(`filters.${foundUnder}`);

    return (
      <NoMatches
        search={search}
        hint={t("list.foundUnder", { name })}
        action={{
          label: t("list.lookUnder", { name }),
          onPress: () => setFilter(foundUnder),
        }}
      />
    );
  }
  if (isSearching) return <NoMatches search={search} />;
  if (filter === "favourites") return <FavouriteSuggestions />;
  return <EmptyState title={t("list.emptyTitle")} hint={t("list.emptyHint")} />;
};

/** Every market, with search, filters and sorting. The filters are pinned unless they follow an `intro`. */
export const MarketBrowser = ({
  initialFilter = "spot",
  intro,
  beside,
  withMovers,
  onSelect,
}) => {
  const { t } = useTranslation("markets");
  const list = useMarketList(initialFilter);
  const showsIntro = Boolean(intro) && list.search === "";

  // With a new function, each ranking would repaint every cell and not only those that moved.
  const renderMarket = useCallback(
    ({ item }) => (
      <MarketRow
        instrument={item}
        assetName={list.assetNames.get(item.base) ?? item.base}
        onPress={onSelect}
      />
    ),
    [list.assetNames, onSelect],
  );

  const filters = (
    <View>
      {showsIntro && intro}
      <Chips
        options={FILTERS.map((value) => ({
          value,
          label: t(`filters.${value}`),
        }))}
        value={list.filter}
        onChange={list.setFilter}
        inset={gutter.list}
      />
    </View>
  );

  const header = (
    <View>
      {showsIntro && filters}
      {withMovers && list.search === "" && (
        <TopMovers instruments={list.matches} onSelect={onSelect} />
      )}
      {list.markets.length > 0 && (
        <SortHeader sort={list.sort} onSort={list.sortBy} />
      )}
    </View>
  );

  return (
    <>
      <Row gap={4} style={[styles.top, beside && styles.topWithButton]}>
        <SearchField
          placeholder={t("list.search")}
          value={list.search}
          onChangeText={list.setSearch}
          style={styles.search}
        />
        {beside}
      </Row>
      {!showsIntro && filters}

      <QueryList
        ref={list.scrollerRef}
        query={list.query}
        items={list.markets}
        keyExtractor={({ symbol }) => symbol}
        renderItem={renderMarket}
        inset={0}
        keyboardDismissMode="on-drag"
        onRefresh={list.refresh}
        ListHeaderComponent={header}
        skeleton={<SkeletonRows disc count={9} style={styles.skeleton} />}
        empty={<NoMarkets list={list} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  top: { marginHorizontal: gutter.list, marginTop: 8, marginBottom: 4 },
  topWithButton: { marginRight: 4 },
  search: { flex: 1 },
  skeleton: { paddingHorizontal: gutter.list },
});
