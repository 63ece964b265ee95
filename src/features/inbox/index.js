import { ROUTES } from "../../routes";
import InboxScreen from "./screens/InboxScreen";

export { Bell } from "./components/Bell";
export { LiquidationBanners } from "./components/LiquidationBanners";
export { useMarkLiquidationRead } from "./queries";

export const screens = [{ name: ROUTES.INBOX, component: InboxScreen }];
