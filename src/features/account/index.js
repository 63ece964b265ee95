import { ROUTES } from "../../routes";
import AccountScreen from "./screens/AccountScreen";
import ApiKeysScreen from "./screens/ApiKeysScreen";
import ChangeEmailScreen from "./screens/ChangeEmailScreen";
import ChangePasswordScreen from "./screens/ChangePasswordScreen";
import CloseAccountScreen from "./screens/CloseAccountScreen";
import DevicesScreen from "./screens/DevicesScreen";
import IdentityFormScreen from "./screens/IdentityFormScreen";
import IdentityScreen from "./screens/IdentityScreen";
import LockAccountScreen from "./screens/LockAccountScreen";
import NewApiKeyScreen from "./screens/NewApiKeyScreen";
import NotificationsScreen from "./screens/NotificationsScreen";
import PhraseScreen from "./screens/PhraseScreen";
import ReferralScreen from "./screens/ReferralScreen";
import SecurityLogScreen from "./screens/SecurityLogScreen";
import SubaccountsScreen from "./screens/SubaccountsScreen";
import TwoFactorScreen from "./screens/TwoFactorScreen";

const inner = (name, component) => ({ name, component, hidesTabBar: true });

export const screens = [
  { name: ROUTES.ACCOUNT, component: AccountScreen },
  inner(ROUTES.IDENTITY, IdentityScreen),
  inner(ROUTES.IDENTITY_FORM, IdentityFormScreen),
  inner(ROUTES.TWO_FACTOR, TwoFactorScreen),
  inner(ROUTES.CHANGE_PASSWORD, ChangePasswordScreen),
  inner(ROUTES.CHANGE_EMAIL, ChangeEmailScreen),
  inner(ROUTES.PHRASE, PhraseScreen),
  inner(ROUTES.SECURITY_LOG, SecurityLogScreen),
  inner(ROUTES.LOCK_ACCOUNT, LockAccountScreen),
  inner(ROUTES.DEVICES, DevicesScreen),
  inner(ROUTES.API_KEYS, ApiKeysScreen),
  inner(ROUTES.NEW_API_KEY, NewApiKeyScreen),
  inner(ROUTES.NOTIFICATIONS, NotificationsScreen),
  inner(ROUTES.SUBACCOUNTS, SubaccountsScreen),
  inner(ROUTES.REFERRAL, ReferralScreen),
  inner(ROUTES.CLOSE_ACCOUNT, CloseAccountScreen),
];
