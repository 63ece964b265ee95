import { applyToCache, refetchOutdated } from "../query/liveUpdates";
import { markChanged } from "../query/markChanged";
import { stopAll } from "../stopAll";
import { settleWritesBy } from "../writes/writes";
import { subscribe } from "./connection";

/** Follows the user's own two channels, and hands their notices to the announcer. */
export function followAccount({ announce, catchUp }) {
  function onMessage(message) {
    applyToCache(message);
    settleWritesBy(message.orders ?? []);
    if (message.notices) announce(message.notices);
  }

  const leaveOrders = subscribe("orders", { onMessage });
  const leaveAccount = subscribe("account", {
    onMessage,
    // Anything may have changed while nobody was listening.
    onJoin() {
      markChanged();
      catchUp();
    },
  });

  return stopAll(leaveOrders, leaveAccount, refetchOutdated.cancel);
}
