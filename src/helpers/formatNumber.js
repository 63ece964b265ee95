import {
  abs,
  COLLATERAL,
  DECIMALS,
  formatUnits,
  isGiven,
  min,
  ONE,
  parseUnits,
  renderText,
  roundToDecimals,
  writeNumber,
} from "@tare/rules";

import { CENT } from "./amounts";

// Each formatter takes a decimal string or BigInt units, and shows a dash for a value that is not known.

export const UNKNOWN = "–";

const COMPACT_STEPS = [
  { size: 1n },
  { unit: "thousands", size: 1_000n },
  { unit: "millions", size: 1_000_000n },
  { unit: "billions", size: 1_000_000_000n },
  { unit: "trillions", size: 1_000_000_000_000n },
];

const BRIEF_DIGITS = 6;

const toUnits = (value) =>
  typeof value === "bigint" ? value : parseUnits(String(value));

const formatter = (format) => (value, option) =>
  isGiven(value) ? format(toUnits(value), option) : UNKNOWN;

const decimalsOf = (step) =>
  formatUnits(toUnits(step)).split(".")[1]?.length ?? 0;

const fixed = (units, decimals, options) =>
  writeNumber(roundToDecimals(units, decimals), { ...options, decimals });

const withAsset = (amount, asset) => (asset ? `${amount} ${asset}` : amount);

const atStep = formatter((units, step) => fixed(units, decimalsOf(step)));

/** `64,210.50` at a tick of 0.01. */
export const formatPrice = (value, instrument) =>
  atStep(value, instrument.tickSize);

/** `0.120` at a lot of 0.001. */
export const formatQuantity = (value, instrument) =>
  atStep(value, instrument.lotSize);

/** Every digit and no trailing zeros: `1,800`, or `+0.00000012 BTC` with `{ asset, signed }`. */
export const formatAmount = formatter((units, { asset, signed } = {}) =>
  withAsset(writeNumber(units, { signed }), asset),
);

/**
 * As a person would write it: `22,281.10 USDT`, `0.123456 BTC`. It keeps the cents and, but for dollars, six digits.
 * The rest is cut, never rounded up, so what it shows can be spent. Takes `{ asset, signed }`.
 */
export const formatBrief = formatter((units, { asset, signed } = {}) => {
  const digits = String(abs(units)).length;
  const step =
    asset === COLLATERAL && abs(units) >= ONE
      ? CENT
      : min(CENT, BigInt("1".padEnd(digits - BRIEF_DIGITS + 1, "0")));
  if (units % step === 0n) return formatAmount(units, { asset, signed });

  const amount = fixed(units - (units % step), decimalsOf(step), { signed });
  return withAsset(amount, asset);
});

/** `1,234.50`, for estimates and PnL. Takes `{ decimals, signed }`. */
export const formatRounded = formatter((units, { decimals = 2, signed } = {}) =>
  fixed(units, decimals, { signed }),
);

/** `1,234.50 USDT` in a market that is quoted in USDT. */
export const formatQuote = (value, { quote }, options) =>
  `${formatRounded(value, options)} ${quote}`;

/** `$12,480.55`. Takes `{ signed }`. */
export const formatUsd = formatter((units, { signed } = {}) =>
  fixed(units, 2, { signed, unit: "dollars" }),
);

/** A value that is already a percent, which may be a whole JavaScript number. It keeps every digit, unless given `decimals`. */
export const formatPercent = formatter((units, { decimals, signed } = {}) =>
  writeNumber(roundToDecimals(units, decimals ?? DECIMALS), {
    decimals,
    signed,
    unit: "percent",
  }),
);

/** 1.25 is `+1.25%`. */
export const formatSignedPercent = (value) =>
  formatPercent(value, { decimals: 2, signed: true });

/** For a field's unit. */
export const percentSign = () =>
  renderText("numbers:percent", { number: "" }).trim();

/** A fraction as a percent with every digit: 0.0005 is `0.05%`. */
export const formatRate = formatter((units) => formatPercent(units * 100n));

/** `1.25M`. Takes `{ decimals, signed, trimmed }`; `trimmed` writes `900K` for `900.00K`. */
export const formatCompact = formatter(
  (units, { decimals = 2, signed, trimmed } = {}) => {
    const fits = ({ size }) =>
      abs(roundToDecimals(units / size, decimals)) < 1000n * ONE;
    const { size, unit } = COMPACT_STEPS.find(fits) ?? COMPACT_STEPS.at(-1);
    const rounded = roundToDecimals(units / size, decimals);

    return writeNumber(rounded, {
      unit,
      signed,
      ...(!trimmed && { decimals }),
    });
  },
);

/** The theme's text colour for a gain, a loss or neither. */
export function directionColor(value) {
  const units = toUnits(value ?? 0n);

  if (units === 0n) return "muted";
  return units > 0n ? "upText" : "downText";
}
