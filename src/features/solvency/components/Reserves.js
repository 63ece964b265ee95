import { TOKEN } from "@tare/rules";
import partition from "lodash/partition";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatCompact } from "../../../helpers/formatNumber";
import {
  AmountRow,
  CoinIcon,
  GradualList,
  Section,
} from "../../../shared/components";
import { formatCover, isShort } from "../helpers/cover";

export const Reserves = memo(({ totals, onOpen }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "reserves" });
  const [own, others] = partition(totals, { asset: TOKEN });

  // A shortfall must not be among the rows that are folded away.
  const shortFirst = partition(others, isShort).flat();

  const rowOf = (total) => (
    <AmountRow
      key={total.asset}
      left={<CoinIcon asset={total.asset} />}
      title={total.asset}
      caption={t("heldAndOwed", {
        held: formatCompact(total.reserves),
        owed: formatCompact(total.liabilities),
      })}
      captionLines={2}
      amount={formatCover(total)}
      tag={
        isShort(total)
          ? { tone: "error", label: t("short") }
          : { tone: "success", label: t("covered") }
      }
      onPress={() => onOpen(total.asset)}
    />
  );

  return (
    <>
      <Section title={t("title")} explanation={t("explanation")}>
        <GradualList>{shortFirst.map(rowOf)}</GradualList>
      </Section>
      {own.length > 0 && (
        <Section title={t("token")} explanation={t("tokenExplanation")}>
          {own.map(rowOf)}
        </Section>
      )}
    </>
  );
});
