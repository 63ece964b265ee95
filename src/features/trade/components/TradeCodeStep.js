import { useTranslation } from "react-i18next";

import { useMe } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Notice } from "../../../shared/components";
import { TwoFactorField } from "../../auth";

/** Asks for the `code` of `useTradeCode`, or leads to 2FA set-up once `onLeave` has closed the sheet. */
export const TradeCodeStep = ({ code, onLeave }) => {
  const { t } = useTranslation("trade");
  const { data: me } = useMe();

  if (!code.isNeeded) return null;
  if (me?.twoFactorEnabled !== false)
    return <TwoFactorField autoFocus={false} {...code.field} />;

  function setUp() {
    onLeave();
    openScreen(ROUTES.TWO_FACTOR);
  }

  return (
    <Notice
      tone="warning"
      icon="shield"
      message={t("code.missing")}
      action={{ label: t("code.setUp"), onPress: setUp }}
    />
  );
};
