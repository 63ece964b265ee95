// A standby is a load that is kept from finishing. It reads again each row that the active engine writes, so that
// little is left to read when it takes over. In any doubt it starts afresh.

import { SECOND_MS } from "@tare/rules";
import { requireCurrentTables } from "../database/version.js";
import { FOLLOWED_TABLES } from "../engine/index.js";
import { selectChangedKeys, selectLastBatch } from "./batch-keys.js";
import { finishEngine, loadRestorer, selectLiveByKeys } from "./loading.js";

/** A standby whose last round began longer ago is not called warm. */
const MAX_LAG_MS = 5 * SECOND_MS;

/** So that a load which keeps failing does not keep the database busy. */
const PAUSE_AFTER_FAILURE_MS = 3 * SECOND_MS;

export function createStandby({ db, log }) {
  const stopping = new AbortController();

  /** `{ restorer, batch }`: the followed tables as that batch left them. */
  let copy = null;
  let currentAtMs = -Infinity;
  let pausedUntilMs = 0;

  async function load(tables) {
    const batch = await selectLastBatch(tables);
    if (!batch) return;

    await requireCurrentTables(tables);
    copy = { restorer: await loadRestorer(tables, stopping.signal), batch };
    log.info({ sequence: batch.sequence }, "Standby loaded");
  }

  function giveUp(reason) {
    copy = null;
    currentAtMs = -Infinity;
    log.warn({ reason }, "Standby cannot follow; loading afresh");
  }

  // All is read before any of it is taken in, so the copy outlives an outage of the database.
  async function catchUp(tables) {
    const startedAtMs = performance.now();
    const batch = await selectLastBatch(tables);
    const changed =
      batch && (await selectChangedKeys(tables, copy.batch, batch));
    if (!changed) return giveUp("batches missed");

    const live = {};
    for (const name of FOLLOWED_TABLES)
      live[name] = await selectLiveByKeys(tables, name, changed.of(name));

    const { restorer } = copy;
    copy = null;
    for (const name of FOLLOWED_TABLES) {
      restorer.drop(name, changed.of(name, live[name]));
      restorer.put(name, live[name]);
    }
    if (!restorer.settle()) return giveUp("book rebuilt");

    copy = { restorer, batch };
    currentAtMs = startedAtMs;
    return undefined;
  }

  return {
    isLoaded: () => copy !== null,
    isWarm: () => copy !== null && performance.now() - currentAtMs < MAX_LAG_MS,
    stop: () => stopping.abort(),

    /** One round. The first waits for a batch with keys, since only then will the later ones have them. */
    async follow() {
      if (performance.now() < pausedUntilMs) return;

      try {
        await db.transaction(async (tx) => {
          await tx.query(
            "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY",
          );
          await (copy ? catchUp(tx) : load(tx));
        });
      } catch (err) {
        pausedUntilMs = performance.now() + PAUSE_AFTER_FAILURE_MS;
        if (!stopping.signal.aborted) log.error({ err }, "Standby not updated");
      }
    },

    /** Uses the copy up, or loads everything if there is none. */
    async loadEngine(lease) {
      let restorer;
      try {
        if (copy) await catchUp(lease);
        restorer = copy?.restorer;
      } finally {
        copy = null;
        currentAtMs = -Infinity;
      }

      if (restorer) log.info("Taking over warm");
      restorer ??= await loadRestorer(lease);

      return finishEngine(lease, restorer, lease.firstId);
    },
  };
}
