import { utcDay } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UNKNOWN } from "../../../helpers/formatNumber";
import { openScreen, ROUTES } from "../../../routes";
import { serverNow } from "../../../services";
import { Icon, Row, Text, Touchable } from "../../../shared/components";
import { sumDays } from "../helpers/sumDays";
import { useGain } from "../hooks/useGain";
import { useRecentDays } from "../queries";
import { Curve } from "./Curve";

/** Today's PnL over `children`, beside the curve of 30 days. It leads to Performance. */
export const TodayChange = ({ children }) => {
  const { t } = useTranslation("performance");
  const gainOf = useGain();
  const days = useRecentDays().data?.days ?? [];

  // What was stored for offline use may end on an earlier day.
  const today = days.find(({ date }) => date === utcDay(serverNow()));
  const { value, color } = today
    ? gainOf(today.pnlUsd, sumDays([today]).capital)
    : { value: UNKNOWN, color: "muted" };

  return (
    <Touchable
      accessibilityHint={t("open")}
      onPress={() => openScreen(ROUTES.PERFORMANCE)}
      style={styles.block}
    >
      <View style={styles.lines}>
        <Row gap={6} style={styles.today}>
          <Text variant="label" color="muted">
            {t("today")}
          </Text>
          <Text variant="label" weight="semibold" color={color}>
            {value}
          </Text>
        </Row>
        {children}
      </View>
      {days.length > 0 && (
        <Curve values={sumDays(days).curve} width={84} height={38} />
      )}
      <Icon name="chevron-right" size={16} color="muted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: { flexDirection: "row", alignItems: "center", gap: 4 },
  lines: { flex: 1, gap: 2 },
  today: { flexWrap: "wrap", rowGap: 0 },
});
