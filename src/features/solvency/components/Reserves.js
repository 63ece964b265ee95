import { TOKEN } from "@tare/rules";
import partition from "lodash/partition";
import { useTranslation } from "react-i18next";

import { formatCompact } from "../../../helpers/formatNumber";
import {
  AmountRow,
  CoinIcon,
  GradualList,
  Section,
} from "../../../shared/components";
import { formatCover, isShort } from "../helpers/cover";

export const Reserves = ({ totals, onOpen }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "reserves" });
  const [own, others] = partition(totals, { asset: TOKEN });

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
        <GradualList>{others.map(rowOf)}</GradualList>
      </Section>
      {own.length > 0 && (
        <Section title={t("token")} explanation={t("tokenExplanation")}>
          {own.map(rowOf)}
        </Section>
      )}
    </>
  );
};
