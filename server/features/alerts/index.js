import { alertRoutes } from "./routes.js";
import { watchingJob } from "./watching.js";

export const alertsFeature = (context) => ({
  routes: alertRoutes(context),
  jobs: [watchingJob(context)],
});
