import {
  Badge,
  CoinStack,
  Mark,
  Plinth,
  Shadow,
  Solid,
  Sparkle,
  TareCoin,
  Upright,
} from "./parts";
import { ellipse, roundedBox } from "./shapes";

const ZERO = roundedBox(58, 96, 29) + roundedBox(22, 60, 11);
const SMALL_RING = ellipse(11, 12) + ellipse(4, 5);
const SHIELD =
  "M0-54c12 9 27 13 43 14v36c0 28-18 46-43 58c-25-12-43-30-43-58v-36c16-1 31-5 43-14z";
const SHIELD_INLAY =
  "M0-44c10 6 22 10 35 11.5v28.5c0 23-14 38-35 49c-21-11-35-26-35-49v-28.5c13-1.5 25-5.5 35-11.5z";

export const Fees = () => (
  <>
    <Plinth />
    <Upright x={104} y={88}>
      <Solid x={50} y={-4} depth={5} d={SMALL_RING} />
      <Solid x={68} y={16} depth={5} d="M13-30h9l-35 60h-9z" />
      <Solid x={86} y={35} depth={5} d={SMALL_RING} />
      <Solid gold depth={12} d={ZERO} />
    </Upright>
    <CoinStack x={138} y={153} count={1} radius={14} />

    <Sparkle x={44} y={66} size={9} />
    <Sparkle x={34} y={88} size={5} gold />
    <Sparkle x={168} y={26} gold />
  </>
);

export const Staking = () => (
  <>
    <Plinth />
    <CoinStack x={164} y={138} count={8} radius={20} />
    <CoinStack x={76} y={139} count={2} radius={20} />
    <CoinStack x={120} y={150} count={6} radius={20} />
    <Upright x={166} y={52}>
      <TareCoin radius={29} />
    </Upright>

    <Mark d="M58 100c24-4 42-18 54-44" strokeDasharray="1 5" strokeWidth={2} />
    <Mark d="M104 57l10-5l3 11" />
    <Sparkle x={62} y={56} size={9} />
    <Sparkle x={82} y={36} size={5} gold />
    <Sparkle x={206} y={84} size={6} gold />
  </>
);

export const Security = () => (
  <>
    <Plinth />
    <Shadow y={139} width={58} />
    <Upright x={125} y={74}>
      <Solid depth={11} d={SHIELD}>
        <Mark d={SHIELD_INLAY} strokeWidth={1} />
      </Solid>
      <Solid
        x={3}
        y={-7}
        depth={2}
        d="M-12 0v-7a12 12 0 0 1 24 0v7h-5v-7a7 7 0 0 0-14 0v7z"
      />
      <Solid gold x={4} y={8} depth={5} d={roundedBox(36, 28, 6)}>
        <Mark y={-3} d={ellipse(3)} fill="onGold" ink="onGold" />
        <Mark d="M0-2v8" ink="onGold" strokeWidth={3} />
      </Solid>
    </Upright>
    <CoinStack x={68} y={141} count={3} radius={14} />
    <CoinStack x={172} y={142} count={1} radius={14} />

    <Sparkle x={192} y={52} size={9} />
    <Sparkle x={202} y={76} size={5} gold />
    <Sparkle x={48} y={62} gold />
  </>
);

export const Success = () => (
  <>
    <Plinth />
    <Shadow y={140} width={72} />
    <Upright x={125} y={78}>
      <Solid gold depth={11} d={ellipse(46)}>
        <Mark d={ellipse(38)} ink="onGold" strokeWidth={1} />
        <Mark d="M-18 0l12 14l24-26" ink="onGold" strokeWidth={6} />
      </Solid>
    </Upright>

    <Mark d="M120 18v-9M90 25l-5-8M150 22l5-8" />
    <Sparkle x={48} y={64} size={9} />
    <Sparkle x={56} y={94} size={5} gold />
    <Sparkle x={192} y={50} size={8} gold />
    <Sparkle x={190} y={98} size={5} />
  </>
);

export const Identity = () => (
  <>
    <Plinth />
    <Shadow y={140} width={84} />
    <Upright x={120} y={76}>
      <Solid d={roundedBox(126, 80, 10)}>
        <Mark x={-32} d={roundedBox(40, 52, 6)} fill="artShade" />
        <Mark x={-32} y={-7} d={ellipse(8.5)} fill="artFace" />
        <Mark d="M-46 26v-5a14 14 0 0 1 28 0v5z" fill="artFace" />
        <Mark d="M1-20h34" strokeWidth={4} />
        <Mark d="M0-6h48M0 5h36M0 16h20" />
      </Solid>
      <Badge x={58} y={34} sign="M-8 0l5.5 6l10.5-11" />
    </Upright>

    <Sparkle x={36} y={72} size={6} gold />
    <Sparkle x={70} y={24} size={8} />
    <Sparkle x={200} y={48} gold />
  </>
);

export const Referral = () => (
  <>
    <Plinth />

    <Mark fill="artShade" d="M80 92l40 12v48l-40-12z" />
    <Mark fill="artFace" d="M160 92l-40 12v48l40-12z" />
    <Mark fill="gold" ink="onGold" d="M94 98l12 3.6v46.2l-12-3.6z" />
    <Mark fill="artGoldFace" ink="onGold" d="M146 98l-12 3.6v46.2l12-3.6z" />

    <Mark fill="artShade" d="M75 80l45 13.5v15l-45-13.5z" />
    <Mark fill="artFace" d="M165 80l-45 13.5v15l45-13.5z" />
    <Mark fill="artFace" d="M75 80l45-13.5l45 13.5l-45 13.5z" />
    <Mark fill="gold" ink="onGold" d="M92 85.1l12 3.6v15l-12-3.6z" />
    <Mark
      fill="artGoldFace"
      ink="onGold"
      d="M92 85.1l45-13.5l12 3.6l-45 13.5z"
    />
    <Mark
      fill="artGoldFace"
      ink="onGold"
      d="M148 85.1l-45-13.5l-12 3.6l45 13.5zv15l-12 3.6v-15"
    />

    <Mark
      fill="artGoldFace"
      ink="onGold"
      d="M120 77c-4-20-16-33-26-26s0 25 26 26c4-20 16-33 26-26s0 25-26 26z"
    />
    <Mark
      fill="gold"
      ink="onGold"
      d="M120 77c-7-12-15-20-19-17s4 14 19 17c7-12 15-20 19-17s-4 14-19 17z"
    />
    <Mark x={120} y={76} fill="artGoldFace" ink="onGold" d={ellipse(6, 5)} />

    <CoinStack x={176} y={143} count={2} radius={13} />
    <Sparkle x={52} y={70} size={9} />
    <Sparkle x={72} y={42} size={5} gold />
    <Sparkle x={184} y={52} size={8} gold />
    <Sparkle x={192} y={92} size={5} />
  </>
);
