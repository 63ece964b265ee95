import { formatUnits, parseUnits } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { OptionDropdown } from "../../../../shared/components";

const TICKS_PER_STEP = [1n, 10n, 100n, 1000n];

/** Chooses the price step by which a book's levels are merged. */
export const StepPicker = memo(({ instrument, step, onChange }) => {
  const { t } = useTranslation("markets");

  const options = TICKS_PER_STEP.map((ticks) => {
    const value = formatUnits(ticks * parseUnits(instrument.tickSize));
    return {
      value,
      label: formatAmount(value, { asset: instrument.quote }),
      shortLabel: formatAmount(value),
    };
  });

  return (
    <OptionDropdown
      variant="chip"
      label={t("book.step")}
      options={options}
      value={step}
      onChange={onChange}
    />
  );
});
