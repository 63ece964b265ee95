import { openScreen, ROUTES } from "../../../routes";

export const openOrder = (orderId) =>
  openScreen(ROUTES.ORDER_DETAIL, { orderId });

export const openReceipt = (positionId) =>
  openScreen(ROUTES.LIQUIDATION_RECEIPT, { positionId });
