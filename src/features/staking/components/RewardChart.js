import { DAY_MS, max, parseUnits, TOKEN, utcDay } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { formatDate } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { Amount } from "../../../shared/Amount";
import { Row, Text } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";

const DAYS = 14;
const HEIGHT = 72;
const STUB_HEIGHT = 3;

/** The two weeks that end with the newest reward, oldest first. A refused reward counts for nothing. */
function daysOf(rewards) {
  const lastMs = Date.parse(rewards[0].date);

  return Array.from({ length: DAYS }, (_, index) => {
    const date = utcDay(lastMs - (DAYS - 1 - index) * DAY_MS);
    const reward = rewards.find(
      (entry) => entry.date === date && entry.status !== "refused",
    );

    return {
      date,
      amount: parseUnits(reward?.amount ?? "0"),
      isPaid: reward?.status === "paid",
    };
  });
}

export const RewardChart = ({ rewards, total }) => {
  const { t } = useTranslation("staking", { keyPrefix: "rewards" });
  const { colors } = useTheme();
  const mask = useMask();

  const days = daysOf(rewards);
  const best = days.map(({ amount }) => amount).reduce(max);
  const heightOf = (amount) =>
    Math.max(STUB_HEIGHT, (HEIGHT * Number(amount)) / Number(max(best, 1n)));

  return (
    <View style={styles.chart}>
      <View>
        <Text variant="caption" color="muted">
          {t("total")}
        </Text>
        <Amount variant="title" value={total} asset={TOKEN} />
      </View>

      <Row
        accessible
        role="img"
        aria-label={t("chart", {
          days: DAYS,
          best: mask(formatAmount(best, { asset: TOKEN })),
        })}
        gap={6}
        style={styles.bars}
      >
        {days.map(({ date, amount, isPaid }) => (
          <View
            key={date}
            style={[
              styles.bar,
              {
                height: heightOf(amount),
                backgroundColor: isPaid ? colors.gold : colors.track,
              },
            ]}
          />
        ))}
      </Row>

      <Row aria-hidden spread>
        {[days[0], days.at(-1)].map(({ date }) => (
          <Text key={date} variant="micro" color="muted">
            {formatDate(date)}
          </Text>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 8, paddingTop: 16, paddingBottom: 8 },
  bars: { height: HEIGHT, alignItems: "flex-end" },
  bar: { flex: 1, borderRadius: radius.tag },
});
