import { utcDay } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatUsd } from "../../../helpers/formatNumber";
import { formatDate } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { serverNow } from "../../../services";
import { Notice, ValueCard, ValueRow } from "../../../shared/components";
import { sumDays } from "../helpers/sumDays";
import { useGain } from "../hooks/useGain";

/** How the value at the start of some days became that at their end, and what is not known of them. */
export const Reckoning = ({
  results: { days, unknownBefore },
  subaccountId,
}) => {
  const { t } = useTranslation("performance");
  const mask = useMask();
  const gainOf = useGain();

  const { opening, netDeposits, pnl, closing } = sumDays(days);
  const endsToday = days.at(-1).date === utcDay(serverNow());
  const estimates = days.filter(({ estimated }) => estimated);

  return (
    <View style={styles.reckoning}>
      <ValueCard>
        <ValueRow label={t("opening")} value={mask(formatUsd(opening))} />
        <ValueRow
          label={t("netDeposits", { context: subaccountId && "subaccount" })}
          value={gainOf(netDeposits).value}
        />
        <ValueRow label={t("pnl")} {...gainOf(pnl)} />
        <ValueRow
          label={t(endsToday ? "now" : "closing")}
          value={mask(formatUsd(closing))}
        />
      </ValueCard>

      {days[0].date === unknownBefore && (
        <Notice
          message={t("unknownBefore", { date: formatDate(unknownBefore) })}
        />
      )}
      {estimates.length > 0 && (
        <Notice
          message={t("estimated", {
            count: estimates.length,
            date: formatDate(estimates[0].date),
          })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  reckoning: { gap: 8 },
});
