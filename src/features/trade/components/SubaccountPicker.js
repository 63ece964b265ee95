import { COLLATERAL } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Button, Dropdown, TextLink } from "../../../shared/components";
import {
  SubaccountSheet,
  useDeletedSubaccounts,
  useSubaccountsAtRisk,
} from "../../../shared/subaccounts";

/** Shows the active subaccount, and switches it. */
export const SubaccountPicker = () => {
  const { t } = useTranslation("trade");
  const { subaccount, activate } = useActiveSubaccount();
  const [isOpen, setIsOpen] = useState(false);
  const isAnyAtRisk = useSubaccountsAtRisk().length > 0;
  const hasDeleted = useDeletedSubaccounts().data?.length > 0;
  if (!subaccount) return null;

  function leaveFor(route) {
    setIsOpen(false);
    openScreen(route);
  }

  return (
    <>
      <Dropdown
        variant="chip"
        icon="user"
        {...(isAnyAtRisk && { icon: "alert-triangle", iconColor: "downText" })}
        label={t("common:subaccount.label")}
        value={subaccount.name}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      />
      <SubaccountSheet
        visible={isOpen}
        asset={COLLATERAL}
        value={subaccount.id}
        footer={
          <>
            {hasDeleted && (
              <TextLink
                label={t("deletedSubaccounts")}
                onPress={() => leaveFor(ROUTES.DELETED_SUBACCOUNTS)}
              />
            )}
            <Button
              variant="secondary"
              label={t("manageSubaccounts")}
              onPress={() => leaveFor(ROUTES.SUBACCOUNTS)}
            />
          </>
        }
        onSelect={activate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
});
