import { COLLATERAL } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Button, Dropdown } from "../../../shared/components";
import {
  SubaccountSheet,
  useSubaccountsAtRisk,
} from "../../../shared/subaccounts";

/** Shows the active subaccount, and switches it. */
export const SubaccountPicker = () => {
  const { t } = useTranslation("trade");
  const { subaccount, activate } = useActiveSubaccount();
  const [isOpen, setIsOpen] = useState(false);
  const isAnyAtRisk = useSubaccountsAtRisk().length > 0;
  if (!subaccount) return null;

  function manage() {
    setIsOpen(false);
    openScreen(ROUTES.SUBACCOUNTS);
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
          <Button
            variant="secondary"
            label={t("manageSubaccounts")}
            onPress={manage}
          />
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
