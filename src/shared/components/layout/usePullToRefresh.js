import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "../../../theme";

/** A refresh control that spins for the user's own pull only, not for refetches in the background. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const pull = async () => {
    // Offline, a refetch would wait for the network and spin all that time.
    if (!onlineManager.isOnline()) return;

    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={pull}
        tintColor={colors.muted}
      />
    )
  );
}
