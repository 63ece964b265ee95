import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../../hooks";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { RecoveryCodesPage } from "../components/twoFactor/RecoveryCodesPage";
import { TwoFactorOnPage } from "../components/twoFactor/TwoFactorOnPage";
import { TwoFactorSetupPage } from "../components/twoFactor/TwoFactorSetupPage";

const TwoFactorScreen = () => {
  const { t } = useTranslation("account");
  const me = useMe();
  const [recoveryCodes, setRecoveryCodes] = useState(null);

  if (recoveryCodes) return <RecoveryCodesPage codes={recoveryCodes} />;

  return (
    <PageOnceLoaded title={t("twoFactor.shortTitle")} query={me}>
      {({ twoFactorEnabled }) =>
        twoFactorEnabled ? (
          <TwoFactorOnPage onCodesRenewed={setRecoveryCodes} />
        ) : (
          <TwoFactorSetupPage onTurnedOn={setRecoveryCodes} />
        )
      }
    </PageOnceLoaded>
  );
};

export default TwoFactorScreen;
