import { COLLATERAL, symbolOf, TOKEN } from "@tare/rules";

const CONFIRMATIONS = {
  bitcoin: 2,
  ethereum: 12,
  solana: 32,
  tron: 20,
  xrp: 1,
};

const coinOn = (network, decimals, withdrawalFee, minWithdrawal) => ({
  network,
  decimals,
  confirmations: CONFIRMATIONS[network],
  withdrawalFee,
  minWithdrawal,
});

const erc20 = (contract, withdrawalFee, minWithdrawal) => ({
  ...coinOn("ethereum", 18, withdrawalFee, minWithdrawal),
  contract,
});

const TETHER = {
  asset: COLLATERAL,
  name: "Tether",
  networks: [
    {
      ...coinOn("tron", 6, "1", "10"),
      contract: "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t",
    },
    {
      ...coinOn("ethereum", 6, "3", "20"),
      contract: "0xdAC17F958D2ee523a2206206994597C13D831ec7",
    },
    {
      ...coinOn("solana", 6, "0.5", "10"),
      contract: "Es9vMFrzaCERmJfrF4H2FYD4KCoNkY11McCe8BenwNYB",
    },
  ],
};

/** `dailyMove` (a day's standard deviation) and `tradeUsd` (a usual trade) shape the simulated market. */
export const COINS = [
  {
    asset: "BTC",
    name: "Bitcoin",
    networks: [coinOn("bitcoin", 8, "0.0001", "0.0005")],
    market: { price: "64200", tick: "0.1", lot: "0.00001", perpLeverage: 20 },
    activity: { dailyMove: 0.022, tradeUsd: 4000 },
  },
  {
    asset: "ETH",
    name: "Ethereum",
    networks: [coinOn("ethereum", 18, "0.001", "0.01")],
    market: { price: "3150", tick: "0.01", lot: "0.0001", perpLeverage: 20 },
    activity: { dailyMove: 0.028, tradeUsd: 2500 },
  },
  {
    asset: "SOL",
    name: "Solana",
    networks: [coinOn("solana", 9, "0.005", "0.1")],
    market: { price: "100", tick: "0.01", lot: "0.001", perpLeverage: 20 },
    activity: { dailyMove: 0.036, tradeUsd: 1400 },
  },
  {
    asset: "XRP",
    name: "XRP",
    networks: [coinOn("xrp", 6, "0.2", "10")],
    market: { price: "1.42", tick: "0.0001", lot: "0.1", perpLeverage: 20 },
    activity: { dailyMove: 0.034, tradeUsd: 1200 },
  },
  {
    asset: TOKEN,
    name: "Tare",
    networks: [coinOn("ethereum", 18, "10", "50")],
    market: { price: "0.25", tick: "0.0001", lot: "0.01" },
    activity: { dailyMove: 0.04, tradeUsd: 200 },
  },
  {
    asset: "TRX",
    name: "TRON",
    networks: [coinOn("tron", 6, "1", "20")],
    market: { price: "0.238", tick: "0.00001", lot: "1" },
    activity: { dailyMove: 0.018, tradeUsd: 450 },
  },
  {
    asset: "LINK",
    name: "Chainlink",
    networks: [erc20("0x514910771AF9Ca656af840dff83E8264EcF986CA", "0.2", "1")],
    market: { price: "14.6", tick: "0.001", lot: "0.01", perpLeverage: 20 },
    activity: { dailyMove: 0.04, tradeUsd: 700 },
  },
  {
    asset: "UNI",
    name: "Uniswap",
    networks: [erc20("0x1f9840a85d5aF5bf1D1762F925BDADdC4201F984", "0.4", "2")],
    market: { price: "7.85", tick: "0.001", lot: "0.01", perpLeverage: 10 },
    activity: { dailyMove: 0.044, tradeUsd: 500 },
  },
  {
    asset: "AAVE",
    name: "Aave",
    networks: [
      erc20("0x7Fc66500c84A76Ad7e9c93437bFc5Ac33E2DDaE9", "0.02", "0.1"),
    ],
    market: { price: "168", tick: "0.01", lot: "0.001", perpLeverage: 10 },
    activity: { dailyMove: 0.044, tradeUsd: 550 },
  },
  {
    asset: "MKR",
    name: "Maker",
    networks: [
      erc20("0x9f8F72aA9304c8B593d555F12eF6589cC3A579A2", "0.002", "0.01"),
    ],
    market: { price: "1540", tick: "0.1", lot: "0.0001" },
    activity: { dailyMove: 0.038, tradeUsd: 220 },
  },
  {
    asset: "CRV",
    name: "Curve",
    networks: [erc20("0xD533a949740bb3306d119CC777fa900bA034cd52", "6", "30")],
    market: { price: "0.52", tick: "0.0001", lot: "0.1" },
    activity: { dailyMove: 0.05, tradeUsd: 180 },
  },
  {
    asset: "GRT",
    name: "The Graph",
    networks: [
      erc20("0xc944E90C64B2c07662A292be6244BDf05Cda44a7", "20", "100"),
    ],
    market: { price: "0.146", tick: "0.00001", lot: "1" },
    activity: { dailyMove: 0.048, tradeUsd: 130 },
  },
  {
    asset: "PAXG",
    name: "PAX Gold",
    networks: [
      erc20("0x45804880De22913dAFE09f4980848ECE6EcbAf78", "0.001", "0.005"),
    ],
    market: { price: "3320", tick: "0.01", lot: "0.0001" },
    activity: { dailyMove: 0.008, tradeUsd: 300 },
  },
];

export const ASSETS = [TETHER, ...COINS];
export const NETWORKS = Object.keys(CONFIRMATIONS);

const POSITION_CAP_USD = 50_000_000;

function instrumentOf({ asset, market }, type, maxLeverage) {
  const cap = Number((POSITION_CAP_USD / Number(market.price)).toPrecision(1));

  return {
    symbol: symbolOf(type, asset),
    type,
    tickSize: market.tick,
    lotSize: market.lot,
    minNotional: "10",
    maxLeverage,
    // The token has no outside index, so its first price comes from its listing.
    ...(asset === TOKEN
      ? { maxLeverage: 1, listingPrice: market.price }
      : { maxPositionSize: String(cap) }),
  };
}

export function instrumentsOf(coin) {
  const spot = instrumentOf(coin, "spot", 5);
  return coin.market.perpLeverage
    ? [spot, instrumentOf(coin, "perp", coin.market.perpLeverage)]
    : [spot];
}

export const findAsset = (asset) =>
  ASSETS.find((listed) => listed.asset === asset);
