import { exchangeRoute } from "./exchange.js";
import { outcomeRoutes } from "./outcomes.js";

export const serviceFeature = (context) => ({
  routes: [exchangeRoute(context), ...outcomeRoutes(context)],
});
