// A tick repaints these, and nothing around them.

import { parseUnits } from "@tare/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatPrice,
  formatRounded,
  formatSignedPercent,
} from "../../../../helpers/formatNumber";
import { useIsIndexStale, useIsMarkOld, useMask } from "../../../../hooks";
import {
  Figure,
  Icon,
  ProgressBar,
  Row,
  Text,
} from "../../../../shared/components";
import { useMarkPrice, usePnl } from "../../../trade";
import { liquidationRisk, percentOfMargin } from "../../helpers/figures";
import { formatPnl } from "../../helpers/format";
import { Headline } from "../TitleRow";

const RISK_COLORS = {
  calm: "muted",
  warning: "warningText",
  critical: "downText",
};

export const LivePnl = ({ position }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { pnl, color } = usePnl(useMemo(() => [position], [position]));
  const percent = formatSignedPercent(
    percentOfMargin(pnl, parseUnits(position.margin)),
  );

  return (
    <Headline
      label={t("card.pnl", { percent })}
      value={mask(formatPnl(pnl))}
      note={percent}
      color={color}
      noteColor={color}
    />
  );
};

/** `as` is what draws the label and the value. */
export const LiveMark = ({ position, instrument, as: Cell = Figure }) => {
  const { t } = useTranslation("positions");
  const markPrice = useMarkPrice(position);
  const isStale = useIsIndexStale(position.symbol);
  const color = useIsMarkOld(position.symbol) ? "muted" : "text";

  return (
    <Cell
      label={t(isStale ? "figures.staleMark" : "figures.mark")}
      color={isStale ? "warningText" : color}
      value={formatPrice(markPrice, instrument)}
      align="right"
    />
  );
};

export const LiquidationMeter = ({ position, instrument }) => {
  const { t } = useTranslation("positions");
  const markPrice = useMarkPrice(position);
  const isOld = useIsMarkOld(position.symbol);

  if (!markPrice) return null;

  const { level, roomPercent, distancePercent } = liquidationRisk(
    position,
    markPrice,
    instrument,
  );
  const color = isOld ? "muted" : RISK_COLORS[level];

  return (
    <Row gap={6}>
      {level !== "calm" && (
        <Icon name="alert-triangle" size={14} color={color} />
      )}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        style={styles.distance}
      >
        {t(`card.distance.${position.side}`, {
          percent: formatRounded(distancePercent),
        })}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          label={t("card.room")}
          percent={roomPercent}
          color={level === "calm" && !isOld ? "gold" : color}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  distance: { flex: 1 },
  bar: { width: 64 },
});
