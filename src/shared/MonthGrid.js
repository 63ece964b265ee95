import { clamp } from "@tare/rules";
import chunk from "lodash/chunk";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { addMonths, daysIn, monthOf, weekdayOf } from "../helpers/days";
import { formatDate, formatMonth } from "../helpers/formatTime";
import { DISABLED_OPACITY, radius, TOUCH_TARGET, useTheme } from "../theme";
import { IconButton, Row, Text, Touchable } from "./components";

const DAYS_A_WEEK = 7;

const STEPS = [
  { name: "previousYear", icon: "chevrons-left", months: -12 },
  { name: "previousMonth", icon: "chevron-left", months: -1 },
  { name: "nextMonth", icon: "chevron-right", months: 1 },
  { name: "nextYear", icon: "chevrons-right", months: 12 },
];

const Day = ({ date, look: { fill, ink, note, spoken }, ...press }) => {
  const { colors } = useTheme();

  return (
    <Touchable
      label={[formatDate(date), spoken].filter(Boolean).join(", ")}
      style={[styles.cell, press.disabled && styles.disabled]}
      {...press}
    >
      <View style={[styles.day, { backgroundColor: colors[fill] }]}>
        <Text variant="label" weight="medium" color={note ? "text" : ink}>
          {String(Number(date.slice(-2)))}
        </Text>
        {Boolean(note) && (
          <Text variant="micro" color={ink} allowFontScaling={false}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

/**
 * A month of UTC days, of which those from `firstDay` to `lastDay` can be tapped. `lookOf(day)` gives a day's theme
 * colours `fill` and `ink`, a `note` under its number, and what is `spoken` after its date. If it `endsEarly`, the
 * weeks after `lastDay` are left out.
 */
export const MonthGrid = ({
  month,
  firstDay,
  lastDay,
  endsEarly,
  lookOf,
  onMonth,
  onDay,
}) => {
  const { t } = useTranslation("calendar");
  const weeks = chunk(
    [...Array(weekdayOf(month)).fill(null), ...daysIn(month)],
    DAYS_A_WEEK,
  ).filter((week) => !endsEarly || week.find(Boolean) <= lastDay);

  return (
    <View>
      <Row gap={0}>
        <Text role="heading" variant="subtitle" style={styles.month}>
          {formatMonth(month)}
        </Text>
        {STEPS.map(({ name, icon, months }) => {
          const target = monthOf(
            clamp(addMonths(month, months), firstDay, lastDay),
          );

          return (
            <IconButton
              key={name}
              icon={icon}
              size={18}
              label={t(name)}
              disabled={target === month}
              onPress={() => onMonth(target)}
            />
          );
        })}
      </Row>

      <View style={styles.grid}>
        <Row aria-hidden gap={0} style={styles.weekdays}>
          {t("weekdays")
            .split(" ")
            .map((name, index) => (
              <Text
                key={index}
                variant="micro"
                color="muted"
                align="center"
                style={styles.cell}
              >
                {name}
              </Text>
            ))}
        </Row>

        {weeks.map((week, index) => (
          <Row key={index} gap={0} style={index === 0 && styles.firstWeek}>
            {week.filter(Boolean).map((date) => (
              <Day
                key={date}
                date={date}
                look={lookOf(date)}
                disabled={date < firstDay || date > lastDay}
                onPress={() => onDay(date)}
              />
            ))}
          </Row>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the gutters, so that each day still fits a thumb.
  grid: {
    width: "100%",
    minWidth: DAYS_A_WEEK * TOUCH_TARGET,
    alignSelf: "center",
  },
  month: { flex: 1 },
  weekdays: { paddingBottom: 4 },
  firstWeek: { justifyContent: "flex-end" },
  cell: { width: `${100 / DAYS_A_WEEK}%` },
  disabled: { opacity: DISABLED_OPACITY },
  day: {
    minHeight: TOUCH_TARGET - 3,
    margin: 1.5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
  },
});
