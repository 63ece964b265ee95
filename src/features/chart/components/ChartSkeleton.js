import { StyleSheet } from "react-native";

import { Row, Skeleton } from "../../../shared/components";
import { gutter } from "../../../theme";

// Each ghost candle runs from one level to the next, in percent of the chart's height.
const LEVELS = [74, 62, 70, 52, 60, 44, 56, 66, 48, 36, 46, 28, 40, 24, 34, 16];

export const ChartSkeleton = ({ height }) => (
  <Row spread style={[styles.chart, { height }]}>
    {LEVELS.slice(1).map((close, index) => (
      <Skeleton
        key={index}
        width={10}
        height={`${Math.abs(close - LEVELS[index])}%`}
        style={{ top: `${Math.min(close, LEVELS[index])}%` }}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  chart: { alignItems: "flex-start", paddingHorizontal: gutter.list },
});
