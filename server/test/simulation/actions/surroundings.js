// What happens to traders: prices, time, the operator, lost replies and restarts.

import { DAY_MS, HOUR_MS, MINUTE_MS, RULE_SETTINGS, clamp } from "@tare/rules";
import {
  COINS,
  FIRST_PRICES,
  INDEX_PROVIDERS,
  INSTRUMENTS,
  QUOTERS,
} from "../world.js";

function publish(run, userId) {
  const { SOL, XRP } = run.outsidePrices;

  run.demand({ type: "publishIndex", userId, prices: { SOL, XRP } });
}

export function publishEverywhere(run) {
  for (const userId of INDEX_PROVIDERS) publish(run, userId);
}

function moveOutsidePrice({ random, outsidePrices }, percent) {
  const coin = random.pick(COINS);
  const moved = random.percentOf(
    outsidePrices[coin],
    100 - percent,
    100 + percent,
  );

  outsidePrices[coin] = clamp(
    moved,
    FIRST_PRICES[coin] / 4n,
    FIRST_PRICES[coin] * 4n,
  );
}

export function drift(run) {
  moveOutsidePrice(run, run.random.pick([0, 0, 1]));
  publish(run, run.random.pick(INDEX_PROVIDERS));
}

export function gap(run) {
  moveOutsidePrice(run, run.random.pick([6, 25, 60]));
  publishEverywhere(run);
}

export function tick(run) {
  run.nowMs += 1000;
  run.demand({ type: "tick" });
}

/** Long enough for the index to go stale. The next command, whatever it is, sets off the timed work. */
export function pause(run) {
  run.nowMs += run.random.pick([
    31_000,
    MINUTE_MS,
    HOUR_MS,
    9 * HOUR_MS,
    2 * DAY_MS,
  ]);
}

/** Stops just short of an hour, a funding time or midnight, so that it passes with a fresh index. */
export function nearBoundary(run) {
  const periodMs = run.random.pick([HOUR_MS, 8 * HOUR_MS, DAY_MS]);

  run.nowMs += periodMs - ((run.nowMs + 1000) % periodMs);
  publishEverywhere(run);
}

export function changeInstrument(run) {
  const { random } = run;
  const { symbol, maxLeverage } = random.pick(INSTRUMENTS);

  run.demand({
    type: "saveInstrument",
    instrument: {
      symbol,
      status: random.chance(0.15) ? "halted" : "trading",
      maxLeverage: random.chance(0.1) ? 1 : maxLeverage,
    },
  });
}

export function changeSetting(run) {
  const [name, { least, most, initial }] = run.random.pick(
    Object.entries(RULE_SETTINGS).filter(
      ([each]) => each !== "indexMinSources",
    ),
  );

  run.demand({
    type: "saveSetting",
    name,
    value: run.random.pick([least, most, initial]),
  });
}

export function freezeUser(run) {
  run.demand({
    type: "freezeUser",
    userId: run.anyRow("traders").userId,
    frozen: run.random.chance(0.2),
  });
}

export function repeatRequest(run) {
  run.send(run.random.pick(run.recentCommands));
}

export function restart(run) {
  run.restart();
}

/** Lets all that is never stored run out (quotes, reports, the mark's average), so that a twin must act the same. */
export function startTwin(run) {
  for (const connectionId of QUOTERS)
    run.demand({ type: "endQuotes", connectionId });
  run.nowMs += 3 * MINUTE_MS;

  run.startTwin();
  publishEverywhere(run);
}
