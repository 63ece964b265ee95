import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { directionColor } from "../../../../helpers/formatNumber";
import { useTicker } from "../../../../hooks";
import { useTheme } from "../../../../theme";
import { sparklinePoints } from "../../helpers/movers";
import { useDayOfCandles } from "../../queries";

const BOX = { width: 100, height: 22 };

// Room for the stroke above the highest point, and for some fill under the lowest.
const TOP = 2;
const HEIGHT = BOX.height + 6;

const LINE_COLORS = { upText: "up", downText: "down", muted: "outline" };

/** A market's last 24 hours. Its place stays empty until they are known. */
export const Sparkline = ({ symbol }) => {
  const { colors } = useTheme();
  const { data: candles = [] } = useDayOfCandles(symbol);
  const tone = useTicker(symbol, (ticker) => directionColor(ticker.change24h));

  const color = colors[LINE_COLORS[tone]];
  const line = sparklinePoints(candles, BOX).join("L");

  return (
    <View aria-hidden style={{ height: HEIGHT }}>
      {line !== "" && (
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 ${-TOP} ${BOX.width} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`M${line}V${HEIGHT}H0Z`} fill={color} fillOpacity={0.12} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
};
