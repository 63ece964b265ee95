import { multiplyDown, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount, formatQuote } from "../../../helpers/formatNumber";
import { useTicker } from "../../../hooks";
import { Section, ValueRow } from "../../../shared/components";

export const OpenInterest = ({ instrument }) => {
  const { t } = useTranslation("marketDetail");
  const { openInterest: size, markPrice } = useTicker(instrument.symbol) ?? {};
  const value =
    size && markPrice && multiplyDown(parseUnits(size), parseUnits(markPrice));

  return (
    <Section title={t("openInterest.title")}>
      <ValueRow
        label={t("openInterest.size")}
        value={formatAmount(size, { asset: instrument.base })}
      />
      <ValueRow
        label={t("openInterest.value")}
        value={formatQuote(value, instrument)}
      />
    </Section>
  );
};
