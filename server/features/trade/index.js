import { withOperatorViews } from "../../users/index.js";
import { batchRoute } from "./batches.js";
import { cancelRoutes } from "./cancelling.js";
import { historyRoutes } from "./history.js";
import { limitRoutes } from "./limits.js";
import { placeRoutes } from "./placing.js";

const subaccountOf = (record) => record.subaccountId;

export const tradeFeature = (context) => ({
  routes: withOperatorViews(context, [
    ...placeRoutes(context),
    ...cancelRoutes(context),
    batchRoute(context),
    ...historyRoutes(context),
    ...limitRoutes(context),
  ]),
  channels: {
    orders: {
      orders: { table: "orders", subaccountOf },
      fills: { table: "fills", subaccountOf, always: true },
    },
  },
});
