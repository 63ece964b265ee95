import { useTranslation } from "react-i18next";

import { useMe, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { DetailPage, EmptyState } from "../../../shared/components";
import { ApiKeyForm } from "../components/apiKeys/ApiKeyForm";
import { ApiSecretPage } from "../components/apiKeys/ApiSecretPage";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { useShownOnce } from "../hooks/useShownOnce";

const NewApiKeyScreen = () => {
  const { t } = useTranslation("account");
  const { data: me } = useMe();
  const subaccounts = useSubaccounts();
  const { secret, show, markSaved } = useShownOnce(ROUTES.NEW_API_KEY);

  if (secret) return <ApiSecretPage apiKey={secret} onSaved={markSaved} />;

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
      {(items) => <ApiKeyForm subaccounts={items} onCreated={show} />}
    </PageOnceLoaded>
  );
};

export default NewApiKeyScreen;
