import { multiplyDown, parseUnits } from "@tare/rules";

/** Chance is drawn in floats. These two are where it becomes money. */
export const toUnits = (number) => parseUnits(number.toFixed(8));
export const scale = (units, factor) => multiplyDown(units, toUnits(factor));

/** Normally distributed, with mean 0 and deviation 1 (Box-Muller). */
export const bellCurve = () =>
  Math.sqrt(-2 * Math.log(1 - Math.random())) *
  Math.cos(2 * Math.PI * Math.random());

export const pick = (items) => items[Math.floor(Math.random() * items.length)];

/** A number from 0 to 1 that looks random but is always the same for one seed. */
export function noise(seed) {
  const wave = Math.sin(seed * 12.9898) * 43_758.5453;
  return wave - Math.floor(wave);
}
