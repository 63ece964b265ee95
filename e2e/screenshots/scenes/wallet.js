import { fillWithdrawal } from "../../support/steps/wallet.js";
import { staker, trader } from "./cast.js";

export const walletScenes = {
  wallet: {
    cast: trader,
    async play({ shot, tap, tab, pick, type, back, dismiss }) {
      await tab("Wallet");
      await shot("assets");
      await tap(/^BTC /);
      await shot("asset");
      await dismiss();
      await tab("Subaccounts");
      await shot("subaccounts");
      await tap("Transfer");
      await tap("MAX");
      await shot("transfer");
      await back();

      await tap("Deposit");
      await shot("deposit-networks");
      await tap(/^Tron/);
      await shot("deposit-address");
      await tap("Asset, USDT");
      await shot("asset-picker");
      await type("Search", "xrp");
      await pick(/^XRP/);
      await shot("deposit-with-tag");
    },
  },

  history: {
    cast: trader,
    async play({ shot, tap, tab, back }) {
      await tab("Wallet");
      await tap("History");
      await shot("deposits");
      await tap(/^USDT \+/);
      await shot("deposit");
      await back();
      await tab("Transfers");
      await tap(/^USDT/);
      await shot("transfer");
      await back();
      await tap("Statement");
      await shot("statement");
      await tap("Export as CSV");
      await shot("export");
    },
  },

  withdraw: {
    cast: staker,
    phone: { camera: "grant" },
    async play({ shot, tap, tab, type, see, dismiss, page, user }) {
      await tab("Wallet");
      await tap("Withdraw");
      await fillWithdrawal(page, "120");
      await shot("form");
      await tap("Recent addresses");
      await shot("recent-addresses");
      await dismiss();
      await tap("Review withdrawal");
      await shot("confirm");
      await tap("Confirm");
      await shot("code");
      await type("2FA code", await user.nextCode());
      await see("Withdrawal details");
      await shot("status");

      await dismiss("Back");
      await tap("Withdraw");
      await tap(/^Tron/);
      await tap("Scan a QR code");
      await shot("scanner");
    },
  },

  staking: {
    cast: staker,
    async play({ shot, tap, tab, type, dismiss, scroll }) {
      await tab("Wallet");
      await tap("Staking");
      await shot("rewards");
      await tab("Tiers");
      await scroll(430);
      await shot("tiers");
      await tap("Stake");
      await type("Amount", "800");
      await shot("stake");
      await dismiss();
      await tap("Unstake");
      await type("Amount", "11000");
      await shot("unstake");
    },
  },
};
