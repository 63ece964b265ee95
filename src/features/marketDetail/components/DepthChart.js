import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { formatPrice, formatQuantity } from "../../../helpers/formatNumber";
import { useBook, useExchange } from "../../../hooks";
import { Row, Skeleton, Text } from "../../../shared/components";
import { gutter, useTheme } from "../../../theme";
import { BookView, SIDE_COLORS } from "../../markets";
import { depthAt, depthCurves, depthPath } from "../helpers/depthCurves";

const HEIGHT = 220;
const HEADROOM = 12;
const FLOOR = HEIGHT - HEADROOM;
const GRID_SHARES = [0, 0.25, 0.5, 0.75, 1];

const SIDES = {
  buy: { color: "up", align: "left" },
  sell: { color: "down", align: "right" },
};

const Readout = ({ curves, side, share, instrument }) => {
  const { t } = useTranslation("marketDetail");
  const { price, total } = depthAt(curves, side, share);
  const { align } = SIDES[side];

  return (
    <View accessible style={styles.half}>
      <Text variant="caption" color="muted" align={align}>
        {t(`depth.within.${side}`, { price: formatPrice(price, instrument) })}
      </Text>
      <Text weight="semibold" color={SIDE_COLORS[side]} align={align}>
        {formatQuantity(total, instrument)} {instrument.base}
      </Text>
    </View>
  );
};

const Plot = ({ curves, share, width }) => {
  const { colors } = useTheme();
  const grid = GRID_SHARES.map((each) => `M0,${FLOOR * each}H${width}`);
  const markers = [1 - share, 1 + share].map(
    (each) => `M${(width / 2) * each},${-HEADROOM}V${FLOOR}`,
  );

  const drawSide = ([side, { color }]) => {
    const path = depthPath(curves, side, { width, height: FLOOR });

    return (
      path && (
        <Fragment key={side}>
          <Path d={`${path}V${FLOOR}Z`} fill={colors[color]} opacity={0.14} />
          <Path d={path} fill="none" stroke={colors[color]} strokeWidth={1.5} />
        </Fragment>
      )
    );
  };

  return (
    <Svg
      width={width}
      height={HEIGHT + 1}
      viewBox={`0 ${-HEADROOM} ${width} ${HEIGHT + 1}`}
    >
      <Path d={grid.join("")} stroke={colors.hairline} />
      {Object.entries(SIDES).map(drawSide)}
      {share < 1 && (
        <Path d={markers.join("")} stroke={colors.muted} strokeDasharray="3" />
      )}
    </Svg>
  );
};

const Curves = ({ book, instrument }) => {
  const { t } = useTranslation("marketDetail");
  const width = useWindowDimensions().width - 2 * gutter.list;
  const curves = depthCurves(book, instrument, useExchange().limits.bookLevels);

  // How far from the middle towards the edges the two readouts look.
  const [share, setShare] = useState(1);
  function follow({ nativeEvent }) {
    setShare(Math.min(1, Math.abs((2 * nativeEvent.locationX) / width - 1)));
  }

  const axis = [
    depthAt(curves, "buy", 1).price,
    curves.middle,
    depthAt(curves, "sell", 1).price,
  ];

  return (
    <>
      <Row style={styles.readouts}>
        {Object.keys(SIDES).map((side) => (
          <Readout
            key={side}
            curves={curves}
            side={side}
            share={share}
            instrument={instrument}
          />
        ))}
      </Row>

      <View
        accessible
        role="img"
        aria-label={t("depth.label")}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.plot}
      >
        <Plot curves={curves} share={share} width={width} />
      </View>

      <Row spread aria-hidden>
        {axis.map((price, place) => (
          <Text key={place} variant="micro" weight="regular" color="muted">
            {formatPrice(price, instrument)}
          </Text>
        ))}
      </Row>
      <Text variant="caption" color="muted" style={styles.hint}>
        {t("depth.hint")}
      </Text>
    </>
  );
};

/** How much the book would buy or sell on the way to each price. */
export const DepthChart = ({ instrument }) => {
  const book = useBook(instrument.symbol);

  return (
    <View style={styles.chart}>
      <BookView book={book} skeleton={<Skeleton height={HEIGHT} />}>
        {() => <Curves book={book} instrument={instrument} />}
      </BookView>
    </View>
  );
};

const styles = StyleSheet.create({
  readouts: { alignItems: "flex-end" },
  chart: { gap: 6, paddingTop: 14 },
  half: { flex: 1 },
  plot: { pointerEvents: "box-only" },
  hint: { marginTop: 8 },
});
