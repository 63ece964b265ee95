import { exchangeRoute } from "./exchange.js";
import { outcomeRoutes } from "./outcomes.js";
import { timeRoutes } from "./time.js";

export const serviceFeature = (context) => ({
  routes: [
    exchangeRoute(context),
    ...timeRoutes(context),
    ...outcomeRoutes(context),
  ],
});
