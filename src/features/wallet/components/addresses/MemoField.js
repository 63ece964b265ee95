import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox, TextField } from "../../../../shared/components";

/** On a network where a missing tag loses the coins, the user must tick a box to send without one. */
export const MemoField = ({ terms: { network, needsMemo }, fields }) => {
  const { t } = useTranslation("wallet");
  const { values, problems } = fields;

  return (
    <View>
      <TextField
        label={t("memo", { context: network })}
        placeholder={t(
          needsMemo ? "withdraw.tagPlaceholder" : "withdraw.optional",
        )}
        inputMode={network === "xrp" ? "numeric" : "text"}
        autoComplete="off"
        value={values.memo}
        error={problems.memo}
        onChangeText={fields.typeMemo}
      />
      {needsMemo && (
        <Checkbox
          label={t("withdraw.noTag")}
          checked={values.hasNoTag}
          onChange={fields.sayNoTag}
          style={styles.noTag}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  noTag: { marginBottom: -10 },
});
