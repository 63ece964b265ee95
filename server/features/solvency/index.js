import { publishingJob } from "./publishing.js";
import { solvencyRoutes } from "./routes.js";

export const solvencyFeature = (context) => ({
  routes: solvencyRoutes(context),
  jobs: [publishingJob(context)],
});
