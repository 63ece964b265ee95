import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { DetailPage, EmptyState } from "../../../shared/components";
import { ApiKeyForm } from "../components/apiKeys/ApiKeyForm";
import { ApiSecretPage } from "../components/apiKeys/ApiSecretPage";
import { PageOnceLoaded } from "../components/PageOnceLoaded";

const NewApiKeyScreen = () => {
  const { t } = useTranslation("account");
  const { data: me } = useMe();
  const subaccounts = useSubaccounts();
  const [createdKey, setCreatedKey] = useState(null);

  if (createdKey) return <ApiSecretPage apiKey={createdKey} />;

  if (me?.twoFactorEnabled === false) {
    return (
      <DetailPage title={t("apiKeys.new")}>
        <EmptyState
          drawing="security"
          title={t("apiKeys.needsTwoFactor")}
          hint={t("apiKeys.needsTwoFactorHint")}
          action={{
            label: t("twoFactor.setup.title"),
            onPress: () => openScreen(ROUTES.TWO_FACTOR),
          }}
        />
      </DetailPage>
    );
  }

  return (
    <PageOnceLoaded title={t("apiKeys.new")} query={subaccounts}>
      {(items) => <ApiKeyForm subaccounts={items} onCreated={setCreatedKey} />}
    </PageOnceLoaded>
  );
};

export default NewApiKeyScreen;
