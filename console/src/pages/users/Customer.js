import { NativeSelect, Stack, Text } from "@mantine/core";
import mapValues from "lodash/mapValues.js";
import { useState } from "react";

import { ActionButton, ActionMenu, RowButton } from "../../actions/Actions.js";
import { useList, useRead } from "../../api/queries.js";
import { useMay } from "../../api/session.js";
import { countryName, formatTime } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Columns, Page, Panel, TextTabs } from "../../parts/layout.js";
import { Empty, Loaded, Notice } from "../../parts/states.js";
import { column, PagedTable, ShowMore, Table } from "../../parts/Table.js";
import { Copyable, Status, userOf } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import { LatestSubmission } from "../queues/Identity.js";
import {
  addNote,
  changeCountry,
  changeEmail,
  endKey,
  freezeOrUnfreeze,
  lockOrUnlock,
  resetTwoFactor,
} from "./actions.js";
import classes from "./Customer.module.css";
import { Standing } from "./Customers.js";
import { tablesOf } from "./records.js";

function Profile({ user }) {
  return (
    <Panel title={t("users:profile")}>
      <Facts
        px="md"
        pb="md"
        facts={{
          id: <Copyable value={user.id} />,
          signedUp: formatTime(user.createdAt),
          country: countryName(user.country),
          identity: <Status status={user.kycStatus} />,
          identityNeededFor: user.identityNeededFor
            .map((use) => nameOf("users:uses", use))
            .join(", "),
          twoFactor: t(user.twoFactorEnabled ? "shell:on" : "shell:off"),
          withdrawalsHeldUntil: formatTime(user.withdrawalsHeldUntil),
          subaccounts: user.subaccounts
            .map((each) => t("users:subaccount", each))
            .join(", "),
          referralCode: user.referralCode,
          referredBy: userOf({ userId: user.referredBy }),
          closedAt: formatTime(user.closedAt),
        }}
      />
    </Panel>
  );
}

function Notes({ user }) {
  const notes = useList("/admin/users/{user}/notes", { user: user.id });

  return (
    <Panel
      title={t("users:notes")}
      actions={<RowButton action={addNote(user)} />}
    >
      <Loaded query={notes}>
        {(items) => (
          <Stack className={classes.notes} gap="sm">
            {items.length === 0 && <Empty text={t("users:noNotes")} />}
            {items.map(({ id, kind, text, operator, createdAt }) => (
              <div key={id}>
                <Text size="xs" c="dimmed">
                  {[
                    nameOf("users:noteKinds", kind),
                    operator,
                    formatTime(createdAt),
                  ].join(" · ")}
                </Text>
                {text}
              </div>
            ))}
          </Stack>
        )}
      </Loaded>
      <ShowMore list={notes} />
    </Panel>
  );
}

const keyColumns = ({ email }) => [
  column.text("name"),
  column.text("id", ({ id }) => <Copyable value={id} />),
  column.text("scopes", ({ scopes }) => scopes.join(", ")),
  column.time("lastUsedAt"),
  column.actions((key) => <RowButton action={endKey(email, key)} />),
];

function Tables({ user, tables, subaccountId, onChoose }) {
  const hasChoice = user.subaccounts.length > 1 && tables[0].isBySubaccount;

  return (
    <>
      {hasChoice && (
        <NativeSelect
          w={240}
          aria-label={t("labels:subaccount")}
          data={user.subaccounts.map((each) => ({
            value: each.id,
            label: t("users:subaccount", each),
          }))}
          value={subaccountId}
          onChange={({ target }) => onChoose(target.value)}
        />
      )}
      {tables.map(({ isBySubaccount, params, ...table }) => (
        <PagedTable
          key={table.title}
          {...table}
          params={{
            user: user.id,
            subaccountId: isBySubaccount && subaccountId,
            ...params,
          }}
        />
      ))}
    </>
  );
}

function Account({ user }) {
  const may = useMay();
  // One choice for all tabs, so that orders and positions are never read from two subaccounts unawares.
  const [subaccountId, setSubaccountId] = useState(user.subaccounts[0]?.id);

  const actions = (
    <>
      <ActionButton variant="light" action={lockOrUnlock(user)} />
      <ActionButton variant="light" action={freezeOrUnfreeze(user)} />
      <ActionMenu
        name={user.email}
        variant="light"
        size={36}
        actions={[
          changeCountry(user),
          changeEmail(user),
          user.twoFactorEnabled && resetTwoFactor(user),
        ]}
      />
    </>
  );

  const tabs = {
    ...mapValues(
      tablesOf(user),
      (tables) =>
        may(`GET ${tables[0].path}`) && (
          <Tables
            user={user}
            tables={tables}
            subaccountId={subaccountId}
            onChoose={setSubaccountId}
          />
        ),
    ),
    keys: (
      <Panel>
        <Table
          rows={user.apiKeys}
          columns={keyColumns(user)}
          empty={t("users:noKeys")}
        />
      </Panel>
    ),
    identity: may("GET /admin/kyc/{user}") && user.kycStatus !== "none" && (
      <LatestSubmission userId={user.id} />
    ),
  };

  return (
    <Page
      title={user.email}
      hint={<Standing user={user} />}
      actions={!user.closedAt && actions}
    >
      {user.frozen && user.freezeReason && (
        <Notice tone="bad">{t("users:frozenBecause", user)}</Notice>
      )}
      <Columns>
        <Profile user={user} />
        {may("GET /admin/users/{user}/notes") && <Notes user={user} />}
      </Columns>
      <TextTabs text="users:tabs" tabs={tabs} />
    </Page>
  );
}

export function Customer({ params: { user } }) {
  return (
    <Loaded query={useRead("/admin/users/{user}", { user })}>
      {(found) => <Account user={found} />}
    </Loaded>
  );
}
