import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Collapsible from "react-native-collapsible";

import { Icon, Text, TextField, Touchable } from "../../../shared/components";

export const ReferralField = (field) => {
  const { t } = useTranslation("auth");
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isOpen = isUnfolded || Boolean(field.error);

  return (
    <View>
      <Touchable
        label={t("referral.toggle")}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsUnfolded(!isOpen)}
      >
        <Text variant="label" weight="semibold">
          {t("referral.toggle")}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} />
      </Touchable>
      <Collapsible collapsed={!isOpen} renderChildrenCollapsed={false}>
        <TextField
          label={t("referral.label")}
          autoCapitalize="characters"
          onFocus={() => setIsUnfolded(true)}
          {...field}
        />
      </Collapsible>
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 4,
  },
});
