import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useSavedPassword } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { resetPassword } from "../api";
import { MAILED_CODE, NEW_PASSWORD, TWO_FACTOR_CODE } from "../helpers/fields";
import { useAuthForm } from "./useAuthForm";

export function useResetPassword(email) {
  const navigation = useNavigation();
  const saved = useSavedPassword();

  // The server tells that 2FA is on only to someone who has the mailed code.
  const [needsTwoFactor, setNeedsTwoFactor] = useState(false);

  async function finish() {
    await saved.forget(email);
    navigation.reset({
      routes: [{ name: ROUTES.SIGN_IN, params: { resetEmail: email } }],
    });
  }

  const form = useAuthForm({
    fields: {
      code: MAILED_CODE,
      newPassword: NEW_PASSWORD,
      ...(needsTwoFactor && { twoFactorCode: TWO_FACTOR_CODE }),
    },
    fixed: { email },
    send: resetPassword,
    detours: { two_factor_required: () => setNeedsTwoFactor(true) },
    onSuccess: finish,
  });

  return { form, needsTwoFactor };
}
