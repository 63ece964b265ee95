import { Badge, Mark, Solid, Sparkle, Upright } from "./parts";
import { ellipse, roundedBox } from "./shapes";

const CLOUD =
  "M-38 34a26 26 0 0 1-3-51.8a36 36 0 0 1 69-7.2a29.7 29.7 0 0 1 6 59z";
const WARNING_SIGN = "M-10-48q10-16 20 0l46 80q9 17-10 17h-92q-19 0-10-17z";

const Glints = () => (
  <>
    <Sparkle x={40} y={56} size={8} />
    <Sparkle x={202} y={74} size={6} gold />
  </>
);

const ListSheet = () => (
  <Solid d={roundedBox(84, 106, 9)}>
    {[-28, -2, 24].map((y) => (
      <Mark
        key={y}
        x={-22}
        y={y}
        fill="artShade"
        d={`${roundedBox(14, 14, 4)}M16-4h34M16 4h20`}
      />
    ))}
  </Solid>
);

const Candle = ({ x, y, height }) => (
  <>
    <Mark x={x} y={y} d={`M0 ${-height / 2 - 7}v${height + 14}`} />
    <Mark x={x} y={y} d={roundedBox(12, height, 2)} fill="artShade" />
  </>
);

export const EmptyList = () => (
  <>
    <Upright x={118} y={90}>
      <ListSheet />
      <Badge x={42} y={40} sign="M0-9v9l7 5" />
    </Upright>
    <Glints />
  </>
);

const Coin = ({ radius, ...solid }) => (
  <Solid depth={5} d={ellipse(radius)} {...solid}>
    <Mark
      d={ellipse(radius - 6)}
      ink={solid.gold ? "onGold" : "artLine"}
      strokeWidth={1}
    />
  </Solid>
);

export const EmptyWallet = () => (
  <>
    <Upright x={124} y={104}>
      <Solid x={-9} y={-8} depth={3} d={roundedBox(108, 72, 10)} />
      <Coin x={-24} y={-42} radius={18} />
      <Coin gold x={10} y={-48} radius={24} />
      <Solid depth={4} y={4} d={roundedBox(108, 68, 10)}>
        <Mark d={roundedBox(96, 56, 6)} strokeDasharray="3 4" strokeWidth={1} />
      </Solid>
      <Solid
        x={42}
        y={5}
        depth={2}
        d="M-6-11h19q4 0 4 4v14q0 4-4 4h-19a11 11 0 0 1 0-22z"
      >
        <Mark x={-5} d={ellipse(3.5)} fill="artShade" />
      </Solid>
    </Upright>
    <Glints />
  </>
);

export const NoPositions = () => (
  <>
    <Upright x={124} y={92}>
      <Solid d={roundedBox(122, 92, 10)}>
        <Mark d="M-48 35h96" strokeDasharray="1 5" />
        <Candle x={-39} y={12} height={18} />
        <Candle x={-16} y={-4} height={28} />
        <Candle x={7} y={6} height={16} />
        <Mark d="M35-38v58" />
      </Solid>
      <Solid gold x={37} y={-8} depth={4} d={roundedBox(14, 38, 3)} />
    </Upright>
    <Glints />
  </>
);

export const Search = () => (
  <>
    <Upright x={108} y={88}>
      <ListSheet />
      <Solid x={38} y={22} depth={4} d="M14 23l8-8l24 28a5.7 5.7 0 0 1-8 8z" />
      <Mark x={38} y={22} d={ellipse(24)} fill="artFace" />
      <Solid gold x={38} y={22} depth={4} d={ellipse(29) + ellipse(21)}>
        <Mark d="M-13-3a13 13 0 0 1 10-10" />
      </Solid>
    </Upright>
    <Glints />
  </>
);

export const Offline = () => (
  <>
    <Upright x={124} y={92}>
      <Solid depth={10} d={CLOUD}>
        <Mark
          x={-4}
          d="M-24-4a34 34 0 0 1 48 0M-14 7a20 20 0 0 1 28 0"
          strokeWidth={3}
        />
        <Mark x={-4} y={18} d={ellipse(2.5)} fill="artLine" />
      </Solid>
      <Badge x={44} y={36} sign="M-6-6l12 12M6-6l-12 12" />
    </Upright>
    <Glints />
  </>
);

export const Fault = () => (
  <>
    <Upright x={125} y={88}>
      <Solid depth={10} d={WARNING_SIGN} />
      <Solid
        gold
        x={2}
        y={-3}
        depth={3}
        d="M-6-14a6 6 0 0 1 12 0l-2 28a4 4 0 0 1-8 0z"
      />
      <Solid gold x={2} y={31} depth={3} d={ellipse(5.5)} />
    </Upright>
    <Glints />
  </>
);
