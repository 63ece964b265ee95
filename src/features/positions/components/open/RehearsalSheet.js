import { FlashList } from "@shopify/flash-list";
import { COLLATERAL } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { percentOf } from "../../../../helpers/amounts";
import {
  directionColor,
  formatAmount,
  formatPercent,
  formatPrice,
  formatRounded,
  formatSignedPercent,
} from "../../../../helpers/formatNumber";
import { marketName } from "../../../../helpers/marketName";
import { useMask, useSheet } from "../../../../hooks";
import {
  QueryView,
  Row,
  Sheet,
  Slider,
  Text,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { formatPnl } from "../../helpers/format";
import { useRehearsal } from "../../hooks/useRehearsal";

const MOVES = [-30, -15, 0, 15, 30];
const FIRST_MOVE = -10;
const KEEP_TO_TOP = { disabled: true };

const formatMove = (percent) => formatPercent(percent, { signed: true });

export const rehearsalSheetName = (subaccountId) => `rehearsal:${subaccountId}`;

const Event = ({ event, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { kind, move, symbol, side, quantity, price, result } = event;

  const at = formatPercent(move * 100n, { decimals: 1, signed: true });
  const title = t(`rehearsal.events.${kind}`, { market: marketName(symbol) });
  const detail = t(`rehearsal.trades.${quantity > 0n ? side : "nothing"}`, {
    size: mask(formatAmount(quantity, { asset: instrument.base })),
    price: formatPrice(price, instrument),
  });
  const outcome = result === null ? "" : mask(formatPnl(result));

  return (
    <Row
      accessible
      role="group"
      aria-label={[at, title, detail, outcome].filter(Boolean).join(", ")}
      style={styles.event}
    >
      <Text variant="label" weight="semibold" color="muted" style={styles.at}>
        {at}
      </Text>
      <View style={styles.fill}>
        <Text
          variant="label"
          weight="semibold"
          color={kind === "liquidation" ? "downText" : "text"}
        >
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <Text variant="label" weight="semibold" color={directionColor(result)}>
        {outcome}
      </Text>
    </Row>
  );
};

const Outcome = ({ events, markets, worth, worthNow }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const change = worth - worthNow;

  return (
    <>
      <ValueCard>
        <ValueRow
          label={t("rehearsal.worth")}
          value={mask(`${formatRounded(worth)} ${COLLATERAL}`)}
        />
        <ValueRow
          label={t("rehearsal.change")}
          value={`${mask(formatPnl(change))} (${formatSignedPercent(percentOf(change, worthNow))})`}
          color={directionColor(change)}
        />
      </ValueCard>

      <FlashList
        data={events}
        renderItem={({ item }) => (
          <Event event={item} instrument={markets[item.symbol].instrument} />
        )}
        maintainVisibleContentPosition={KEEP_TO_TOP}
        ListEmptyComponent={
          <Text variant="label" style={styles.event}>
            {t("rehearsal.calm")}
          </Text>
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" style={styles.event}>
            {t("rehearsal.caveat")}
          </Text>
        }
      />
    </>
  );
};

const Rehearsal = ({ subaccountId }) => {
  const { t } = useTranslation("positions");
  const [percent, setPercent] = useState(FIRST_MOVE);
  const query = useRehearsal(subaccountId, percent);

  return (
    <View style={styles.body}>
      <View>
        <Row spread>
          <Text color="muted" style={styles.fill}>
            {t("rehearsal.move")}
          </Text>
          <Text variant="hero">{formatMove(percent)}</Text>
        </Row>
        <Slider
          label={t("rehearsal.move")}
          value={percent}
          min={MOVES[0]}
          max={MOVES.at(-1)}
          origin={0}
          marks={MOVES}
          formatValue={formatMove}
          onChange={setPercent}
        />
      </View>
      <QueryView compact query={query}>
        {(outcome) => <Outcome {...outcome} />}
      </QueryView>
    </View>
  );
};

/** Tall, so that the slider stays under the thumb while the list grows. */
export const RehearsalSheet = ({ subaccountId }) => {
  const { t } = useTranslation("positions");
  const { visible, close } = useSheet(rehearsalSheetName(subaccountId));

  return (
    <Sheet tall visible={visible} title={t("rehearsal.title")} onClose={close}>
      <Rehearsal subaccountId={subaccountId} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: 12, paddingHorizontal: gutter.form },
  fill: { flex: 1 },
  event: { alignItems: "flex-start", paddingVertical: 8 },
  at: { minWidth: 52 },
});
