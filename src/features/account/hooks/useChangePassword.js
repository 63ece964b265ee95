import { useNavigation } from "@react-navigation/native";
import { passwordChangeProblem, passwordProblem } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useSavedPassword } from "../../../hooks";
import { showToast } from "../../../services";
import { PASSWORD, TWO_FACTOR_CODE, useAuthForm } from "../../auth";
import { changePassword } from "../api";
import { CHANGED_BY_SAFEGUARDS } from "../queries";

const NEW_PASSWORD = {
  problemOf: (password, form) =>
    passwordProblem(password) ?? passwordChangeProblem(form),
};

export function useChangePassword({ email, twoFactorEnabled }) {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const saved = useSavedPassword();

  async function replaceSavedPassword(password) {
    const isReplaced = await saved.save({ email, password });
    // Left there, the old one would count as a wrong try at the next sign-in.
    if (!isReplaced) await saved.forget(email);
  }

  async function finish(_, { newPassword }) {
    if (saved.email === email) await replaceSavedPassword(newPassword);

    showToast(t("password.done"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return useAuthForm({
    fields: {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
      ...(twoFactorEnabled && { twoFactorCode: TWO_FACTOR_CODE }),
    },
    name: "changePassword",
    send: changePassword,
    invalidates: CHANGED_BY_SAFEGUARDS,
    onSuccess: finish,
  });
}
