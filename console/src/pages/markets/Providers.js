import { COLLATERAL } from "@tare/rules";

import { ActionButton, ActionMenu } from "../../actions/Actions.js";
import { amount, line, ticks, toChoices } from "../../actions/fields.js";
import { formatAmount, formatTime } from "../../format.js";
import { Page } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Flags, TwoLines, userOf } from "../../parts/values.js";
import { t } from "../../texts.js";
import { endKey } from "../users/actions.js";

const grantScopes = (key) => ({
  route: "POST /admin/api-keys/{id}/scopes",
  params: { id: key.id },
  text: "markets:providers.grant",
  fields: {
    scopes: ticks(
      toChoices(["quote", "index"], (scope) =>
        t(`markets:providers.scopes.${scope}`),
      ),
    ),
  },
});

function addProvider() {
  const { route, fields } = grantScopes({});

  return {
    route,
    text: "markets:providers.add",
    fields: {
      keyId: line(),
      sourceName: line({ isOptional: true }),
      ...fields,
    },
    review: ({ keyId, ...body }) => ({
      params: { id: keyId },
      body,
      facts: {
        keyId,
        sourceName: body.sourceName,
        scopes: body.scopes.join(", "),
      },
    }),
  };
}

function actionsOn({ userId, email, name, cap, key }) {
  const action = (text, route, fields) => ({
    route,
    params: { user: userId },
    text: `markets:providers.${text}`,
    facts: { provider: email },
    fields,
  });

  return [
    action("rename", "PATCH /admin/providers/{user}", {
      name: line({ initial: name }),
    }),
    action("cap", "PUT /admin/position-caps/{user}", {
      cap: amount({
        initial: cap,
        unit: COLLATERAL,
        isOptional: true,
        whenBlank: null,
      }),
    }),
    key && { ...grantScopes(key), facts: { provider: email, key: key.name } },
    key && endKey(email, key),
  ];
}

const toRows = (providers) =>
  providers.flatMap((provider) =>
    provider.keys.length > 0
      ? provider.keys.map((key) => ({ ...provider, key }))
      : provider,
  );

const COLUMNS = [
  column.text("provider", (provider) => (
    <TwoLines
      first={
        <>
          {provider.name} <Flags frozen={provider.frozen} />
        </>
      }
      second={userOf(provider)}
    />
  )),
  column.text("key", ({ key }) => key?.name),
  column.text("scopes", ({ key }) => key?.scopes.join(", ")),
  column.text("lastUsedAt", ({ key }) => formatTime(key?.lastUsedAt)),
  column.amount("cap", ({ cap }) =>
    cap ? formatAmount(cap, { asset: COLLATERAL }) : t("markets:usualCap"),
  ),
  column.actions((row) => (
    <ActionMenu name={row.name ?? row.email} actions={actionsOn(row)} />
  )),
];

export function Providers() {
  return (
    <Page
      text="markets:providers"
      actions={<ActionButton action={addProvider()} />}
    >
      <PagedTable
        path="/admin/providers"
        toRows={toRows}
        namesOf={({ name, email, key }) => [name, email, key?.name]}
        empty={t("markets:providers.none")}
        columns={COLUMNS}
      />
    </Page>
  );
}
