export { createAccessTokens } from "./access-tokens.js";

export const authFeature = () => ({ routes: [] });
