import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSavedPassword } from "../../../hooks";

/** Signs in with the saved password. Whatever goes wrong, `problem` points back to typing. */
export function useBiometricSignIn({ signIn, asksAtOnce }) {
  const { t } = useTranslation("auth");
  const saved = useSavedPassword();
  const [asksOnOpening] = useState(asksAtOnce && saved.email !== null);

  async function unlockAndSignIn() {
    const credentials = await saved.unlock();
    if (!credentials) throw new Error(t("signIn.notUnlocked"));

    try {
      await signIn(credentials);
    } catch (error) {
      if (error.code !== "invalid_credentials") throw error;

      // Each further try with this password would count toward the sign-in lock.
      await saved.forget(credentials.email);
      throw new Error(t("signIn.savedPasswordRefused"));
    }
  }

  const {
    mutate,
    isPending,
    error: failure,
  } = useMutation({ mutationFn: unlockAndSignIn });

  useEffect(() => {
    if (asksOnOpening) mutate();
  }, [asksOnOpening, mutate]);

  return {
    biometry: saved.email ? saved.biometry : null,
    start: () => mutate(),
    isBusy: isPending,
    problem: failure?.message,
  };
}
