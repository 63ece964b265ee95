import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatMonth } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import { useInstruments, useSubaccounts } from "../../../../hooks";
import { serverNow } from "../../../../services";
import {
  Dropdown,
  OptionDropdown,
  OptionSheet,
  OptionStrip,
} from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { monthsSince, RECENT_DAYS } from "../../helpers/periods";

export const NO_FILTERS = { symbol: null, side: null, period: null };

const MarketFilter = ({ value, onChange }) => {
  const { t } = useTranslation("positions");
  const [isOpen, setIsOpen] = useState(false);
  const { data: instruments = [] } = useInstruments();

  const nameOf = (symbol) =>
    symbol ? marketName(symbol) : t("filters.allMarkets");
  const offered = isOpen ? instruments.map(({ symbol }) => symbol) : [];
  const options = ["", ...sortBy(offered, marketName)].map((symbol) => ({
    value: symbol,
    label: nameOf(symbol),
  }));

  return (
    <>
      <Dropdown
        variant="chip"
        label={t("filters.market")}
        value={nameOf(value)}
        isUnset={!value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        searchable
        visible={isOpen}
        title={t("filters.market")}
        options={options}
        value={value ?? ""}
        onSelect={(symbol) => onChange(symbol || null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export const HistoryFilters = ({ sides, filters, onChange }) => {
  const { t } = useTranslation("positions");
  const { data: subaccounts = [] } = useSubaccounts();
  const [nowMs] = useState(serverNow);
  const joinedAt = subaccounts.find(({ isMain }) => isMain)?.createdAt ?? nowMs;

  const periods = [
    { value: null, label: t("filters.anyTime") },
    ...Object.keys(RECENT_DAYS).map((value) => ({
      value,
      label: t(`filters.periods.${value}`),
    })),
    ...monthsSince(joinedAt, nowMs).map((value) => ({
      value,
      label: formatMonth(value),
    })),
  ];

  return (
    <OptionStrip role="group" contentContainerStyle={styles.filters}>
      <MarketFilter
        value={filters.symbol}
        onChange={(symbol) => onChange({ ...filters, symbol })}
      />
      <OptionDropdown
        variant="chip"
        label={t("filters.side")}
        options={[
          { value: null, label: t("filters.bothSides") },
          ...sides.map((value) => ({ value, label: t(`sides.${value}`) })),
        ]}
        value={filters.side}
        isUnset={!filters.side}
        onChange={(side) => onChange({ ...filters, side })}
      />
      <OptionDropdown
        variant="chip"
        label={t("filters.period")}
        options={periods}
        value={filters.period}
        isUnset={!filters.period}
        onChange={(period) => onChange({ ...filters, period })}
      />
    </OptionStrip>
  );
};

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: gutter.list },
});
