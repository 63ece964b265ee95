// An operator sees a customer's records through the customer's own routes, so both always read the same.

import { toList } from "../http/index.js";
import { UserPath } from "./schemas.js";
import { findSubaccounts } from "./subaccounts.js";
import { findUserId } from "./users.js";

/** Whoever answers customers, or decides on their money, sees their records. */
export const SEE_CUSTOMERS = ["support", "compliance", "treasury"];

const VIEWS = [
  "balances",
  "orders",
  "positions",
  "fills",
  "ledger",
  "deposits",
  "withdrawals",
  "sessions",
  "security-log",
  "notices",
];

/** The routes that read one subaccount at a time, and whether a query asks them for what is open, in one page. */
const BY_SUBACCOUNT = {
  orders: ({ status, state = status ? "closed" : "open", clientOrderId }) =>
    state === "open" && !clientOrderId,
  positions: ({ state }) => state !== "closed",
  fills: () => false,
};

const NO_SESSION = "0".repeat(32);

/** With no subaccount named, what is open comes from all of them, and a history is the main one's. */
async function readSubaccounts(db, route, { caller, query }, asksForOpen) {
  const subaccounts = await findSubaccounts(db, caller.userId);
  const read = ({ id: subaccountId }) =>
    route.handler({ caller, query: { ...query, subaccountId } });
  if (!asksForOpen(query)) return read(subaccounts[0]);

  const live = subaccounts.filter(({ deletedAt }) => !deletedAt);
  const lists = await Promise.all(live.map(read));
  return toList(lists.flatMap(({ items }) => items));
}

function viewOf({ db }, route) {
  const view = route.path.slice(1);
  const isBySubaccount = view in BY_SUBACCOUNT;

  return {
    method: "GET",
    path: `/admin/users/{user}/${view}`,
    summary: `Show what GET /${view} shows a user`,
    access: "operator",
    roles: SEE_CUSTOMERS,
    params: UserPath,
    query: isBySubaccount
      ? route.query.partial({ subaccountId: true })
      : route.query,
    response: route.response,
    async handler({ params, query }) {
      const userId = await findUserId(db, params.user);
      const call = { caller: { userId, sessionId: NO_SESSION }, query };

      return isBySubaccount && !query.subaccountId && !query.orderId
        ? readSubaccounts(db, route, call, BY_SUBACCOUNT[view])
        : route.handler(call);
    },
  };
}

const isViewed = ({ method, path }) =>
  method === "GET" && VIEWS.includes(path.slice(1));

/** A feature's routes, and the operators' views of those among them that have one. */
export const withOperatorViews = (context, routes) => [
  ...routes,
  ...routes.filter(isViewed).map((route) => viewOf(context, route)),
];
