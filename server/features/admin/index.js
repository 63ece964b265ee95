export { createOperators } from "./operators.js";

export const adminFeature = () => ({ routes: [] });
