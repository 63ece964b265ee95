import { actionLogRoutes } from "./action-log.js";
import { approvalRoutes } from "./approvals.js";
import { signInRoutes } from "./sign-in.js";
import { teamRoutes } from "./team.js";

export const operatorRoutes = (context) => [
  ...signInRoutes(context),
  ...teamRoutes(context),
  ...approvalRoutes(context),
  ...actionLogRoutes(context),
];
