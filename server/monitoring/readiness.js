function readinessChecks({ role, db, nats, engine, markets }, isRunning) {
  return {
    running: isRunning,
    database: () => db.query("SELECT 1"),
    ...(nats && { nats: nats.isConnected }),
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
    Object.values(checks).map(async (check) => check()),
  );

  return Object.keys(checks).filter((name, at) => !outcomes[at].value);
}
