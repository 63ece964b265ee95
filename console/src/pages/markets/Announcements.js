import { ActionButton } from "../../actions/Actions.js";
import { paragraph, sentence } from "../../actions/fields.js";
import { Page } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Status, TwoLines } from "../../parts/values.js";
import { t } from "../../texts.js";

const announce = () => ({
  route: "POST /admin/announcements",
  text: "markets:announcements.send",
  fields: { title: sentence(), text: paragraph() },
  review: (facts) => ({ facts }),
});

const COLUMNS = [
  column.prose("announcement", ({ title, text }) => (
    <TwoLines first={title} second={text} />
  )),
  column.time("createdAt"),
  column.text("operator"),
  column.text("status", ({ finishedAt }) => (
    <Status status={finishedAt ? "done" : "processing"} />
  )),
  column.amount("delivered"),
];

export function Announcements() {
  return (
    <Page
      text="markets:announcements"
      actions={
        <ActionButton action={announce()}>
          {t("markets:announcements.write")}
        </ActionButton>
      }
    >
      <PagedTable
        path="/admin/announcements"
        empty={t("markets:announcements.none")}
        columns={COLUMNS}
      />
    </Page>
  );
}
