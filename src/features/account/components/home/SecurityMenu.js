import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../../routes";
import { MenuRow } from "../../../../shared/components";
import { AppLockRow, SavedPasswordRow } from "../../../auth";
import { useSessions } from "../../queries";
import { MenuGroup } from "./MenuGroup";

export const SecurityMenu = ({ me }) => {
  const { t } = useTranslation("account");
  const { data: sessions } = useSessions();

  return (
    <>
      <MenuGroup title={t("home.security")}>
        <MenuRow
          label={t("twoFactor.title")}
          value={me && t(me.twoFactorEnabled ? "on" : "off")}
          onPress={() => openScreen(ROUTES.TWO_FACTOR)}
        />
        <MenuRow
          label={t("password.title")}
          onPress={() => openScreen(ROUTES.CHANGE_PASSWORD)}
        />
        <MenuRow
          label={t("phrase.title")}
          value={me && t(me.hasAntiPhishingPhrase ? "on" : "off")}
          onPress={() => openScreen(ROUTES.PHRASE)}
        />
        <MenuRow
          label={t("wallet:addressBook.title")}
          onPress={() => openScreen(ROUTES.ADDRESS_BOOK)}
        />
        <SavedPasswordRow />
        <AppLockRow />
      </MenuGroup>

      <MenuGroup title={t("home.activity")}>
        <MenuRow
          label={t("devices.title")}
          value={sessions && t("devices.count", { number: sessions.length })}
          onPress={() => openScreen(ROUTES.DEVICES)}
        />
        <MenuRow
          label={t("securityLog.title")}
          onPress={() => openScreen(ROUTES.SECURITY_LOG)}
        />
        <MenuRow
          label={t("lock.title")}
          color="downText"
          onPress={() => openScreen(ROUTES.LOCK_ACCOUNT)}
        />
      </MenuGroup>
    </>
  );
};
