import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { formatDate, formatDateTime } from "../../../../helpers/formatTime";
import { useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { AmountRow, CoinIcon } from "../../../../shared/components";
import { useSubaccountName } from "../../../../shared/subaccounts";
import { depositTag, withdrawalTag } from "../../helpers/statusTags";
import { useNetworks } from "../../hooks/useNetworks";

const CoinRow = ({
  movement: { asset, status, createdAt },
  amount,
  ...row
}) => {
  const mask = useMask();

  return (
    <AmountRow
      left={<CoinIcon asset={asset} />}
      title={asset}
      caption={formatDateTime(createdAt)}
      amount={mask(amount)}
      color={status === "failed" ? "muted" : "text"}
      {...row}
    />
  );
};

const DepositRow = ({ movement }) => {
  const { terms } = useNetworks(movement.asset, movement.network);

  return (
    <CoinRow
      movement={movement}
      amount={formatAmount(movement.amount, { signed: true })}
      tag={depositTag(movement, terms)}
      onPress={() => openScreen(ROUTES.DEPOSIT_DETAIL, { id: movement.id })}
    />
  );
};

const WithdrawalRow = ({ movement }) => {
  const { t } = useTranslation("wallet");

  return (
    <CoinRow
      movement={movement}
      badge={movement.free && { label: t("withdraw.free"), tone: "gold" }}
      amount={formatAmount(-parseUnits(movement.amount))}
      tag={withdrawalTag(movement)}
      onPress={() => openScreen(ROUTES.WITHDRAWAL_DETAIL, { id: movement.id })}
    />
  );
};

const TransferRow = ({ movement }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();

  return (
    <CoinRow
      movement={movement}
      title={t("transfer.into", {
        asset: movement.asset,
        name: nameOf(movement.toSubaccountId),
      })}
      caption={t("transfer.outOf", { name: nameOf(movement.fromSubaccountId) })}
      amount={formatAmount(movement.amount)}
      note={formatDate(movement.createdAt)}
      onPress={() => openScreen(ROUTES.TRANSFER_DETAIL, { transfer: movement })}
    />
  );
};

const ROWS = {
  deposits: DepositRow,
  withdrawals: WithdrawalRow,
  transfers: TransferRow,
};

export const MOVEMENT_KINDS = Object.keys(ROWS);

export const MovementRow = ({ kind, movement }) => {
  const KindRow = ROWS[kind];
  return <KindRow movement={movement} />;
};
