import { withOperatorViews } from "../../users/index.js";
import { apiKeyRoutes } from "./api-keys.js";
import { closingRoutes } from "./closing.js";
import { kycRoutes } from "./kyc.js";
import { meRoutes } from "./me.js";
import { protectionRoutes } from "./protection.js";

export const accountFeature = (context) => ({
  routes: withOperatorViews(context, [
    ...meRoutes(context),
    ...protectionRoutes(context),
    ...closingRoutes(context),
    ...apiKeyRoutes(context),
    ...kycRoutes(context),
  ]),
});
