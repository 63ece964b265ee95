import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Touchable } from "../../../shared/components";
import { useTheme } from "../../../theme";
import { useAlertOpener } from "../hooks/useAlertForm";
import { useAlertsIn } from "../queries";

/** For a market's header. It is an alarm clock, since the bell is the inbox, and gold while an alert waits. */
export const AlertButton = ({ symbol }) => {
  const { t } = useTranslation("alerts");
  const { colors } = useTheme();
  const open = useAlertOpener();
  const count = useAlertsIn(symbol).length;

  return (
    <Touchable
      label={t("open", { count })}
      onPress={() => open({ symbol })}
      style={styles.button}
    >
      <Ionicons
        aria-hidden
        name={count > 0 ? "alarm" : "alarm-outline"}
        size={22}
        color={count > 0 ? colors.gold : colors.outline}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
