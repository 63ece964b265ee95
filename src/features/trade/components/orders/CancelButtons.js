import { isProtectiveStop, MODES, parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { marketName } from "../../../../helpers/marketName";
import { useOpenPositions, useWrite } from "../../../../hooks";
import { queryKeys, showToast } from "../../../../services";
import { Button, Checkbox, Dialog } from "../../../../shared/components";
import { WriteStatus } from "../../../../shared/status";
import { cancelAllOrders, cancelOrder } from "../../api";
import { priceTerms, sideName } from "../../helpers/orderWords";
import { toRulesPosition } from "../../helpers/rulesInput";

/** A button that asks first. `kind` names its texts, `id` what it is for, and `request` is what `send` gets. */
const CancelButton = ({
  kind,
  id,
  request = id,
  send,
  message,
  variant,
  isPointless,
  onAsk,
  children,
}) => {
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
    onAsk?.();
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
        disabled={isPointless || !write.canSubmit}
        onConfirm={() => write.submit(request)}
        onClose={() => setIsAsking(false)}
      >
        {children}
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

const NARROWEST = { everyMarket: false, withStops: false };

/** Cancels a subaccount's `orders` in the market of `symbol`, but for protective stops, unless the user widens that. */
export const CancelAllButton = ({ subaccount, symbol, orders }) => {
  const { t } = useTranslation("trade");
  const { data: positions = [] } = useOpenPositions(subaccount.id);
  const [scope, setScope] = useState(NARROWEST);

  function protects(order) {
    const position = positions.find(
      (open) => open.symbol === order.symbol && open.mode === order.mode,
    );

    return (
      order.mode in MODES &&
      isProtectiveStop(order, position ? toRulesPosition(position) : null)
    );
  }

  const here = orders.filter((order) => order.symbol === symbol);
  const chosen = scope.everyMarket ? orders : here;
  const stopCount = chosen.filter(protects).length;
  const count = chosen.length - (scope.withStops ? 0 : stopCount);

  const message = [
    t(scope.everyMarket ? "cancelAll.everywhere" : "cancelAll.here", {
      count,
      market: marketName(symbol),
      subaccount: subaccount.name,
    }),
    stopCount > 0 &&
      t(scope.withStops ? "cancelAll.stopsGo" : "cancelAll.stopsStay", {
        count: stopCount,
      }),
  ];

  const widening = (name) => (
    <Checkbox
      label={t(`cancelAll.${name}`)}
      checked={scope[name]}
      onChange={(isOn) => setScope({ ...scope, [name]: isOn })}
    />
  );

  return (
    <CancelButton
      kind="cancelAll"
      id={subaccount.id}
      request={{
        subaccountId: subaccount.id,
        ...(!scope.everyMarket && { symbol }),
        ...(!scope.withStops && { keepStops: true }),
      }}
      send={cancelAllOrders}
      message={message.filter(Boolean).join(" ")}
      variant="soft"
      isPointless={count === 0}
      onAsk={() => setScope(NARROWEST)}
    >
      <View>
        {here.length < orders.length && widening("everyMarket")}
        {stopCount > 0 && widening("withStops")}
      </View>
    </CancelButton>
  );
};
