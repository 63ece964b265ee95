import { setTimeout as delay } from "node:timers/promises";

const PATIENCE_MS = 60_000;
const FIRST_POLL_MS = 10;
const LONGEST_POLL_MS = 100;

/** Resolves with the first truthy result of `check`. */
export async function waitFor(check, description = String(check)) {
  const deadline = performance.now() + PATIENCE_MS;

  for (let pollMs = FIRST_POLL_MS; performance.now() < deadline; pollMs += 2) {
    const result = await check();
    if (result) return result;
    await delay(Math.min(pollMs, LONGEST_POLL_MS));
  }
  throw new Error(`Gave up waiting for ${description}`);
}

/** Resolves once another connection waits for a lock of this transaction's. */
export const untilItHoldsUpAnother = (tx) =>
  waitFor(() =>
    tx.row(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
    ),
  );
