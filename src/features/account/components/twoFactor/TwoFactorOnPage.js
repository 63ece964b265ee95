import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../../../hooks";
import { showToast } from "../../../../services";
import { Button, DetailPage, Hero } from "../../../../shared/components";
import { turnOffTwoFactor } from "../../api";
import { CHANGED_BY_SAFEGUARDS } from "../../queries";
import { ConfirmOwnerSheet } from "../ConfirmOwnerSheet";
import { PointList } from "../PointList";
import { RenewCodes } from "./RenewCodes";

const GUARDED_ICONS = {
  withdrawals: "arrow-up",
  signIn: "smartphone",
  settings: "key",
};

export const TwoFactorOnPage = ({ onCodesRenewed }) => {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const sheet = useSheet("turnOffTwoFactor");

  function finish() {
    sheet.close();
    if (navigation.isFocused()) navigation.goBack();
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
          onPress={() => sheet.open()}
        />
      }
    >
      <Hero
        drawing="security"
        title={t("twoFactor.isOn")}
        lead={t("twoFactor.lead")}
      />
      <PointList textKey="twoFactor.guards" icons={GUARDED_ICONS} />
      <RenewCodes onRenewed={onCodesRenewed} />
      <ConfirmOwnerSheet
        sheet={sheet}
        title={t("twoFactor.turnOff.title")}
        warning={t("twoFactor.turnOff.warning")}
        confirmLabel={t("twoFactor.turnOff.confirm")}
        write={{
          name: "turnOffTwoFactor",
          send: turnOffTwoFactor,
          invalidates: CHANGED_BY_SAFEGUARDS,
          onSuccess: finish,
        }}
      />
    </DetailPage>
  );
};
