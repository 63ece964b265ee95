import { SECOND_MS } from "@tare/rules";
import { isRefusingWork } from "../database/outages.js";

const FIRST_DELAY_MS = SECOND_MS / 2;
const LONGEST_DELAY_MS = 4 * SECOND_MS;

/** An engine that has run this long since a refusal is trusted again. */
const PROBATION_MS = 5 * SECOND_MS;

/** Longer than a restart of the database takes. */
const ALERT_AFTER_MS = 30 * SECOND_MS;

// A full disk still takes whatever fits into its existing pages, so this asks for a megabyte of new ones.
const ASK_FOR_ROOM = `CREATE TEMPORARY TABLE room ON COMMIT DROP AS SELECT generate_series(1, 30000)`;

/** Keeps the engine from reloading in a loop while the database is up but will not write, and tells the operator. */
export function createBackOff({ db, log, alertOperator }) {
  let delayMs = 0;
  let retryAtMs = 0;
  let trustedAtMs = 0;
  let failing = null;

  const isOn = () => performance.now() < trustedAtMs;

  const alert = (kind, subject, { message, code }) =>
    alertOperator({
      kind,
      subject,
      text: `Trading goes on by itself once this is mended: ${message || code}`,
      direct: true,
    });

  /** Says whether `error` was such a refusal. */
  function note(error) {
    if (!isRefusingWork(error)) return false;

    delayMs = isOn() ? Math.min(2 * delayMs, LONGEST_DELAY_MS) : FIRST_DELAY_MS;
    retryAtMs = performance.now() + delayMs;
    trustedAtMs = Infinity;
    alert("database_refusing", "The database refuses to write", error);
    return true;
  }

  function noteFailedLoad(err) {
    if (err.message !== failing?.problem)
      log.error({ err }, "Engine not loaded");
    failing = { sinceMs: performance.now(), ...failing, problem: err.message };

    if (note(err) || performance.now() - failing.sinceMs < ALERT_AFTER_MS)
      return;
    alert("engine_down", "The engine cannot load", err);
  }

  return {
    isOn,
    note,
    noteFailedLoad,
    isWaiting: () => performance.now() < retryAtMs,

    /** Spares a load that would only end in the next refusal. */
    async requireRoom() {
      if (!isOn()) return;

      // The exchange's role may have no right to temporary tables.
      await db.query(ASK_FOR_ROOM).catch((error) => {
        if (isRefusingWork(error)) throw error;
      });
    },

    noteSuccess() {
      failing = null;
      trustedAtMs = Math.min(trustedAtMs, performance.now() + PROBATION_MS);
    },
  };
}
