import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TextField } from "../../../shared/components";
import { PasswordRules } from "./PasswordRules";

export const PasswordField = (props) => {
  const { t } = useTranslation("auth");

  return (
    <TextField
      password
      label={t("password.label")}
      autoComplete="current-password"
      {...props}
    />
  );
};

export const NewPasswordField = (props) => (
  <View style={styles.field}>
    <TextField password autoComplete="new-password" {...props} />
    <PasswordRules password={props.value} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 12 },
});
