import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPrice, formatQuantity } from "../../../helpers/formatNumber";
import { formatTime } from "../../../helpers/formatTime";
import { useRecentTrades } from "../../../hooks";
import {
  EmptyState,
  Icon,
  QueryView,
  Row,
  Text,
} from "../../../shared/components";
import { SIDE_COLORS } from "../helpers/sideColors";
import { LEVEL_HEIGHT, LevelsSkeleton } from "./book/Levels";
import { ColumnHeads } from "./ColumnHeads";

const TradeRow = memo(({ trade, instrument }) => {
  const { t } = useTranslation("markets");
  const color = SIDE_COLORS[trade.side];
  const price = formatPrice(trade.price, instrument);
  const size = formatQuantity(trade.qty, instrument);
  const time = formatTime(trade.ts);

  return (
    <Row
      accessible
      role="group"
      aria-label={t(`trades.${trade.side}`, { price, size, time })}
      style={styles.row}
    >
      <Row gap={2} style={styles.cell}>
        <Icon
          name={trade.side === "buy" ? "arrow-up-right" : "arrow-down-right"}
          size={12}
          color={color}
        />
        <Text variant="caption" weight="semibold" color={color}>
          {price}
        </Text>
      </Row>
      <Text
        variant="caption"
        weight="medium"
        align="center"
        style={styles.cell}
      >
        {size}
      </Text>
      <Text variant="caption" color="muted" align="right" style={styles.cell}>
        {time}
      </Text>
    </Row>
  );
});

export const RecentTrades = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const { symbol, base, quote } = instrument;
  const query = useRecentTrades(symbol);

  return (
    <>
      <ColumnHeads
        names={[
          t("book.priceIn", { quote }),
          t("book.sizeIn", { base }),
          t("trades.time"),
        ]}
      />
      <QueryView
        compact
        query={query}
        skeleton={<LevelsSkeleton count={15} />}
        isEmpty={(trades) => trades.length === 0}
        empty={
          <EmptyState
            compact
            title={t("trades.emptyTitle")}
            hint={t("trades.emptyHint")}
          />
        }
      >
        {(trades) =>
          trades.map((trade) => (
            <TradeRow key={trade.id} trade={trade} instrument={instrument} />
          ))
        }
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: LEVEL_HEIGHT },
  cell: { flex: 1 },
});
