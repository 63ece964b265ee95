import { Group, NativeSelect } from "@mantine/core";
import { keepPreviousData } from "@tanstack/react-query";
import { DAY_MS, parseUnits, utcDay } from "@tare/rules";
import sortBy from "lodash/sortBy.js";
import { useState } from "react";

import { toChoices } from "../../actions/fields.js";
import { useList, useRead } from "../../api/queries.js";
import { formatAmount, formatRounded, sumOf } from "../../format.js";
import { Columns } from "../../parts/layout.js";
import { Loaded } from "../../parts/states.js";
import { column, PagedTable } from "../../parts/Table.js";
import { labelOf, marketName, namesOfMarket, t } from "../../texts.js";
import { Plot } from "./Plot.js";

const PERIODS_IN_DAYS = ["7", "30", "90", "365"];

const total = (values) =>
  sumOf(values.map((value) => parseUnits(String(value))));
const latest = (values) => values.at(-1);

const PLOTS = {
  volume: { format: formatRounded, sumUp: total },
  revenue: { format: formatRounded, sumUp: total },
  traders: { format: formatAmount, sumUp: latest },
  signUps: { format: formatAmount, sumUp: total },
};

function Plots({ params }) {
  const figures = useList("/admin/figures", params, {
    placeholderData: keepPreviousData,
  });

  return (
    <Loaded query={figures}>
      {(days) => (
        <Columns least={460}>
          {Object.entries(PLOTS)
            .filter(([field]) => days[0][field] !== null)
            .map(([field, { format, sumUp }]) => (
              <Plot
                key={field}
                title={t(`overview:plots.${field}.title`)}
                hint={t(`overview:plots.${field}.hint`, days.at(-1))}
                days={days}
                field={field}
                format={format}
                headline={sumUp(days.map((day) => day[field]))}
              />
            ))}
        </Columns>
      )}
    </Loaded>
  );
}

function MarketFigures({ params }) {
  return (
    <PagedTable
      title={t("overview:byMarket")}
      path="/admin/figures/markets"
      params={params}
      namesOf={namesOfMarket}
      empty={t("overview:noTrades")}
      columns={[
        column.text("market", ({ symbol }) => marketName(symbol)),
        column.rounded("volume"),
        column.amount("trades"),
        column.amount("peakTraders"),
        column.rounded("tradingFees"),
        column.rounded("interest"),
        column.rounded("revenue"),
        column.rounded("rebates"),
      ]}
    />
  );
}

export function Figures() {
  const [days, setDays] = useState("30");
  const [symbol, setSymbol] = useState("");
  const symbols =
    useList("/instruments").data?.map((each) => each.symbol) ?? [];

  const periodUntil = (now) => ({
    from: utcDay(Date.parse(now) - (days - 1) * DAY_MS),
    to: utcDay(now),
  });

  return (
    <>
      <Group gap="xs">
        <NativeSelect
          aria-label={labelOf("period")}
          data={toChoices(PERIODS_IN_DAYS, (length) =>
            t("overview:lastDays", { length }),
          )}
          value={days}
          onChange={({ target }) => setDays(target.value)}
        />
        <NativeSelect
          aria-label={labelOf("market")}
          data={[
            { value: "", label: t("overview:allMarkets") },
            ...toChoices(sortBy(symbols, marketName), marketName),
          ]}
          value={symbol}
          onChange={({ target }) => setSymbol(target.value)}
        />
      </Group>

      <Loaded query={useRead("/time")}>
        {({ now }) => (
          <>
            <Plots params={{ ...periodUntil(now), symbol }} />
            <MarketFigures params={periodUntil(now)} />
          </>
        )}
      </Loaded>
    </>
  );
}
