export { abandonLostKey } from "./keyring.js";
export { resealingJob } from "./resealing.js";
export { createVault } from "./vault.js";
