export { operatorRoutes as actionLogRoutes } from "../../operators/routes/index.js";
