import { SECOND_MS } from "@tare/rules";
import { COINS } from "../listings.js";

/** The simulated market moves in beats: on each, some prices change, quotes follow and traders trade. */
export const BEAT_MS = 0.8 * SECOND_MS;

// One coin of each group moves on each beat, so the three largest move most often.
const GROUPS = [COINS.slice(0, 3), COINS.slice(3)];

export const coinsOnBeat = (beat) =>
  GROUPS.map((group) => group[beat % group.length]);

export const msBetweenTrades = (coin) =>
  BEAT_MS * GROUPS.find((group) => group.includes(coin)).length;
