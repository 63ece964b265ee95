import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { useWrite } from "../../../../hooks";
import { queryClient, queryKeys } from "../../../../services";
import { Button } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { cancelWithdrawal } from "../../api";
import { useOfferToSave } from "../../hooks/useNewAddress";
import { CHANGED_BY_WITHDRAWING, useSavedAddress } from "../../queries";

/** It asks nothing first: there may be little time, and cancelling loses nothing. */
export const CancelWithdrawal = ({
  withdrawal: { id, asset, amount, status },
}) => {
  const { t } = useTranslation("wallet", { keyPrefix: "cancel" });

  const write = useWrite(cancelWithdrawal, {
    name: `cancelWithdrawal:${id}`,
    invalidates: CHANGED_BY_WITHDRAWING,
    describe: () => t("request", { amount: formatAmount(amount, { asset }) }),
    onSuccess: (cancelled) =>
      queryClient.setQueryData(queryKeys.withdrawals(id), cancelled),
  });
  const isPending = status === "pending";

  return (
    <>
      {(isPending || write.error) && <WriteStatus write={write} />}
      {isPending && (
        <WriteButton
          write={write}
          variant="secondary"
          label={t("submit")}
          onPress={() => write.submit({ id })}
        />
      )}
    </>
  );
};

export const OfferToSave = ({ withdrawal }) => {
  const { t } = useTranslation("wallet");
  const isNew = useSavedAddress(withdrawal) === null;
  const offer = useOfferToSave();

  return (
    isNew && (
      <Button
        variant="soft"
        icon="book-open"
        label={t("addressBook.offer")}
        onPress={() => offer(withdrawal)}
      />
    )
  );
};
