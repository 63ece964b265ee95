import { ROUTES } from "../../routes";
import MarketDetailScreen from "./screens/MarketDetailScreen";
import MarketsScreen from "./screens/MarketsScreen";

export { NarrowBook } from "./components/book/NarrowBook";
export { LiveChange } from "./components/ticker/LiveChange";
export { MarketPicker } from "./components/MarketPicker";
export { PerpStats } from "./components/ticker/PerpStats";
export { describeStatus, isAfterEnd, isOnOffer } from "./helpers/marketStatus";
export { SIDE_COLORS } from "./helpers/sideColors";

export const screens = [
  { name: ROUTES.MARKETS, component: MarketsScreen },
  {
    name: ROUTES.MARKET_DETAIL,
    component: MarketDetailScreen,
    hidesTabBar: true,
  },
];
