import { ROUTES } from "../../routes";
import SolvencyScreen from "./screens/SolvencyScreen";

export { SolvencyLine } from "./components/SolvencyLine";

export const screens = [{ name: ROUTES.SOLVENCY, component: SolvencyScreen }];
