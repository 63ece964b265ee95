import { ROUTES } from "../../routes";
import LimitsScreen from "./screens/LimitsScreen";
import OpenOrdersScreen from "./screens/OpenOrdersScreen";
import TradeScreen from "./screens/TradeScreen";

export { SubaccountPicker } from "./components/SubaccountPicker";
export { TradeCodeStep } from "./components/TradeCodeStep";
export { isEditable, useOrderEditor } from "./hooks/useOrderEdit";
export { usePnl } from "./hooks/usePnl";
export { useLiveMarket, useMarkPrice } from "./hooks/useRulesMarket";
export { useSpotMarket } from "./hooks/useSpotMarket";
export { useTradeCode } from "./hooks/useTradeCode";
export { useOwnOrders } from "./hooks/useTradingAccount";
export { CancelOrderButton } from "./components/orders/CancelButtons";
export { OrderTags, SideTag } from "./components/orders/OrderTags";
export {
  endReason,
  modeName,
  priceTerms,
  withPriceLimit,
  wordRefusal,
} from "./helpers/orderWords";
export {
  toRulesLimits,
  toRulesMarket,
  toRulesOrder,
  toRulesPosition,
} from "./helpers/rulesInput";
export { orderNotes, triggerNote } from "./helpers/orderNotes";
export {
  lateStopWarning,
  restingOrderWarnings,
  waitingStops,
} from "./helpers/warnings";
export { useLimits } from "./queries";
export { EditOrderSheet } from "./sheets/EditOrderSheet";

export const screens = [
  { name: ROUTES.TRADE, component: TradeScreen },
  { name: ROUTES.OPEN_ORDERS, component: OpenOrdersScreen },
  { name: ROUTES.LIMITS, component: LimitsScreen, hidesTabBar: true },
];
