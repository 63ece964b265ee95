import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePreference } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { IconDisc, IdlePart, Touchable } from "../../../shared/components";
import { gutter } from "../../../theme";
import { PriceChart } from "../../chart";
import { isEditable, useOrderEditor } from "../hooks/useOrderEdit";

export const ChartToggle = () => {
  const { t } = useTranslation("chart");
  const [isShown, setIsShown] = usePreference("chartOnTrade");

  return (
    <Touchable
      label={t(isShown ? "hide" : "show")}
      onPress={() => setIsShown(!isShown)}
      style={styles.toggle}
    >
      <IconDisc icon="activity" size={36} fill={isShown ? "field" : "page"} />
    </Touchable>
  );
};

/** It stands above the order form, and does not repaint as the user types there. */
export const FoldingChart = memo(({ instrument }) => {
  const open = useOrderEditor();

  return (
    <View style={styles.chart}>
      <IdlePart>
        <PriceChart
          size="small"
          instrument={instrument}
          editor={{ isEditable, open }}
          onExpand={() =>
            openScreen(ROUTES.FULL_CHART, { symbol: instrument.symbol })
          }
        />
      </IdlePart>
    </View>
  );
});

const styles = StyleSheet.create({
  toggle: { alignItems: "center" },
  chart: { marginHorizontal: -gutter.trade },
});
