export { resealingJob } from "./resealing.js";
export { createVault } from "./vault.js";
