import { useState } from "react";

import { matchesSearch } from "../../../helpers/matchesSearch";
import {
  useActiveSubaccount,
  useAssets,
  useBalances,
  usePreference,
  useSubaccounts,
} from "../../../hooks";
import { ALL_SUBACCOUNTS, usePortfolio } from "../../../shared/subaccounts";
import { firstUnready } from "../helpers/firstUnready";
import { listHoldings } from "../helpers/holdings";

/** The list follows the active subaccount. "All" lasts until the active one changes. */
function useScope() {
  const { data: subaccounts = [] } = useSubaccounts();
  const { subaccountId: activeId, activate } = useActiveSubaccount();
  const [activeIdUnderAll, setActiveIdUnderAll] = useState(null);
  const showsAll = subaccounts.length < 2 || activeIdUnderAll === activeId;

  function chooseScope(scope) {
    setActiveIdUnderAll(scope === ALL_SUBACCOUNTS ? activeId : null);
    if (scope !== ALL_SUBACCOUNTS) activate(scope);
  }

  return { subaccountId: showsAll ? undefined : activeId, chooseScope };
}

export function useHoldings() {
  const { subaccountId, chooseScope } = useScope();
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
