import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { IconDisc, Touchable } from "../../../shared/components";
import { gutter, TOUCH_TARGET } from "../../../theme";
import { xOf, yOf } from "../helpers/frame";
import { useMirror } from "../hooks/useMirror";
import { CandleCard } from "./CandleCard";
import { Crosshair } from "./Crosshair";
import { Legend } from "./Legend";

// The card keeps clear of the crosshair's button.
const BUTTON_ROOM = 34;

function describeSpot(spot) {
  "worklet";
  return (
    spot && { number: spot.number, ticks: spot.ticks, isAtLeft: spot.isAtLeft }
  );
}

function isInPast({ position, latest }) {
  "worklet";
  return position < latest - 1;
}

/** The words over the chart. They tell of the crosshair's candle, or else of the latest while that is in view. */
export const Readout = ({
  frame,
  pick,
  viewport,
  fills,
  onAlert,
  ...chart
}) => {
  const { t } = useTranslation("chart");
  const { history, layout, instrument } = chart;
  const { width, plotWidth, top, bottom, priceFloor } = layout;

  const spot = useDerivedValue(() => {
    const now = frame.get();
    const { number, ticks } = pick.get() ?? {};
    if (!(number >= now.first && number <= now.last)) return null;

    const x = Math.round(xOf(now, number));
    const y = ticks && Math.round(yOf(now, ticks * now.tick));
    return {
      number,
      ticks: y < priceFloor ? ticks : null,
      x,
      y,
      isAtLeft: x < plotWidth / 2,
    };
  });

  const picked = useMirror(spot, describeSpot);
  const isAway = useMirror(frame, isInPast);
  const candle = picked && history.candleAt(picked.number);

  return (
    <>
      <Legend
        number={picked?.number ?? (isAway ? null : history.latest)}
        {...chart}
      />

      {isAway && (
        <Touchable
          label={t("backToNow")}
          onPress={() => scheduleOnUI(viewport.returnToNow)}
          style={[
            styles.now,
            { left: plotWidth - TOUCH_TARGET, top: bottom - TOUCH_TARGET },
          ]}
        >
          <IconDisc icon="chevrons-right" size={30} fill="field" />
        </Touchable>
      )}

      {candle && (
        <>
          <Crosshair
            spot={spot}
            picked={picked}
            layout={layout}
            lengthMs={history.lengthMs}
            instrument={instrument}
            onAlert={onAlert}
          />
          <CandleCard
            candle={candle}
            fills={fills.filter(({ number }) => number === picked.number)}
            instrument={instrument}
            style={[
              { top: top - gutter.trade },
              picked.isAtLeft
                ? { right: width - plotWidth + BUTTON_ROOM }
                : { left: gutter.trade },
            ]}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  now: { position: "absolute", alignItems: "center" },
});
