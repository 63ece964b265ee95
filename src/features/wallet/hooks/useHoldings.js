import { useState } from "react";

import { matchesSearch } from "../../../helpers/matchesSearch";
import { useAssets, useBalances, usePreference } from "../../../hooks";
import {
  ALL_SUBACCOUNTS,
  useLiveSubaccount,
  usePortfolio,
} from "../../../shared/subaccounts";
import { firstUnready } from "../helpers/firstUnready";
import { listHoldings } from "../helpers/holdings";

/** The list starts with all that the total counts. Looking into one subaccount does not make it the active one. */
export function useHoldings() {
  const [scope, chooseScope] = useState(ALL_SUBACCOUNTS);
  const subaccountId = useLiveSubaccount(scope)?.id;
  const [hideZero] = usePreference("hideZeroBalances");
  const [search, setSearch] = useState("");

  const portfolio = usePortfolio();
  const assets = useAssets();
  const balances = useBalances(subaccountId);
  const sources = subaccountId
    ? [portfolio, assets, balances]
    : [portfolio, assets];
  const query = firstUnready(...sources);

  const all = query.data
    ? listHoldings({
        assets: assets.data,
        portfolio: portfolio.data,
        balances: balances.data,
        subaccountId,
      })
    : [];
  const shown = all.filter(({ asset, name, total }) =>
    search ? matchesSearch(search, asset, name) : !hideZero || total !== 0n,
  );

  return {
    query,
    portfolio,
    all,
    shown,
    subaccountId,
    chooseScope,
    search,
    setSearch,
    refresh: () => Promise.all(sources.map((source) => source.refetch())),
  };
}
