import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../../shared/components";
import { HAIRLINE, radius, useTheme } from "../../../theme";

const abilitiesOf = (isIdentityFirst) => [
  { name: "deposit", needsIdentity: isIdentityFirst },
  { name: "trade", needsIdentity: false },
  { name: "stake", needsIdentity: false },
  { name: "withdraw", needsIdentity: true },
];

const Ability = ({ name, needsIdentity }) => {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const ability = t(`welcome.abilities.${name}`);

  return (
    <View
      accessible
      aria-label={t(
        needsIdentity ? "welcome.onceVerified" : "welcome.fromNow",
        { ability },
      )}
      style={[styles.row, styles.ability, { borderColor: colors.hairline }]}
    >
      <Text weight="medium" style={styles.name}>
        {ability}
      </Text>
      <View style={styles.cell}>
        {needsIdentity ? (
          <Icon name="minus" size={18} color="muted" />
        ) : (
          <Icon name="check" size={18} />
        )}
      </View>
      <View style={styles.cell}>
        <Icon name="check" size={18} color="goldText" />
      </View>
    </View>
  );
};

export const AbilityTable = ({ isIdentityFirst }) => {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();

  return (
    <View style={[styles.table, { borderColor: colors.hairline }]}>
      <View aria-hidden style={[styles.row, { backgroundColor: colors.card }]}>
        <Text
          variant="label"
          weight="semibold"
          color="muted"
          style={styles.name}
        >
          {t("welcome.youCan")}
        </Text>
        {["now", "verified"].map((column) => (
          <Text
            key={column}
            variant="label"
            weight="semibold"
            color="muted"
            align="center"
            style={styles.cell}
          >
            {t(`welcome.${column}`)}
          </Text>
        ))}
      </View>
      {abilitiesOf(isIdentityFirst).map((ability) => (
        <Ability key={ability.name} {...ability} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {
    borderWidth: HAIRLINE,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 6,
  },
  ability: { borderTopWidth: HAIRLINE },
  name: { flex: 1.9 },
  cell: { flex: 1, alignItems: "center" },
});
