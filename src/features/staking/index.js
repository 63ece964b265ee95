import { ROUTES } from "../../routes";
import StakingScreen from "./screens/StakingScreen";

export { RewardRow } from "./components/RewardRow";
export { useRewards } from "./queries";

export const screens = [
  { name: ROUTES.STAKING, component: StakingScreen, hidesTabBar: true },
];
