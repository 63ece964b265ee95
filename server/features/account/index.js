import { apiKeyRoutes } from "./api-keys.js";
import { closingRoute } from "./closing.js";
import { kycRoutes } from "./kyc.js";
import { meRoutes } from "./me.js";
import { statusRoutes } from "./status.js";

export {
  ApiKey,
  deleteApiKey,
  grantScopes,
  listApiKeys,
  PROVIDER_SCOPES,
} from "./api-keys.js";
export { openSubmission } from "./kyc.js";

export const accountFeature = (context) => ({
  routes: [
    ...statusRoutes(context),
    ...meRoutes(context),
    closingRoute(context),
    ...apiKeyRoutes(context),
    ...kycRoutes(context),
  ],
});
