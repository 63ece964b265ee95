import { requireCurrentTables } from "../database/version.js";

function readinessChecks(
  { role, db, vault, nats, engine, markets },
  isRunning,
) {
  return {
    running: isRunning,
    database: () => requireCurrentTables(db),
    encryptionKey: vault.isCurrent,
    ...(nats && { nats: nats.isConnected }),
    ...(role !== "gateway" && { writes: engine.isWriting }),
    ...(role !== "engine" && {
      engine: engine.isReachable,
      markets: markets.isLoaded,
    }),
  };
}

/** The names of the checks that throw or give false. With none, this process can do its job. */
export async function findFailingChecks(context, isRunning) {
  const checks = readinessChecks(context, isRunning);
  const outcomes = await Promise.allSettled(
    Object.values(checks).map(async (check) => (await check()) !== false),
  );

  return Object.keys(checks).filter((name, at) => !outcomes[at].value);
}
