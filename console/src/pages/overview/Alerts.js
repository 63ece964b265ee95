import { RowButton } from "../../actions/Actions.js";
import { column, PagedTable } from "../../parts/Table.js";
import { TwoLines } from "../../parts/values.js";
import { t } from "../../texts.js";

const closeAlert = ({ id, subject }) => ({
  route: "POST /admin/alerts/{id}/close",
  params: { id },
  text: "overview:closeAlert",
  facts: { alert: subject },
});

const COLUMNS = [
  column.prose("alert", ({ subject, text }) => (
    <TwoLines first={subject} second={text} />
  )),
  column.time("lastAt"),
  column.amount("count"),
];

const BY_STATE = {
  open: {
    limit: 3,
    last: column.actions((alert) => <RowButton action={closeAlert(alert)} />),
  },
  closed: { last: column.text("closedBy") },
};

export function Alerts({ state }) {
  const { limit, last } = BY_STATE[state];

  return (
    <PagedTable
      title={t(`overview:alerts.${state}`)}
      path="/admin/alerts"
      params={{ state, limit }}
      empty={t("overview:alerts.none")}
      columns={[...COLUMNS, last]}
    />
  );
}
