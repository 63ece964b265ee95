export const ROWS_PER_STEP = 5000;

/** Deletes the rows that match in short statements, until none is left or `signal` fires. `where` needs an index. */
export async function deleteInSteps(db, { table, where, values, signal }) {
  let rowCount;

  do {
    signal?.throwIfAborted();
    ({ rowCount } = await db.query(
      `DELETE FROM ${table}
       WHERE ctid = ANY (ARRAY (SELECT ctid FROM ${table} WHERE ${where} LIMIT ${ROWS_PER_STEP}))`,
      values,
    ));
  } while (rowCount === ROWS_PER_STEP);
}
