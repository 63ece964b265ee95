import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../routes";
import { MenuRow, Sheet } from "../../../shared/components";

export const SubaccountMenuSheet = ({
  visible,
  subaccount,
  isEmpty,
  onRename,
  onDelete,
  onClose,
}) => {
  const { t } = useTranslation("account");

  // An empty subaccount can only receive.
  const side = isEmpty ? "toSubaccountId" : "subaccountId";
  const transfer = () => openScreen(ROUTES.TRANSFER, { [side]: subaccount.id });
  const openLimits = () =>
    openScreen(ROUTES.LIMITS, { subaccountId: subaccount.id });

  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet visible={visible} title={subaccount?.name} onClose={onClose}>
      <MenuRow label={t("subaccounts.transfer")} onPress={closeAnd(transfer)} />
      <MenuRow
        label={t("trade:limits.title")}
        description={t("trade:limits.offer")}
        onPress={closeAnd(openLimits)}
      />
      <MenuRow
        label={t("subaccounts.rename.action")}
        onPress={closeAnd(onRename)}
      />
      {subaccount?.isMain ? (
        <MenuRow
          label={t("delete")}
          description={t("subaccounts.delete.notMain")}
          color="muted"
        />
      ) : (
        <MenuRow
          label={t("delete")}
          description={t("subaccounts.delete.rule")}
          color="downText"
          onPress={closeAnd(onDelete)}
        />
      )}
    </Sheet>
  );
};
