import { useTranslation } from "react-i18next";

import { useMe } from "../../../hooks";
import { DetailPage, Notice } from "../../../shared/components";
import {
  NewPasswordField,
  PasswordField,
  SubmitButton,
  TwoFactorField,
} from "../../auth";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { useChangePassword } from "../hooks/useChangePassword";

const PasswordForm = ({ me }) => {
  const { t } = useTranslation("account");
  const form = useChangePassword(me);

  return (
    <DetailPage
      title={t("password.title")}
      footer={
        <SubmitButton size="large" form={form} label={t("password.submit")} />
      }
    >
      <Notice tone="warning" message={t("password.effects")} />
      <PasswordField
        label={t("password.current")}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("newPassword")}
        {...form.field("currentPassword")}
      />
      <NewPasswordField
        label={t("auth:password.new")}
        {...form.field("newPassword")}
      />
      {me.twoFactorEnabled && (
        <TwoFactorField autoFocus={false} {...form.field("twoFactorCode")} />
      )}
    </DetailPage>
  );
};

const ChangePasswordScreen = () => {
  const { t } = useTranslation("account");
  const query = useMe();

  return (
    <PageOnceLoaded title={t("password.title")} query={query}>
      {(me) => <PasswordForm me={me} />}
    </PageOnceLoaded>
  );
};

export default ChangePasswordScreen;
