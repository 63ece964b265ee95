import { ROUTES } from "../../navigation";
import { Page } from "../../shared/components";

export const screens = [{ name: ROUTES.POSITIONS, component: Page }];
