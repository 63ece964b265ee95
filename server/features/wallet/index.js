import { withOperatorViews } from "../../users/index.js";
import { addressBookRoutes } from "./address-book/addresses.js";
import { allowlistRoutes } from "./address-book/allowlist.js";
import { assetAdminRoutes } from "./admin/assets.js";
import { custodyAdminRoutes } from "./admin/custody.js";
import { houseRoutes } from "./admin/house.js";
import { suspenseRoutes } from "./admin/suspense.js";
import { withdrawalAdminRoutes } from "./admin/withdrawals.js";
import { assetRoutes } from "./assets.js";
import { balanceRoutes } from "./balances.js";
import { ACCOUNT_PARTS } from "./channel.js";
import { custodyJobs } from "./custody/jobs.js";
import { webhookRoutes } from "./custody/webhook.js";
import { depositRoutes } from "./deposits.js";
import { portfolioRoutes } from "./portfolio.js";
import { subaccountRoutes } from "./subaccounts.js";
import { transferRoutes } from "./transfers.js";
import { withdrawalRoutes } from "./withdrawals.js";

const ROUTES = [
  balanceRoutes,
  portfolioRoutes,
  assetRoutes,
  subaccountRoutes,
  transferRoutes,
  depositRoutes,
  withdrawalRoutes,
  addressBookRoutes,
  allowlistRoutes,
  webhookRoutes,
  assetAdminRoutes,
  houseRoutes,
  suspenseRoutes,
  withdrawalAdminRoutes,
  custodyAdminRoutes,
];

export const walletFeature = (context) => ({
  routes: withOperatorViews(
    context,
    ROUTES.flatMap((createRoutes) => createRoutes(context)),
  ),
  jobs: custodyJobs(context),
  channels: { account: ACCOUNT_PARTS },
});
