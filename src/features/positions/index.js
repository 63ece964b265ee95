import { ROUTES } from "../../routes";
import DeletedSubaccountsScreen from "./screens/DeletedSubaccountsScreen";
import LiquidationReceiptScreen from "./screens/LiquidationReceiptScreen";
import OrderDetailScreen from "./screens/OrderDetailScreen";
import PositionsScreen from "./screens/PositionsScreen";

export const screens = [
  { name: ROUTES.POSITIONS, component: PositionsScreen },
  { name: ROUTES.ORDER_DETAIL, component: OrderDetailScreen },
  { name: ROUTES.LIQUIDATION_RECEIPT, component: LiquidationReceiptScreen },
  { name: ROUTES.DELETED_SUBACCOUNTS, component: DeletedSubaccountsScreen },
];
