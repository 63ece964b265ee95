import { useEffect, useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { formatPrice } from "../../../helpers/formatNumber";
import { frameOf } from "../helpers/frame";
import { layOut } from "../helpers/layout";
import { pagesInSight } from "../helpers/pages";
import { unitsOfValue } from "../helpers/prices";
import { createSeriesMaker } from "../helpers/series";
import { useMirror } from "./useMirror";
import { useViewport } from "./useViewport";

// The axis runs a little past the highest price, which may take another digit.
const AXIS_HEADROOM = 1.05;

/** Turns a `history` into what the UI thread draws from, and tells `onSight` which pages the view needs. */
export function usePlot({
  history,
  instrument,
  style,
  studies,
  lines,
  count,
  width,
  height,
  onSight,
}) {
  const { earliest, latest } = history;
  const tick = Number(instrument.tickSize);
  const lastPrice = Number(history.candleAt(latest).close);

  const makeSeries = useMemo(() => createSeriesMaker(studies), [studies]);
  const series = useMemo(() => makeSeries(history), [makeSeries, history]);
  const linePrices = useMemo(
    () => lines.map(({ price }) => Number(price)),
    [lines],
  );

  const highest = series.high.reduce(
    (most, high) => (high > most ? high : most),
    lastPrice,
  );
  const priceLength = formatPrice(
    unitsOfValue(highest * AXIS_HEADROOM),
    instrument,
  ).length;
  const layout = useMemo(
    () => layOut({ width, height, priceLength, studies }),
    [width, height, priceLength, studies],
  );

  const viewport = useViewport({
    earliest,
    latest,
    count,
    plotWidth: layout.plotWidth,
  });
  const { position, span } = viewport;

  const frame = useDerivedValue(() =>
    frameOf(
      { series, layout, style, tick, lastPrice, linePrices, earliest, latest },
      { position: position.get(), span: span.get() },
    ),
  );

  const sight = useMirror(frame, pagesInSight);
  useEffect(() => onSight(sight), [onSight, sight]);

  return { series, linePrices, layout, viewport, frame };
}
