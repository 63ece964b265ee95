import { Button, Table as Grid, VisuallyHidden } from "@mantine/core";

import { useList } from "../api/queries.js";
import { formatAmount, formatRounded, formatTime, UNKNOWN } from "../format.js";
import { labelOf, t } from "../texts.js";
import { color } from "../theme/theme.js";
import { Panel } from "./layout.js";
import classes from "./parts.module.css";
import { Empty, Loaded } from "./states.js";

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

export function ShowMore({ list }) {
  if (!list.hasNextPage) return null;

  return (
    <Button
      variant="subtle"
      radius={0}
      fullWidth
      loading={list.isFetchingNextPage}
      onClick={() => list.fetchNextPage()}
    >
      {t("shell:showMore")}
    </Button>
  );
}

/** A panel with one of the API's lists, a page at a time. `toRows` may regroup its items. */
export function PagedTable({
  path,
  params,
  columns,
  empty,
  toRows = (items) => items,
  ...panel
}) {
  const list = useList(path, params);

  return (
    <Panel {...panel}>
      <Loaded query={list}>
        {(items) => (
          <Table rows={toRows(items)} columns={columns} empty={empty} />
        )}
      </Loaded>
      <ShowMore list={list} />
    </Panel>
  );
}
