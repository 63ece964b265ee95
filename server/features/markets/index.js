import { favouriteRoutes } from "./favourites.js";
import { historyRoutes } from "./history.js";
import { instrumentRoutes } from "./instruments.js";
import { liveRoutes } from "./live.js";
import { ruleSettingRoutes } from "./rule-settings.js";

export { Book, PriceTick, symbolInput, Trade } from "./schemas.js";
export { allTickers, figuresOf, stampTickers } from "./tickers.js";

export const marketsFeature = (context) => ({
  routes: [
    ...liveRoutes(context),
    ...historyRoutes(context),
    ...favouriteRoutes(context),
    ...instrumentRoutes(context),
    ...ruleSettingRoutes(context),
  ],
});
