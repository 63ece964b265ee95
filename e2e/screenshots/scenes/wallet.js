import { fillWithdrawal, sendWithdrawal } from "../../support/steps/wallet.js";
import { staker, trader, verifiedUser } from "./cast.js";

const SMART_WALLET = "4BJXYkfvg37zEmBbsacZjeQDpTNx91KppxFJxRqrz48e";
const XRP_ADDRESS = "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN";

const withdrawer = verifiedUser({ SOL: "2000" });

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

  solvency: {
    cast: trader,
    async play({ shot, tap, tab, scroll, dismiss, page }) {
      await tab("Wallet");
      await shot("wallet");
      await tap(/Your balances were checked/);
      await shot("top");
      await tap(/^BTC .* owed/);
      await shot("asset");
      await dismiss();
      await scroll(4000);
      await shot("limits");

      await tab("Markets");
      await tab("Perp");
      await tap(/^BTC\s*\/USDT/);
      await tab("Info");
      await page.getByText(/^Index at/).scrollIntoViewIfNeeded();
      await shot("index-sources");
    },
  },

  "solvency-failed": {
    cast: trader,
    async play({ shot, tap, tab, page }) {
      await page.route("**/solvency/proof", async (route) => {
        const response = await route.fetch();
        const json = await response.json();

        json.items.shift();
        json.items[0].leaves[0].path[0].sum = "-1";
        await route.fulfill({ response, json });
      });

      await tab("Wallet");
      await shot("wallet");
      await tap(/The check of your balances failed/);
      await shot("top");

      // Without the cache, the phone checks again at once.
      await page.unrouteAll();
      await page.addInitScript(() => localStorage.removeItem("tare.cache"));
      await page.reload();
      await tab("Wallet");
      await shot("wallet-later");
      await tap(/An earlier check/);
      await shot("earlier");
      await tap("Put away");
      await shot("put-away");
    },
  },

  performance: {
    cast: trader,
    async play({ shot, tap, tab, scroll, back, dismiss, page }) {
      await tab("Wallet");
      await shot("wallet");
      await tap(/^BTC /);
      await shot("asset");
      await dismiss();
      await tap(/^Today/);
      await shot("top");
      await page.getByRole("tab", { name: "Markets" }).first().click();
      await tap(/^BTC\/USDT Perp/);
      await page
        .getByRole("button", { expanded: true })
        .evaluate((row) => row.scrollIntoView({ block: "center" }));
      await shot("markets");
      await scroll(2000);
      await shot("calendar");
      await tap(/^\d+ \w+ \d+, /);
      await shot("day");
      await dismiss();
      await tap(/^Tax file/);
      await tap("Share file");
      await shot("tax-file");
      await tab("Dates");
      await tap(/^1 \w+ \d+$/);
      await shot("dates");
      await dismiss();
      await shot("statement");
      await back();
      await back();
      await tap("Hide balances");
      await tap(/^Today/);
      await shot("hidden");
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
      await tap("Address book");
      await shot("recent-addresses");
      await dismiss();
      await tap("Review withdrawal");
      await see("Confirm withdrawal");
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

  addresses: {
    cast: withdrawer,
    async play({ shot, tap, tab, pick, type, see, page, user }) {
      async function save(name, network, address, tag) {
        await tap("Add address");
        await type("Name", name);
        await tap(/^Network/);
        await pick(network);
        await type("Address", address);
        if (tag) await type("Destination tag", tag);
        if (tag) await shot("form");
        await tap("Review address");
        if (!tag) await shot("confirm");
        await type("2FA code", await user.nextCode());
        await see(name);
      }

      await tab("Account");
      await tap("Address book");
      await shot("empty");
      await save("Team multisig", "Solana", SMART_WALLET);
      await page.getByRole("switch", { name: "Allowlist" }).click();
      await shot("allowlist-on");
      await tap("Turn on");
      await save("My other exchange", "XRP Ledger", XRP_ADDRESS, "481516");
      await page.getByRole("switch", { name: "Allowlist" }).click();
      await type("2FA code", await user.nextCode());
      await see("Keep it on");
      await shot("list");
      await tap("Manage Team multisig");
      await shot("edit");
    },
  },

  "withdraw-doubts": {
    cast: withdrawer,
    async play({ shot, tap, tab, pick, type, see, page, user }) {
      await tab("Wallet");
      await tap("Withdraw");
      await tap("Asset, USDT");
      await pick(/^SOL/);
      await type("Address", SMART_WALLET);
      await type("Amount", "1500");
      await tap("Review withdrawal");
      await see("Confirm withdrawal");
      await shot("confirm");
      await tap("Confirm");
      await shot("again");
      await page.getByRole("checkbox").click();
      await tap("It’s right");
      await type("2FA code", await user.nextCode());
      await see("Withdrawal details");
      await shot("under-review");
      await tap("Cancel withdrawal");
      await see("Cancelled");
      await shot("cancelled");
    },
  },

  "withdraw-failed": {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, see, back, page, sandbox, user }) {
      const setCustody = (withdrawals) =>
        sandbox.control.post("/custody", { withdrawals });

      await tab("Wallet");
      await tap("Withdraw");
      await fillWithdrawal(page, "120");
      await setCustody("fail");
      try {
        await sendWithdrawal(page, user);
        await see("Total returned");
      } finally {
        await setCustody("complete");
      }
      await shot("status");
      await back();
      await tap("History");
      await tab("Withdrawals");
      await shot("history");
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
