import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice, Sheet } from "../../../shared/components";
import {
  SubmitButton,
  TWO_FACTOR_CODE,
  TwoFactorField,
  useAuthForm,
} from "../../auth";
import { renewRecoveryCodes } from "../api";

export const RenewCodesSheet = ({ visible, onRenewed, onClose }) => {
  const { t } = useTranslation("account", { keyPrefix: "twoFactor.renew" });

  function explainLostAnswer(error) {
    throw error.outcomeUnknown ? new Error(t("answerLost")) : error;
  }

  const form = useAuthForm({
    fields: { twoFactorCode: TWO_FACTOR_CODE },
    async send(proof) {
      const answer = await renewRecoveryCodes(proof).catch(explainLostAnswer);
      onRenewed(answer.recoveryCodes);
    },
  });
  const codeField = form.field("twoFactorCode");

  // The answer on its way holds the only copy of the new codes.
  usePreventRemove(form.isSending, () => {});

  function close() {
    if (form.isSending) return;

    codeField.onChangeText("");
    onClose();
  }

  return (
    <Sheet visible={visible} title={t("title")} gap={16} onClose={close}>
      <Notice tone="warning" message={t("warning")} />
      <TwoFactorField {...codeField} />
      <SubmitButton form={form} label={t("submit")} />
    </Sheet>
  );
};
