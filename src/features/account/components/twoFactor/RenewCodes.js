import { useTranslation } from "react-i18next";

import { useSheet } from "../../../../hooks";
import { Button, Notice, Sheet } from "../../../../shared/components";
import {
  SubmitButton,
  TWO_FACTOR_CODE,
  TwoFactorField,
  useAuthForm,
} from "../../../auth";
import { renewRecoveryCodes } from "../../api";
import { LostSecretNotice } from "../LostSecretNotice";

/** The write that brings recovery codes has one name, whether it turns 2FA on or renews them. */
export const RECOVERY_CODES_WRITE = { name: "recoveryCodes", isPrivate: false };

export const RenewCodes = ({ onRenewed }) => {
  const { t } = useTranslation("account", { keyPrefix: "twoFactor.renew" });
  const sheet = useSheet("renewCodes");

  const form = useAuthForm({
    ...RECOVERY_CODES_WRITE,
    describe: () => t("title"),
    fields: { twoFactorCode: TWO_FACTOR_CODE },
    send: renewRecoveryCodes,
    onSuccess({ recoveryCodes }) {
      sheet.close();
      onRenewed(recoveryCodes);
    },
  });
  const codeField = form.field("twoFactorCode");

  function close() {
    codeField.onChangeText("");
    sheet.close();
  }

  return (
    <>
      <LostSecretNotice write={form.write} message={t("lost")} />
      <Button
        variant="secondary"
        label={t("title")}
        onPress={() => sheet.open()}
      />
      <Sheet
        visible={sheet.visible}
        title={t("title")}
        gap={16}
        onClose={close}
      >
        <Notice tone="warning" message={t("warning")} />
        <TwoFactorField {...codeField} />
        <SubmitButton form={form} label={t("submit")} />
      </Sheet>
    </>
  );
};
