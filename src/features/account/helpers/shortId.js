/** Enough of a UUID to tell it from others. */
export const shortId = (id) => `${id.slice(0, 8)}…${id.slice(-4)}`;
