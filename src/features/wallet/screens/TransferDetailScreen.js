import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import { DetailPage, ValueRow } from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { DetailHeadline } from "../components/history/DetailHeadline";
import { statusTag } from "../helpers/statusTags";

const TransferDetailScreen = ({ route }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { transfer } = route.params;

  return (
    <DetailPage gap={12} title={t("history.transfers.detail")}>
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

export default TransferDetailScreen;
