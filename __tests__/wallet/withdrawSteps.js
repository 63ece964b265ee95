import { screen } from "@testing-library/react-native";

import { CODE, USERS } from "../../dev/fake-server/fixtures/account";
import { ROUTES } from "../../src/routes";
import { tap, type } from "../support/controls";
import { changeAnswer, chooseAsset, holdInMain, open } from "./steps";

export const RECIPIENT = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
export const TETHER = "0xdAC17F958D2ee523a2206206994597C13D831ec7";
export const SOLANA_ADDRESS = "5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzrY";

const listed = (asset, terms) => ({
  asset,
  name: asset,
  withdrawalsPaused: false,
  networks: [
    {
      withdrawalFee: "3",
      minWithdrawal: "20",
      needsMemo: false,
      contract: null,
      decimals: 6,
      ...terms,
    },
  ],
});

const ASSETS = [
  listed("USDT", { network: "ethereum", contract: TETHER }),
  listed("BTC", {
    network: "bitcoin",
    withdrawalFee: "0.0001",
    minWithdrawal: "0.0005",
    decimals: 8,
  }),
  listed("XRP", { network: "xrp", needsMemo: true }),
  listed("SOL", { network: "solana" }),
  listed("NEW", { network: "newchain", name: "New Chain", coin: "NEW" }),
];

export async function openForm(asset = "USDT", available = "100") {
  changeAnswer("GET /assets", { items: ASSETS });
  holdInMain(asset, available);

  await open(
    ROUTES.WITHDRAW,
    USERS.find((user) => user.twoFactorEnabled),
  );
  if (asset !== "USDT") await chooseAsset(asset);
  await screen.findByText(new RegExp(`\\d ${asset} available`));
}

export async function fillIn(address = RECIPIENT, amount = "25") {
  await type("Address", address);
  await type("Amount", amount);
}

export async function confirm() {
  await tap("Review withdrawal");
  await tap("Confirm");
  await type("2FA code", CODE);
}

export const field = (label) => screen.getByLabelText(label);
