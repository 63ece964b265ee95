import partition from "lodash/partition";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount, formatBrief } from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import {
  AmountRow,
  CoinIcon,
  GradualList,
  Section,
} from "../../../shared/components";
import { ExportProof } from "./ExportProof";

export const OwnAmounts = memo(({ check }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "own" });
  const mask = useMask();
  const { snapshot, proof, flaws, gap } = check;

  function captionOf(amount, inPositions) {
    if (inPositions === "0") return t("balance");
    if (inPositions === amount) return t("allInPositions");

    return t("inPositions", { amount: mask(formatBrief(inPositions)) });
  }

  const hasFailed = ({ asset }) =>
    flaws.some((flaw) => (flaw.asset ?? asset) === asset);

  // A failure must not be among the rows that are folded away.
  const failedFirst = partition(proof.items, hasFailed).flat();

  function tagOf(asset) {
    if (hasFailed({ asset })) return { tone: "error", label: t("failed") };

    return gap ? undefined : { tone: "success", label: t("counted") };
  }

  return (
    <Section
      title={t("title")}
      explanation={t(proof.items.length > 0 ? "explanation" : "none", {
        date: formatDateTime(snapshot.takenAt),
      })}
    >
      <GradualList>
        {failedFirst.map(({ asset, amount, inPositions }) => (
          <AmountRow
            key={asset}
            left={<CoinIcon asset={asset} />}
            title={asset}
            caption={captionOf(amount, inPositions)}
            amount={mask(formatAmount(amount))}
            tag={tagOf(asset)}
          />
        ))}
      </GradualList>
      {flaws.length === 0 && <ExportProof check={check} variant="secondary" />}
    </Section>
  );
});
