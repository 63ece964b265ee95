export * from "./account/index.js";
export * from "./addresses/index.js";
export * from "./decimal.js";
export * from "./input/amount.js";
export * from "./refusal.js";
export * from "./tiers.js";
export * from "./time.js";
export * from "./trading/index.js";
