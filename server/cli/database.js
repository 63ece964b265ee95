import { requireFitDatabase } from "../database/fitness.js";
import { openDatabase } from "../database/pool.js";
import { createLog } from "../log.js";
import { readDatabaseConfig } from "../config.js";

export async function withDatabase(work) {
  const config = readDatabaseConfig(process.env);
  const log = createLog(config);
  const db = openDatabase(config, log);

  try {
    return await work({ db, log, clock: Date });
  } finally {
    await db.close();
  }
}

export async function updateTables({ db, log }) {
  const { migrate } = await import("../database/migrate.js");

  await requireFitDatabase(db);
  return migrate(db, log);
}
