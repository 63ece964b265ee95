import { parseUnits, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatBrief, formatRounded } from "../../../helpers/formatNumber";
import { useExchange, useMask } from "../../../hooks";
import { ValueCard, ValueRow } from "../../../shared/components";
import { BENEFITS, dailyReward, tierName } from "../helpers/tiers";

const LINES = { tier: tierName, ...BENEFITS };

/** What the user has now, and what changes once `stakedAfter` units are staked. */
export const TierPreview = ({ stake, stakedAfter }) => {
  const { t } = useTranslation("staking", { keyPrefix: "preview" });
  const { tierFor } = useExchange();
  const mask = useMask();
  const before = tierFor(parseUnits(stake.staked));
  const after = tierFor(stakedAfter);
  const changeColor = after.level > before.level ? "goldText" : "warningText";
  const reward = formatRounded(dailyReward(stakedAfter, stake.apr), {
    decimals: 4,
  });

  return (
    <ValueCard>
      <ValueRow
        label={t("staked")}
        value={mask(formatBrief(stakedAfter, { asset: TOKEN }))}
      />

      {Object.entries(LINES).map(([name, describe]) => {
        const [from, to] = [describe(before), describe(after)];

        return from === to ? (
          <ValueRow key={name} label={t(name)} value={to} />
        ) : (
          <ValueRow
            key={name}
            label={t(name)}
            value={t("change", { from, to })}
            color={changeColor}
          />
        );
      })}

      <ValueRow label={t("reward")} value={mask(`≈ ${reward} ${TOKEN}`)} />
    </ValueCard>
  );
};
