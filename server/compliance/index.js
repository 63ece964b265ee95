// Whom the exchange may serve, and where it may send coins. The engine enforces the rules on countries and identity.

export { isBlockedAddress, refuseBlockedAddress } from "./addresses.js";
export { isBlockedCountry, requireServedCountry } from "./countries.js";
export { reviewStanding, STANDINGS_JOB, standingsJob } from "./standings.js";
