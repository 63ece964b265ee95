export * from "./price-alerts.js";
export * from "./rendering.js";
export * from "./topics.js";

/** Counting stops here, and the bell says "99+". */
export const MAX_UNREAD_COUNT = 100;
