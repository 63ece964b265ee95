import { applyToCache, refetchOutdated } from "../query/liveUpdates";
import { queryClient } from "../query/queryClient";
import { stopAll } from "../stopAll";
import { settleWritesBy } from "../writes/writes";
import { subscribe } from "./connection";

/** Follows the user's own two channels, and hands each message to `announce` once it is applied. */
export function followAccount(announce) {
  function onMessage(message) {
    applyToCache(message);
    settleWritesBy(message.orders ?? []);
    announce(message);
  }

  const leaveOrders = subscribe("orders", { onMessage });
  const leaveAccount = subscribe("account", {
    onMessage,
    // Anything may have changed while nobody was listening.
    onJoin: () => queryClient.invalidateQueries(),
  });

  return stopAll(leaveOrders, leaveAccount, refetchOutdated.cancel);
}
