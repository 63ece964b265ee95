import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { formatPrice } from "../../../helpers/formatNumber";
import { useOwnFills } from "../hooks/useOwnFills";
import { useOwnLines } from "../hooks/useOwnLines";
import { usePlot } from "../hooks/usePlot";
import { Canvas } from "./Canvas";
import { OwnLines } from "./OwnLines";
import { Panes } from "./Panes";
import { LastPrice, PriceAxis } from "./PriceAxis";
import { Readout } from "./Readout";
import { TimeAxis } from "./TimeAxis";
import { TouchSurface } from "./TouchSurface";

/** A chart that has candles, from the back to the front. */
export const Plot = ({ title, showsOwn, editor, onAlert, ...chart }) => {
  const { t } = useTranslation("chart");
  const { history, instrument, style, studies, count, height } = chart;
  const { candleAt, earliest, latest, lengthMs } = history;

  const lines = useOwnLines(instrument.symbol, showsOwn);
  const fills = useOwnFills(instrument.symbol, history, showsOwn);
  const { series, linePrices, layout, viewport, frame } = usePlot({
    ...chart,
    lines,
  });
  const pick = useSharedValue(null);

  const last = candleAt(latest);
  const axis = { frame, plotWidth: layout.plotWidth, instrument };
  const drawn = { frame, series, layout, studies, fills };

  const summary = t("summary", {
    title,
    open: formatPrice(
      candleAt(Math.max(earliest, latest - count + 1))?.open,
      instrument,
    ),
    close: formatPrice(last.close, instrument),
  });

  return (
    <View style={[styles.plot, { height }]}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={StyleSheet.absoluteFill}
      >
        <View style={[StyleSheet.absoluteFill, styles.picture]}>
          <TimeAxis
            frame={frame}
            pick={pick}
            layout={layout}
            lengthMs={lengthMs}
          />
          <PriceAxis {...axis} pick={pick} />
          <Panes layout={layout} />
          <Canvas {...drawn} style={style} />
          <LastPrice {...axis} candle={last} />
        </View>
        <TouchSurface
          viewport={viewport}
          frame={frame}
          pick={pick}
          priceFloor={layout.priceFloor}
        />
      </View>

      <View style={[StyleSheet.absoluteFill, styles.lines]}>
        <OwnLines
          lines={lines}
          prices={linePrices}
          frame={frame}
          layout={layout}
          instrument={instrument}
          editor={editor}
        />
      </View>
      <Readout
        {...drawn}
        history={history}
        instrument={instrument}
        viewport={viewport}
        pick={pick}
        onAlert={onAlert}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { overflow: "hidden", userSelect: "none" },
  picture: { pointerEvents: "none" },
  lines: { zIndex: 0, pointerEvents: "box-none" },
});
