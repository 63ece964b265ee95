import { backingOf, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import {
  QueryView,
  Section,
  SkeletonRows,
  ValueRow,
} from "../../../shared/components";
import { HAIRLINE, useTheme } from "../../../theme";
import { formatCover, isShort } from "../helpers/cover";
import { HISTORY_LENGTH, useTotalsOf } from "../queries";

const FULL_COVER_HEIGHT = 40;
const MOST_DRAWN = 1.5;

function heightOf(total) {
  const owed = Number(parseUnits(total.liabilities));
  const cover = owed > 0 ? Number(backingOf(total)) / owed : 1;

  return FULL_COVER_HEIGHT * Math.min(cover, MOST_DRAWN);
}

const Bars = ({ totals }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.bars, { backgroundColor: colors.soft }]}>
      {totals.map((total) => (
        <View key={total.takenAt} style={styles.slot}>
          <View
            style={{
              height: heightOf(total),
              backgroundColor: colors[isShort(total) ? "down" : "up"],
            }}
          />
        </View>
      ))}
      <View style={[styles.fullCover, { backgroundColor: colors.muted }]} />
    </View>
  );
};

export const CoverHistory = ({ asset }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "history" });

  return (
    <Section title={t("title")} explanation={t("explanation")}>
      <QueryView
        compact
        query={useTotalsOf(asset)}
        skeleton={<SkeletonRows count={3} />}
      >
        {(totals) => (
          <>
            <Bars totals={totals} />
            {totals.map((total) => (
              <ValueRow
                small
                key={total.takenAt}
                label={formatDateTime(total.takenAt)}
                value={formatCover(total)}
                color={isShort(total) ? "downText" : "text"}
              />
            ))}
          </>
        )}
      </QueryView>
    </Section>
  );
};

const styles = StyleSheet.create({
  bars: {
    height: FULL_COVER_HEIGHT * MOST_DRAWN,
    flexDirection: "row-reverse",
    alignItems: "flex-end",
    marginVertical: 8,
  },
  slot: { width: `${100 / HISTORY_LENGTH}%`, paddingHorizontal: 1 },
  fullCover: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: FULL_COVER_HEIGHT,
    height: HAIRLINE,
  },
});
