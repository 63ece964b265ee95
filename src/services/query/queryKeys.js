const family =
  (name) =>
  (...parts) => [name, ...parts];

/**
 * The data that is kept for offline use, most needed first; nothing secret belongs here.
 * A key without its last parts matches every key that begins with it.
 */
export const queryKeys = {
  me: family("me"),
  exchange: family("exchange"),
  instruments: family("instruments"),
  assets: family("assets"),
  settings: family("settings"),
  favourites: family("favourites"),
  subaccounts: family("subaccounts"),
  stake: family("stake"),
  portfolio: family("portfolio"),
  balances: family("balances"), // subaccountId
  openPositions: family("openPositions"), // subaccountId
  openOrders: family("openOrders"), // subaccountId
  limits: family("limits"), // subaccountId
  marginWarnings: family("marginWarnings"),
  unreadNotices: family("unreadNotices"),
  notices: family("notices"), // filter
  alerts: family("alerts"),
  closedPositions: family("closedPositions"), // subaccountId
  closedOrders: family("closedOrders"), // subaccountId
  fills: family("fills"), // subaccountId
  ledger: family("ledger"), // subaccountId
  deposits: family("deposits"),
  withdrawals: family("withdrawals"),
  addressBook: family("addressBook"),
  transfers: family("transfers"),
  recurringBuys: family("recurringBuys"),
  conversions: family("conversions"), // subaccountId
  rewards: family("rewards"),
  referral: family("referral"),
  performance: family("performance"),
  solvency: family("solvency"),
  candles: family("candles"), // symbol, range
  trades: family("trades"), // symbol
  order: family("order"), // orderId
};

/** What to read again after a trade. The socket brings the same news, but it may be down. */
export const CHANGED_BY_TRADING = [
  queryKeys.openOrders(),
  queryKeys.openPositions(),
  queryKeys.balances(),
];
