import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import {
  Card,
  DetailPage,
  Notice,
  ProgressBar,
  QueryView,
  Text,
  ValueRow,
} from "../../../shared/components";
import { RestrictionNotice } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { Destination } from "../components/Destination";
import { DetailHeadline } from "../components/history/DetailHeadline";
import { formatNetwork } from "../helpers/format";
import { depositTag } from "../helpers/statusTags";
import { useNetworks } from "../hooks/useNetworks";
import { useMovement } from "../queries";

const Confirmations = ({ seen, needed }) => {
  const { t } = useTranslation("wallet");

  return (
    <Card variant="filled" gap={10}>
      <ProgressBar
        label={t("deposit.confirmations")}
        percent={Math.min(100, (100 * seen) / needed)}
      />
      <Text variant="label" color="muted">
        {t("deposit.confirmingHint", { count: needed })}
      </Text>
    </Card>
  );
};

const Details = ({ deposit }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { terms } = useNetworks(deposit.asset, deposit.network);
  const isCredited = deposit.status === "completed";

  return (
    <>
      <DetailHeadline movement={deposit} tag={depositTag(deposit, terms)} />
      {deposit.status === "failed" && (
        <Notice tone="error" message={t("deposit.dropped")} />
      )}
      {Boolean(deposit.heldFor) && (
        <>
          <Notice icon="clock" message={t("deposit.held")} />
          <RestrictionNotice activity="deposits" />
        </>
      )}
      {deposit.status === "pending" && !deposit.heldFor && terms && (
        <Confirmations
          seen={deposit.confirmations}
          needed={terms.confirmations}
        />
      )}

      <View>
        <ValueRow
          label={t("network")}
          value={formatNetwork(terms ?? deposit)}
        />
        <ValueRow label={t("to")} value={nameOf(deposit.subaccountId)} />
        <ValueRow
          label={t("deposit.seenAt")}
          value={formatDateTime(deposit.createdAt)}
        />
        {isCredited && (
          <ValueRow
            label={t("deposit.creditedAt")}
            value={formatDateTime(deposit.updatedAt)}
          />
        )}
      </View>
      <Destination copyable payment={deposit} />
    </>
  );
};

const DepositDetailScreen = ({ route }) => {
  const { t } = useTranslation("wallet");
  const query = useMovement("deposits", route.params.id);

  return (
    <DetailPage
      gap={12}
      title={t("history.deposits.detail")}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(deposit) => <Details deposit={deposit} />}
      </QueryView>
    </DetailPage>
  );
};

export default DepositDetailScreen;
