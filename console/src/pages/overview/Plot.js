import { AreaChart, BarChart } from "@mantine/charts";
import { Paper, Text } from "@mantine/core";

import { formatCompact, formatDate, formatDay } from "../../format.js";
import { Panel } from "../../parts/layout.js";
import { TwoLines } from "../../parts/values.js";
import { color } from "../../theme/theme.js";

/** Each bar is a component of its own. More of them would be hairlines, and slow to draw, so they become one outline. */
const MOST_BARS = 100;

// Room for the top label, which is otherwise pushed below its line.
const FRAME = { margin: { top: 10 } };

const BARS = {
  Chart: BarChart,
  barChartProps: FRAME,
  maxBarWidth: 28,
  barProps: { radius: [2, 2, 0, 0] },
};

const OUTLINE = {
  Chart: AreaChart,
  areaChartProps: FRAME,
  curveType: "step",
  withDots: false,
  withGradient: false,
  fillOpacity: 1,
  strokeWidth: 0,
};

const MOST_LABELS = 7;

/** Evenly spaced, back from the last day. Left to itself, the chart would lay out every day's label to see which fit. */
function labelledDates(days) {
  const step = Math.ceil(days.length / MOST_LABELS);

  return days
    .filter((_, at) => (days.length - 1 - at) % step === 0)
    .map(({ date }) => date);
}

const formatTick = (height) =>
  formatCompact(height.toFixed(2), { trimmed: true });

/** A bar for each of the `days`. Only its height is a float: what is read comes from the exact figure. */
export function Plot({ days, field, format, headline, ...panel }) {
  const { Chart, ...shape } = days.length > MOST_BARS ? OUTLINE : BARS;

  function describe({ payload }) {
    const day = payload[0]?.payload;

    return (
      day && (
        <Paper withBorder shadow="md" px="sm" py={6}>
          <TwoLines first={format(day[field])} second={formatDate(day.date)} />
        </Paper>
      )
    );
  }

  return (
    <Panel
      {...panel}
      actions={
        <Text size="lg" fw={600}>
          {format(headline)}
        </Text>
      }
    >
      <Chart
        {...shape}
        h={180}
        pr="md"
        pb="xs"
        data={days.map((day) => ({ ...day, bar: Number(day[field]) }))}
        dataKey="date"
        series={[{ name: "bar", color: color("gold") }]}
        strokeDasharray="0"
        tickLine="none"
        gridColor={color("hairline")}
        xAxisProps={{
          ticks: labelledDates(days),
          tickFormatter: formatDay,
          interval: "equidistantPreserveEnd",
          minTickGap: 8,
        }}
        yAxisProps={{
          tickFormatter: formatTick,
          allowDecimals: false,
          tickCount: 4,
          width: 68,
        }}
        tooltipProps={{ content: describe }}
      />
    </Panel>
  );
}
