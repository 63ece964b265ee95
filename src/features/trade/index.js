import { ROUTES } from "../../navigation";
import OpenOrdersScreen from "./screens/OpenOrdersScreen";
import TradeScreen from "./screens/TradeScreen";

export { SubaccountPicker } from "./components/SubaccountPicker";
export { TradeCodeStep } from "./components/TradeCodeStep";
export { useLiveMarket } from "./hooks/useRulesMarket";
export { CODE_FIELD, useTradeCode } from "./hooks/useTradeCode";
export { CancelAllButton } from "./orders/CancelButtons";
export { NoOpenOrders } from "./orders/NoOpenOrders";
export { OpenOrderRow } from "./orders/OpenOrderRow";
export { OrderTags } from "./orders/OrderTags";
export { modeName, orderTypeName, priceTerms, sideName } from "./orderWords";
export { toRulesPosition } from "./rulesInput";

export const screens = [
  { name: ROUTES.TRADE, component: TradeScreen },
  { name: ROUTES.OPEN_ORDERS, component: OpenOrdersScreen },
];
