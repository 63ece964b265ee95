import { MINUTE_MS, ONE, RULE_SETTINGS } from "@tare/rules";
import { INSTRUMENTS } from "../world.js";

export function haltOrResume(run) {
  const type = run.random.chance(0.15) ? "haltMarket" : "resumeMarket";

  run.send({ type, symbol: run.random.pick(INSTRUMENTS).symbol });
}

export function changeInstrument(run) {
  const { random } = run;
  const { symbol, maxLeverage, tickSize, lotSize } = random.pick(INSTRUMENTS);

  run.send({
    type: "saveInstrument",
    instrument: {
      symbol,
      maxLeverage: random.chance(0.1) ? 1 : maxLeverage,
      tickSize: random.chance(0.15) ? 5n * tickSize : tickSize,
      lotSize: random.chance(0.1) ? 2n * lotSize : lotSize,
    },
  });
}

/** Mostly undone again, so that a run keeps its markets. */
export function delistOrKeep(run) {
  const { random, tables } = run;
  const ending = INSTRUMENTS.find(
    ({ symbol }) => tables.instruments.get(symbol).delistAt,
  );

  if (ending) return keepListed(run, ending);

  run.send({
    type: "delistMarket",
    symbol: random.pick(INSTRUMENTS).symbol,
    ...random.pick([{ at: run.nowMs + 31 * MINUTE_MS }, { now: true }]),
  });
}

export function keepListed(run, instrument) {
  const { symbol, status } = run.tables.instruments.get(instrument.symbol);

  run.send(
    status === "delisted"
      ? { type: "saveInstrument", instrument }
      : { type: "keepMarket", symbol },
  );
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

export function liftPositionCap(run, userId) {
  run.demand({ type: "setPositionCap", userId, cap: 10n ** 11n * ONE });
}
