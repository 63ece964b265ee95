import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { formatPrice } from "../../../helpers/formatNumber";
import { Touchable } from "../../../shared/components";
import { radius, TOUCH_TARGET, useTheme } from "../../../theme";
import { TIME_FLAG_WIDTH } from "../helpers/layout";
import { priceOfTicks } from "../helpers/prices";
import { formatCandleTime } from "../helpers/timeMarks";
import { Dashes, Flag, placing } from "./parts";

/** Two lines through the shared `spot`, flagged with the `picked` time and price. Its button offers an alert there. */
export const Crosshair = ({
  spot,
  picked,
  layout,
  lengthMs,
  instrument,
  onAlert,
}) => {
  const { t } = useTranslation("chart");
  const { colors } = useTheme();
  const { width, plotWidth, floor } = layout;

  const price = picked.ticks && priceOfTicks(picked.ticks, instrument);

  const atX = useAnimatedStyle(() => ({
    transform: [{ translateX: spot.get()?.x ?? -1 }],
  }));
  const underX = useAnimatedStyle(() => ({
    opacity: spot.get() ? 1 : 0,
    transform: [
      {
        translateX: clamp(
          (spot.get()?.x ?? 0) - TIME_FLAG_WIDTH / 2,
          0,
          width - TIME_FLAG_WIDTH,
        ),
      },
    ],
  }));
  const atY = useAnimatedStyle(() => ({
    transform: [{ translateY: spot.get()?.y ?? -TOUCH_TARGET }],
  }));

  return (
    <>
      <Animated.View style={[styles.upright, atX]}>
        <Dashes height={floor} color="outline" />
      </Animated.View>
      <Animated.View style={[styles.time, { top: floor + 2 }, underX]}>
        <Flag>{formatCandleTime(picked.number, lengthMs)}</Flag>
      </Animated.View>

      {price && (
        <Animated.View style={[placing.level, atY]}>
          <Dashes width={plotWidth} color="outline" />
          <Flag>{formatPrice(price, instrument)}</Flag>
        </Animated.View>
      )}
      {price && onAlert && (
        <Animated.View
          style={[styles.alert, { left: plotWidth - TOUCH_TARGET }, atY]}
        >
          <Touchable
            label={t("alertAt", { price: formatPrice(price, instrument) })}
            onPress={() => onAlert(price)}
            style={styles.alertTarget}
          >
            <View style={[styles.disc, { backgroundColor: colors.primary }]}>
              <Ionicons
                aria-hidden
                name="alarm-outline"
                size={16}
                color={colors.onPrimary}
              />
            </View>
          </Touchable>
        </Animated.View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  upright: { position: "absolute", pointerEvents: "none" },
  time: {
    position: "absolute",
    width: TIME_FLAG_WIDTH,
    alignItems: "center",
    pointerEvents: "none",
  },
  alert: { position: "absolute", top: -TOUCH_TARGET / 2 },
  disc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  alertTarget: { alignItems: "flex-end", paddingRight: 3 },
});
