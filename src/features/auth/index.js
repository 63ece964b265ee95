import { ROUTES } from "../../routes";
import EmailCodeScreen from "./screens/EmailCodeScreen";
import ForgotPasswordScreen from "./screens/ForgotPasswordScreen";
import HelpScreen from "./screens/HelpScreen";
import OnboardingScreen from "./screens/OnboardingScreen";
import ResetPasswordScreen from "./screens/ResetPasswordScreen";
import SignInCodeScreen from "./screens/SignInCodeScreen";
import SignInScreen from "./screens/SignInScreen";
import SignUpScreen from "./screens/SignUpScreen";
import WelcomeScreen from "./screens/WelcomeScreen";

export { AppLock } from "./components/AppLock";
export { AppLockRow } from "./components/AppLockRow";
export { EmailField } from "./components/EmailField";
export { MailedCodeField } from "./components/MailedCodeField";
export { NewPasswordField, PasswordField } from "./components/PasswordField";
export { SavedPasswordRow } from "./components/SavedPasswordRow";
export { SubmitButton } from "./components/SubmitButton";
export { TwoFactorField } from "./components/TwoFactorField";
export {
  EMAIL,
  MAILED_CODE,
  PASSWORD,
  TWO_FACTOR_CODE,
} from "./helpers/fields";
export { useAuthForm } from "./hooks/useAuthForm";

export const screens = [
  { name: ROUTES.ONBOARDING, component: OnboardingScreen },
  { name: ROUTES.SIGN_UP, component: SignUpScreen },
  { name: ROUTES.EMAIL_CODE, component: EmailCodeScreen },
  { name: ROUTES.SIGN_IN, component: SignInScreen },
  { name: ROUTES.SIGN_IN_CODE, component: SignInCodeScreen },
  { name: ROUTES.FORGOT_PASSWORD, component: ForgotPasswordScreen },
  { name: ROUTES.RESET_PASSWORD, component: ResetPasswordScreen },
  { name: ROUTES.HELP, component: HelpScreen },
];

export const signedInScreens = [
  { name: ROUTES.WELCOME, component: WelcomeScreen, hidesTabBar: true },
  { name: ROUTES.HELP, component: HelpScreen, hidesTabBar: true },
];
