export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The start of the UTC minute, hour, day or other period that holds `timeMs`. */
export const periodStart = (timeMs, periodMs) => timeMs - (timeMs % periodMs);

/** `YYYY-MM-DD` in UTC. */
export const utcDay = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);
