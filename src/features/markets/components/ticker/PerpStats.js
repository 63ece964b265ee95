import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatCountdown } from "../../../../helpers/formatTime";
import {
  useIsIndexStale,
  useIsMarkOld,
  useSecondsUntil,
  useTicker,
} from "../../../../hooks";
import { Row } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";
import { formatFundingRate } from "../../helpers/formatFundingRate";
import { isOnOffer } from "../../helpers/marketStatus";
import { Stat } from "./Stat";

const Funding = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const fundingAt = useTicker(
    instrument.symbol,
    (ticker) => ticker.nextFundingAt,
  );
  const secondsLeft = useSecondsUntil(fundingAt);

  function format(rate) {
    const percent = formatFundingRate(rate);
    const countdown = formatCountdown(secondsLeft, { withHours: true });

    return rate ? `${percent} / ${countdown}` : percent;
  }

  return (
    <Stat
      instrument={instrument}
      label={t("stats.funding")}
      field="fundingRate"
      format={format}
      align="right"
    />
  );
};

export const PerpStats = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const { colors } = useTheme();
  const isStale = useIsIndexStale(instrument.symbol);
  const color = useIsMarkOld(instrument.symbol) ? "muted" : "text";
  if (!isOnOffer(instrument)) return null;

  return (
    <Row spread style={[styles.strip, { backgroundColor: colors.card }]}>
      <Stat
        instrument={instrument}
        label={t(isStale ? "stats.staleMark" : "stats.mark")}
        field="markPrice"
        color={color}
      />
      <Stat
        instrument={instrument}
        label={t(isStale ? "stats.staleIndex" : "stats.index")}
        field="indexPrice"
        color={color}
      />
      <Funding instrument={instrument} />
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexWrap: "wrap",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
});
