import { parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount, formatUsd } from "../../../helpers/formatNumber";
import { useExchange, useMe, useSavedPassword } from "../../../hooks";
import { endSession } from "../../../services";
import { showToast } from "../../../shared/components";
import { usePortfolio } from "../../../shared/subaccounts";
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

/** What is left, in words, if it is so little that the user may give it up. */
function dustOf({ assets, unpricedAssets, totalUsd }, { dustLimitUsd }) {
  const held = assets.filter(({ total }) => isAnyHeld(total));
  const isDust =
    held.length > 0 &&
    held.every(({ available, total }) => available === total) &&
    unpricedAssets.length === 0 &&
    parseUnits(totalUsd) < dustLimitUsd;
  if (!isDust) return null;

  return {
    amounts: held
      .map(({ total, asset }) => formatAmount(total, { asset }))
      .join(", "),
    value: formatUsd(totalUsd),
  };
}

export function useCloseAccount() {
  const { t } = useTranslation("account");
  const { data: me } = useMe();
  const { limits } = useExchange();
  const portfolio = usePortfolio();
  const savedPassword = useSavedPassword();
  const [isAsking, setIsAsking] = useState(false);

  const remains = portfolio.data && remainsOf(portfolio.data);
  const isEmpty = remains?.assets.length === 0 && !remains.hasStake;

  // Consent is to these amounts, so a deposit that arrives meanwhile withdraws it.
  const [amountsGivenUp, setAmountsGivenUp] = useState(null);
  const dust = portfolio.data && dustOf(portfolio.data, limits);
  const forfeitDust = dust?.amounts === amountsGivenUp;

  async function confirm(proof) {
    await closeAccount({ ...proof, ...(forfeitDust && { forfeitDust }) });

    await endSession();
    await savedPassword.forget(me.email);
    showToast(t("close.done"));
  }

  return {
    portfolio,
    remains,
    dust,
    forfeitDust,
    setForfeitDust: (isTicked) =>
      setAmountsGivenUp(isTicked ? dust.amounts : null),
    isPossible: (isEmpty || forfeitDust) && me !== undefined,
    needsCode: me?.twoFactorEnabled,
    isAsking,
    ask: () => setIsAsking(true),
    cancel: () => setIsAsking(false),
    confirm,
  };
}
