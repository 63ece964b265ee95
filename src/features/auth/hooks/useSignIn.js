import { useNavigation } from "@react-navigation/native";
import { normalizeEmail } from "@tare/rules";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useSavedPassword } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { logIn } from "../api";
import { EMAIL, PASSWORD } from "../helpers/fields";
import { completeAttempt, holdAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "./useAuthForm";

/** `resetEmail` is the address whose password has just been reset, if any. */
export function useSignIn(resetEmail) {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const session = useSelector((state) => state.session);
  const saved = useSavedPassword();
  const [saveChoice, setSaveChoice] = useState(null);
  const [unlockProblem, setUnlockProblem] = useState(null);

  async function send(attempt, options) {
    try {
      return await logIn(attempt, options);
    } catch (error) {
      // Each further try with this password would count toward the sign-in lock.
      if (attempt.wasSaved && error.code === "invalid_credentials") {
        await saved.forget(attempt.email);
        setUnlockProblem(t("signIn.savedPasswordRefused"));
      }
      throw error;
    }
  }

  const goOnTo = (route) => (attempt) => {
    holdAttempt({ ...attempt, savesPassword });
    navigation.navigate(route, { email: attempt.email });
  };

  const form = useAuthForm({
    fields: { email: EMAIL, password: PASSWORD },
    initialTexts: { email: resetEmail ?? session.email ?? saved.email },
    send,
    detours: {
      email_not_verified: goOnTo(ROUTES.EMAIL_CODE),
      two_factor_required: goOnTo(ROUTES.SIGN_IN_CODE),
    },
    onSuccess: (grant, attempt) =>
      completeAttempt(grant, { ...attempt, savesPassword }),
  });

  // The saved password is offered only beside its own address, so that it never signs in someone else.
  const isSavedOne = saved.email === normalizeEmail(form.field("email").value);
  const savesPassword = saveChoice ?? isSavedOne;

  const { mutate: unlock, isPending: isUnlocking } = useMutation({
    async mutationFn() {
      const credentials = await saved.unlock();

      setUnlockProblem(credentials ? null : t("signIn.notUnlocked"));
      if (credentials)
        await form.write.submit({ ...credentials, wasSaved: true });
    },
  });

  // Someone who has just signed out does not want their face to sign them in again.
  const [asksOnOpening] = useState(
    isSavedOne && session.status !== "signedOut",
  );
  useEffect(() => {
    if (asksOnOpening) unlock();
  }, [asksOnOpening, unlock]);

  return {
    form,
    biometrics: {
      biometry: isSavedOne ? saved.biometry : null,
      start: () => unlock(),
      isBusy: isUnlocking,
      problem: unlockProblem,
    },
    hasExpired: session.status === "expired",
    endedBy: session.endedBy,
    canSavePassword: Boolean(saved.biometry),
    savesPassword,
    setSaveChoice,
  };
}
