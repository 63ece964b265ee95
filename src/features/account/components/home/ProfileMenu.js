import { useTranslation } from "react-i18next";

import { useActiveSubaccount } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { MenuRow } from "../../../../shared/components";
import { MenuGroup } from "./MenuGroup";

export const ProfileMenu = ({ me }) => {
  const { t } = useTranslation("account");
  const { subaccount } = useActiveSubaccount();

  return (
    <MenuGroup title={t("home.profile")}>
      <MenuRow
        label={t("identity.title")}
        value={me && t(`identity.status.${me.kycStatus}`)}
        onPress={() => openScreen(ROUTES.IDENTITY)}
      />
      <MenuRow
        label={t("email.title")}
        onPress={() => openScreen(ROUTES.CHANGE_EMAIL)}
      />
      <MenuRow
        label={t("subaccounts.title")}
        value={subaccount?.name}
        onPress={() => openScreen(ROUTES.SUBACCOUNTS)}
      />
    </MenuGroup>
  );
};
