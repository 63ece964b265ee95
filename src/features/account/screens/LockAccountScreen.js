import { useTranslation } from "react-i18next";

import { useSheet, useSheetForm } from "../../../hooks";
import { expireSession } from "../../../services";
import { Button, DetailPage, Dialog, Hero } from "../../../shared/components";
import { WriteStatus } from "../../../shared/status";
import { lockAccount } from "../api";
import { PointList } from "../components/PointList";

const EFFECT_ICONS = {
  access: "log-out",
  withdrawals: "slash",
  positions: "layers",
  unlocking: "life-buoy",
};

const LockAccountScreen = () => {
  const { t } = useTranslation("account");
  const { visible, open, close, write } = useSheetForm(
    useSheet("lockAccount"),
    lockAccount,
    {
      name: "lockAccount",
      isPrivate: true,
      onSuccess: () => expireSession("account_locked"),
    },
  );

  return (
    <DetailPage
      title={t("lock.title")}
      footer={
        <Button
          size="large"
          variant="danger"
          icon="lock"
          label={t("lock.title")}
          onPress={() => open()}
        />
      }
    >
      <Hero drawing="security" title={t("lock.pitch")} lead={t("lock.lead")} />
      <PointList textKey="lock.effects" icons={EFFECT_ICONS} />
      <Dialog
        destructive
        visible={visible}
        title={t("lock.question")}
        message={t("lock.warning")}
        confirmLabel={t("lock.confirm")}
        busy={write.isSending}
        disabled={!write.canSubmit}
        onConfirm={() => write.submit({})}
        onClose={close}
      >
        <WriteStatus write={write} />
      </Dialog>
    </DetailPage>
  );
};

export default LockAccountScreen;
