import { useSearchParams } from "wouter";

import { countryName, formatTime } from "../../format.js";
import { Page } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Flags, Status, UserLink } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";

export function Standing({
  user: { frozen, lockedAt, countryBlocked, closedAt },
}) {
  const flags = {
    frozen,
    locked: lockedAt,
    country_blocked: countryBlocked,
    closed: closedAt,
  };

  return <Flags {...flags} active={!Object.values(flags).some(Boolean)} />;
}

const COLUMNS = [
  column.text("customer", ({ id, email }) => (
    <UserLink userId={id} email={email} />
  )),
  column.text("country", ({ country }) => countryName(country)),
  column.text("identity", ({ kycStatus }) => <Status status={kycStatus} />),
  column.text("status", (user) => <Standing user={user} />),
  column.text("signedUp", ({ createdAt }) => formatTime(createdAt)),
];

const MATCHED = column.text("matched", ({ matched }) =>
  nameOf("users:matches", matched),
);

export function Customers() {
  const q = useSearchParams()[0].get("q");

  return (
    <Page text="users:page" hint={q ? t("users:found", { q }) : undefined}>
      <PagedTable
        path="/admin/users"
        params={{ q }}
        empty={t(q ? "users:noneFound" : "users:none")}
        columns={q ? [...COLUMNS, MATCHED] : COLUMNS}
      />
    </Page>
  );
}
