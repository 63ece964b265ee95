import { BarChart } from "@mantine/charts";
import { Paper, Text } from "@mantine/core";

import { formatCompact, formatDate, formatDay } from "../../format.js";
import { Panel } from "../../parts/layout.js";
import { TwoLines } from "../../parts/values.js";
import { color } from "../../theme/theme.js";

const formatTick = (height) =>
  formatCompact(height.toFixed(2), { decimals: height >= 1000 ? 1 : 0 });

/** A bar for each of the `days`. Only its height is a float: what is read comes from the exact figure. */
export function Plot({ days, field, format, headline, ...panel }) {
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
      <BarChart
        h={180}
        pr="md"
        pb="xs"
        data={days.map((day) => ({ ...day, bar: Number(day[field]) }))}
        dataKey="date"
        series={[{ name: "bar", color: color("gold") }]}
        // Room for the top label, which is otherwise pushed below its line.
        barChartProps={{ margin: { top: 10 } }}
        maxBarWidth={28}
        barProps={{ radius: [2, 2, 0, 0] }}
        strokeDasharray="0"
        tickLine="none"
        gridColor={color("hairline")}
        xAxisProps={{ tickFormatter: formatDay, minTickGap: 32 }}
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
