import { abs, max, ONE, parseUnits, utcDay } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { monthOf } from "../../../helpers/days";
import { formatCompact } from "../../../helpers/formatNumber";
import { useMask, useSubaccounts } from "../../../hooks";
import { QueryView, Skeleton, Text } from "../../../shared/components";
import { MonthGrid } from "../../../shared/MonthGrid";
import { useGain } from "../hooks/useGain";
import { useDaysOfMonth } from "../queries";
import { DaySheet } from "./DaySheet";

const FILLS = { upText: "upTint", downText: "downTint", muted: "card" };

/** Three digits, which is what fits a day: `+1.25`, `−48.0`, `+125K`. */
function formatTiny(usd) {
  const wholeDigits = String(abs(parseUnits(usd)) / ONE).length;
  const decimals = 2 - ((wholeDigits - 1) % 3);

  return formatCompact(usd, { decimals, signed: true });
}

/** `results` end with today, and are kept fresh, so they stand in for the month's own days. */
export const Calendar = ({ results, subaccountId }) => {
  const { t } = useTranslation("performance");
  const mask = useMask();
  const gainOf = useGain();
  const lastDay = results.days.at(-1).date;
  const [month, setMonth] = useState(monthOf(lastDay));
  const [openDate, setOpenDate] = useState(null);

  const query = useDaysOfMonth(month, subaccountId);
  const days = [...(query.data?.days ?? []), ...results.days];
  const pnlByDate = new Map(days.map(({ date, pnlUsd }) => [date, pnlUsd]));

  const oldest = useSubaccounts().data?.find(({ id, isMain }) =>
    subaccountId ? id === subaccountId : isMain,
  );
  const firstDay = max(
    utcDay(oldest?.createdAt ?? results.days[0].date),
    results.unknownBefore ?? "",
  );

  function lookOf(date) {
    if (!pnlByDate.has(date)) return {};

    const pnlUsd = pnlByDate.get(date);
    const { value, color } = gainOf(pnlUsd);
    const note = mask(formatTiny(pnlUsd));
    return { fill: FILLS[color], ink: color, note, spoken: value };
  }

  return (
    <View style={styles.calendar}>
      <MonthGrid
        endsEarly
        month={month}
        firstDay={firstDay}
        lastDay={lastDay}
        lookOf={lookOf}
        onMonth={setMonth}
        onDay={setOpenDate}
      />
      <QueryView compact query={query} skeleton={<Skeleton height={16} />}>
        {() => (
          <Text variant="caption" color="muted">
            {t("calendarHint")}
          </Text>
        )}
      </QueryView>
      <DaySheet
        date={openDate}
        subaccountId={subaccountId}
        onClose={() => setOpenDate(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { gap: 8 },
});
