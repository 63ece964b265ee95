import { Group, TextInput } from "@mantine/core";
import { useSetState } from "@mantine/hooks";
import isEmpty from "lodash/isEmpty.js";

import { Page } from "../../parts/layout.js";
import { SearchForm } from "../../parts/SearchForm.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Status, TwoLines, userOf } from "../../parts/values.js";
import { labelOf, t } from "../../texts.js";

const COLUMNS = [
  column.time("createdAt"),
  column.text("operator", ({ operator, address }) => (
    <TwoLines first={operator} second={address} />
  )),
  column.prose("action", ({ action, input }) => (
    <TwoLines
      first={action}
      second={!isEmpty(input) && JSON.stringify(input)}
    />
  )),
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
