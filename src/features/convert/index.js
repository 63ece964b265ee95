import { ROUTES } from "../../routes";
import ConversionsScreen from "./screens/ConversionsScreen";
import ConvertScreen from "./screens/ConvertScreen";
import RecurringBuysScreen from "./screens/RecurringBuysScreen";

export const screens = [
  { name: ROUTES.CONVERT, component: ConvertScreen, hidesTabBar: true },
  { name: ROUTES.CONVERSIONS, component: ConversionsScreen, hidesTabBar: true },
  {
    name: ROUTES.RECURRING_BUYS,
    component: RecurringBuysScreen,
    hidesTabBar: true,
  },
];
