import mapValues from "lodash/mapValues";
import { useMemo } from "react";

import { usePreference } from "../../../hooks";
import { INDICATORS } from "../helpers/indicators";

/** A range is so many candles of one interval. */
export const RANGES = {
  "1H": { interval: "1m", count: 60 },
  "1D": { interval: "15m", count: 96 },
  "1W": { interval: "4h", count: 42 },
  "1M": { interval: "1d", count: 30 },
};

export const DEFAULT_LOOK = {
  style: "candles",
  showsOwn: true,
  indicators: ["ma", "volume"],
  periods: mapValues(INDICATORS, ({ settings }) =>
    settings.map(({ usual }) => usual),
  ),
};

const DEFAULTS = {
  range: "1D",
  interval: RANGES["1D"].interval,
  ...DEFAULT_LOOK,
};

/** What this phone remembers of its charts, with the `studies` that follow from it and a `change` for some of it. */
export function useChartChoices() {
  const [stored, store] = usePreference("chart");
  const choices = { ...DEFAULTS, ...stored };
  const { indicators, periods } = choices;

  const studies = useMemo(
    () =>
      Object.keys(INDICATORS)
        .filter((name) => indicators.includes(name))
        .map((name) => ({
          name,
          periods: periods[name] ?? DEFAULTS.periods[name],
        })),
    [indicators, periods],
  );

  return {
    ...choices,
    studies,
    change: (changes) => store({ ...stored, ...changes }),
  };
}
