import { COLLATERAL } from "@tare/rules";
import { z } from "zod";
import { groupBy } from "../../group-by.js";
import { input, output, paging, toList } from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import { LEVELS_PER_TILE, partOf, pathOf, sha256 } from "./tiles.js";

const { decimal, time } = output;
const hex = z.string().describe("Lower-case hex");

const Total = z
  .object({
    asset: z.string(),
    liabilities: decimal.describe("Owed to customers: the sum at the root"),
    reserves: decimal.describe("As the custodian reported them"),
    inFlight: decimal.describe(
      "Withdrawals that are still owed, and that the custodian may have deducted",
    ),
    root: hex,
    takenAt: time,
  })
  .meta({ id: "SolvencyTotal" });

const Snapshot = output.list(Total).extend({
  takenAt: time.nullable().describe("Null until the first snapshot"),
  marks: z.record(z.string(), decimal).describe("What valued the positions"),
  insurance: z
    .object({ balance: decimal, paid: decimal, paid30Days: decimal })
    .nullable()
    .describe("The fund, and the shortfalls that it has paid, in USDT"),
});

const Step = z.object({
  side: z.enum(["left", "right"]),
  hash: hex,
  sum: decimal,
});

const Holding = z
  .object({
    asset: z.string(),
    amount: decimal,
    inPositions: decimal.describe("The part that is positions' equity"),
    leaves: z.array(
      z.object({ salt: hex, amount: decimal, path: z.array(Step) }),
    ),
  })
  .meta({ id: "SolvencyProof" });

const Proof = output.list(Holding).extend({
  takenAt: time.nullable(),
  nextEntryId: output.id
    .nullable()
    .describe("Entries of GET /ledger from this id on came after the snapshot"),
  emailChanged: z
    .boolean()
    .describe("Whether the leaves are bound to your former address"),
});

const NEWEST =
  "SELECT * FROM solvency_snapshots WHERE is_published ORDER BY id DESC LIMIT 1";

// One statement, since the next snapshot deletes these rows.
const LEAVES = `
  SELECT taken_at, 2 * next_id AS next_entry_id, secret, (SELECT email FROM users WHERE id = $1), own.*
  FROM (${NEWEST}) AS snapshot
  LEFT JOIN LATERAL (
    SELECT asset, encode(owner, 'hex') AS owner, amount, in_positions, leaf.place, array_remove(ARRAY (
      SELECT (
        SELECT encode(nodes, 'hex') FROM solvency_tiles AS tile
        WHERE (tile.snapshot_id, tile.asset, tile.tier) = (snapshot.id, holding.asset, height)
          AND tile.place = (leaf.place::bigint >> (${LEVELS_PER_TILE} * (height + 1)))
      ) FROM generate_series(0, 31 / ${LEVELS_PER_TILE}) AS height ORDER BY height
    ), NULL) AS tiles
    FROM solvency_holdings AS holding, LATERAL (VALUES (even_place), (odd_place)) AS leaf (place)
    WHERE snapshot_id = snapshot.id AND user_id = $1
  ) AS own ON true
  ORDER BY asset, place`;

async function describeSnapshot(db) {
  const totals = await db.rows(
    `SELECT * FROM (${NEWEST}) AS snapshot JOIN solvency_totals ON snapshot_id = id ORDER BY asset`,
  );
  const [first] = totals;
  if (!first)
    return { ...toList([]), takenAt: null, marks: {}, insurance: null };

  return {
    ...toList(totals),
    takenAt: first.takenAt,
    marks: first.marks,
    insurance: {
      balance: first.insuranceBalance,
      paid: first.insurancePaid,
      paid30Days: first.insurancePaidLately,
    },
  };
}

async function describeProof(db, userId) {
  const rows = await db.rows(LEAVES, [userId]);
  const own = rows.filter(({ asset }) => asset);
  const holdings = [...groupBy(own, ({ asset }) => asset).values()];
  const toLeaf = (row) => ({
    ...partOf(row, row.place),
    path: pathOf(row.place, row.tiles),
  });

  return {
    ...toList(
      holdings.map((leaves) => ({ ...leaves[0], leaves: leaves.map(toLeaf) })),
    ),
    takenAt: rows[0]?.takenAt ?? null,
    nextEntryId: rows[0]?.nextEntryId ?? null,
    emailChanged: own.some(({ owner, email }) => owner !== sha256(email)),
  };
}

const listTotals = (db, query) =>
  pageOfPeriod(db, query, {
    columns: "id, taken_at, solvency_totals.*",
    rows: "solvency_snapshots JOIN solvency_totals ON snapshot_id = id WHERE is_published AND asset = $1",
    owner: query.asset,
    time: "taken_at",
  });

export const solvencyRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/solvency",
    summary: "List each asset's liabilities, reserves and Merkle root",
    access: "public",
    response: Snapshot,
    handler: () => describeSnapshot(db),
  },
  {
    method: "GET",
    path: "/solvency/history",
    summary: "List an asset's hourly totals and roots, newest first",
    access: "public",
    query: z.object({
      asset: input.asset.default(COLLATERAL),
      ...input.period,
      ...paging(),
    }),
    response: output.list(Total),
    handler: ({ query }) => listTotals(db, query),
  },
  {
    method: "GET",
    path: "/solvency/proof",
    summary: "Prove that your amounts are part of the published liabilities",
    // It covers every subaccount, and a key may see only its own.
    access: "session",
    rateLimit: "proof",
    response: Proof,
    handler: ({ caller }) => describeProof(db, caller.userId),
  },
];
