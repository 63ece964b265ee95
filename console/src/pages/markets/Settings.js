import { RowButton } from "../../actions/Actions.js";
import { amount, rate } from "../../actions/fields.js";
import { formatAmount, formatRate } from "../../format.js";
import { Page } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { TwoLines } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";

const isRate = ({ name }) => /(Rate|Apr)$/.test(name);
const titleOf = ({ name }) => nameOf("markets:settings.names", name);
const show = (setting, value) =>
  isRate(setting) ? formatRate(value) : formatAmount(value);

const rangeOf = (setting) =>
  t("markets:settings.range", {
    least: show(setting, setting.least),
    most: show(setting, setting.most),
  });

const change = (setting) => ({
  route: "PUT /admin/settings/{name}",
  params: { name: setting.name },
  text: "markets:settings.change",
  about: { name: titleOf(setting), meaning: setting.meaning },
  fields: {
    value: (isRate(setting) ? rate : amount)({
      initial: setting.value,
      description: rangeOf(setting),
    }),
  },
  review: (body) => ({
    body,
    facts: {
      from: show(setting, setting.value),
      to: show(setting, body.value),
    },
  }),
});

const COLUMNS = [
  column.prose("setting", (setting) => (
    <TwoLines first={titleOf(setting)} second={setting.meaning} />
  )),
  column.amount("value", (setting) => <b>{show(setting, setting.value)}</b>),
  column.amount("range", rangeOf),
  column.actions((setting) => <RowButton action={change(setting)} />),
];

export function Settings() {
  return (
    <Page text="markets:settings">
      <PagedTable path="/admin/settings" columns={COLUMNS} />
    </Page>
  );
}
