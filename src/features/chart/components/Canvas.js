import { memo, useId, useMemo } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useTheme } from "../../../theme";
import { INDICATORS } from "../helpers/indicators";
import { drawPaths } from "../helpers/paths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const Layer = ({ paths, name, ...paint }) => (
  <AnimatedPath
    fill="none"
    {...paint}
    animatedProps={useAnimatedProps(() => ({ d: paths.get()[name] || "M0 0" }))}
  />
);

/** How each path is painted, from the back to the front. */
function paintsOf({ style, studies, colors, fade, ratio }) {
  const bars = (name, fillOpacity = 1) =>
    ["up", "down"].map((way) => ({
      name: `${name}.${way}`,
      fill: colors[way],
      fillOpacity,
    }));

  const line = (name, color, width = 1) => ({
    name,
    stroke: colors[color],
    strokeWidth: width * ratio,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  });

  const grounds = {
    bollinger: [{ name: "band", fill: colors.plotBlue, fillOpacity: 0.06 }],
    volume: bars("volume", 0.5),
    macd: bars("macd", 0.6),
  };

  return [
    ...studies.flatMap(({ name }) => grounds[name] ?? []),
    ...(style === "line"
      ? [
          { name: "area", fill: fade },
          line("line", "primary", 1.5),
          line("head", "primary", 6),
        ]
      : [...bars("wicks"), ...bars("bodies")]),
    ...studies.flatMap(({ name }) =>
      INDICATORS[name].colors
        .filter(Boolean)
        .map((color, at) => line(`${name}.${at}`, color)),
    ),
    ...["up", "down"].map((way) => ({
      ...line(`marks.${way}`, "page"),
      fill: colors[`${way}Text`],
    })),
  ];
}

const Layers = memo(({ paths, layout, style, studies, ratio }) => {
  const { colors } = useTheme();
  const { plotWidth, floor } = layout;
  const fadeId = useId();
  const paints = paintsOf({
    style,
    studies,
    colors,
    ratio,
    fade: `url(#${fadeId})`,
  });

  return (
    <Svg
      width={plotWidth}
      height={floor}
      viewBox={`0 0 ${plotWidth * ratio} ${floor * ratio}`}
      style={styles.canvas}
    >
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.gold} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.gold} stopOpacity={0} />
        </LinearGradient>
      </Defs>

      {paints.map((paint) => (
        <Layer key={paint.name} paths={paths} {...paint} />
      ))}
    </Svg>
  );
});

/** The price, its studies and the marks of the user's fills. The UI thread redraws them, with no render. */
export const Canvas = ({ frame, series, layout, style, studies, fills }) => {
  const ratio = PixelRatio.get();

  const scene = useMemo(() => {
    const marks = fills.map(({ number, side }) => ({ number, side }));
    return { series, layout, style, marks, ratio };
  }, [series, layout, style, fills, ratio]);
  const paths = useDerivedValue(() => drawPaths(scene, frame.get()));

  return (
    <Layers
      paths={paths}
      layout={layout}
      style={style}
      studies={studies}
      ratio={ratio}
    />
  );
};

const styles = StyleSheet.create({
  canvas: { position: "absolute" },
});
