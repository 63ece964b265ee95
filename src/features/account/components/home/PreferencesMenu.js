import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { IconDisc, MenuRow, OptionSheet } from "../../../../shared/components";
import { AlertsMenuRow } from "../../../alerts";
import { LanguageRow } from "./LanguageRow";
import { MenuGroup } from "./MenuGroup";

const THEME_ICONS = { system: "smartphone", light: "sun", dark: "moon" };

const wantsAnyNotice = ({ notifications }) =>
  Object.values(notifications).some(({ inApp, mail }) => inApp || mail);

export const PreferencesMenu = ({ me }) => {
  const { t } = useTranslation("account");
  const [theme, setTheme] = usePreference("theme");
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);

  const themes = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    label: t(`theme.${value}`),
    left: <IconDisc icon={icon} size={36} />,
  }));

  return (
    <MenuGroup title={t("home.preferences")}>
      <MenuRow
        label={t("notifications.title")}
        value={me && t(wantsAnyNotice(me) ? "on" : "off")}
        onPress={() => openScreen(ROUTES.NOTIFICATIONS)}
      />
      <AlertsMenuRow />
      <LanguageRow />
      <MenuRow
        label={t("theme.title")}
        value={t(`theme.${theme}`)}
        onPress={() => setIsChoosingTheme(true)}
      />
      <OptionSheet
        visible={isChoosingTheme}
        title={t("theme.title")}
        options={themes}
        value={theme}
        onSelect={setTheme}
        onClose={() => setIsChoosingTheme(false)}
      />
    </MenuGroup>
  );
};
