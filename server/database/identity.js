/** The same for a database and its replicas. A restored dump has another, since its tables are made anew. */
export async function identifyDatabase(db) {
  const { id } = await db.row(
    "SELECT left(md5(tableoid || sealed::text), 12) AS id FROM keyring",
  );

  return id;
}
