import { formatUnits, parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { OptionSheet } from "../../../shared/components";
import { Dropdown } from "../components/Dropdown";

const TICKS_PER_STEP = [1n, 10n, 100n, 1000n];

/** Chooses the price step by which a book's levels are merged. */
export const StepPicker = ({ instrument, step, onChange }) => {
  const { t } = useTranslation("markets");
  const [isOpen, setIsOpen] = useState(false);

  const options = TICKS_PER_STEP.map((ticks) => {
    const value = formatUnits(ticks * parseUnits(instrument.tickSize));
    return { value, label: formatAmount(value, { asset: instrument.quote }) };
  });

  return (
    <>
      <Dropdown
        variant="chip"
        label={t("book.step")}
        value={formatAmount(step)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t("book.step")}
        options={options}
        value={step}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
