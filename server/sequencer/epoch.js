import { attempt } from "@tare/rules";
import { LaneFault } from "../engine/index.js";
import { candlesOfFills } from "../market-data/candles.js";
import { createMarketFeed } from "../market-data/feed.js";
import { createFirstPrices } from "../market-data/first-prices.js";
import { createIndexReporters } from "../market-data/index-reporters.js";
import { dayStartsAt } from "../market-data/rolling-day.js";
import { createFillNotices } from "../outbox/fill-notices.js";
import { selectRecords, TABLES } from "../records/index.js";
import { createSlice } from "./due-work.js";
import { toKeyRecord } from "./idempotency.js";
import { createKeyFilter } from "./key-filter.js";

const NO_RECORDS = Object.fromEntries(
  Object.keys(TABLES).map((name) => [name, []]),
);

/** With the last one before the day, which gives the price at its start. */
const selectDayOfCandles = (db, instruments, nowMs) =>
  selectRecords(
    db,
    "candles",
    `JOIN (
       SELECT listed, coalesce((SELECT max(time) FROM candles WHERE symbol = listed AND minutes = 1 AND time < $2), $2) AS since
       FROM unnest($1::text[]) AS listed OFFSET 0
     ) AS starts ON symbol = listed AND minutes = 1 AND time >= since
     ORDER BY time`,
    [instruments.map(({ symbol }) => symbol), new Date(dayStartsAt(nowMs))],
  );

/** No due work is done here, where its fault would keep the engine from loading. It is only noted. */
async function startEngine(loadEngine, clock, faults) {
  const engine = await loadEngine();
  for (const fault of faults)
    engine.apply({ type: "suspendLane", ...fault }, clock.now());

  try {
    engine.apply({ type: "reopenMarkets" }, clock.now());
  } catch (error) {
    if (!(error instanceof LaneFault)) throw error;

    const fault = { lane: error.lane, problem: error.message };
    return startEngine(loadEngine, clock, [...faults, fault]);
  }

  return engine;
}

/**
 * One life of the engine, from its loading to the first doubt. `announce` gets its events, numbered from 1.
 * `faults` are the `{ lane, problem }` that ended the last life.
 */
export async function loadEpoch(
  context,
  { lease, loadEngine, announce, faults },
) {
  const { clock } = context;
  const { epoch } = lease;
  const engine = await startEngine(loadEngine, clock, faults);
  let sequence = 0;
  let slice = null;
  let followsSlow = false;
  let isWorkLeft = true;

  function emit(markets, records = NO_RECORDS) {
    sequence += 1;
    announce({ epoch, sequence, records, markets });
  }

  const feed = createMarketFeed(emit);
  const addFillNotices = createFillNotices();
  const pickFirstPrices = createFirstPrices();
  const reporters = createIndexReporters(engine);

  /** A market may be listed with imported candles. */
  async function addToFeed(instruments) {
    const unknown = instruments.filter(({ symbol }) => !feed.has(symbol));
    if (unknown.length === 0) return;

    feed.addMarkets(
      unknown,
      await selectDayOfCandles(lease, unknown, clock.now()),
    );
  }

  async function storeChanges(idempotencyKeys) {
    const { nextId, records, levels, prices } = engine.takeChanges();
    const { settings, instruments, fills } = records;
    const candles = candlesOfFills(fills);
    const firstPrices = pickFirstPrices(prices, engine.state.now);
    addFillNotices(records);
    reporters.addTo(prices);
    reporters.addTo(records.liquidations);

    if (instruments.length > 0) await addToFeed(instruments);
    await lease.write(
      { candles, firstPrices, idempotencyKeys, batchKeys: [], ...records },
      nextId,
    );

    return { records, settings, instruments, prices, levels, candles };
  }

  /** Gives each task its `result` or `refusal`. If this throws, the epoch must end. */
  async function commit(tasks, isIsolated) {
    const nowMs = clock.now();
    const idempotencyKeys = [];
    slice = createSlice(engine, nowMs, { isIsolated, followsSlow });

    for (const task of tasks) {
      const { result, refusal } = attempt(() =>
        engine.apply(task.command, nowMs),
      );

      task.result = result;
      task.refusal = refusal;
      if (task.claim && !refusal)
        idempotencyKeys.push(toKeyRecord(task, nowMs));
      if (task.command.type === "publishIndex" && !refusal)
        reporters.note(task.command);

      slice.workAfter(task.command);
    }

    keyFilter.renewDaily(nowMs);
    for (const { id } of idempotencyKeys) keyFilter.add(id);

    const changes = await storeChanges(idempotencyKeys);
    isWorkLeft = engine.hasDueWork;
    emit(feed.absorb(changes, nowMs), changes.records);
    followsSlow = slice.wasSlow();
  }

  const markets = engine.apply({ type: "readMarkets" }, clock.now());
  await addToFeed(markets.instruments);
  const { records, candles } = await storeChanges([]);
  const keyFilter = createKeyFilter(context);

  return {
    number: epoch,
    commit,
    mayHaveKey: keyFilter.mayHave,

    /** As of the last commit. */
    hasDueWork: () => isWorkLeft,
    culpritOf: (error, commands) => slice.culpritOf(error, commands),
    open: () =>
      emit(feed.absorb({ ...markets, candles }, clock.now()), records),
    readFeed: () => ({ epoch, sequence, markets: feed.snapshot() }),

    end() {
      feed.stop();
      keyFilter.end();
      return lease.release();
    },
  };
}
