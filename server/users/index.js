// Users and their credentials, as features other than sign-in need them.

export { createAccessTokens } from "./access-tokens.js";
export { endApiKeys, endSessions, endSubaccountKeys } from "./ending.js";
export { sendSecurityMail } from "./mails.js";
export { confirmOwner, confirmPassword } from "./passwords.js";
export { requireWithdrawalsAllowed, turnOffTwoFactor } from "./safeguards.js";
export {
  fields,
  NotificationChannels,
  NotificationTopic,
  User,
} from "./schemas.js";
export { logSecurityEvent } from "./security-log.js";
export { findLiveSubaccounts, findSubaccounts } from "./subaccounts.js";
export {
  confirmRootedTrade,
  spendTwoFactorCode,
  spendTwoFactorCodeIfOn,
} from "./two-factor-codes.js";
export { loadUser } from "./users.js";
