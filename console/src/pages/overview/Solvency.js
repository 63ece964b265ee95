import { Badge } from "@mantine/core";
import sortBy from "lodash/sortBy.js";

import { useRead } from "../../api/queries.js";
import { useMay } from "../../api/session.js";
import { formatAmount, formatRounded } from "../../format.js";
import { Panel } from "../../parts/layout.js";
import { Loaded } from "../../parts/states.js";
import { column, PagedTable, WholeTable } from "../../parts/Table.js";
import { Status } from "../../parts/values.js";
import { t } from "../../texts.js";
import { Plot } from "./Plot.js";

const isCovered = ({ shortfall }) => shortfall === "0";

const showShortfall = (row) =>
  isCovered(row) ? (
    <Status status="covered" />
  ) : (
    <Badge variant="bad">{formatAmount(row.shortfall)}</Badge>
  );

export function Solvency({ solvency }) {
  const may = useMay();

  return (
    <>
      <Loaded query={useRead("/insurance")}>
        {({ balance, history }) => (
          <Plot
            title={t("overview:tiles.insurance")}
            hint={t("overview:insuranceHint")}
            days={history}
            field="balance"
            format={formatRounded}
            headline={balance}
          />
        )}
      </Loaded>

      <Panel
        title={t("overview:custody.title")}
        hint={t("overview:custody.hint")}
      >
        <WholeTable
          rows={sortBy(solvency, isCovered)}
          namesOf={({ asset }) => [asset]}
          empty={t("overview:unchecked")}
          columns={[
            column.text("asset"),
            column.amount("owed"),
            column.amount("inFlight"),
            column.amount("held"),
            column.amount("shortfall", showShortfall),
          ]}
        />
      </Panel>

      {may("GET /admin/custody/events") && (
        <PagedTable
          title={t("overview:custody.events")}
          path="/admin/custody/events"
          empty={t("overview:custody.noEvents")}
          columns={[
            column.time("createdAt"),
            column.prose("problem"),
            column.prose("content"),
          ]}
        />
      )}
    </>
  );
}
