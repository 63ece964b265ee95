import { useTranslation } from "react-i18next";

import { usePreference } from "../../../hooks";
import { showToast } from "../../../services";
import {
  askForOwner,
  canLockApp,
  turnOffAppLock,
  turnOnAppLock,
} from "../../../services/device/appLock";
import { MenuRow, Switch } from "../../../shared/components";

export const AppLockRow = () => {
  const { t } = useTranslation("auth");
  const [isOn] = usePreference("appLock");

  async function turnOn() {
    if (!(await canLockApp())) showToast(t("appLock.needsScreenLock"));
    else if (await turnOnAppLock()) showToast(t("appLock.isOn"));
  }

  async function turnOff() {
    if ((await askForOwner()) !== "refused") await turnOffAppLock();
  }

  return (
    <MenuRow
      label={t("appLock.label")}
      description={t("appLock.hint")}
      right={
        <Switch
          label={t("appLock.label")}
          value={isOn}
          onChange={isOn ? turnOff : turnOn}
        />
      }
    />
  );
};
