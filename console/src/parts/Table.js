import {
  Button,
  Table as Grid,
  TextInput,
  VisuallyHidden,
} from "@mantine/core";
import { useState } from "react";
import { Search } from "react-feather";

import { useList } from "../api/queries.js";
import { formatAmount, formatRounded, formatTime, UNKNOWN } from "../format.js";
import { labelOf, t } from "../texts.js";
import { color } from "../theme/theme.js";
import { Panel } from "./layout.js";
import classes from "./parts.module.css";
import { Empty, Loaded } from "./states.js";

/** As many as a page of the API has. */
const ROWS_AT_ONCE = 50;

// A column is named for its label. It shows the row's field of that name, unless it is told what to `show`.
const columnKind =
  (className, format = (value) => value) =>
  (name, show = (row) => format(row[name])) => ({ name, show, className });

export const column = {
  text: columnKind(),
  prose: columnKind(classes.prose),
  time: columnKind(undefined, formatTime),
  amount: columnKind(classes.number, formatAmount),
  rounded: columnKind(classes.number, formatRounded),
  actions: (show) => columnKind(classes.actions)("actions", show),
};

export function Table({ rows, columns, empty }) {
  if (rows.length === 0) return <Empty text={empty} />;

  return (
    <div className={classes.scroller}>
      <Grid className={classes.table} borderColor={color("hairline")}>
        <Grid.Thead>
          <Grid.Tr h={36}>
            {columns.map(({ name, className }) => (
              <Grid.Th key={name} className={className}>
                {name === "actions" ? (
                  <VisuallyHidden>{labelOf(name)}</VisuallyHidden>
                ) : (
                  labelOf(name)
                )}
              </Grid.Th>
            ))}
          </Grid.Tr>
        </Grid.Thead>

        <Grid.Tbody>
          {rows.map((row, place) => (
            <Grid.Tr key={row.id ?? place}>
              {columns.map(({ name, show, className }) => (
                <Grid.Td key={name} className={className}>
                  {show(row) ?? UNKNOWN}
                </Grid.Td>
              ))}
            </Grid.Tr>
          ))}
        </Grid.Tbody>
      </Grid>
    </div>
  );
}

function MoreButton(props) {
  return (
    <Button variant="subtle" radius={0} fullWidth {...props}>
      {t("shell:showMore")}
    </Button>
  );
}

export function ShowMore({ list }) {
  if (!list.hasNextPage) return null;

  return (
    <MoreButton
      loading={list.isFetchingNextPage}
      onClick={() => list.fetchNextPage()}
    />
  );
}

/**
 * For a list that comes whole. Hundreds of rows take a second to draw, so a long one shows a page at a time, under a
 * field that finds rows by any of their `namesOf(row)`.
 */
export function WholeTable({ rows, namesOf, columns, empty }) {
  const [typed, setTyped] = useState("");
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE);

  const wanted = typed.trim().toLowerCase();
  const isWanted = (name) => name?.toLowerCase().includes(wanted);
  const found = wanted
    ? rows.filter((row) => namesOf(row).some(isWanted))
    : rows;
  const label = t("shell:findInList", { total: formatAmount(rows.length) });

  function find({ target }) {
    setTyped(target.value);
    setShownCount(ROWS_AT_ONCE);
  }

  return (
    <>
      {(typed || rows.length > ROWS_AT_ONCE) && (
        <TextInput
          className={classes.finder}
          type="search"
          autoComplete="off"
          spellCheck={false}
          aria-label={label}
          placeholder={label}
          leftSection={<Search size={15} />}
          value={typed}
          onChange={find}
        />
      )}
      <Table
        rows={found.slice(0, shownCount)}
        columns={columns}
        empty={wanted ? t("shell:noneInList") : empty}
      />
      {found.length > shownCount && (
        <MoreButton onClick={() => setShownCount(shownCount + ROWS_AT_ONCE)} />
      )}
    </>
  );
}

/**
 * A panel with one of the API's lists, a page at a time. `toRows` may regroup its items. A list that the API gives whole
 * has `namesOf`, as in `WholeTable`.
 */
export function PagedTable({
  path,
  params,
  columns,
  empty,
  toRows = (items) => items,
  namesOf,
  ...panel
}) {
  const list = useList(path, params);
  const Rows = namesOf ? WholeTable : Table;

  return (
    <Panel {...panel}>
      <Loaded query={list}>
        {(items) => (
          <Rows
            rows={toRows(items)}
            namesOf={namesOf}
            columns={columns}
            empty={empty}
          />
        )}
      </Loaded>
      <ShowMore list={list} />
    </Panel>
  );
}
