import { parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { marketName } from "../../../../helpers/marketName";
import { useWrite } from "../../../../hooks";
import { queryKeys } from "../../../../services";
import { Button, Dialog, showToast } from "../../../../shared/components";
import { WriteStatus } from "../../../../shared/status";
import { cancelAllOrders, cancelOrder } from "../../api";
import { priceTerms, sideName } from "../../helpers/orderWords";

/** A button that asks first. `kind` names its texts, and `id` is what `send` cancels. */
const CancelButton = ({ kind, id, send, message, variant }) => {
  const { t } = useTranslation("trade");
  const [isAsking, setIsAsking] = useState(false);

  const write = useWrite(send, {
    name: `${kind}:${id}`,
    invalidates: [queryKeys.openOrders(), queryKeys.balances()],
    describe: () => t(`${kind}.confirm`),
    onSuccess() {
      setIsAsking(false);
      showToast(t(`${kind}.done`));
    },
  });

  function ask() {
    write.clearError();
    setIsAsking(true);
  }

  return (
    <>
      <Button
        size="small"
        variant={variant}
        label={t(`${kind}.button`)}
        disabled={!write.isOnline}
        onPress={ask}
      />
      <Dialog
        destructive
        visible={isAsking}
        title={t(`${kind}.title`)}
        message={message}
        confirmLabel={t(`${kind}.confirm`)}
        cancelLabel={t(`${kind}.keep`)}
        busy={write.isSending}
        disabled={!write.canSubmit}
        onConfirm={() => write.submit(id)}
        onClose={() => setIsAsking(false)}
      >
        <WriteStatus write={write} />
      </Dialog>
    </>
  );
};

export const CancelOrderButton = ({ order, instrument }) => {
  const { t } = useTranslation("trade");
  const inBase = (units) => formatAmount(units, { asset: instrument.base });
  const filled = parseUnits(order.filledQty);

  const message = t(
    filled > 0n ? "cancelOne.partlyFilled" : "cancelOne.message",
    {
      side: sideName(order),
      quantity: inBase(parseUnits(order.quantity) - filled),
      filled: inBase(filled),
      market: marketName(order.symbol),
      prices: priceTerms(order, instrument)
        .map(({ name, value }) => `${t(`terms.${name}`)}: ${value}`)
        .join(" · "),
    },
  );

  return (
    <CancelButton
      kind="cancelOne"
      id={order.id}
      send={cancelOrder}
      message={message}
      variant="danger"
    />
  );
};

export const CancelAllButton = ({ subaccount }) => {
  const { t } = useTranslation("trade");
  const message = t("cancelAll.message", { subaccount: subaccount.name });

  return (
    <CancelButton
      kind="cancelAll"
      id={subaccount.id}
      send={cancelAllOrders}
      message={message}
      variant="soft"
    />
  );
};
