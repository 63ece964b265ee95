import { useTranslation } from "react-i18next";

import { Sheet } from "../../../shared/components";
import { MarketBrowser } from "./list/MarketBrowser";

/** The list of markets in a sheet. It closes, and `onSelect` gets the chosen symbol. */
export const MarketChooser = ({
  visible,
  initialFilter,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation("markets");

  function choose(symbol) {
    onClose();
    onSelect(symbol);
  }

  return (
    <Sheet tall visible={visible} title={t("picker.title")} onClose={onClose}>
      <MarketBrowser initialFilter={initialFilter} onSelect={choose} />
    </Sheet>
  );
};
