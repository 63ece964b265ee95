import { isStopType, MODES, statusOf } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsIndexStale, usePreference } from "../../../hooks";
import { Notice, PageBody, Skeleton } from "../../../shared/components";
import { RestrictionNotice, WriteOutcome } from "../../../shared/status";
import { gutter, TOUCH_TARGET, useIsShortPhone } from "../../../theme";
import { describeStatus, NarrowBook, PerpStats } from "../../markets";
import { useOrderForm } from "../hooks/useOrderForm";
import { ConfirmOrderSheet } from "./ConfirmOrderSheet";
import { FoldingChart } from "./FoldingChart";
import { OrderForm } from "./form/OrderForm";
import { ReviewButton } from "./form/ReviewButton";
import { LeveragePrimer } from "./LeveragePrimer";
import { LossLeft, LossLimitReached } from "./LossLeft";
import { PositionStrip } from "./PositionStrip";

// Enough to stand as high as the form.
const BOOK_LEVELS = 8;

const Columns = ({ book, form }) => (
  <View style={styles.columns}>
    <View style={styles.book}>{book}</View>
    <View style={styles.form}>{form}</View>
  </View>
);

const StaleIndexNotice = ({ symbol }) => {
  const { t } = useTranslation("trade");
  const isStale = useIsIndexStale(symbol);

  return (
    isStale && <Notice tone="warning" icon="clock" message={t("staleIndex")} />
  );
};

/** One market's book and order form, with what stands in the way of trading there. */
export const OrderDesk = ({ instrument, mode, children }) => {
  const { t } = useTranslation("trade");
  const form = useOrderForm({ instrument, mode });
  const { account, submission } = form;
  const { hasPositions, paysFunding } = MODES[mode];
  const status = describeStatus(instrument);
  const [showsChart] = usePreference("chartOnTrade");
  const hasLossLimit = Boolean(form.limits?.dailyLoss);

  // The button leaves the form wherever the form's end would be out of sight.
  const isLongForm =
    hasPositions || form.draft.hasStops || isStopType(form.draft.type);
  const pinsButton =
    useIsShortPhone() ||
    showsChart ||
    isLongForm ||
    status !== null ||
    form.isRestricted;
  const button = <ReviewButton form={form} />;

  return (
    <PageBody scroll gutter="trade" gap={4} footer={pinsButton && button}>
      <RestrictionNotice activity={form.activity} />
      <Notice {...status} />
      {hasPositions && !statusOf(instrument).refusesAll && (
        <StaleIndexNotice symbol={instrument.symbol} />
      )}
      <Notice
        tone="error"
        message={account.error?.reason}
        action={{ label: t("common:retry"), onPress: account.retry }}
      />
      {!submission.visible && <WriteOutcome write={submission.write} />}
      {hasLossLimit && <LossLimitReached subaccountId={form.subaccountId} />}
      {paysFunding && <PerpStats instrument={instrument} />}
      {showsChart && <FoldingChart instrument={instrument} />}

      <Columns
        book={
          <NarrowBook
            instrument={instrument}
            levelsPerSide={BOOK_LEVELS}
            onPick={form.pickLevel}
          />
        }
        form={<OrderForm form={form} button={!pinsButton && button} />}
      />
      {hasLossLimit && <LossLeft subaccountId={form.subaccountId} />}
      {account.position && (
        <PositionStrip position={account.position} instrument={instrument} />
      )}
      {children}

      <LeveragePrimer primer={form.primer} onAccept={form.acceptPrimer} />
      <ConfirmOrderSheet submission={submission} />
    </PageBody>
  );
};

const blocks = (count, height) =>
  Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} height={height} style={styles.block} />
  ));

export const OrderDeskSkeleton = () => (
  <View style={styles.skeleton}>
    <Columns book={blocks(16, 18)} form={blocks(8, TOUCH_TARGET)} />
  </View>
);

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 12 },
  book: { flex: 38 },
  form: { flex: 62 },
  skeleton: { paddingHorizontal: gutter.trade },
  block: { marginTop: 8 },
});
