import { favouriteRoutes } from "./favourites.js";
import { historyRoutes } from "./history.js";
import { instrumentRoutes } from "./instruments.js";
import { liveRoutes } from "./live.js";
import { ruleSettingRoutes } from "./rule-settings.js";

export {
  allTickers,
  marketName,
  presentBook,
  presentFigures,
  presentTrade,
  stampTickers,
} from "./present.js";
export { Side, symbolInput } from "./schemas.js";

export const marketsFeature = (context) => ({
  routes: [
    ...liveRoutes(context),
    ...historyRoutes(context),
    ...favouriteRoutes(context),
    ...instrumentRoutes(context),
    ...ruleSettingRoutes(context),
  ],
});
