export const ROUTES = {
  ONBOARDING: "Onboarding",
  SIGN_UP: "SignUp",
  EMAIL_CODE: "EmailCode",
  SIGN_IN: "SignIn",
  SIGN_IN_CODE: "SignInCode",
  FORGOT_PASSWORD: "ForgotPassword",
  RESET_PASSWORD: "ResetPassword",
  WELCOME: "Welcome",
  HELP: "Help",

  MARKETS: "Markets",
  MARKET_DETAIL: "MarketDetail",
  FULL_CHART: "FullChart",

  TRADE: "Trade",
  OPEN_ORDERS: "OpenOrders",
  LIMITS: "Limits",

  POSITIONS: "Positions",
  ORDER_DETAIL: "OrderDetail",
  LIQUIDATION_RECEIPT: "LiquidationReceipt",
  DELETED_SUBACCOUNTS: "DeletedSubaccounts",

  WALLET: "Wallet",
  DEPOSIT: "Deposit",
  WITHDRAW: "Withdraw",
  DEPOSIT_DETAIL: "DepositDetail",
  WITHDRAWAL_DETAIL: "WithdrawalDetail",
  ADDRESS_BOOK: "AddressBook",
  NEW_ADDRESS: "NewAddress",
  TRANSFER: "Transfer",
  TRANSFER_DETAIL: "TransferDetail",
  WALLET_HISTORY: "WalletHistory",
  STATEMENT: "Statement",
  PERFORMANCE: "Performance",
  SOLVENCY: "Solvency",

  CONVERT: "Convert",
  CONVERSIONS: "Conversions",
  RECURRING_BUYS: "RecurringBuys",

  STAKING: "Staking",

  INBOX: "Inbox",
  PRICE_ALERTS: "PriceAlerts",

  ACCOUNT: "Account",
  IDENTITY: "Identity",
  IDENTITY_FORM: "IdentityForm",
  TWO_FACTOR: "TwoFactor",
  CHANGE_PASSWORD: "ChangePassword",
  CHANGE_EMAIL: "ChangeEmail",
  PHRASE: "Phrase",
  SECURITY_LOG: "SecurityLog",
  LOCK_ACCOUNT: "LockAccount",
  DEVICES: "Devices",
  API_KEYS: "ApiKeys",
  NEW_API_KEY: "NewApiKey",
  NOTIFICATIONS: "Notifications",
  SUBACCOUNTS: "Subaccounts",
  REFERRAL: "Referral",
  CLOSE_ACCOUNT: "CloseAccount",
};

/** The bottom tabs in order, each with the first screen of its stack and its Ionicons glyph. */
export const TABS = [
  { name: "markets", root: ROUTES.MARKETS, icon: "stats-chart" },
  { name: "trade", root: ROUTES.TRADE, icon: "swap-horizontal" },
  { name: "positions", root: ROUTES.POSITIONS, icon: "layers" },
  { name: "wallet", root: ROUTES.WALLET, icon: "wallet" },
  { name: "account", root: ROUTES.ACCOUNT, icon: "person-circle" },
];

export const tabWithRoot = (routeName) =>
  TABS.find((tab) => tab.root === routeName);
