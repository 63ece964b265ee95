import { parseUnits } from "@tare/rules";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { formatPrice } from "../../../helpers/formatNumber";
import { useLanguage } from "../../../hooks";
import { HAIRLINE, useTheme } from "../../../theme";
import { gridTicks, yOf } from "../helpers/frame";
import { FLAG_HEIGHT, FLAG_PADDING } from "../helpers/layout";
import { priceOfTicks } from "../helpers/prices";
import { useMirror } from "../hooks/useMirror";
import { ChartText, Dashes, Flag, placing } from "./parts";

const OVERHANG = FLAG_HEIGHT / 2;

function withinAxis(frame, y) {
  "worklet";
  return clamp(y, frame.top - OVERHANG, frame.bottom + OVERHANG);
}

const GridPrice = memo(({ ticks, frame, pick, plotWidth, instrument }) => {
  useLanguage();
  const { colors } = useTheme();

  const place = useAnimatedStyle(() => {
    const y = Math.round(yOf(frame.get(), ticks * frame.get().tick));
    return {
      opacity: y === withinAxis(frame.get(), y) ? 1 : 0,
      transform: [{ translateY: y }],
    };
  });

  const clearOfFlags = useAnimatedStyle(() => {
    const now = frame.get();
    const isUnder = (flagY) =>
      Math.abs(yOf(now, ticks * now.tick) - flagY) < FLAG_HEIGHT - 3;

    const isCovered =
      isUnder(withinAxis(now, yOf(now, now.lastPrice))) ||
      (pick.get()?.ticks && isUnder(yOf(now, pick.get().ticks * now.tick)));
    return { opacity: isCovered ? 0 : 1 };
  });

  return (
    <Animated.View style={[placing.level, place]}>
      <View
        style={[
          styles.rule,
          { width: plotWidth, backgroundColor: colors.hairline },
        ]}
      />
      <Animated.View style={clearOfFlags}>
        <ChartText>
          {formatPrice(priceOfTicks(ticks, instrument), instrument)}
        </ChartText>
      </Animated.View>
    </Animated.View>
  );
});

export const PriceAxis = memo((props) =>
  useMirror(props.frame, gridTicks)?.map((ticks) => (
    <GridPrice key={ticks} ticks={ticks} {...props} />
  )),
);

/** The latest price. While it is off the scale, its flag waits at the edge without a line. */
export const LastPrice = ({ candle, frame, plotWidth, instrument }) => {
  const direction =
    parseUnits(candle.close) >= parseUnits(candle.open) ? "up" : "down";

  const place = useAnimatedStyle(() => {
    const y = withinAxis(frame.get(), yOf(frame.get(), frame.get().lastPrice));
    return { transform: [{ translateY: Math.round(y) }] };
  });

  const whileOnScale = useAnimatedStyle(() => {
    const y = yOf(frame.get(), frame.get().lastPrice);
    return { opacity: y === withinAxis(frame.get(), y) ? 1 : 0 };
  });

  return (
    <Animated.View style={[placing.level, place]}>
      <Animated.View style={whileOnScale}>
        <Dashes width={plotWidth} color={direction} pattern="1 2" />
      </Animated.View>
      <Flag fill={`${direction}Text`} ink="onDirection">
        {formatPrice(candle.close, instrument)}
      </Flag>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  rule: { height: HAIRLINE, marginRight: FLAG_PADDING, opacity: 0.6 },
});
