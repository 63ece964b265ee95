import { formatUnits } from "@tare/rules";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../../../../theme";

const SIZE = 108;
const THICKNESS = 13;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP = 2;
const SHORTEST_ARC = 1.5;

function arcsOf(slices) {
  const gap = slices.length > 1 ? GAP : 0;
  const room = CIRCUMFERENCE - (gap + SHORTEST_ARC) * slices.length;
  let start = 0;

  return slices.map(({ percent }) => {
    const arc = {
      start,
      length: SHORTEST_ARC + (room * Number(formatUnits(percent))) / 100,
    };
    start += arc.length + gap;
    return arc;
  });
}

export const AllocationRing = ({ slices }) => {
  const { colors } = useTheme();

  return (
    <Svg width={SIZE} height={SIZE}>
      {arcsOf(slices).map(({ start, length }, index) => (
        <Circle
          key={index}
          cx={CENTRE}
          cy={CENTRE}
          r={RADIUS}
          fill="none"
          stroke={colors.series[index]}
          strokeWidth={THICKNESS}
          strokeDasharray={[length, CIRCUMFERENCE]}
          transform={`rotate(${(360 * start) / CIRCUMFERENCE - 90} ${CENTRE} ${CENTRE})`}
        />
      ))}
    </Svg>
  );
};
