import { manageRoutes } from "./managing.js";
import { noticeJob } from "./notice-outbox.js";
import { presentNotice } from "./present.js";
import { readRoutes } from "./reading.js";

export const positionsFeature = (context) => ({
  routes: [...readRoutes(context), ...manageRoutes(context)],
  jobs: [noticeJob(context)],
  channels: {
    account: {
      positions: {
        table: "positions",
        subaccountOf: (position) => position.subaccountId,
      },
      notices: {
        table: "notices",
        present: presentNotice,
        subaccountOf: (notice) => notice.details.subaccountId,
      },
    },
  },
});
