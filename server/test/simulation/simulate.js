import { inspect } from "node:util";
import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../engine/index.js";
import { liftPositionCap } from "./actions/operator.js";
import { publishEverywhere } from "./actions/surroundings.js";
import { fund } from "./actions/wallet.js";
import { noCounts } from "./counts.js";
import { pickMix, SCHEMES } from "./mix.js";
import { Run } from "./run.js";
import { windDown } from "./wind-down.js";
import {
  ASSETS,
  HEDGERS,
  INSTRUMENTS,
  PROVIDER,
  QUOTERS,
  worth,
} from "./world.js";

/** Many short runs, each with a mix of its own, reach more states than one long run. */
const STEPS_BEFORE_WIND_DOWN = 2000;

/** Gives the schemes about a quarter of the steps. */
const SCHEME_CHANCE = 0.015;

function stop(failure) {
  throw failure;
}

/**
 * Makes whole runs with the seeds `seed`, `seed + seedStep` and so on until `steps` are done, and gives the counts. A
 * failure names its seed and step, and has the Violation or the engine's error as its `cause`. It is thrown, unless
 * `onFailure` takes it.
 */
export function simulate({
  seed,
  seedStep = 1,
  steps,
  reloadEvery = 1,
  onFailure = stop,
}) {
  const counts = noCounts();

  for (let runSeed = seed; counts.steps < steps; runSeed += seedStep) {
    const run = new Run(runSeed, { counts, reloadEvery });

    try {
      playThrough(run);
    } catch (cause) {
      const command = inspect(run.lastCommand, { depth: 3 });
      const message = `Seed ${runSeed} failed at step ${run.steps}: ${command}`;
      onFailure(new Error(message, { cause }));
    }
  }

  return counts;
}

export function playThrough(run) {
  setUp(run);
  play(run);
  windDown(run);
}

function setUp(run) {
  const { random } = run;

  for (const instrument of INSTRUMENTS)
    run.demand({ type: "saveInstrument", instrument });
  if (random.chance(0.8)) publishEverywhere(run);

  if (random.chance(0.8))
    fund(
      run,
      HOUSE.insurance,
      "USDT",
      worth(random.pick([5, 500, 10_000, 1_000_000]), "USDT"),
    );
  for (const asset of ASSETS) {
    fund(run, HOUSE.lending, asset, worth(random.pick([1000, 100_000]), asset));
    fund(run, HOUSE.rewards, asset, worth(random.pick([30, 1000]), asset));
  }

  const userCount = random.integer(3, 12);
  for (let number = 0; number < userCount; number += 1) {
    const userId = `user-${number}`;
    addUser(
      run,
      userId,
      QUOTERS.includes(userId) ? 40_000 : random.pick([600, 3000, 15_000]),
    );
  }

  addUser(run, PROVIDER, 100_000_000);
  liftPositionCap(run, PROVIDER);
  for (const userId of HEDGERS) {
    addUser(run, userId, 3000);
    run.demand({ type: "stake", userId, amount: worth(450, "TARE") });
  }
}

function addUser(run, userId, usdt) {
  const { id } = run.demand({ type: "openAccount", userId });

  run.mainIds.set(userId, id);
  for (const asset of ASSETS) fund(run, id, asset, worth(usdt, asset));
}

function play(run) {
  const { random } = run;
  const mix = pickMix(random);

  while (run.steps < STEPS_BEFORE_WIND_DOWN) {
    if (random.chance(0.1)) run.nowMs += random.integer(1, 2000);
    random.pick(mix)(run);
    if (!random.chance(SCHEME_CHANCE)) continue;

    const scheme = random.pick(SCHEMES)(run);
    while (!scheme.next().done) {
      if (random.chance(0.3)) random.pick(mix)(run);
    }
  }
}
