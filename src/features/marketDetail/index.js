import { ROUTES } from "../../routes";
import MarketDetailScreen from "./screens/MarketDetailScreen";

export const screens = [
  {
    name: ROUTES.MARKET_DETAIL,
    component: MarketDetailScreen,
    hidesTabBar: true,
  },
];
