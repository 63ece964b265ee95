import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../navigation";
import { EmptyState, QueryView } from "../../../shared/components";
import { ApiKeyForm } from "../components/ApiKeyForm";
import { ApiSecretPage } from "../components/ApiSecretPage";
import { DetailPage } from "../components/DetailPage";

const NewApiKeyScreen = () => {
  const { t } = useTranslation("account");
  const { data: me } = useMe();
  const subaccounts = useSubaccounts();
  const [createdKey, setCreatedKey] = useState(null);

  if (createdKey) return <ApiSecretPage apiKey={createdKey} />;

  return (
    <DetailPage title={t("apiKeys.new")}>
      {me?.twoFactorEnabled === false ? (
        <EmptyState
          drawing="security"
          title={t("apiKeys.needsTwoFactor")}
          hint={t("apiKeys.needsTwoFactorHint")}
          action={{
            label: t("twoFactor.setup.title"),
            onPress: () => openScreen(ROUTES.TWO_FACTOR),
          }}
        />
      ) : (
        <QueryView query={subaccounts}>
          {(items) => (
            <ApiKeyForm subaccounts={items} onCreated={setCreatedKey} />
          )}
        </QueryView>
      )}
    </DetailPage>
  );
};

export default NewApiKeyScreen;
