import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox, TextField } from "../../../../shared/components";

/** On a network where a missing tag loses the coins, the user must tick a box to send without one. */
export const MemoField = ({ route: { network, needsMemo }, fields }) => {
  const { t } = useTranslation("wallet");
  const { values, problems, change } = fields;

  return (
    <View>
      <TextField
        label={t("memo", { context: network })}
        placeholder={t(
          needsMemo ? "withdraw.tagPlaceholder" : "withdraw.optional",
        )}
        inputMode={needsMemo ? "numeric" : "text"}
        autoComplete="off"
        value={values.memo}
        error={problems.memo}
        onChangeText={(memo) => change({ memo, hasNoTag: false })}
      />
      {needsMemo && (
        <Checkbox
          label={t("withdraw.noTag")}
          checked={values.hasNoTag}
          onChange={(hasNoTag) => change({ hasNoTag, memo: "" })}
          style={styles.noTag}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  noTag: { marginBottom: -10 },
});
