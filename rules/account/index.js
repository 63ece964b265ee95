// Each `…Problem` function takes normalised input and gives null or a refusal.

export * from "./closing.js";
export * from "./credentials.js";
export * from "./identity.js";
export * from "./key-addresses.js";
export * from "./names.js";
