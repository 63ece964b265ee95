import { MIN_PASSWORD_LENGTH, passwordChecks } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../../shared/components";
import { useTheme } from "../../../theme";

const Rule = ({ rule, isMet }) => {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();

  const mark = isMet
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.muted };

  return (
    <View
      accessible
      aria-label={t(isMet ? "password.met" : "password.unmet", { rule })}
      style={styles.rule}
    >
      <View style={[styles.mark, mark]}>
        {isMet && <Icon name="check" size={10} color="onPrimary" />}
      </View>
      <Text variant="caption" color={isMet ? "text" : "muted"}>
        {rule}
      </Text>
    </View>
  );
};

export const PasswordRules = ({ password }) => {
  const { t } = useTranslation("auth");

  return (
    <View style={styles.list}>
      {Object.entries(passwordChecks(password)).map(([name, isMet]) => (
        <Rule
          key={name}
          rule={t(`password.rules.${name}`, { length: MIN_PASSWORD_LENGTH })}
          isMet={isMet}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  rule: { flexDirection: "row", alignItems: "center", gap: 8 },
  mark: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
