import { CANDLE_INTERVALS } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chips, OptionDropdown, Row } from "../../../shared/components";
import { gutter, useIsCramped } from "../../../theme";
import { RANGES } from "../hooks/useChartChoices";

/** The ranges, then the length of the candles that are shown. `onChoose` gets `{ range, interval }`. */
export const Toolbar = ({ range, interval, onChoose, children }) => {
  const { t } = useTranslation("chart");
  const isCramped = useIsCramped();

  return (
    <Row gap={0} style={!children && styles.gutter}>
      <View style={styles.ranges}>
        <Chips
          options={Object.keys(RANGES).map((value) => ({
            value,
            label: t(`ranges.${value}`),
          }))}
          value={range}
          onChange={(value) =>
            onChoose({ range: value, interval: RANGES[value].interval })
          }
          inset={isCramped ? 4 : gutter.trade}
        />
      </View>

      <OptionDropdown
        variant="chip"
        label={t("interval")}
        options={Object.keys(CANDLE_INTERVALS).map((value) => ({
          value,
          label: t(`intervals.${value}.name`),
          shortLabel: t(`intervals.${value}.short`),
        }))}
        value={interval}
        onChange={(value) => onChoose({ range: null, interval: value })}
      />

      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  gutter: { paddingRight: gutter.trade },
  ranges: { flex: 1 },
});
