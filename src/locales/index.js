// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import account from "./en/account.json";
import auth from "./en/auth.json";
import common from "./en/common.json";
import markets from "./en/markets.json";
import positions from "./en/positions.json";
import staking from "./en/staking.json";
import status from "./en/status.json";
import trade from "./en/trade.json";
import wallet from "./en/wallet.json";

i18next.use(initReactI18next).init({
  lng: "en",
  defaultNS: "common",
  resources: {
    en: {
      account,
      auth,
      common,
      markets,
      positions,
      staking,
      status,
      trade,
      wallet,
    },
  },
  // Native text is never read as markup.
  interpolation: { escapeValue: false },
});
