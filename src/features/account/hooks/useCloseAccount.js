import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe, useSavedPassword } from "../../../hooks";
import { showToast } from "../../../shared/components";
import { usePortfolio } from "../../../shared/subaccounts";
import { useSignOut } from "../../auth";
import { closeAccount } from "../api";

const isAnyHeld = (...amounts) => amounts.some((amount) => amount !== "0");

const remainsOf = ({ assets, staking }) => ({
  assets: assets
    .filter(({ available, locked, inPositions }) =>
      isAnyHeld(available, locked, inPositions),
    )
    .map(({ asset }) => asset),
  hasStake: isAnyHeld(staking.staked, staking.unstaking),
});

export function useCloseAccount() {
  const { t } = useTranslation("account");
  const { data: me } = useMe();
  const portfolio = usePortfolio();
  const savedPassword = useSavedPassword();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);

  const remains = portfolio.data && remainsOf(portfolio.data);
  const isEmpty = remains?.assets.length === 0 && !remains.hasStake;

  async function confirm(proof) {
    await closeAccount(proof);

    await signOut();
    await savedPassword.forget(me.email);
    showToast(t("close.done"));
  }

  return {
    portfolio,
    remains,
    isPossible: isEmpty && me !== undefined,
    needsCode: me?.twoFactorEnabled,
    isAsking,
    ask: () => setIsAsking(true),
    cancel: () => setIsAsking(false),
    confirm,
  };
}
