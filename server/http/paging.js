import { createHash } from "node:crypto";
import { asciiDigits } from "@tare/rules";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

// The checksum tells our cursors from mangled ones. It needs no key, since a position grants nothing.
function encodeCursor(position) {
  const payload = Buffer.from(JSON.stringify(position)).toString("base64url");
  const checksum = createHash("sha256").update(payload).digest("base64url");
  return `${payload}.${checksum.slice(0, 8)}`;
}

function decodeCursor(cursor) {
  try {
    const position = JSON.parse(Buffer.from(cursor.split(".")[0], "base64url"));
    return encodeCursor(position) === cursor ? position : undefined;
  } catch {
    return undefined;
  }
}

export const pageSize = (most) =>
  z.preprocess(
    (typed) => Number(asciiDigits(String(typed))),
    z.int().min(1).max(most),
  );

/**
 * The `limit` and `cursor` of a history's query. The cursor parses to the position given to `toPage` and, for the
 * first page, to `start`. Unless told otherwise, that is an id, and the newest come first.
 */
export const paging = ({
  position = z.int().min(0),
  start = Number.MAX_SAFE_INTEGER,
} = {}) => ({
  limit: pageSize(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z
    .string()
    .max(256)
    .transform(decodeCursor)
    .refine((value) => position.safeParse(value).success, "cursor")
    .optional()
    .transform((given) => given ?? start),
});

/** Makes a page of rows that were selected with `LIMIT limit + 1`. */
export function toPage(rows, limit, positionOf = (row) => Number(row.id)) {
  const items = rows.slice(0, limit);
  return {
    items,
    next: rows.length > limit ? encodeCursor(positionOf(items.at(-1))) : null,
  };
}

export const toList = (items) => ({ items, next: null });
