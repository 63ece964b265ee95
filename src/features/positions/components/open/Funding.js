// What only a perpetual has: its funding, and its place in the deleveraging queue.

import { fundingPayment, isGiven, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UNKNOWN } from "../../../../helpers/formatNumber";
import { formatDateTime, formatMinute } from "../../../../helpers/formatTime";
import { useMask, useTicker } from "../../../../hooks";
import {
  Icon,
  QueryView,
  Row,
  Sheet,
  SkeletonRows,
  Text,
  TextLink,
  Touchable,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";
import { toRulesPosition } from "../../../trade";
import { formatCharge } from "../../helpers/format";
import { useFundingPayments, useQueuePlace } from "../../queries";
import { PositionTitle } from "../PositionTitle";

const FIFTHS = [1, 2, 3, 4, 5];

/** What was paid shows with a minus, and what was received with a plus. */
const formatPaid = (paid) => formatCharge(-paid, { signed: true });

/** A `label` and a `value`. Its caller repaints only when one of them changes. */
function useNextFunding(position) {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const time = useTicker(position.symbol, (ticker) => ticker.nextFundingAt);
  const payment = useTicker(position.symbol, ({ markPrice, fundingRate }) =>
    isGiven(markPrice) && isGiven(fundingRate)
      ? formatPaid(
          fundingPayment(
            toRulesPosition(position),
            parseUnits(markPrice),
            parseUnits(fundingRate),
          ),
        )
      : null,
  );

  return {
    label: time
      ? t("funding.nextAt", { time: formatMinute(time) })
      : t("funding.next"),
    value: payment ? mask(payment) : UNKNOWN,
  };
}

/** All five are lit at the front of the queue, and one at its end. */
const QueueLights = ({ queue }) => {
  const { colors } = useTheme();
  const lit = queue
    ? 5 - Math.round((4 * (queue.place - 1)) / Math.max(1, queue.of - 1))
    : 0;

  return (
    <Row gap={2}>
      {FIFTHS.map((fifth) => (
        <View
          key={fifth}
          style={[
            styles.light,
            { backgroundColor: fifth <= lit ? colors.muted : colors.track },
          ]}
        />
      ))}
    </Row>
  );
};

export const FundingLine = ({ position, onPress }) => {
  const { t } = useTranslation("positions");
  const next = useNextFunding(position);
  const { data: queue } = useQueuePlace(position);
  const place = queue ? t("queue.place", queue) : UNKNOWN;

  return (
    <Touchable
      label={`${next.label}: ${next.value}, ${t("queue.title")}: ${place}`}
      onPress={onPress}
      style={styles.line}
    >
      <Row gap={6}>
        <Text
          variant="caption"
          weight="medium"
          color="muted"
          style={styles.next}
        >
          {`${next.label}: ${next.value}`}
        </Text>
        <Text variant="caption" weight="medium" color="muted">
          {t("queue.short")}
        </Text>
        <QueueLights queue={queue} />
        <Icon name="chevron-right" size={14} color="muted" />
      </Row>
    </Touchable>
  );
};

const PastPayments = ({ position }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const query = useFundingPayments(position.id);

  return (
    <View>
      <Text role="heading" variant="label" weight="semibold">
        {t("funding.past")}
      </Text>
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonRows count={2} />}
        isEmpty={(payments) => payments.length === 0}
        empty={
          <Text variant="label" color="muted">
            {t("funding.none")}
          </Text>
        }
      >
        {(payments) =>
          payments.map(({ id, paid, createdAt }) => (
            <ValueRow
              key={id}
              label={formatDateTime(createdAt)}
              value={mask(formatPaid(parseUnits(paid)))}
            />
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <TextLink
          underline
          label={t("funding.earlier")}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
};

const Standing = ({ position }) => {
  const { t } = useTranslation("positions");
  const { data: queue } = useQueuePlace(position);

  return (
    <>
      <ValueCard>
        <ValueRow {...useNextFunding(position)} />
        <ValueRow
          label={t("queue.title")}
          value={queue ? t("queue.place", queue) : UNKNOWN}
        />
      </ValueCard>
      <Text variant="caption" color="muted">
        {t("funding.explanation")}
      </Text>
    </>
  );
};

export const FundingSheet = ({
  position,
  instrument,
  visible,
  hasEnded,
  close,
}) => {
  const { t } = useTranslation("positions");

  return (
    <Sheet
      visible={visible}
      title={t("funding.title")}
      gap={12}
      onClose={close}
    >
      <PositionTitle position={position} instrument={instrument} />
      {!hasEnded && <Standing position={position} />}
      <PastPayments position={position} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Its touch target is taller than its one line.
  line: { marginTop: -14, marginBottom: -10 },
  next: { flex: 1 },
  light: { width: 3, height: 10, borderRadius: radius.pill },
});
