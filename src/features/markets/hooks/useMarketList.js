import { lruMemoize } from "@reduxjs/toolkit";
import { useEffect, useMemo, useRef, useState } from "react";
import { shallowEqual } from "react-redux";

import { marketName } from "../../../helpers/marketName";
import { matchesSearch } from "../../../helpers/matchesSearch";
import { useAllTickers, useAssetNames, useInstruments } from "../../../hooks";
import { isOnOffer } from "../helpers/marketStatus";
import { MOST_TRADED_FIRST, sortMarkets } from "../helpers/sortMarkets";
import { useFavourites } from "../queries";

export function useMarketList(initialFilter) {
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState(initialFilter);
  const [sort, setSort] = useState(MOST_TRADED_FIRST);

  const instruments = useInstruments();
  const favourites = useFavourites();
  const assetNames = useAssetNames();

  const { matches, foundUnder } = useMemo(() => {
    const isInFilter = ({ symbol, type }) =>
      filter === "favourites"
        ? favourites.data?.includes(symbol)
        : type === filter;
    const words = search.split(/\s+/);
    const isFound = ({ symbol, base, type }) =>
      words.every((word) =>
        matchesSearch(
          word,
          marketName(symbol),
          assetNames.get(base),
          base + type,
        ),
      );

    // A market that has closed shows only to someone who looks for it, or has starred it.
    const isShown = (instrument) =>
      filter === "favourites" || isOnOffer(instrument);
    const found = (instruments.data ?? []).filter(
      search === "" ? isShown : isFound,
    );

    return { matches: found.filter(isInFilter), foundUnder: found[0]?.type };
  }, [instruments.data, favourites.data, assetNames, filter, search]);

  // New prices repaint the list only if they change its order.
  const rank = useMemo(
    () =>
      lruMemoize((tickers) => sortMarkets(matches, tickers, sort), {
        resultEqualityCheck: shallowEqual,
      }),
    [matches, sort],
  );
  const markets = useAllTickers(rank);

  const scrollerRef = useRef(null);
  useEffect(() => {
    scrollerRef.current.scrollToTop();
  }, [filter, search, sort]);

  function sortBy(column) {
    const isDescending =
      column === sort.column ? !sort.isDescending : column !== "name";
    setSort({ column, isDescending });
  }

  return {
    query:
      filter === "favourites" && instruments.data ? favourites : instruments,
    refresh: () => Promise.all([instruments.refetch(), favourites.refetch()]),
    scrollerRef,
    matches,
    markets,
    foundUnder,
    assetNames,
    search,
    setSearch,
    filter,
    setFilter,
    sort,
    sortBy,
  };
}
