import { parseUnits, renderRefusal } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMask } from "../../../hooks";
import {
  DetailPage,
  Notice,
  QueryView,
  ValueRow,
} from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { Destination } from "../components/Destination";
import { DetailHeadline } from "../components/history/DetailHeadline";
import {
  CancelWithdrawal,
  OfferToSave,
} from "../components/history/WithdrawalActions";
import { WithdrawalProgress } from "../components/history/WithdrawalProgress";
import { CostRows } from "../components/withdraw/CostRows";
import { formatNetwork } from "../helpers/format";
import { isCancelled, withdrawalTag } from "../helpers/statusTags";
import { useNetworks } from "../hooks/useNetworks";
import { useMovement } from "../queries";

const Details = ({ withdrawal }) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const nameOf = useSubaccountName();
  const { subaccountId, asset, network, amount, fee, free, status } =
    withdrawal;
  const reason = renderRefusal({
    code: withdrawal.reasonCode,
    reason: withdrawal.reason,
  });
  const { terms } = useNetworks(asset, network);
  const hasFailed = status === "failed";

  return (
    <>
      <DetailHeadline movement={withdrawal} tag={withdrawalTag(withdrawal)} />
      {hasFailed && (
        <Notice
          tone={isCancelled(withdrawal) ? "info" : "error"}
          title={reason}
          message={t(free ? "withdraw.refundedFree" : "withdraw.refunded")}
        />
      )}
      <WithdrawalProgress withdrawal={withdrawal} />
      <CancelWithdrawal withdrawal={withdrawal} />

      <View>
        <ValueRow
          label={t("network")}
          value={formatNetwork(terms ?? withdrawal)}
        />
        <ValueRow label={t("from")} value={nameOf(subaccountId)} />
        <CostRows
          asset={asset}
          amount={parseUnits(amount)}
          fee={parseUnits(fee)}
          freeLabel={fee === "0" && t("withdraw.free")}
          mask={mask}
          totalLabel={hasFailed ? t("withdraw.returned") : undefined}
        />
      </View>
      <Destination copyable payment={withdrawal} />
      {status === "completed" && <OfferToSave withdrawal={withdrawal} />}
    </>
  );
};

const WithdrawalDetailScreen = ({ route }) => {
  const { t } = useTranslation("wallet");
  const query = useMovement("withdrawals", route.params.id);

  return (
    <DetailPage
      gap={12}
      title={t("history.withdrawals.detail")}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(withdrawal) => <Details withdrawal={withdrawal} />}
      </QueryView>
    </DetailPage>
  );
};

export default WithdrawalDetailScreen;
