import { HOUR_MS, SECOND_MS } from "@tare/rules";
import { withOperatorViews } from "../../users/index.js";
import { deleteExpired } from "./clean-up.js";
import { emailRoutes } from "./email-change.js";
import { passwordRoutes } from "./password-changes.js";
import { signInRoutes } from "./sign-in.js";
import { signUpRoutes } from "./sign-up.js";
import { twoFactorRoutes } from "./two-factor.js";

export const authFeature = (context) => ({
  routes: withOperatorViews(context, [
    ...signUpRoutes(context),
    ...signInRoutes(context),
    ...passwordRoutes(context),
    ...emailRoutes(context),
    ...twoFactorRoutes(context),
  ]),
  jobs: [
    {
      name: "load-ended-credentials",
      everyMs: SECOND_MS,
      inEachProcess: true,
      run: context.tokens.loadEnded,
    },
    {
      name: "delete-expired-credentials",
      everyMs: HOUR_MS,
      run: (signal) => deleteExpired(context, signal),
    },
  ],
});
