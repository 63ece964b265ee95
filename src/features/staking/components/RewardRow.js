import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { formatDate } from "../../../helpers/formatTime";
import { AmountRow } from "../../../shared/components";

const TONES = { due: "info", under_review: "warning", refused: "error" };

export const RewardRow = ({
  reward: { kind, asset, amount, date, status },
}) => {
  const { t } = useTranslation("staking", { keyPrefix: "rewards" });
  const isPaid = status === "paid";

  return (
    <AmountRow
      role="listitem"
      title={t(`${kind}.name`)}
      caption={formatDate(date)}
      amount={formatAmount(amount, { signed: isPaid })}
      color={isPaid ? "goldText" : "muted"}
      note={asset}
      tag={!isPaid && { label: t(`status.${status}`), tone: TONES[status] }}
    />
  );
};
