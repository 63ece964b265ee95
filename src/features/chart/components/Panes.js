import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { Divider } from "../../../shared/components";
import { FLAG_PADDING } from "../helpers/layout";
import { paneScale } from "../helpers/paths";
import { ChartText, Dashes, placing } from "./parts";

const RSI_GUIDES = [30, 70];

const RsiGuide = ({ level, pane, plotWidth }) => {
  const translateY = Math.round(paneScale(pane, 0, 100)(level));

  return (
    <View
      style={[placing.level, styles.guide, { transform: [{ translateY }] }]}
    >
      <Dashes width={plotWidth} color="track" />
      <ChartText>{formatAmount(String(level))}</ChartText>
    </View>
  );
};

/** What stands still behind the chart: the edges of its panes, and the RSI's usual thresholds. */
export const Panes = memo(({ layout: { panes, floor, plotWidth } }) => (
  <>
    {[...Object.values(panes).map(({ edge }) => edge), floor].map((top) => (
      <Divider key={top} style={[styles.edge, { top }]} />
    ))}
    {panes.rsi &&
      RSI_GUIDES.map((level) => (
        <RsiGuide
          key={level}
          level={level}
          pane={panes.rsi}
          plotWidth={plotWidth}
        />
      ))}
  </>
));

const styles = StyleSheet.create({
  edge: { position: "absolute", left: 0, right: 0 },
  guide: { gap: FLAG_PADDING },
});
