import { StyleSheet, View } from "react-native";

import { TextField } from "../../../shared/components";
import { PasswordRules } from "./PasswordRules";

export const NewPasswordField = (props) => (
  <View style={styles.field}>
    <TextField password autoComplete="new-password" {...props} />
    <PasswordRules password={props.value} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 12 },
});
