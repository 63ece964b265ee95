import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  DetailPage,
  Hero,
  showToast,
} from "../../../../shared/components";
import { turnOffTwoFactor } from "../../api";
import { refreshSafeguards } from "../../queries";
import { ConfirmOwnerSheet } from "../../sheets/ConfirmOwnerSheet";
import { RenewCodesSheet } from "../../sheets/RenewCodesSheet";
import { PointList } from "../PointList";

const GUARDED_ICONS = {
  withdrawals: "arrow-up",
  signIn: "smartphone",
  settings: "key",
};

export const TwoFactorOnPage = ({ onCodesRenewed }) => {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [isRenewing, setIsRenewing] = useState(false);

  async function turnOff(proof) {
    await turnOffTwoFactor(proof);

    setIsAsking(false);
    if (navigation.isFocused()) navigation.goBack();
    refreshSafeguards();
    showToast(t("twoFactor.turnOff.done"));
  }

  return (
    <DetailPage
      title={t("twoFactor.shortTitle")}
      footer={
        <Button
          size="large"
          variant="danger"
          label={t("twoFactor.turnOff.action")}
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <Hero
        drawing="security"
        title={t("twoFactor.isOn")}
        lead={t("twoFactor.lead")}
      />
      <PointList textKey="twoFactor.guards" icons={GUARDED_ICONS} />
      <Button
        variant="secondary"
        label={t("twoFactor.renew.title")}
        onPress={() => setIsRenewing(true)}
      />

      <RenewCodesSheet
        visible={isRenewing}
        onRenewed={onCodesRenewed}
        onClose={() => setIsRenewing(false)}
      />
      <ConfirmOwnerSheet
        visible={isAsking}
        needsCode
        title={t("twoFactor.turnOff.title")}
        warning={t("twoFactor.turnOff.warning")}
        confirmLabel={t("twoFactor.turnOff.confirm")}
        onConfirm={turnOff}
        onClose={() => setIsAsking(false)}
      />
    </DetailPage>
  );
};
