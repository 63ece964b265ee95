import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { formatPrice } from "../../../../helpers/formatNumber";
import { layOut } from "../../helpers/chartGeometry";
import { useCrosshair } from "../../hooks/useCrosshair";
import { useLiveCandles } from "../../hooks/useLiveCandles";
import { CandlePlot } from "./CandlePlot";
import { Crosshair } from "./Crosshair";
import { PriceAxis, priceAxisWidth } from "./PriceAxis";

export const LiveChart = ({ instrument, range, history, width, height }) => {
  const { t } = useTranslation("markets");
  const candles = useLiveCandles(instrument.symbol, history);
  const layout = useMemo(
    () =>
      layOut({
        candles,
        tickSize: instrument.tickSize,
        width: width - priceAxisWidth(candles, instrument),
        height,
      }),
    [candles, instrument, width, height],
  );
  const { gesture, index } = useCrosshair(candles, layout);

  const summary = t("chart.summary", {
    range: t(`chart.ranges.${range}`),
    open: formatPrice(candles[0].open, instrument),
    close: formatPrice(candles.at(-1).close, instrument),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={{ height }}>
        <CandlePlot candles={candles} layout={layout} range={range} />
        {index >= 0 && (
          <Crosshair
            candle={candles[index]}
            x={layout.xOf(index)}
            layout={layout}
            instrument={instrument}
          />
        )}
        <PriceAxis
          last={candles.at(-1)}
          picked={candles[index]}
          layout={layout}
          instrument={instrument}
        />
      </View>
    </GestureDetector>
  );
};
