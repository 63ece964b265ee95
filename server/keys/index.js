export { abandonLostKey } from "./keyring.js";
export { resealingJob } from "./resealing.js";
export { createVault, UnreadableValue } from "./vault.js";
