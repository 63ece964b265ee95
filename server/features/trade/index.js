export { requireOwnSubaccount } from "./ownership.js";
