import { SECOND_MS } from "@tare/rules";
import { CREDITS_JOB, runDailyCredits } from "./daily-credits.js";
import { addNewFills } from "./fill-totals.js";
import { rebateReviewRoutes } from "./rebate-review.js";
import { rewardRoutes } from "./rewards.js";
import { savingsRoutes } from "./savings.js";
import { stakeRoutes } from "./stake.js";

export const stakingFeature = (context) => ({
  routes: [
    ...stakeRoutes(context),
    ...savingsRoutes(context),
    ...rewardRoutes(context),
    ...rebateReviewRoutes(context),
  ],
  jobs: [
    {
      name: "fill-totals",
      everyMs: 15 * SECOND_MS,
      besideEngine: true,
      run: () => addNewFills(context.db),
    },
    {
      name: CREDITS_JOB,
      everyMs: 5 * SECOND_MS,
      besideEngine: true,
      run: () => runDailyCredits(context),
    },
  ],
  channels: {
    account: {
      stake: { table: "traders", single: true },
      rewards: { table: "rewards" },
    },
  },
});
