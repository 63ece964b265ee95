import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useDraft } from "../../../../hooks";
import { Chips, EmptyState, QueryView } from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { RANGES } from "../../helpers/chartRanges";
import { useCandles } from "../../queries";
import { ChartSkeleton } from "./ChartSkeleton";
import { LiveChart } from "./LiveChart";

const SHARE_OF_SCREEN = 0.38;
const MIN_HEIGHT = 230;

export const PriceChart = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const { symbol } = instrument;
  const [{ range }, change] = useDraft("chart", { range: "1D" });
  const query = useCandles(symbol, range);

  const screen = useWindowDimensions();
  const height = Math.max(
    Math.round(screen.height * SHARE_OF_SCREEN),
    MIN_HEIGHT,
  );

  return (
    <View>
      <Chips
        options={Object.keys(RANGES).map((value) => ({
          value,
          label: t(`chart.ranges.${value}`),
        }))}
        value={range}
        onChange={(value) => change({ range: value })}
        inset={gutter.list}
      />

      <View style={[styles.frame, { minHeight: height }]}>
        <QueryView
          compact
          query={query}
          skeleton={<ChartSkeleton height={height} />}
          isEmpty={(candles) => candles.length === 0}
          empty={
            <EmptyState
              compact
              drawing="noPositions"
              title={t("chart.emptyTitle")}
              hint={t("chart.emptyHint")}
            />
          }
        >
          {(candles) => (
            <LiveChart
              key={range}
              instrument={instrument}
              range={range}
              history={candles}
              width={screen.width}
              height={height}
            />
          )}
        </QueryView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
});
