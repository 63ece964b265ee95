import { MODES, statusOf } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useIsIndexStale, usePreference } from "../../../hooks";
import { Notice } from "../../../shared/components";
import { RestrictionNotice, WriteOutcome } from "../../../shared/status";
import { describeStatus, PerpStats } from "../../markets";
import { useOrderBasis } from "../hooks/useOrderBasis";
import { ConfirmOrderSheet } from "./ConfirmOrderSheet";
import { FoldingChart } from "./FoldingChart";
import { FormPage } from "./FormPage";
import { LossLeft, LossLimitReached } from "./LossLeft";
import { PositionStrip } from "./PositionStrip";
import { WhileOpen } from "./WhileOpen";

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
