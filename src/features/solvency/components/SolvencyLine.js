import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { Icon, Text, Touchable } from "../../../shared/components";
import { useEarlierFailures } from "../failures";
import { BAD, useVerdict } from "../hooks/useVerdict";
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

const VerdictLine = ({ query }) => <Line {...useVerdict(query)} />;

export const SolvencyLine = () => {
  const { t } = useTranslation("solvency");
  const query = useCheck();
  const { failures, isFailing } = useEarlierFailures(query.data);

  if (failures.length > 0 && !isFailing)
    return <Line {...BAD} title={t("earlier.line")} />;
  if (query.data) return <VerdictLine query={query} />;
  if (query.isError) return <Line title={t("unchecked")} color="warningText" />;

  const kind = query.isPaused ? "offline" : "checking";
  return <Line title={t(`verdicts.${kind}.title`)} />;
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
