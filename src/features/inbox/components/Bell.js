import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { Icon, Text, Touchable } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";
import { useUnread } from "../queries";

export const Bell = ({ style }) => {
  const { t } = useTranslation("inbox");
  const { colors } = useTheme();
  const unread = useUnread();

  return (
    <Touchable
      label={t("bell", unread)}
      onPress={() => openScreen(ROUTES.INBOX)}
      style={[styles.bell, style]}
    >
      <Icon name="bell" />
      {unread.count > 0 && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.downText, borderColor: colors.page },
          ]}
        >
          <Text
            variant="micro"
            weight="semibold"
            color="onDirection"
            align="center"
            allowFontScaling={false}
          >
            {t("badge", unread)}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bell: { alignItems: "center" },
  badge: {
    position: "absolute",
    top: 3,
    right: 2,
    minWidth: 20,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
