import { logIn } from "../api";
import { TWO_FACTOR_CODE } from "../helpers/fields";
import { completeAttempt, heldAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "./useAuthForm";
import { useSignInLock } from "./useSignInLock";

export function useSignInCode(email) {
  const lock = useSignInLock(email);

  const form = useAuthForm({
    fields: { twoFactorCode: TWO_FACTOR_CODE },
    async send({ twoFactorCode }) {
      try {
        await completeAttempt(await logIn({ ...heldAttempt(), twoFactorCode }));
      } catch (error) {
        if (error.status !== 423) throw error;
        await lock.start(email, error.retryAt);
      }
    },
  });

  return { form, lockSecondsLeft: lock.secondsLeft };
}
