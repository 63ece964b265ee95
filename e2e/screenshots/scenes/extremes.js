import { verifiedUser } from "./cast.js";

const TINY_COIN = "SPOT_PEPE_USDT";

/** Holds nearly a billion dollars and a speck of BTC, and bids for a coin priced in millionths. */
async function whale(sandbox) {
  await sandbox.operator.post("/admin/assets", { asset: "PEPE", name: "Pepe" });
  await sandbox.operator.post("/admin/instruments", {
    symbol: TINY_COIN,
    tickSize: "0.00000001",
    lotSize: "1",
    minNotional: "10",
    listingPrice: "0.00001234",
  });

  const user = await verifiedUser({
    USDT: "987654321.123456",
    TARE: "123456789.12345678",
    BTC: "0.00000012",
  })(sandbox);
  await user.post("/subaccounts", { name: "W".repeat(24) });
  await user.post("/stake", { amount: "23456789.12345678" });
  await user.order({
    symbol: "PERP_BTC_USDT",
    side: "buy",
    quantity: "5",
    leverage: 1,
  });

  for (let level = 1; level <= 6; level += 1) {
    await user.order({
      symbol: TINY_COIN,
      side: "buy",
      quantity: String(1_234_567_890 * level),
      price: `0.0000${1234 - level}`,
    });
  }
  return user;
}

export const extremeScenes = {
  extremes: {
    cast: whale,
    async play({ shot, tap, tab, type, back }) {
      await type("Search markets", "pepe");
      await tap(/^PEPE/);
      await shot("market");
      await tap("Trade");
      await type("Quantity (PEPE)", "9999999999.5");
      await shot("trade");
      await tap(/^View all/);
      await shot("open-orders");
      await back();

      await tab("Positions");
      await shot("positions");
      await tab("Wallet");
      await shot("wallet");
      await tap("Staking");
      await shot("staking");
      await back();
      await tab("Account");
      await tap(/^Subaccounts/);
      await shot("subaccounts");
    },
  },
};
