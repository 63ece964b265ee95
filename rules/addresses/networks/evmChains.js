/** The networks that share Ethereum's addresses. A new one is a row here. */
export const EVM_CHAINS = {
  ethereum: {
    name: "Ethereum",
    chainId: 1,
    coin: "ETH",
    knownTokens: [
      {
        asset: "USDT",
        contract: "0xdAC17F958D2ee523a2206206994597C13D831ec7",
        decimals: 6,
      },
      {
        asset: "USDC",
        contract: "0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48",
        decimals: 6,
      },
    ],
  },
  arbitrum: { name: "Arbitrum One", chainId: 42161, coin: "ETH" },
  base: { name: "Base", chainId: 8453, coin: "ETH" },
};
