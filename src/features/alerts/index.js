import { ROUTES } from "../../routes";
import AlertsScreen from "./screens/AlertsScreen";

export { AlertButton } from "./components/AlertButton";
export { AlertsMenuRow } from "./components/AlertsMenuRow";
export { useAlertOpener } from "./hooks/useAlertForm";
export { useAlerts } from "./queries";
export { AlertSheet } from "./sheets/AlertSheet";

export const screens = [
  { name: ROUTES.PRICE_ALERTS, component: AlertsScreen, hidesTabBar: true },
];
