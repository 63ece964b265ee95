import { BollingerBands, EMA, MACD, RSI, SMA } from "trading-signals";

// After this many periods, the price that an exponential average started from weighs less than 1 in 100,000.
const EMA_MEMORY = 6;
const WILDER_MEMORY = 12;

const NEUTRAL_RSI = 50;

const period = (name, usual, most = 200) => ({ name, usual, least: 2, most });

const averages = (Average) => (periods) => {
  const lines = periods.map((each) => new Average(each));
  return (close, replaces) => lines.map((line) => line.update(close, replaces));
};

const fieldsOf = (indicator, names) => (close, replaces) => {
  const result = indicator.update(close, replaces);
  return names.map((name) => result?.[name]);
};

/** The library gives 100 whenever nothing fell. If it does so for the price upside down too, nothing rose either. */
function relativeStrength([length]) {
  const [upright, upsideDown] = [new RSI(length), new RSI(length)];

  return (close, replaces) => {
    const value = upright.update(close, replaces);
    const mirrored = upsideDown.update(-close, replaces);
    return [value === 100 && mirrored === 100 ? NEUTRAL_RSI : value];
  };
}

/**
 * An indicator lies `onPrice` or has a pane below. `start` takes the values of its `settings` and gives a function from
 * each next close to a value for each of its `colors`. A value depends on `lookback` earlier candles.
 */
export const INDICATORS = {
  ma: {
    onPrice: true,
    settings: [period("short", 7), period("medium", 25), period("long", 99)],
    colors: ["plotAmber", "plotPink", "plotViolet"],
    lookback: (periods) => Math.max(...periods),
    start: averages(SMA),
  },
  ema: {
    onPrice: true,
    settings: [period("short", 9), period("medium", 21), period("long", 50)],
    colors: ["plotBlue", "plotTeal", "plotSlate"],
    lookback: (periods) => EMA_MEMORY * Math.max(...periods),
    start: averages(EMA),
  },
  bollinger: {
    onPrice: true,
    settings: [
      period("period", 20),
      { name: "deviations", usual: 2, least: 1, most: 5 },
    ],
    colors: ["plotBlue", "plotSlate", "plotBlue"],
    lookback: ([length]) => length,
    start: ([length, deviations]) =>
      fieldsOf(new BollingerBands(length, deviations), [
        "upper",
        "middle",
        "lower",
      ]),
  },
  volume: { settings: [], colors: [], lookback: () => 0 },
  rsi: {
    settings: [period("period", 14, 100)],
    colors: ["plotViolet"],
    lookback: ([length]) => WILDER_MEMORY * length,
    start: relativeStrength,
  },
  macd: {
    settings: [
      period("fast", 12, 100),
      period("slow", 26, 100),
      period("signal", 9, 100),
    ],
    // The histogram has no colour of its own: it is drawn as rising and falling bars.
    colors: ["plotBlue", "plotAmber", null],
    conflict: ([fast, slow]) => fast >= slow && "fastNotFaster",
    lookback: ([, slow, signal]) => EMA_MEMORY * (slow + signal),
    start: (periods) =>
      fieldsOf(new MACD(...periods.map((each) => new EMA(each))), [
        "macd",
        "signal",
        "histogram",
      ]),
  },
};

/** A study is an indicator that is switched on: `{ name, periods }`. */
export const lookbackOf = ({ name, periods }) =>
  INDICATORS[name].lookback(periods);

export const isOnPrice = ({ name }) => INDICATORS[name].onPrice === true;
