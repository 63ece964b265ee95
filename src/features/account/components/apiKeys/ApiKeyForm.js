import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../../routes";
import {
  Card,
  DetailPage,
  FieldFrame,
  MenuRow,
  Switch,
  TextField,
} from "../../../../shared/components";
import { SubaccountField } from "../../../../shared/subaccounts";
import { SubmitButton, TwoFactorField } from "../../../auth";
import { useApiKeyForm } from "../../hooks/useApiKeyForm";
import { LostSecretNotice } from "../LostSecretNotice";

const Permissions = ({ canTrade, onChange }) => {
  const { t } = useTranslation("account");
  const tradeLabel = t("apiKeys.scopes.trade");

  return (
    <FieldFrame label={t("apiKeys.form.permissions")}>
      <Card style={styles.permissions}>
        <MenuRow
          label={t("apiKeys.scopes.read")}
          description={t("apiKeys.form.read")}
          value={t("apiKeys.always")}
        />
        <MenuRow
          label={tradeLabel}
          description={t("apiKeys.form.trade")}
          right={
            <Switch label={tradeLabel} value={canTrade} onChange={onChange} />
          }
        />
        <MenuRow
          label={t("apiKeys.form.withdraw")}
          description={t("apiKeys.form.noWithdrawals")}
          value={t("apiKeys.never")}
        />
      </Card>
    </FieldFrame>
  );
};

export const ApiKeyForm = ({ subaccounts, onCreated }) => {
  const { t } = useTranslation("account");
  const { form, subaccount, canTrade, change, draftField } = useApiKeyForm(
    subaccounts,
    onCreated,
  );

  return (
    <DetailPage
      title={t("apiKeys.new")}
      footer={
        <SubmitButton
          size="large"
          form={form}
          disabled={!subaccount}
          label={t("apiKeys.form.submit")}
        />
      }
    >
      <LostSecretNotice
        write={form.write}
        message={t("apiKeys.lost")}
        action={{
          label: t("apiKeys.title"),
          onPress: () => openScreen(ROUTES.API_KEYS),
        }}
      />
      <TextField
        label={t("name")}
        placeholder={t("apiKeys.form.namePlaceholder")}
        autoCapitalize="sentences"
        {...draftField("name")}
      />
      <SubaccountField
        label={t("apiKeys.subaccount")}
        value={subaccount?.id}
        onChange={(subaccountId) => change({ subaccountId })}
      />
      <Permissions
        canTrade={canTrade}
        onChange={(isOn) => change({ canTrade: isOn })}
      />
      <TextField
        label={t("apiKeys.form.addresses")}
        placeholder={t("apiKeys.anyAddress")}
        hint={t("apiKeys.form.addressesHint")}
        autoComplete="off"
        {...draftField("addresses")}
      />
      <TwoFactorField autoFocus={false} {...form.field("twoFactorCode")} />
    </DetailPage>
  );
};

const styles = StyleSheet.create({
  permissions: { paddingVertical: 4 },
});
