import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../navigation";
import { Button } from "../../../shared/components";
import { OptionDropdown } from "../../markets";

export const SubaccountPicker = () => {
  const { t } = useTranslation("trade");
  const { data: subaccounts } = useSubaccounts();
  const { subaccountId, activate } = useActiveSubaccount();
  if (!subaccountId) return null;

  const renderFooter = (close) => (
    <Button
      variant="secondary"
      label={t("subaccount.manage")}
      onPress={() => {
        close();
        openScreen(ROUTES.SUBACCOUNTS);
      }}
    />
  );

  return (
    <OptionDropdown
      variant="chip"
      icon="user"
      label={t("subaccount.title")}
      options={subaccounts.map(({ id, name }) => ({ value: id, label: name }))}
      value={subaccountId}
      footer={renderFooter}
      onChange={activate}
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
});
