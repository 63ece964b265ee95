import { utcDay } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { addMonths, monthOf } from "../../../../helpers/days";
import { formatDate } from "../../../../helpers/formatTime";
import { serverNow } from "../../../../services";
import { Text } from "../../../../shared/components";
import { MonthGrid } from "../../../../shared/MonthGrid";

const MONTHS_BACK = 240;

/** Two taps, in either order, choose the days `from` and `to`. A third starts again. */
export const DayRangePicker = ({ value: { from, to }, onChange }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "export.days" });
  const today = utcDay(serverNow());
  const [month, setMonth] = useState(monthOf(from ?? today));

  function choose(day) {
    const [first, last] = from && !to ? [from, day].sort() : [day];
    onChange({ from: first, to: last });
  }

  function lookOf(day) {
    if (day === from || day === to)
      return { fill: "primary", ink: "onPrimary", spoken: t("chosen") };

    return day > from && day < to ? { fill: "soft" } : {};
  }

  const prompt = from ? t("last", { from: formatDate(from) }) : t("first");

  return (
    <View style={styles.picker}>
      <Text weight="medium">
        {to
          ? t("both", { from: formatDate(from), to: formatDate(to) })
          : prompt}
      </Text>
      <MonthGrid
        month={month}
        firstDay={addMonths(today, -MONTHS_BACK)}
        lastDay={today}
        lookOf={lookOf}
        onMonth={setMonth}
        onDay={choose}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay under the thumb as the months change.
  picker: { minHeight: 346 },
});
