import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { Icon, Text, Touchable } from "../../../shared/components";
import { useVerdict } from "../hooks/useVerdict";
import { useCheck } from "../queries";

const Line = ({ title, icon = "shield", color = "muted", isQuiet }) => (
  <Touchable onPress={() => openScreen(ROUTES.SOLVENCY)} style={styles.line}>
    <Icon name={icon} size={14} color={color} />
    <Text variant="label" color={isQuiet ? "muted" : color} style={styles.text}>
      {title}
    </Text>
    <Icon name="chevron-right" size={16} color="muted" />
  </Touchable>
);

const VerdictLine = ({ check, isFetching }) => {
  const { t } = useTranslation("solvency");
  const verdict = useVerdict(check);

  // A stored check is old whenever the app has been closed for a while.
  if (verdict.isOld && isFetching) return <Line title={t("checking")} />;

  return <Line {...verdict} />;
};

export const SolvencyLine = () => {
  const { t } = useTranslation("solvency");
  const { data, isFetching, isError } = useCheck();

  if (data) return <VerdictLine check={data} isFetching={isFetching} />;
  if (isFetching) return <Line title={t("checking")} />;

  return (
    <Line title={t("unchecked")} color={isError ? "warningText" : "muted"} />
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginVertical: -12,
  },
  text: { flex: 1 },
});
