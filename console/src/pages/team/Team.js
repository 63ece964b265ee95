import { ActionButton, ActionMenu } from "../../actions/Actions.js";
import { line, ticks, utcTime } from "../../actions/fields.js";
import { useMe } from "../../api/session.js";
import { Facts } from "../../parts/Facts.js";
import { Page } from "../../parts/layout.js";
import { Notice } from "../../parts/states.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Copyable, Status, TwoLines } from "../../parts/values.js";
import { roleNames, t } from "../../texts.js";

const ROLES = ["support", "compliance", "markets", "treasury", "owner"];

const roleField = (roles) =>
  ticks(
    roles.map((role) => ({
      value: role,
      label: roleNames([role]),
      description: t(`team:duties.${role}`),
    })),
  );

const invite = () => ({
  route: "POST /admin/operators",
  text: "team:invite",
  fields: {
    name: line({ isNarrow: true }),
    email: line({ isNarrow: true }),
    roles: roleField(ROLES),
  },
});

function NewToken({ answer }) {
  return (
    <>
      <Facts isBoxed facts={{ token: <Copyable value={answer.token} /> }} />
      <Notice>{t("team:shownOnce")}</Notice>
    </>
  );
}

const createToken = () => ({
  route: "POST /admin/tokens",
  text: "team:token",
  fields: {
    name: line(),
    roles: roleField(ROLES),
    expiresAt: utcTime({ isOptional: true }),
  },
  Result: NewToken,
});

function OperatorMenu({ name, kind, roles }) {
  const isOwn = useMe().name === name;
  const lacking = ROLES.filter((role) => !roles.includes(role));
  const action = (verb, more) => ({
    route: `POST /admin/operators/{name}/${verb}`,
    params: { name },
    text: `team:${verb}`,
    about: { name },
    ...more,
  });

  const actions = [
    lacking.length > 0 &&
      action("grant", { fields: { roles: roleField(lacking) } }),
    roles.length > 0 &&
      action("revoke", {
        fields: { roles: roleField(roles) },
        isDangerous: true,
      }),
    kind === "person" && action("reset", { isDangerous: true }),
    !isOwn &&
      action("remove", {
        route: "DELETE /admin/operators/{name}",
        isDangerous: true,
      }),
  ];

  return <ActionMenu name={name} actions={actions} />;
}

const COLUMNS = [
  column.text("name", ({ name, email }) => (
    <TwoLines first={name} second={email} />
  )),
  column.text("type", ({ kind }) => t(`team:kinds.${kind}`)),
  column.text("roles", ({ roles }) => roleNames(roles) || null),
  column.text("status", ({ status }) => <Status status={status} />),
  column.text("tiedTo", ({ tiedTo }) => tiedTo.join(", ") || null),
  column.time("expiresAt"),
  column.actions((operator) => <OperatorMenu {...operator} />),
];

export function Team() {
  const actions = (
    <>
      <ActionButton variant="light" action={createToken()} />
      <ActionButton action={invite()} />
    </>
  );

  return (
    <Page text="team:page" actions={actions}>
      <PagedTable path="/admin/operators" columns={COLUMNS} />
    </Page>
  );
}
