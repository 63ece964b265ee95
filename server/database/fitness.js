// SQL_ASCII stores whatever bytes it is sent.
const ENCODINGS = ["UTF8", "SQL_ASCII"];

async function requireUnicode(db) {
  const { serverEncoding } = await db.row("SHOW server_encoding");

  if (!ENCODINGS.includes(serverEncoding)) {
    throw new Error(
      `The database at DATABASE_URL is in ${serverEncoding}, which cannot store every name. Restore a dump of it into one in UTF8.`,
    );
  }
}

/** A pooler in transaction mode gives one client several sessions in turn, or two clients the same. */
async function requireOwnSessions(pool) {
  const clients = [];
  const sessionOf = async (client) =>
    (await client.query("SELECT pg_backend_pid() AS pid")).rows[0].pid;

  try {
    while (clients.length < 2) clients.push(await pool.connect());
    const session = await sessionOf(clients[0]);
    const isKept = session === (await sessionOf(clients[0]));
    const isShared = session === (await sessionOf(clients[1]));

    if (!isKept || isShared) {
      throw new Error(
        "DATABASE_URL leads to a pooler in transaction mode, where the engine's lock would not hold. Use session mode.",
      );
    }
  } finally {
    for (const client of clients) client.release();
  }
}

/** Refuses a database on which the exchange would start and only later go wrong. */
export async function requireFitDatabase(db) {
  await requireUnicode(db);
  if (db.pool.options.max > 1) await requireOwnSessions(db.pool);
}
