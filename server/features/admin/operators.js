export { createOperators } from "../../operators/index.js";
