import { standingsJob } from "../../compliance/index.js";
import { markingJob } from "../../identity/index.js";
import { operatorRoutes } from "../../operators/routes/index.js";
import { apiKeyRoutes } from "./api-keys.js";
import { cancelRoute } from "./cancelling.js";
import { blockedAddressRoutes } from "./compliance/blocked-addresses.js";
import { policyRoutes } from "./compliance/policy.js";
import { kycRoutes } from "./kyc.js";
import { noteRoutes } from "./notes.js";
import { addingUpJob } from "./overview/adding-up.js";
import { alertRoutes } from "./overview/alerts.js";
import { figureRoutes } from "./overview/figures.js";
import { summaryRoute } from "./overview/summary.js";
import { positionCapRoutes } from "./position-caps.js";
import { providerRoutes } from "./providers.js";
import { searchRoute } from "./search.js";
import { userRoutes } from "./users.js";

export const adminFeature = (context) => ({
  routes: [
    summaryRoute(context),
    ...alertRoutes(context),
    ...figureRoutes(context),
    searchRoute(context),
    ...userRoutes(context),
    ...noteRoutes(context),
    cancelRoute(context),
    ...policyRoutes(context),
    ...blockedAddressRoutes(context),
    ...providerRoutes(context),
    ...kycRoutes(context),
    ...apiKeyRoutes(context),
    ...positionCapRoutes(context),
    ...operatorRoutes(context),
  ],
  jobs: [standingsJob(context), markingJob(context), addingUpJob(context)],
});
