import { useNavigation } from "@react-navigation/native";
import { normalizeEmail } from "@tare/rules";
import { useState } from "react";
import { useSelector } from "react-redux";

import { useSavedPassword } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { logIn } from "../api";
import { EMAIL, PASSWORD } from "../helpers/fields";
import { completeAttempt, holdAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "./useAuthForm";
import { useBiometricSignIn } from "./useBiometricSignIn";
import { useSignInLock } from "./useSignInLock";

/** Refusals that mean the password was right, and where each leads. */
const NEXT_STEPS = {
  email_not_verified: ROUTES.EMAIL_CODE,
  two_factor_required: ROUTES.SIGN_IN_CODE,
};

/** `resetEmail` is the address whose password has just been reset, if any. */
export function useSignIn(resetEmail) {
  const navigation = useNavigation();
  const session = useSelector((state) => state.session);
  const saved = useSavedPassword();
  const [saveChoice, setSaveChoice] = useState(null);

  const form = useAuthForm({
    fields: { email: EMAIL, password: PASSWORD },
    initialTexts: { email: resetEmail ?? session.email ?? saved.email },
    send: (typed) =>
      signIn({ ...typed, keychainAction: savesPassword ? "save" : "forget" }),
  });

  const email = normalizeEmail(form.field("email").value);
  const savesPassword = saveChoice ?? saved.email === email;
  const lock = useSignInLock(email);

  async function signIn(attempt) {
    holdAttempt(attempt);

    try {
      await completeAttempt(await logIn(attempt));
    } catch (error) {
      const nextStep = NEXT_STEPS[error.code];

      if (nextStep) navigation.navigate(nextStep, { email: attempt.email });
      else if (error.status === 423)
        await lock.start(attempt.email, error.retryAt);
      else throw error;
    }
  }

  const biometrics = useBiometricSignIn({
    // Someone who has just signed out does not want their face to sign them in again.
    asksAtOnce: session.status !== "signedOut" && !resetEmail,
    signIn(credentials) {
      form.field("email").onChangeText(credentials.email);
      return signIn(credentials);
    },
  });

  return {
    form,
    biometrics,
    lockSecondsLeft: lock.secondsLeft,
    hasExpired: session.status === "expired",
    canSavePassword: Boolean(saved.biometry),
    savesPassword,
    setSaveChoice,
  };
}
