import { parseUnits } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatCompact,
  formatPrice,
  formatQuantity,
} from "../../../../helpers/formatNumber";
import { Row, Skeleton, Text, Touchable } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";
import { SIDE_COLORS } from "../../helpers/sideColors";

export const LEVEL_HEIGHT = 26;

const BAR_COLORS = { buy: "upTint", sell: "downTint" };
const OWN_MARK_SIZE = 6;
const COMPACT_FROM = parseUnits("10000");

const formatSize = (size, instrument) =>
  parseUnits(size) < COMPACT_FROM
    ? formatQuantity(size, instrument)
    : formatCompact(size);

/** It stands in the page's gutter, opposite the bar, and so takes no room from the figures. */
const OwnMark = ({ barEdge }) => {
  const { colors } = useTheme();
  const edge = barEdge === "right" ? "left" : "right";

  return (
    <View
      style={[
        styles.ownMark,
        { [edge]: -1.5 * OWN_MARK_SIZE, backgroundColor: colors.goldText },
      ]}
    />
  );
};

/** One price of a book over its depth bar, which grows from the `barEdge`. `mirrored` puts the price at the right. */
const Level = memo(
  ({
    instrument,
    side,
    price,
    size,
    depthPercent,
    isOwn,
    barEdge = "right",
    mirrored,
    variant = "caption",
    onPress,
  }) => {
    const { t } = useTranslation("markets");
    const { colors } = useTheme();
    const shown = {
      price: formatPrice(price, instrument),
      size: formatSize(size, instrument),
    };
    const Line = onPress ? Touchable : View;

    return (
      <Line
        accessible
        role={onPress ? "button" : "group"}
        aria-label={t(`book.level.${side}`, {
          ...shown,
          context: isOwn && "own",
        })}
        onPress={onPress && (() => onPress({ price, size }))}
        style={[styles.level, mirrored && styles.mirrored]}
      >
        <View
          style={[
            styles.bar,
            styles[barEdge],
            {
              width: `${depthPercent}%`,
              backgroundColor: colors[BAR_COLORS[side]],
            },
          ]}
        />
        {isOwn && <OwnMark barEdge={barEdge} />}
        <Text
          variant={variant}
          weight="semibold"
          color={SIDE_COLORS[side]}
          style={!onPress && styles.inset}
        >
          {shown.price}
        </Text>
        <Text
          variant={variant}
          weight="medium"
          align={mirrored ? "left" : "right"}
          style={styles.size}
        >
          {shown.size}
        </Text>
      </Line>
    );
  },
);

/** Rows are keyed by their place: a moving book then changes their text and mounts nothing. */
export const Levels = ({ levels, ...levelProps }) =>
  levels.map((level, place) => (
    <Level key={place} {...level} {...levelProps} />
  ));

export const LevelsSkeleton = ({ count }) =>
  Array.from({ length: count }, (_, place) => (
    <Row key={place} style={styles.level}>
      <Skeleton height={12} />
    </Row>
  ));

const styles = StyleSheet.create({
  level: {
    minHeight: LEVEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    // Where both do not fit, the size goes under the price, so that neither loses a digit.
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-start",
    columnGap: 4,
  },
  mirrored: { flexDirection: "row-reverse" },
  bar: { position: "absolute", top: 0, bottom: 0 },
  ownMark: {
    position: "absolute",
    top: (LEVEL_HEIGHT - OWN_MARK_SIZE) / 2,
    width: OWN_MARK_SIZE,
    height: OWN_MARK_SIZE,
    borderRadius: radius.pill,
  },
  left: { left: 0 },
  right: { right: 0 },
  inset: { marginHorizontal: 4 },
  size: { flexGrow: 1 },
});
