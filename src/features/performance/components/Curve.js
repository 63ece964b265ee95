import { ONE, roundToDecimals } from "@tare/rules";
import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import { usePreference } from "../../../hooks";
import { useTheme } from "../../../theme";

/** Room for the dot at each edge. */
const INSET = 4;

/** The height stands for a dollar at least, so that a fee of cents does not look like a crash. */
const LEAST_RANGE = Number(ONE);

function hueOf(value) {
  if (value === 0) return "outline";
  return value > 0 ? "up" : "down";
}

/** A line of gains and losses around a dashed zero, with a dot on the `marked` one. It lies flat while balances are hidden. */
export const Curve = ({
  values,
  width,
  height,
  marked = values.length - 1,
}) => {
  const { colors } = useTheme();
  const [isHidden] = usePreference("hideBalances");
  const shadeId = useId();

  const levels = values.map((value) =>
    isHidden ? 0 : Number(roundToDecimals(value, 2)),
  );
  const high = Math.max(...levels);
  const low = Math.min(...levels);
  const range = Math.max(high - low, LEAST_RANGE);
  const color = colors[hueOf(levels.at(-1))];

  const xOf = (index) =>
    INSET + (index * (width - 2 * INSET)) / (levels.length - 1);
  const depthOf = (level) => 0.5 + ((high + low) / 2 - level) / range;
  const yOf = (level) => INSET + depthOf(level) * (height - 2 * INSET);
  const line = `M${levels.map((level, index) => `${xOf(index)} ${yOf(level)}`).join("L")}`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={shadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={depthOf(0)} stopColor={color} stopOpacity={0.02} />
          <Stop offset={1} stopColor={color} stopOpacity={0.22} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${yOf(0)}Z`} fill={`url(#${shadeId})`} />
      <Line
        x1={INSET}
        x2={width - INSET}
        y1={yOf(0)}
        y2={yOf(0)}
        stroke={colors.track}
        strokeDasharray="3 4"
      />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={xOf(marked)} cy={yOf(levels[marked])} r={3.5} fill={color} />
    </Svg>
  );
};
