import { requireCurrentTables } from "../database/version.js";

const commonChecks = ({ role, db, vault, link, engine }) => ({
  database: () => requireCurrentTables(db),
  encryptionKey: vault.isCurrent,
  ...(role && { nats: link.isConnected }),
  // Only the engine's own process can tell.
  ...(engine.isWriting && { writes: engine.isWriting }),
  ...(role !== "engine" && { engine: engine.isReachable }),
});

/** The names of the checks that throw or give false. With none, this server can do its job. */
export async function findFailingChecks(context, ownChecks) {
  const checks = { ...commonChecks(context), ...ownChecks };
  const outcomes = await Promise.allSettled(
    Object.values(checks).map(async (check) => (await check()) !== false),
  );

  return Object.keys(checks).filter((name, at) => !outcomes[at].value);
}
