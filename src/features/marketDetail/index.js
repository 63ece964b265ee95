import { ROUTES } from "../../routes";
import FullChartScreen from "./screens/FullChartScreen";
import MarketDetailScreen from "./screens/MarketDetailScreen";

export const screens = [
  {
    name: ROUTES.MARKET_DETAIL,
    component: MarketDetailScreen,
    hidesTabBar: true,
  },
  { name: ROUTES.FULL_CHART, component: FullChartScreen, hidesTabBar: true },
];
