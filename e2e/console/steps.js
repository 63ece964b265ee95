export const CUSTOMER = "customer@example.com";
export const MAKER = "maker@example.com";
export const ADDRESS = "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM";

const named = (name) => (list) => list.items.find((each) => each.name === name);

// By page: `reads` is the route that shows what was stored, and `pick` finds the record in its answer.
// A step is its button, what the record then holds, and how it goes:
//
// - `menu` or `row`: where the button is; `tab`: the tab to open first
// - `fill`: what is typed, by label
// - `review`: what the step before the last shows
// - `confirm`: the last button, if it has another name than the first
// - `shows`: what the dialog shows afterwards; `waits`: it needs a second operator
export const pagesFor = ({ customer, keyId, savings }) => [
  {
    page: "Assets",
    reads: "assets/POL",
    steps: [
      [
        "Add asset",
        { name: "Matic" },
        { fill: { Asset: " pol", Name: "Matic" } },
      ],
      [
        "Rename",
        { name: "Polygon" },
        { menu: "POL", fill: { Name: "Polygon" } },
      ],
      ["Pause withdrawals", { withdrawalsPaused: true }, { menu: "POL" }],
      ["Resume withdrawals", { withdrawalsPaused: false }, { menu: "POL" }],
    ],
  },
  {
    page: "Assets",
    reads: "assets/POL",
    pick: ({ networks }) => networks[0],
    steps: [
      [
        "Add network",
        { network: "ethereum", withdrawalFee: "0.5", contract: null },
        {
          menu: "POL",
          fill: {
            Network: "Ethereum",
            "Withdrawal fee": "0,5",
            "Smallest withdrawal": "10",
            Decimals: "18",
            Confirmations: "12",
          },
        },
      ],
      [
        "Change terms",
        { withdrawalFee: "0", confirmations: 12 },
        { menu: "POL", fill: { "Withdrawal fee": "0" } },
      ],
    ],
  },
  {
    page: "Markets",
    reads: "instruments/SPOT_POL_USDT",
    steps: [
      [
        "List market",
        { status: "trading", tickSize: "0.0001", maxLeverage: 1 },
        {
          fill: {
            Asset: "POL",
            Type: "Spot",
            Tick: "0.0001",
            Lot: "1",
            "Smallest order": "10",
            "Highest leverage": "1",
          },
          review: "0.0001 USDT",
        },
      ],
      [
        "Change terms",
        { maxPositionSize: "250000" },
        {
          menu: "POL",
          fill: { "Position cap (optional)": "250 000" },
          review: "250,000 POL",
        },
      ],
      [
        "Change terms",
        { maxPositionSize: null },
        {
          menu: "POL",
          fill: { "Position cap (optional)": "" },
          review: "Usual",
        },
      ],
      ["Halt", { status: "halted" }, { menu: "POL" }],
      ["Resume", { status: "trading" }, { menu: "POL" }],
      [
        "Delist",
        { delistAt: "2099-01-31T08:00:00.000Z" },
        { menu: "POL", fill: { "Time in UTC (optional)": "2099-01-31T08:00" } },
      ],
      ["Call off delisting", { delistAt: null }, { menu: "POL" }],
      ["Delist", { status: "closing" }, { menu: "POL" }],
      ["Delist at once", { status: "delisted" }, { menu: "POL" }],
    ],
  },
  {
    page: "Providers",
    reads: "providers",
    pick: ({ items }) => {
      const { keys, ...provider } = items.find(({ email }) => email === MAKER);
      return {
        ...provider,
        scopes: keys.flatMap(({ scopes }) => scopes).join(),
      };
    },
    steps: [
      [
        "Add provider",
        { name: "Northwind", scopes: "quote,read,trade" },
        {
          fill: {
            "Id of the API key": keyId,
            "Public name (optional)": "Northwind",
            "Quote prices in the books": true,
          },
          review: keyId,
        },
      ],
      [
        "Rename",
        { name: "Southwind" },
        { menu: "Northwind", fill: { Name: "Southwind" } },
      ],
      [
        "Set position cap",
        { cap: "5000000" },
        { menu: "Southwind", fill: { "Position cap (optional)": "5,000,000" } },
      ],
      [
        "Grant scopes",
        { name: "Southwind", scopes: "index,quote,read,trade" },
        {
          menu: "Southwind",
          fill: { "Publish index prices": true },
          waits: true,
        },
      ],
      ["End key", { scopes: "" }, { menu: "Southwind" }],
    ],
  },
  {
    page: "House accounts",
    reads: `users/${CUSTOMER}/balances`,
    pick: ({ items }) => items[0],
    steps: [
      [
        "Move funds",
        { subaccountId: savings.id, available: "25" },
        {
          fill: {
            Asset: "USDT",
            Amount: "25",
            To: "A customer",
            Customer: CUSTOMER,
            "Subaccount (optional)": "savings",
          },
          review: `Savings (no. ${savings.id})`,
          waits: true,
        },
      ],
      [
        "Get deposit address",
        {},
        {
          fill: { Asset: '{"asset":"USDT","network":"tron"}' },
          shows: /^T\w{33}$/,
        },
      ],
    ],
  },
  {
    page: "Announcements",
    reads: "announcements",
    pick: ({ items }) => items[0],
    steps: [
      [
        "Write announcement",
        { text: "One\nTwo", operator: "owner" },
        {
          fill: { Title: "Maintenance", Text: "One\nTwo" },
          review: "Maintenance",
          confirm: "Send to everyone",
        },
      ],
    ],
  },
  {
    page: "Team",
    reads: "operators",
    pick: named("reports"),
    steps: [
      [
        "Create token",
        { roles: ["treasury"], expiresAt: "2099-01-31T08:00:00.000Z" },
        {
          fill: {
            Name: "reports",
            Treasury: true,
            "Expires (optional)": "2099-01-31T08:00",
          },
          shows: "Copy the token now.",
          waits: true,
        },
      ],
      [
        "Grant roles",
        { roles: ["support", "treasury"] },
        { menu: "reports", fill: { Support: true }, waits: true },
      ],
      [
        "Take roles away",
        { roles: ["support"] },
        { menu: "reports", fill: { Treasury: true } },
      ],
      ["Remove", { name: undefined }, { menu: "reports" }],
    ],
  },
  {
    page: "Team",
    reads: "operators",
    pick: named("support"),
    steps: [
      [
        "Reset sign-in",
        { status: "invited" },
        { menu: "support", waits: true },
      ],
    ],
  },
  {
    page: "Who may trade",
    reads: "compliance",
    steps: [
      [
        "Turn on",
        { identityBeforeDeposits: true, identityBeforeLeverage: false },
        { row: "before deposits" },
      ],
      ["Turn on", { identityBeforeLeverage: true }, { row: "before leverage" }],
      [
        "Turn off",
        { identityBeforeDeposits: false, identityBeforeLeverage: true },
        { row: "before deposits" },
      ],
      ["Unblock", { blockedCountries: ["KP"] }, { row: "Cuba" }],
    ],
  },
  {
    page: "Blocked addresses",
    reads: "blocked-addresses",
    steps: [["Unblock", { items: [] }, { row: ADDRESS }]],
  },
  {
    page: "Customers",
    link: CUSTOMER,
    reads: `users/${customer.id}`,
    pick: (user) => ({ ...user, isLocked: user.lockedAt !== null }),
    steps: [
      ["Lock", { isLocked: true }],
      ["Unlock", { isLocked: false }],
      [
        "Revoke",
        { kycStatus: "rejected", kycRejectionReason: "Forged" },
        { tab: "Identity", fill: { Reason: "Forged" } },
      ],
      [
        "Change country",
        { country: "PT" },
        { menu: CUSTOMER, fill: { Country: "Portugal", Reason: "Moved" } },
      ],
      [
        "Reset 2FA",
        { twoFactorEnabled: false },
        { menu: CUSTOMER, waits: true },
      ],
      [
        "Change email",
        { email: "new@example.com" },
        {
          menu: CUSTOMER,
          fill: { "New email": "New@example.com " },
          waits: true,
        },
      ],
    ],
  },
  {
    page: "Overview",
    reads: "alerts?state=closed",
    pick: ({ items }) => items.filter(({ closedBy }) => closedBy === "owner"),
    steps: [["Mark as handled", { length: 1 }]],
  },
];
