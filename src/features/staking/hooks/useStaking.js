import { useFocusEffect, useRoute } from "@react-navigation/native";
import { useState } from "react";

import { useStake } from "../../../hooks";
import { queryClient, queryKeys } from "../../../services";
import { useRewards, useRewardTotals } from "../queries";

export const TABS = ["rewards", "rebates", "tiers"];

// Each fill changes today's rebates and the savings, which only this screen shows.
function catchUpWithTrades() {
  queryClient.invalidateQueries({ queryKey: queryKeys.stake() });
}

export function useStaking() {
  useFocusEffect(catchUpWithTrades);

  const stake = useStake();
  const totals = useRewardTotals();

  const isAboutRebate = useRoute().params?.rewardKind === "trade_rebate";
  const [chosenTab, setTab] = useState(isAboutRebate ? "rebates" : undefined);
  // Someone with no stake has come to see what it would bring.
  const tab = chosenTab ?? (stake.data?.staked === "0" ? "tiers" : "rewards");

  const showsRebates = tab === "rebates";
  const kind = showsRebates ? "trade_rebate" : "staking";
  const rewards = useRewards(kind);
  const listsRewards = Boolean(stake.data) && tab !== "tiers";

  return {
    stake: stake.data,
    tab,
    setTab,
    kind,
    query: listsRewards ? rewards : stake,
    rewards: (listsRewards && rewards.data) || [],
    total: showsRebates ? totals.data?.tradeRebate : totals.data?.staking,
    refresh: () =>
      Promise.all([stake.refetch(), totals.refetch(), rewards.refetch()]),
  };
}
