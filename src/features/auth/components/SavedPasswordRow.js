import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useSavedPassword, useSheet } from "../../../hooks";
import { showToast } from "../../../services";
import { MenuRow, Switch } from "../../../shared/components";
import { SavePasswordSheet } from "./SavePasswordSheet";

export const SavedPasswordRow = () => {
  const { t } = useTranslation("auth");
  const email = useSelector((state) => state.session.email);
  const saved = useSavedPassword();
  const sheet = useSheet("savePassword");

  async function toggle(isWanted) {
    if (!isWanted) {
      await saved.forget(email);
      showToast(t("saved.removed"));
    } else if (saved.biometry) {
      sheet.open();
    } else {
      showToast(t("saved.needsBiometrics"));
    }
  }

  return (
    <>
      <MenuRow
        label={t("saved.label")}
        right={
          <Switch
            label={t("saved.label")}
            value={saved.email === email}
            disabled={saved.biometry === undefined}
            onChange={toggle}
          />
        }
      />
      <SavePasswordSheet
        visible={sheet.visible}
        email={email}
        onClose={sheet.close}
      />
    </>
  );
};
