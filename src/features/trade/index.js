import { ROUTES } from "../../routes";
import OpenOrdersScreen from "./screens/OpenOrdersScreen";
import TradeScreen from "./screens/TradeScreen";

export { cancelOrder, editStop } from "./api";
export { SubaccountPicker } from "./components/SubaccountPicker";
export { TradeCodeStep } from "./components/TradeCodeStep";
export { useMarkPrice } from "./hooks/useMarkPrice";
export { useLiveMarket } from "./hooks/useRulesMarket";
export { useSpotMarket } from "./hooks/useSpotMarket";
export { useTradeCode } from "./hooks/useTradeCode";
export { CancelOrderButton } from "./components/orders/CancelButtons";
export { OrderTags } from "./components/orders/OrderTags";
export { SideTag } from "./components/orders/SideTag";
export {
  describeStopChange,
  modeName,
  priceTerms,
  withPriceLimit,
} from "./helpers/orderWords";
export { pnlAt, toRulesPosition } from "./helpers/rulesInput";
export { orderNotes } from "./helpers/orderNotes";

export const screens = [
  { name: ROUTES.TRADE, component: TradeScreen },
  { name: ROUTES.OPEN_ORDERS, component: OpenOrdersScreen },
];
