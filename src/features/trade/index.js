import { ROUTES } from "../../navigation";
import OpenOrdersScreen from "./screens/OpenOrdersScreen";
import TradeScreen from "./screens/TradeScreen";

export { cancelOrder, editStop } from "./api";
export { SubaccountPicker } from "./components/SubaccountPicker";
export { TradeCodeStep } from "./components/TradeCodeStep";
export { useMarkPrice } from "./hooks/useMarkPrice";
export { useLiveMarket } from "./hooks/useRulesMarket";
export { useTradeCode } from "./hooks/useTradeCode";
export { CancelOrderButton } from "./orders/CancelButtons";
export { OrderTags } from "./orders/OrderTags";
export { SideTag } from "./orders/SideTag";
export { describeStopChange, modeName, priceTerms } from "./orderWords";
export { pnlAt, toRulesPosition } from "./rulesInput";
export { orderNotes } from "./sheets/orderNotes";

export const screens = [
  { name: ROUTES.TRADE, component: TradeScreen },
  { name: ROUTES.OPEN_ORDERS, component: OpenOrdersScreen },
];
