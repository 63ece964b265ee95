import { ROUTES } from "../../routes";
import AccountScreen from "./screens/AccountScreen";
import ApiKeysScreen from "./screens/ApiKeysScreen";
import ChangePasswordScreen from "./screens/ChangePasswordScreen";
import CloseAccountScreen from "./screens/CloseAccountScreen";
import DevicesScreen from "./screens/DevicesScreen";
import IdentityFormScreen from "./screens/IdentityFormScreen";
import IdentityScreen from "./screens/IdentityScreen";
import NewApiKeyScreen from "./screens/NewApiKeyScreen";
import NotificationsScreen from "./screens/NotificationsScreen";
import ReferralScreen from "./screens/ReferralScreen";
import SubaccountsScreen from "./screens/SubaccountsScreen";
import TwoFactorScreen from "./screens/TwoFactorScreen";

const inner = (name, component) => ({ name, component, hidesTabBar: true });

export const screens = [
  { name: ROUTES.ACCOUNT, component: AccountScreen },
  inner(ROUTES.IDENTITY, IdentityScreen),
  inner(ROUTES.IDENTITY_FORM, IdentityFormScreen),
  inner(ROUTES.TWO_FACTOR, TwoFactorScreen),
  inner(ROUTES.CHANGE_PASSWORD, ChangePasswordScreen),
  inner(ROUTES.DEVICES, DevicesScreen),
  inner(ROUTES.API_KEYS, ApiKeysScreen),
  inner(ROUTES.NEW_API_KEY, NewApiKeyScreen),
  inner(ROUTES.NOTIFICATIONS, NotificationsScreen),
  inner(ROUTES.SUBACCOUNTS, SubaccountsScreen),
  inner(ROUTES.REFERRAL, ReferralScreen),
  inner(ROUTES.CLOSE_ACCOUNT, CloseAccountScreen),
];
