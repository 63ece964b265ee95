// Users and their credentials, as features other than sign-in need them.

export { createAccessTokens, requireListedAddress } from "./access-tokens.js";
export {
  ApiKey,
  deleteApiKey,
  KEY_COLUMNS,
  listApiKeys,
  OWNER_SCOPES,
  PROVIDER_SCOPES,
} from "./api-keys.js";
export { changeAccount } from "./changes.js";
export { endApiKeys, endSessions, endSubaccountKeys } from "./ending.js";

export { SEE_CUSTOMERS, withOperatorViews } from "./operator-views.js";
export { confirmOwner, confirmPassword } from "./passwords.js";
export {
  accountLocked,
  lockAccount,
  replaceEmail,
  requireDepositsAllowed,
  requireWithdrawalsAllowed,
  turnOffTwoFactor,
  unlockAccount,
} from "./safeguards.js";
export {
  fields,
  NotificationChannels,
  NotificationTopic,
  User,
  UserPath,
} from "./schemas.js";
export { IndexSource, nameSources, saveProvider } from "./providers.js";
export { reportSecurityEvent } from "./security-log.js";
export {
  confirmRootedTrade,
  spendTwoFactorCode,
  spendTwoFactorCodeIfOn,
} from "./two-factor-codes.js";
export { findUserId, loadUser } from "./users.js";
export { findLiveSubaccounts, findSubaccounts } from "./subaccounts.js";
