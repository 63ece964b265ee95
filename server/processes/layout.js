/** With fewer, handing work between processes costs more than it gains. */
const MIN_CORES = 3;
const MIN_FRONTS = 2;

/** Each front costs the engine's thread a write for every batch, and PostgreSQL its connections. */
const MAX_FRONTS = 8;

/** The engine's process, and that of the jobs. */
const OTHER_PROCESSES = 2;

const USUAL_CONNECTIONS = 5;
const MIN_CONNECTIONS = 3;

/** Without a connection of its own, a frozen engine would never lose its lease. */
const ENGINE_CONNECTIONS = 2;

function countFronts(cores, connections = Infinity) {
  if (cores < MIN_CORES) return 0;

  return Math.min(
    Math.max(MIN_FRONTS, cores - OTHER_PROCESSES),
    Math.floor(connections / MIN_CONNECTIONS) - OTHER_PROCESSES,
    MAX_FRONTS,
  );
}

/** Gives the `frontCount` and each process's `poolSize`, or null if one process does everything. */
export function planLayout({ DATABASE_POOL_SIZE: connections }, role, cores) {
  const frontCount = role ? 0 : countFronts(cores, connections);
  if (role !== "engine" && frontCount < MIN_FRONTS) return null;

  const share = Math.floor(connections / (frontCount + OTHER_PROCESSES));
  return {
    frontCount,
    poolSize: connections
      ? Math.max(ENGINE_CONNECTIONS, share)
      : USUAL_CONNECTIONS,
  };
}
