import { buyingJob } from "./buying.js";
import { conversionRoutes } from "./converting.js";
import { recurringBuyRoutes } from "./recurring-buys.js";

export const conversionsFeature = (context) => ({
  routes: [...conversionRoutes(context), ...recurringBuyRoutes(context)],
  jobs: [buyingJob(context)],
});
