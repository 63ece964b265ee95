import Table from "cli-table3";

const PLAIN = { head: [], border: [], compact: true };

/** A table's layout takes time by the square of its rows, so a longer list is several tables. */
const ROWS_PER_TABLE = 50;

const isRecord = (value) => typeof value === "object" && value !== null;
const isRecordList = (value) => Array.isArray(value) && value.some(isRecord);

// Customers write some of what is printed, and a terminal would obey its control characters and changes of direction.
const OBEYED = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

const escapeUnlessNewline = (character) =>
  character === "\n"
    ? character
    : `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;

function toCell(value) {
  if (Array.isArray(value)) return value.map(toCell).join(", ");

  const text = isRecord(value) ? JSON.stringify(value) : String(value ?? "");
  return text.replace(OBEYED, " ");
}

function drawTable(rows, head) {
  const table = new Table({ head, style: PLAIN });
  table.push(...rows.map((row) => row.map(toCell)));
  return table.toString();
}

function formatList(items) {
  if (items.length === 0) return "Nothing to show.";

  const columns = Object.keys(items[0]);
  const rows = items.map((item) => columns.map((column) => item[column]));
  const tables = [];

  for (let at = 0; at < rows.length; at += ROWS_PER_TABLE)
    tables.push(drawTable(rows.slice(at, at + ROWS_PER_TABLE), columns));
  return tables.join("\n");
}

/** A field that holds a record becomes a row for each of its parts. */
function toFieldRows([name, value]) {
  if (!isRecord(value) || Array.isArray(value)) return [[name, value]];
  return Object.entries(value).map(([part, inner]) => [
    `${name}.${part}`,
    inner,
  ]);
}

function formatRecord(record) {
  const entries = Object.entries(record);
  if (entries.length === 0) return "Done.";

  const fields = entries.filter(([, value]) => !isRecordList(value));
  const lists = entries.filter(([, value]) => isRecordList(value));
  return [
    drawTable(fields.flatMap(toFieldRows), []),
    ...lists.map(([name, items]) => `${name}\n${formatList(items)}`),
  ].join("\n\n");
}

function formatPage({ items, next }) {
  const table = formatList(items);
  return next ? `${table}\nThere is more: add --cursor ${next}` : table;
}

/** Prints a record or a `{ items, next }` list as a table, or as JSON if `command` was given `--json`. */
export function print(answer, command) {
  if (command.optsWithGlobals().json)
    console.log(
      JSON.stringify(answer, null, 2).replace(OBEYED, escapeUnlessNewline),
    );
  else console.log(answer.items ? formatPage(answer) : formatRecord(answer));
}
