// What the server's answers must look like before they are checked or shown.

import { isDecimal } from "../decimal.js";

const MAX_ASSETS = 1000;
const MAX_LEAVES = 16;
const MAX_STEPS = 64;

const isHex = (text, length) =>
  typeof text === "string" && text.length === length && !/[^0-9a-f]/.test(text);

const isUnsigned = (text) => isDecimal(text) && !text.startsWith("-");

/** A time is hashed as it is spelt, so it may have only one spelling. */
const isTime = (text) =>
  typeof text === "string" && new Date(text).toJSON() === text;

const isListOf = (isItem, list, most) =>
  Array.isArray(list) &&
  list.length <= most &&
  list.every((item) => item && isItem(item));

/** With two trees of one asset, the same coins could cover each half of its holders. */
const isOnePerAsset = (isItem, list) =>
  isListOf(isItem, list, MAX_ASSETS) &&
  list.every(({ asset }) => typeof asset === "string") &&
  new Set(list.map(({ asset }) => asset)).size === list.length;

const isStep = ({ side, hash, sum }) =>
  ["left", "right"].includes(side) && isHex(hash, 64) && isDecimal(sum);

const isLeaf = ({ salt, amount, path }) =>
  isHex(salt, 48) && isDecimal(amount) && isListOf(isStep, path, MAX_STEPS);

const isHolding = ({ amount, inPositions, leaves }) =>
  [amount, inPositions].every(isDecimal) &&
  isListOf(isLeaf, leaves, MAX_LEAVES);

export const isProof = (proof) => isOnePerAsset(isHolding, proof?.items);

export const isSolvencyTotal = (total) =>
  [total.liabilities, total.inFlight].every(isUnsigned) &&
  isDecimal(total.reserves) &&
  isHex(total.root, 64) &&
  isTime(total.takenAt);

export const isSolvencySnapshot = ({ takenAt, items, marks, insurance }) =>
  isTime(takenAt) &&
  isOnePerAsset(isSolvencyTotal, items) &&
  Boolean(marks && insurance) &&
  [insurance.balance, insurance.paid, insurance.paid30Days].every(isDecimal);
