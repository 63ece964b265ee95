import { batchRoute } from "./batches.js";
import { cancelRoutes } from "./cancelling.js";
import { fillDigestJob } from "./fill-digests.js";
import { historyRoutes } from "./history.js";
import { placeRoutes } from "./placing.js";

export { ifNotLive, submitTrade, submitAsCaller } from "./commands.js";
export { loadOwn, requireOwnSubaccount } from "./ownership.js";
export {
  Order,
  TriggerDirection,
  rootedFields,
  stateQuery,
  triggerFields,
} from "./schemas.js";

const subaccountOf = (record) => record.subaccountId;

export const tradeFeature = (context) => ({
  routes: [
    ...placeRoutes(context),
    ...cancelRoutes(context),
    batchRoute(context),
    ...historyRoutes(context),
  ],
  jobs: [fillDigestJob(context)],
  channels: {
    orders: {
      orders: { table: "orders", subaccountOf },
      fills: { table: "fills", subaccountOf, always: true },
    },
  },
});
