import { actionLogRoutes } from "./action-log.js";
import { apiKeyRoutes } from "./api-keys.js";
import { kycRoutes } from "./kyc.js";
import { positionCapRoutes } from "./position-caps.js";
import { userRoutes } from "./users.js";

export { createOperators } from "./operators.js";

export const adminFeature = (context) => ({
  routes: [
    ...userRoutes(context),
    ...kycRoutes(context),
    ...apiKeyRoutes(context),
    ...positionCapRoutes(context),
    ...actionLogRoutes(context),
  ],
});
