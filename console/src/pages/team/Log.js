import { Group, TextInput } from "@mantine/core";
import { useSetState } from "@mantine/hooks";
import isEmpty from "lodash/isEmpty.js";

import { useRead } from "../../api/queries.js";
import { Page } from "../../parts/layout.js";
import { SearchForm } from "../../parts/SearchForm.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Status, TwoLines, userOf } from "../../parts/values.js";
import { labelOf, t } from "../../texts.js";

/** The summary that the API's own description gives for a logged call, such as `GET /admin/kyc?status=pending`. */
function summaryOf(action, paths = {}) {
  const [method, called] = action.split(/[ ?]/);
  const fits = (path) =>
    new RegExp(`^${path.replace(/\{\w+\}/g, "[^/]+")}$`).test(called);

  return paths[Object.keys(paths).find(fits)]?.[method.toLowerCase()]?.summary;
}

function Deed({ action, input }) {
  const api = useRead("/openapi.json", undefined, { staleTime: "static" });
  const details = isEmpty(input)
    ? action
    : `${action}\n${JSON.stringify(input)}`;

  return (
    <TwoLines first={summaryOf(action, api.data?.paths)} second={details} />
  );
}

const COLUMNS = [
  column.time("createdAt"),
  column.text("operator", ({ operator, address }) => (
    <TwoLines first={operator} second={address} />
  )),
  column.prose("action", (entry) => <Deed {...entry} />),
  column.text("customer", userOf),
  column.text("outcome", ({ outcome }) => <Status status={outcome} />),
];

export function Log() {
  const [{ operator, user, day }, filter] = useSetState({});

  return (
    <Page text="team:log">
      <Group gap="xs">
        <SearchForm
          label={labelOf("operator")}
          onSearch={(name) => filter({ operator: name })}
        />
        <SearchForm
          w={280}
          label={t("team:log.customer")}
          onSearch={(id) => filter({ user: id })}
        />
        <TextInput
          type="date"
          min="2000-01-01"
          max="9999-12-31"
          aria-label={labelOf("day")}
          onChange={({ target }) =>
            filter({ day: target.validity.valid && target.value })
          }
        />
      </Group>

      <PagedTable
        path="/admin/actions"
        params={{
          operator,
          user,
          ...(day && { from: `${day}T00:00:00Z`, to: `${day}T23:59:59.999Z` }),
        }}
        empty={t("team:log.none")}
        columns={COLUMNS}
      />
    </Page>
  );
}
