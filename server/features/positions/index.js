import { withOperatorViews } from "../../users/index.js";
import { deleveragingRoute } from "./deleveraging-queue.js";
import { fundingRoutes } from "./funding.js";
import { manageRoutes } from "./managing.js";
import { readRoutes } from "./reading.js";

export const positionsFeature = (context) => ({
  routes: withOperatorViews(context, [
    ...readRoutes(context),
    ...fundingRoutes(context),
    deleveragingRoute(context),
    ...manageRoutes(context),
  ]),
  channels: {
    account: {
      positions: {
        table: "positions",
        subaccountOf: (position) => position.subaccountId,
      },
    },
  },
});
