import { clamp } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { formatDate } from "../../../helpers/formatTime";
import { BigAmount, Row, Text } from "../../../shared/components";
import { sumDays } from "../helpers/sumDays";
import { useGain } from "../hooks/useGain";
import { Curve } from "./Curve";

const HEIGHT = 132;

/** The period's PnL over its curve. A finger on the curve reads it as of that day. */
export const Headline = ({ days }) => {
  const { t } = useTranslation("performance");
  const gainOf = useGain();
  const [width, setWidth] = useState(0);
  const [touchedCount, setTouchedCount] = useState();

  const follow = ({ x }) =>
    setTouchedCount(
      clamp(Math.round((x / width) * days.length), 1, days.length),
    );
  const drag = usePanGesture({
    runOnJS: true,
    // A vertical move belongs to the page.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => setTouchedCount(undefined),
  });

  const shown = days.slice(0, touchedCount);
  const { pnl, capital } = sumDays(shown);
  const [from, to] = [days[0], days.at(-1)].map(({ date }) => formatDate(date));

  return (
    <View style={styles.headline}>
      <View accessible>
        <Text variant="label" color="muted">
          {touchedCount
            ? t("pnlUntil", { date: formatDate(shown.at(-1).date) })
            : t("pnlSince", { date: from })}
        </Text>
        <BigAmount {...gainOf(pnl, capital)} style={styles.amount} />
      </View>

      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t("curve", { from, to })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.curve}
        >
          {width > 0 && (
            <Curve
              values={sumDays(days).curve}
              marked={shown.length}
              width={width}
              height={HEIGHT}
            />
          )}
        </View>
      </GestureDetector>

      <Row aria-hidden spread>
        <Text variant="micro" color="muted">
          {from}
        </Text>
        <Text variant="micro" color="muted">
          {to}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { gap: 6 },
  // Whatever size the figure is set in, the curve stays under the finger.
  amount: { lineHeight: 32 },
  curve: { height: HEIGHT },
});
