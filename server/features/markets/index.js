import { candleRoutes } from "./candles.js";
import { favouriteRoutes } from "./favourites.js";
import { historyRoutes } from "./history.js";
import { instrumentRoutes } from "./instruments.js";
import { insuranceRoutes } from "./insurance.js";
import { liveRoutes } from "./live.js";
import { ruleSettingRoutes } from "./rule-settings.js";

export { readLatestCandles } from "./candles.js";
export { Book, Candle, Instrument, PriceTick, Trade } from "./schemas.js";

export const marketsFeature = (context) => ({
  routes: [
    ...liveRoutes(context),
    ...historyRoutes(context),
    ...candleRoutes(context),
    ...favouriteRoutes(context),
    ...instrumentRoutes(context),
    ...insuranceRoutes(context),
    ...ruleSettingRoutes(context),
  ],
});
