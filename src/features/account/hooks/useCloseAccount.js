import { parseUnits } from "@tare/rules";

import { formatAmount, formatUsd } from "../../../helpers/formatNumber";
import { useDraft, useExchange, useSheet } from "../../../hooks";
import { expireSession } from "../../../services";
import { usePortfolio } from "../../../shared/subaccounts";
import { closeAccount } from "../api";
import { useIncoming } from "../queries";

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

const inWords = (amounts = []) =>
  amounts
    .map(({ amount, asset }) => formatAmount(amount, { asset }))
    .join(", ");

/** Consent is to these amounts, so money that arrives meanwhile withdraws it. */
function useConsent(name, amounts) {
  const [{ agreed }, change] = useDraft(name, { agreed: null });

  return {
    checked: amounts === agreed,
    onChange: (isTicked) => change({ agreed: isTicked ? amounts : null }),
  };
}

export function useCloseAccount() {
  const { limits } = useExchange();
  const portfolio = usePortfolio();
  const { data: incoming } = useIncoming();

  const remains = portfolio.data && remainsOf(portfolio.data);
  const isEmpty = remains?.assets.length === 0 && !remains.hasStake;
  const deposits = inWords(incoming?.confirmingDeposits);

  const dust = portfolio.data && dustOf(portfolio.data, limits);
  const rewards = inWords(incoming?.unpaidRewards);
  const dustConsent = useConsent("giveUpDust", dust?.amounts);
  const rewardsConsent = useConsent("giveUpRewards", rewards);

  return {
    portfolio,
    remains: { ...remains, deposits },
    dust,
    dustConsent,
    rewards,
    rewardsConsent,
    isPossible:
      !deposits &&
      (isEmpty || dustConsent.checked) &&
      (!rewards || rewardsConsent.checked),
    sheet: useSheet("closeAccount"),
    write: {
      name: "closeAccount",
      send: closeAccount,
      fixed: {
        ...(dustConsent.checked && { forfeitDust: true }),
        ...(rewardsConsent.checked && { forfeitRewards: true }),
      },
      onSuccess: () => expireSession("account_closed"),
    },
  };
}
