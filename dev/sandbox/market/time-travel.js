import {
  DAY_MS,
  FUNDING_PERIOD_MS,
  HOUR_MS,
  parseUnits,
  periodStart,
} from "@tare/rules";

// On a longer way the engine catches up the hours between two fundings by itself.
const LONGEST_HOURLY_WAY_MS = 3 * DAY_MS;

/**
 * Takes the clock to `targetMs`, with a fresh index and a premium sample in each funding period on the way.
 *
 * Every step outlives the providers' tokens, and the index would be stale while they signed in again. So their
 * prices go straight to the engine, in the same instant as the step.
 */
export async function travel(
  { clock, exchange, memory },
  indexPrices,
  targetMs,
) {
  const { engine } = exchange.context;
  const prices = Object.fromEntries(
    Object.entries(indexPrices).map(([asset, price]) => [
      asset,
      parseUnits(price),
    ]),
  );
  const stepMs =
    targetMs - clock.now() > LONGEST_HOURLY_WAY_MS
      ? FUNDING_PERIOD_MS
      : HOUR_MS;

  // A command that is already waiting would otherwise meet the new time before the new prices.
  await engine.submit({ type: "tick" });

  while (clock.now() < targetMs) {
    clock.advanceTo(
      Math.min(periodStart(clock.now(), stepMs) + stepMs, targetMs),
    );

    await Promise.all([
      ...memory.saved.providers.map(({ userId }) =>
        engine.submit({ type: "publishIndex", userId, prices }),
      ),
      engine.submit({ type: "tick" }),
    ]);
  }
}
