import { ROUTES } from "../../routes";
import PerformanceScreen from "./screens/PerformanceScreen";

export { CostOfAsset } from "./components/Costs";
export { TodayChange } from "./components/TodayChange";
export { useGain } from "./hooks/useGain";

export const screens = [
  { name: ROUTES.PERFORMANCE, component: PerformanceScreen },
];
