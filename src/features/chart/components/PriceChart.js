import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { EmptyState, IconButton, QueryView } from "../../../shared/components";
import { isOnPrice } from "../helpers/indicators";
import { RANGES, useChartChoices } from "../hooks/useChartChoices";
import { useHistory } from "../hooks/useHistory";
import { ChartSettings } from "./ChartSettings";
import { ChartSkeleton } from "./ChartSkeleton";
import { Plot } from "./Plot";
import { Toolbar } from "./Toolbar";

const CANDLES_WITHOUT_RANGE = 60;
const NO_STUDIES = [];

const SMALL_HEIGHT = 168;
const SHARE_OF_SCREEN = 0.35;
const MIN_HEIGHT = 210;
const PANE_HEIGHT = 60;

const LiveChart = ({ interval, ...chart }) => {
  const { t } = useTranslation("chart");
  const { instrument, count, studies, height } = chart;
  const { query, onSight } = useHistory({
    symbol: instrument.symbol,
    interval,
    count,
    studies,
  });

  return (
    <QueryView
      compact
      query={query}
      skeleton={<ChartSkeleton height={height} />}
      isEmpty={(history) => history === null}
      empty={
        <EmptyState
          compact
          drawing="noPositions"
          title={t("emptyTitle")}
          hint={t("emptyHint")}
        />
      }
    >
      {(history) => <Plot history={history} onSight={onSight} {...chart} />}
    </QueryView>
  );
};

/**
 * A market's chart, from edge to edge. Its `size` is `page`, `full` to fill its parent, or `small`, without indicators.
 *
 * An `editor`, `{ isEditable(order), open(order, change) }`, lets orders be dragged. `onAlert` gets the crosshair's
 * price, and `onExpand` asks for the full screen.
 */
export const PriceChart = ({
  instrument,
  size = "page",
  editor,
  onAlert,
  onExpand,
}) => {
  const { t } = useTranslation("chart");
  const screen = useWindowDimensions();
  const { range, interval, style, showsOwn, studies, change } =
    useChartChoices();
  const [roomHeight, setRoomHeight] = useState(0);

  // Choosing the same range again also undoes a pan or a zoom.
  const [choiceCount, setChoiceCount] = useState(0);

  function choose(choice) {
    change(choice);
    setChoiceCount(choiceCount + 1);
  }

  const height = {
    small: SMALL_HEIGHT,
    page:
      Math.max(Math.round(screen.height * SHARE_OF_SCREEN), MIN_HEIGHT) +
      studies.filter((study) => !isOnPrice(study)).length * PANE_HEIGHT,
    full: roomHeight,
  }[size];

  return (
    <View style={size === "full" && styles.fill}>
      <Toolbar range={range} interval={interval} onChoose={choose}>
        {size !== "small" && <ChartSettings />}
      </Toolbar>

      <View
        onLayout={({ nativeEvent }) =>
          size === "full" &&
          setRoomHeight(Math.floor(nativeEvent.layout.height))
        }
        style={[
          styles.room,
          size === "full" ? styles.fill : { minHeight: height },
        ]}
      >
        {height > 0 && (
          <LiveChart
            key={`${instrument.symbol}:${interval}:${range}:${choiceCount}`}
            instrument={instrument}
            interval={interval}
            title={
              range ? t(`ranges.${range}`) : t(`intervals.${interval}.name`)
            }
            count={RANGES[range]?.count ?? CANDLES_WITHOUT_RANGE}
            style={style}
            studies={size === "small" ? NO_STUDIES : studies}
            showsOwn={showsOwn}
            width={screen.width}
            height={height}
            editor={editor}
            onAlert={onAlert}
          />
        )}
        {onExpand && (
          <IconButton
            icon="maximize"
            size={15}
            label={t("expand")}
            onPress={onExpand}
            style={styles.expand}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { justifyContent: "center" },
  // In the corner where the two axes meet.
  expand: {
    position: "absolute",
    right: 0,
    bottom: 0,
    justifyContent: "flex-end",
    paddingBottom: 2,
  },
});
