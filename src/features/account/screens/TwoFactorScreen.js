import { useTranslation } from "react-i18next";

import { useMe } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { RecoveryCodesPage } from "../components/twoFactor/RecoveryCodesPage";
import { TwoFactorOnPage } from "../components/twoFactor/TwoFactorOnPage";
import { TwoFactorSetupPage } from "../components/twoFactor/TwoFactorSetupPage";
import { useShownOnce } from "../hooks/useShownOnce";

const TwoFactorScreen = () => {
  const { t } = useTranslation("account");
  const me = useMe();
  const { secret, show, markSaved } = useShownOnce(ROUTES.TWO_FACTOR);

  if (secret) return <RecoveryCodesPage codes={secret} onSaved={markSaved} />;

  return (
    <PageOnceLoaded title={t("twoFactor.shortTitle")} query={me}>
      {({ twoFactorEnabled, email }) =>
        twoFactorEnabled ? (
          <TwoFactorOnPage onCodesRenewed={show} />
        ) : (
          <TwoFactorSetupPage email={email} onTurnedOn={show} />
        )
      }
    </PageOnceLoaded>
  );
};

export default TwoFactorScreen;
