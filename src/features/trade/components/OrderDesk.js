import { isStopType, MODES, statusOf } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsIndexStale, usePreference } from "../../../hooks";
import { Notice, PageBody, Skeleton } from "../../../shared/components";
import { RestrictionNotice, WriteOutcome } from "../../../shared/status";
import { gutter, TOUCH_TARGET, useIsShortPhone } from "../../../theme";
import { describeStatus, NarrowBook, PerpStats } from "../../markets";
import { useOrderBasis } from "../hooks/useOrderBasis";
import { useOrderForm } from "../hooks/useOrderForm";
import { ConfirmOrderSheet } from "./ConfirmOrderSheet";
import { FoldingChart } from "./FoldingChart";
import { OrderForm } from "./form/OrderForm";
import { ReviewButton } from "./form/ReviewButton";
import { LeveragePrimer } from "./LeveragePrimer";
import { LossLeft, LossLimitReached } from "./LossLeft";
import { PositionStrip } from "./PositionStrip";
import { WhileOpen } from "./WhileOpen";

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

/** The part of the desk that repaints with each keystroke. What it is given `above` and `below` does not. */
const FormPage = ({ basis, isPushedDown, above, below }) => {
  const form = useOrderForm(basis);
  const { instrument, mode, draft, primer } = form;

  // The button leaves the form wherever the form's end would be out of sight.
  const isLongForm =
    MODES[mode].hasPositions || draft.hasStops || isStopType(draft.type);
  const pinsButton = useIsShortPhone() || isLongForm || isPushedDown;
  const button = <ReviewButton form={form} />;

  return (
    <PageBody scroll gutter="trade" gap={4} footer={pinsButton && button}>
      {above}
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
      {below}

      <WhileOpen visible={primer.visible}>
        <LeveragePrimer primer={primer} onAccept={form.acceptPrimer} />
      </WhileOpen>
    </PageBody>
  );
};

/** One market's book and order form, with what stands in the way of trading there. */
export const OrderDesk = ({ instrument, mode, children }) => {
  const { t } = useTranslation("trade");
  const basis = useOrderBasis({ instrument, mode });
  const { subaccountId, account, submission } = basis;
  const { hasPositions, paysFunding } = MODES[mode];
  const status = describeStatus(instrument);
  const [showsChart] = usePreference("chartOnTrade");
  const hasLossLimit = Boolean(account.limits?.dailyLoss);

  const above = (
    <>
      <RestrictionNotice activity={basis.activity} />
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
      {hasLossLimit && <LossLimitReached subaccountId={subaccountId} />}
      {paysFunding && <PerpStats instrument={instrument} />}
      {showsChart && <FoldingChart instrument={instrument} />}
    </>
  );

  const below = (
    <>
      {hasLossLimit && <LossLeft subaccountId={subaccountId} />}
      {account.position && (
        <PositionStrip position={account.position} instrument={instrument} />
      )}
      {children}

      <WhileOpen visible={submission.visible}>
        <ConfirmOrderSheet submission={submission} />
      </WhileOpen>
    </>
  );

  return (
    <FormPage
      basis={basis}
      isPushedDown={showsChart || status !== null || basis.isRestricted}
      above={above}
      below={below}
    />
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
