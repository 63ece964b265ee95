import { once } from "node:events";

export const STOP_SIGNALS = ["SIGTERM", "SIGINT"];

/** Starts a server, and stops it at the first signal. */
export async function runUntilStopped({ start, stop }) {
  const askedToStop = Promise.race(
    STOP_SIGNALS.map((signal) => once(process, signal)),
  );

  try {
    await start();
    await askedToStop;
  } finally {
    await stop();
  }
}
