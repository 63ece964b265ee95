import { isOpenOrder, SECOND_MS } from "@tare/rules";
import throttle from "lodash/throttle";

import { markChanged } from "./markChanged";
import { queryClient } from "./queryClient";
import { queryKeys } from "./queryKeys";

const REFETCH_INTERVAL_MS = 2 * SECOND_MS;

/** What the server works out from each part of a message, and so must be asked for again. */
const DERIVED_FROM = {
  orders: ["closedOrders", "order"],
  fills: ["fills", "conversions"],
  balances: ["portfolio", "ledger", "performance"],
  positions: ["portfolio", "ledger", "closedPositions", "marginWarnings"],
  deposits: ["deposits"],
  withdrawals: ["withdrawals", "stake"],
  transfers: ["transfers"],
  subaccounts: ["subaccounts", "portfolio", "recurringBuys"],
  rewards: ["rewards", "referral"],
  notices: [
    "notices",
    "unreadNotices",
    "me",
    "addressBook",
    "limits",
    "rewards",
    "recurringBuys",
  ],
  unreadNotices: ["notices", "unreadNotices"],
  // This part also comes with a freeze, and with its end.
  stake: ["stake", "portfolio", "me"],
};

const outdatedFamilies = new Set();

export const refetchOutdated = throttle(() => {
  for (const family of outdatedFamilies) markChanged(queryKeys[family]());
  outdatedFamilies.clear();
}, REFETCH_INTERVAL_MS);

function refetchDerived(message) {
  for (const [part, families] of Object.entries(DERIVED_FROM)) {
    if (!message[part] || message[part].length === 0) continue;
    families.forEach((family) => outdatedFamilies.add(family));
  }
  if (message.notices?.some(({ topic }) => topic === "prices"))
    outdatedFamilies.add("alerts");

  refetchOutdated();
}

function patchList(queryKey, change) {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;

  function apply() {
    // One patched row does not make the rest of the list any fresher.
    const { isInvalidated, dataUpdatedAt: updatedAt } = query.state;
    queryClient.setQueryData(queryKey, (rows) => rows && change(rows), {
      updatedAt,
    });
    if (isInvalidated) query.invalidate();
  }

  apply();

  // An answer that is on its way may have been read before this message was sent.
  if (query.state.fetchStatus === "fetching") query.promise.then(apply, apply);
}

function putRows(keyOf, changedRows, { idField, belongs }) {
  const subaccountIds = new Set(changedRows.map((row) => row.subaccountId));

  for (const subaccountId of subaccountIds) {
    patchList(keyOf(subaccountId), (rows) => {
      // Lists are newest first, and a Map adds at its end.
      const byId = new Map(rows.map((row) => [row[idField], row]).reverse());

      for (const row of changedRows) {
        if (row.subaccountId !== subaccountId) continue;

        if (belongs(row)) byId.set(row[idField], row);
        else byId.delete(row[idField]);
      }
      return [...byId.values()].reverse();
    });
  }
}

/** Brings the cache up to date with a message of the `orders` or the `account` channel. */
export function applyToCache(message) {
  const { orders = [], positions = [], balances = [] } = message;

  putRows(queryKeys.openOrders, orders, {
    idField: "id",
    belongs: isOpenOrder,
  });
  putRows(queryKeys.openPositions, positions, {
    idField: "id",
    belongs: (position) => position.status === "open",
  });
  putRows(queryKeys.balances, balances, {
    idField: "asset",
    belongs: () => true,
  });

  refetchDerived(message);
}

/** Takes a message of the `instruments` channel: a halt, a new listing or changed terms. */
export function applyInstruments({ items }) {
  patchList(queryKeys.instruments(), (known) => [
    ...new Map([...known, ...items].map((row) => [row.symbol, row])).values(),
  ]);
}
