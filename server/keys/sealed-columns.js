/**
 * The encrypted columns whose values last. `owner` gives the id that a value was sealed for, and `key` is unique in
 * the table.
 */
export const SEALED_COLUMNS = [
  {
    table: "users",
    column: "two_factor_secret",
    key: "id",
    owner: "id",
    rowsPerStep: 200,
  },
  {
    table: "operators",
    column: "two_factor_secret",
    key: "id",
    owner: "id",
    rowsPerStep: 200,
  },
  {
    table: "two_factor_setups",
    column: "secret",
    key: "user_id, device_token_hash",
    owner: "user_id",
    rowsPerStep: 200,
  },
  {
    table: "kyc_submissions",
    column: "person",
    key: "id",
    owner: "user_id",
    rowsPerStep: 200,
  },
  {
    table: "kyc_photos",
    column: "image",
    key: "submission_id, kind, piece",
    owner: "(SELECT user_id FROM kyc_submissions WHERE id = submission_id)",
    rowsPerStep: 1,
  },
];

const placeholdersFor = (values) => values.map((_, at) => `$${at + 1}`);

/** One step's `{ sealed, ownerId, position }`, from the start or after a `position`. */
export async function selectSealed(db, place, after) {
  const { table, column, key, owner, rowsPerStep } = place;
  const { rows } = await db.query({
    text: `SELECT ${column}, ${owner}, ${key} FROM ${table}
           WHERE ${column} IS NOT NULL ${after ? `AND (${key}) > (${placeholdersFor(after)})` : ""}
           ORDER BY ${key} LIMIT ${rowsPerStep}`,
    values: after,
    rowMode: "array",
  });

  return rows.map(([sealed, ownerId, ...position]) => ({
    sealed,
    ownerId,
    position,
  }));
}

/** Leaves alone a value that has changed since it was read. */
export function replaceSealed(
  db,
  { table, column, key },
  { sealed, position },
  replacement,
) {
  const values = [replacement, sealed, ...position];
  const [newValue, oldValue, ...keyValues] = placeholdersFor(values);

  return db.query(
    `UPDATE ${table} SET ${column} = ${newValue} WHERE (${key}) = (${keyValues}) AND ${column} = ${oldValue}`,
    values,
  );
}
