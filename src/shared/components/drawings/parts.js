import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useTheme } from "../../../theme";
import { ellipse } from "./shapes";

export const LINE_WIDTH = 1.5;

const AWAY = { x: -1, y: -0.6 };
const DOWN = { x: 0, y: 1 };
const COIN_THICKNESS = 7;

/** A flat shape or line. `fill` and `ink` name colours of the theme. */
export const Mark = ({ d, x = 0, y = 0, fill, ink = "artLine", ...props }) => {
  const { colors } = useTheme();

  return (
    <Path
      d={d}
      transform={`translate(${x} ${y})`}
      fill={colors[fill] ?? "none"}
      stroke={colors[ink]}
      {...props}
    />
  );
};

/** A shape with thickness: outlined copies sweep out its side, and filled ones hide their inner lines. */
export const Solid = ({
  d,
  x = 0,
  y = 0,
  depth = 7,
  towards = AWAY,
  gold,
  children,
}) => {
  const { colors } = useTheme();

  const sweep = Array.from({ length: depth + 1 }, (_, step) => (
    <Path
      key={step}
      d={d}
      transform={`translate(${step * towards.x} ${step * towards.y})`}
    />
  ));

  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={gold ? colors.onGold : colors.artLine}
    >
      <G strokeWidth={2 * LINE_WIDTH}>{sweep}</G>
      <G stroke="none" fill={gold ? colors.gold : colors.artShade}>
        {sweep}
      </G>
      <Path d={d} strokeWidth={2 * LINE_WIDTH} />
      <Path
        d={d}
        stroke="none"
        fill={gold ? colors.artGoldFace : colors.artFace}
      />
      {children}
    </G>
  );
};

/** Turns a face-on drawing to stand at the angle that all the drawings share. */
export const Upright = ({ x, y, children }) => (
  <G transform={`translate(${x} ${y}) skewY(-14) scale(0.94 1)`}>{children}</G>
);

export const Halo = () => {
  const { colors } = useTheme();

  return (
    <Circle cx={120} cy={88} r={78} fill={colors.artGround} stroke="none" />
  );
};

export const Shadow = ({ y, width }) => {
  const { colors } = useTheme();

  return (
    <Ellipse
      cx={120}
      cy={y}
      rx={width / 2}
      ry={width / 9}
      fill={colors.artShade}
      stroke="none"
    />
  );
};

export const Plinth = () => (
  <Solid
    x={120}
    y={139}
    depth={8}
    towards={DOWN}
    d="M-12-28q12-4 24 0l78 24q13 4 0 8l-78 24q-12 4-24 0l-78-24q-13-4 0-8z"
  />
);

export const Sparkle = ({ x, y, size = 7, gold }) => (
  <Mark
    x={x}
    y={y}
    d={`M0 ${-size}Q0 0 ${size} 0Q0 0 0 ${size}Q0 0 ${-size} 0Q0 0 0 ${-size}z`}
    fill={gold ? "gold" : "artLine"}
    ink={gold ? "gold" : "artLine"}
    strokeWidth={0.6}
  />
);

/** Coins lying on one another, the lowest at `y`. */
export const CoinStack = ({ x, y, count, radius = 17 }) =>
  Array.from({ length: count }, (_, level) => (
    <G
      key={level}
      transform={`translate(${x} ${y - (level + 1) * COIN_THICKNESS})`}
    >
      <Mark
        fill="artShade"
        d={`M${-radius} 0v${COIN_THICKNESS}a${radius} ${radius * 0.38} 0 0 0 ${2 * radius} 0v${-COIN_THICKNESS}z`}
      />
      <Mark fill="artFace" d={ellipse(radius, radius * 0.38)} />
      <Mark d={ellipse(radius * 0.55, radius * 0.18)} strokeWidth={1} />
    </G>
  ));

/** A gold coin that bears the logo. */
export const TareCoin = ({ radius }) => (
  <Solid gold depth={5} d={ellipse(radius)}>
    <G transform={`scale(${radius / 32})`}>
      <Mark
        ink="onGold"
        strokeWidth={3}
        d="M-15-13q1.5 5 7 5h16q5.5 0 7-5M0-8v8a8 8 0 1 0 0 16a8 8 0 1 0 0-16"
      />
    </G>
  </Solid>
);

/** A small gold disc with a sign on it. */
export const Badge = ({ x, y, sign }) => (
  <Solid gold x={x} y={y} depth={4} d={ellipse(18)}>
    <Mark ink="onGold" strokeWidth={2.8} d={sign} />
  </Solid>
);
