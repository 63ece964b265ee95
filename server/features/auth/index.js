import { HOUR_MS, SECOND_MS } from "@tare/rules";
import { deleteExpired } from "./clean-up.js";
import { passwordRoutes } from "./password-changes.js";
import { signInRoutes } from "./sign-in.js";
import { signUpRoutes } from "./sign-up.js";
import { twoFactorRoutes } from "./two-factor.js";

export { createAccessTokens } from "./access-tokens.js";
export { endApiKeys, endSessions, endSubaccountKeys } from "./ending.js";
export { sendSecurityMail } from "./mails.js";
export { confirmPassword } from "./passwords.js";
export { requireWithdrawalsAllowed } from "./safeguards.js";
export {
  fields,
  NotificationChannels,
  NotificationTopic,
  User,
} from "./schemas.js";
export {
  confirmRootedTrade,
  spendTwoFactorCode,
  spendTwoFactorCodeIfOn,
} from "./two-factor-codes.js";
export { turnOffTwoFactor } from "./two-factor.js";
export { loadUser } from "./users.js";

export const authFeature = (context) => ({
  routes: [
    ...signUpRoutes(context),
    ...signInRoutes(context),
    ...passwordRoutes(context),
    ...twoFactorRoutes(context),
  ],
  jobs: [
    {
      name: "load-ended-credentials",
      everyMs: SECOND_MS,
      run: context.tokens.loadEnded,
    },
    {
      name: "delete-expired-credentials",
      everyMs: HOUR_MS,
      run: () => deleteExpired(context),
    },
  ],
});
