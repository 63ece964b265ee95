export * from "./decimal.js";
export * from "./refusal.js";
export * from "./tiers.js";
export * from "./time.js";
