import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../../routes";
import { Row, Shortcut } from "../../../../shared/components";

export const Shortcuts = () => {
  const { t } = useTranslation("account");

  return (
    <Row gap={0}>
      <Shortcut
        icon="award"
        label={t("home.staking")}
        onPress={() => openScreen(ROUTES.STAKING)}
      />
      <Shortcut
        icon="gift"
        label={t("referral.title")}
        onPress={() => openScreen(ROUTES.REFERRAL)}
      />
      <Shortcut
        icon="file-text"
        label={t("home.statement")}
        onPress={() => openScreen(ROUTES.STATEMENT)}
      />
      <Shortcut
        icon="key"
        label={t("apiKeys.title")}
        onPress={() => openScreen(ROUTES.API_KEYS)}
      />
    </Row>
  );
};
