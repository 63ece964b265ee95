import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDateTime } from "../../../helpers/formatTime";
import { ValueRow } from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { DetailHeadline, DetailPage } from "../components/history/DetailPage";
import { statusTag } from "../components/history/status";

export const TransferDetailScreen = ({ route }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { transfer } = route.params;

  return (
    <DetailPage title={t("history.transfers.detail")}>
      <DetailHeadline movement={transfer} tag={statusTag("completed")} />
      <View>
        <ValueRow label={t("from")} value={nameOf(transfer.fromSubaccountId)} />
        <ValueRow label={t("to")} value={nameOf(transfer.toSubaccountId)} />
        <ValueRow
          label={t("transfer.time")}
          value={formatDateTime(transfer.createdAt)}
        />
      </View>
    </DetailPage>
  );
};
