import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { isBlockedAddress } from "../../../compliance/index.js";
import { input, output, paging, toPage } from "../../../http/index.js";
import { readAddressList } from "./address-list.js";

const MAX_FILE_MB = 16;
const MOST_SKIPPED_SHOWN = 200;

// The file is a third larger in base64.
const MAX_BODY_BYTES = Math.ceil((MAX_FILE_MB * 4) / 3) * 1024 * 1024;

const folded = input
  .text(256)
  .transform((pasted) => pasted.toLowerCase().replace(/[^a-z\d]/g, ""));

const BlockedAddress = z
  .object({
    id: output.id,
    address: z.string(),
    label: z.string().nullable(),
    operator: z.string(),
    createdAt: output.time,
  })
  .meta({ id: "BlockedAddress" });

const List = z
  .strictObject({
    text: z.string().optional().describe("Anything that has addresses in it"),
    file: z
      .base64()
      .optional()
      .describe(`In place of text: a saved file of up to ${MAX_FILE_MB} MB`),
    label: input.text(100).trim().optional().describe("Such as its source"),
    dryRun: z.boolean().default(false).describe("Only tell what it holds"),
  })
  .refine(
    ({ text, file }) => (text === undefined) !== (file === undefined),
    "text_or_file",
  );

const Import = z.object({
  added: z.int(),
  known: z.int().describe("Blocked already"),
  repeated: z.int().describe("Within this list"),
  linesWithout: z.int().describe("Such as headers: they have no address"),
  skippedCount: z.int(),
  skipped: z
    .array(
      z.object({
        line: z.int(),
        text: z.string(),
        problem: z.enum(["comment", "checksum", "unknown_format"]),
      }),
    )
    .describe(
      `The first ${MOST_SKIPPED_SHOWN} that look like an address and are not blocked`,
    ),
});

async function importList({ clock }, { caller, body, commit }) {
  const { text, file, label, dryRun } = body;
  const { addresses, skipped, ...counts } = await readAddressList(
    text ?? legacyHookDecode(Buffer.from(file, "base64")),
  );
  if (addresses.length + skipped.length === 0)
    throw new Refusal("no_addresses", {}, file === undefined ? "text" : "file");

  const countNew = (tx) =>
    tx.query(
      `SELECT FROM unnest($1::text[]) AS listed WHERE NOT ${isBlockedAddress("listed")}`,
      [addresses],
    );
  const addNew = (tx) =>
    tx.query(
      `INSERT INTO blocked_addresses (address, label, operator, created_at)
       SELECT unnest($1::text[]), $2, $3, $4 ON CONFLICT DO NOTHING`,
      [addresses, label || null, caller.operator, new Date(clock.now())],
    );

  return commit(async (tx) => {
    const { rowCount: added } = await (dryRun ? countNew : addNew)(tx);

    return {
      ...counts,
      added,
      known: addresses.length - added,
      skippedCount: skipped.length,
      skipped: skipped.slice(0, MOST_SKIPPED_SHOWN),
    };
  });
}

// "~" sorts after every letter and digit.
async function listAddresses(db, { q = "", cursor, limit }) {
  const rows = await db.rows(
    `SELECT * FROM blocked_addresses WHERE folded >= $1 AND folded < $1 || '~' AND folded > $2
     ORDER BY folded LIMIT $3`,
    [q, cursor, limit + 1],
  );
  return toPage(rows, limit, (row) => row.folded);
}

async function unblock(tx, address) {
  const row = await tx.row(
    "DELETE FROM blocked_addresses WHERE folded = $1 RETURNING *",
    [address],
  );
  if (!row) throw notFound("blocked address");

  return row;
}

export const blockedAddressRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/blocked-addresses",
    summary: "List the blocked addresses in alphabetical order",
    access: "operator",
    roles: ["support", "compliance", "treasury"],
    query: z.object({
      q: folded.optional().describe("An address, or its start"),
      ...paging({ position: z.string().regex(/^\w*$/), start: "" }),
    }),
    response: output.list(BlockedAddress),
    handler: ({ query }) => listAddresses(context.db, query),
  },
  {
    method: "POST",
    path: "/admin/blocked-addresses",
    summary: "Block withdrawals to every address in a list",
    access: "operator",
    roles: ["compliance"],
    maxBodyBytes: MAX_BODY_BYTES,
    body: List,
    response: Import,
    handler: (call) => importList(context, call),
  },
  {
    method: "DELETE",
    path: "/admin/blocked-addresses/{address}",
    summary: "Take an address off the list",
    access: "operator",
    roles: ["compliance"],
    alerts: true,
    params: z.object({ address: folded }),
    response: BlockedAddress,
    handler: ({ params, commit }) =>
      commit((tx) => unblock(tx, params.address)),
  },
];
