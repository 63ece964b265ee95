import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraft, useMe } from "../../../hooks";
import { showToast } from "../../../services";
import { DetailPage, Notice, Text, TextLink } from "../../../shared/components";
import {
  EMAIL,
  EmailField,
  MAILED_CODE,
  MailedCodeField,
  PASSWORD,
  PasswordField,
  SubmitButton,
  TWO_FACTOR_CODE,
  TwoFactorField,
  useAuthForm,
} from "../../auth";
import { changeEmail, requestEmailChange } from "../api";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { SESSIONS, updateMe } from "../queries";

const useAddressDraft = () => useDraft("newEmail", { newEmail: "" });

const AddressStep = ({ me, onRequested }) => {
  const { t } = useTranslation("account");
  const [draft, changeDraft] = useAddressDraft();

  const form = useAuthForm({
    fields: { newEmail: EMAIL, password: PASSWORD },
    initialTexts: draft,
    send: requestEmailChange,
    onSuccess: (_, request) => onRequested(request),
  });
  const addressField = form.field("newEmail");

  function changeAddress(newEmail) {
    addressField.onChangeText(newEmail);
    changeDraft({ newEmail });
  }

  return (
    <DetailPage
      title={t("email.title")}
      footer={<SubmitButton size="large" form={form} label={t("continue")} />}
    >
      <Text color="muted">{t("email.lead", { email: me.email })}</Text>
      <EmailField
        label={t("email.new")}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
        {...addressField}
        onChangeText={changeAddress}
      />
      <PasswordField
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <Notice tone="warning" message={t("email.effects")} />
    </DetailPage>
  );
};

const CodesStep = ({ me, request, onStartOver }) => {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const [, , clearDraft] = useAddressDraft();
  const { newEmail } = request;

  const form = useAuthForm({
    fields: {
      code: MAILED_CODE,
      ...(me.twoFactorEnabled
        ? { twoFactorCode: TWO_FACTOR_CODE }
        : { currentEmailCode: MAILED_CODE }),
    },
    fixed: { newEmail },
    send: changeEmail,
    invalidates: [SESSIONS],
    async onSuccess(changed) {
      if (navigation.isFocused()) navigation.goBack();
      clearDraft();
      await updateMe(changed);
      showToast(t("email.done"));
    },
  });

  return (
    <DetailPage
      title={t("email.title")}
      gap={12}
      footer={
        <SubmitButton size="large" form={form} label={t("email.submit")} />
      }
    >
      <Text color="muted">
        {t(me.twoFactorEnabled ? "email.sentOne" : "email.sentTwo", {
          newEmail,
          email: me.email,
        })}
      </Text>
      <MailedCodeField
        label={t("email.newCode")}
        mailing={{ send: requestEmailChange, request }}
        {...form.field("code")}
      />
      {me.twoFactorEnabled ? (
        <TwoFactorField autoFocus={false} {...form.field("twoFactorCode")} />
      ) : (
        <MailedCodeField
          autoFocus={false}
          label={t("email.currentCode")}
          {...form.field("currentEmailCode")}
        />
      )}
      <TextLink underline label={t("email.startOver")} onPress={onStartOver} />
    </DetailPage>
  );
};

const ChangeEmailScreen = () => {
  const { t } = useTranslation("account");
  const query = useMe();
  const [request, setRequest] = useState(null);

  return (
    <PageOnceLoaded title={t("email.title")} query={query}>
      {(me) =>
        request ? (
          <CodesStep
            me={me}
            request={request}
            onStartOver={() => setRequest(null)}
          />
        ) : (
          <AddressStep me={me} onRequested={setRequest} />
        )
      }
    </PageOnceLoaded>
  );
};

export default ChangeEmailScreen;
