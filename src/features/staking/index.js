import { ROUTES } from "../../navigation";
import { StakingScreen } from "./screens/StakingScreen";

export { useRewards } from "./api";
export { RewardRow } from "./components/RewardRow";

export const screens = [
  { name: ROUTES.STAKING, component: StakingScreen, hidesTabBar: true },
];
