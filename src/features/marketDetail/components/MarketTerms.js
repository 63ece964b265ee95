import { maxLeverage, MODES, modesOf } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount, formatRate } from "../../../helpers/formatNumber";
import { useSettings, useTicker } from "../../../hooks";
import { Section, ValueRow } from "../../../shared/components";

/** A market's steps, minimum and caps. Those that do not apply to it are left out. */
export const MarketTerms = ({ instrument }) => {
  const { t } = useTranslation("marketDetail");
  const { data: settings = {} } = useSettings();
  const { symbol, base, quote, maxPositionSize } = instrument;
  const hasMark = useTicker(symbol, (ticker) => ticker.markPrice !== null);

  // The last of a market's modes is the one with the most leverage.
  const mode = modesOf(instrument).at(-1);
  const { hasPositions, borrows, paysFunding, bandSetting } = MODES[mode] ?? {};
  const cap = maxPositionSize
    ? formatAmount(maxPositionSize, { asset: base })
    : formatAmount(settings.positionCapUsd, { asset: quote });

  const terms = {
    tick: formatAmount(instrument.tickSize, { asset: quote }),
    lot: formatAmount(instrument.lotSize, { asset: base }),
    minimum: formatAmount(instrument.minNotional, { asset: quote }),
    leverage:
      hasPositions &&
      t("terms.upTo", { leverage: maxLeverage(mode, instrument) }),
    cap: hasPositions && cap,
    band:
      hasMark &&
      t(paysFunding ? "terms.aroundMark" : "terms.aroundIndex", {
        rate: formatRate(settings[bandSetting]),
      }),
    interest: borrows && formatRate(settings.hourlyInterestRate),
    fundingCap:
      paysFunding &&
      t("terms.eitherWay", { rate: formatRate(settings.fundingCapRate) }),
  };

  return (
    <Section title={t("terms.title")}>
      {Object.entries(terms).map(
        ([name, value]) =>
          value && (
            <ValueRow
              key={name}
              label={t(`terms.names.${name}`)}
              value={value}
            />
          ),
      )}
    </Section>
  );
};
