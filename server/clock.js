import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";

const TOLERANCE_MS = 10 * SECOND_MS;

// A paused machine wakes up behind. A longer step, or one backwards, takes an operator's restart.
const LONGEST_STEP_MS = HOUR_MS;
const STEP_MUST_LAST_MS = MINUTE_MS;

const isSlight = (differenceMs) => Math.abs(differenceMs) <= TOLERANCE_MS;
const show = (timeMs) => new Date(timeMs).toISOString();

/**
 * The machine's time, unless that jumps: interest once charged cannot be taken back. Then time runs on by the
 * stopwatch, from the last reading that the database's clock confirmed.
 */
export function createCheckedClock(
  context,
  machine = Date,
  stopwatch = performance,
) {
  let stopwatchZeroMs = machine.now() - stopwatch.now();
  let refusedMs = null;
  let steppedAtMs = null;

  const steadyNow = () => Math.round(stopwatchZeroMs + stopwatch.now());

  function now() {
    const readingMs = machine.now();
    if (isSlight(readingMs - steadyNow())) return readingMs;

    refusedMs = readingMs;
    return steadyNow();
  }

  async function compare() {
    const askedAtMs = stopwatch.now();
    const { databaseMs } = await context.db.row(
      "SELECT clock_timestamp() AS database_ms",
    );
    const machineMs = machine.now();
    const waitMs = stopwatch.now() - askedAtMs;

    return {
      machineMs,
      databaseMs,
      isConfirmed: Math.abs(machineMs - databaseMs) <= TOLERANCE_MS + waitMs,
    };
  }

  function hasLasted(isPlausibleStep) {
    steppedAtMs = isPlausibleStep ? (steppedAtMs ?? stopwatch.now()) : null;

    return (
      isPlausibleStep && stopwatch.now() - steppedAtMs >= STEP_MUST_LAST_MS
    );
  }

  async function check() {
    const { machineMs, databaseMs, isConfirmed } = await compare();
    const stepMs = machineMs - steadyNow();
    const isBelievedStep = hasLasted(
      isConfirmed && stepMs > TOLERANCE_MS && stepMs <= LONGEST_STEP_MS,
    );

    if (isBelievedStep || (isConfirmed && isSlight(stepMs)))
      stopwatchZeroMs += stepMs;
    else refusedMs = machineMs;
    if (refusedMs === null) return;

    const text =
      `A server's clock read ${show(refusedMs)}, and the database's ${show(databaseMs)}. ` +
      `The exchange goes on from ${show(steadyNow())}. Set the clocks right. If it is the exchange's time that is wrong, restart it.`;
    refusedMs = null;
    await context.alertOperator({
      kind: "clock_wrong",
      subject: "A clock is wrong",
      text,
    });
  }

  return {
    now,
    jobs: [
      {
        name: "check-clock",
        everyMs: 2 * SECOND_MS,
        inEachProcess: true,
        run: check,
      },
    ],

    async start() {
      const { machineMs, databaseMs, isConfirmed } = await compare();
      if (!isConfirmed) {
        throw new Error(
          `This machine's clock reads ${show(machineMs)}, and the database's ${show(databaseMs)}. Set them right.`,
        );
      }

      stopwatchZeroMs = machineMs - stopwatch.now();
    },
  };
}
