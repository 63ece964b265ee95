import { setTimeout as delay } from "node:timers/promises";

const PATIENCE_MS = 30_000;
const POLL_MS = 10;

/** Resolves with the first truthy result of `check`. */
export async function waitFor(check, description = String(check)) {
  const deadline = performance.now() + PATIENCE_MS;

  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await delay(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${description}`);
}
