import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatAmount,
  formatPrice,
  percentSign,
} from "../../../helpers/formatNumber";
import { useInstrument, useSheet } from "../../../hooks";
import { CODE_FIELD } from "../../../services";
import {
  AmountField,
  Notice,
  Sheet,
  Text,
  ValueRow,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { OrderHeading } from "../components/orders/OrderHeading";
import { PriceRows } from "../components/orders/PriceRows";
import { TradeCodeStep } from "../components/TradeCodeStep";
import { stopTerms } from "../helpers/orderWords";
import { EDIT_SHEET, useOrderEdit } from "../hooks/useOrderEdit";

const EditField = ({ order, instrument, name, note, ...field }) => {
  const { t } = useTranslation("trade");
  const { base, quote } = instrument;

  const hints = {
    trailDelta: t(`trailHint.${order.side}`, {
      watched: t(`watchedPrice.${order.mode}`),
    }),
    quantity:
      order.filledQty !== "0" &&
      t("edit.withFilled", {
        filled: formatAmount(order.filledQty, { asset: base }),
      }),
  };

  return (
    <AmountField
      selectTextOnFocus
      label={t(`edit.fields.${name}`)}
      unit={{ quantity: base, trailDelta: percentSign() }[name] ?? quote}
      hint={note ?? hints[name]}
      {...field}
    />
  );
};

const Editor = (props) => {
  const { t } = useTranslation("trade");
  const { instrument } = props;
  const { order, kind, fields, write, code, close, ...edit } =
    useOrderEdit(props);

  const footer = (
    <>
      <WriteStatus
        write={write}
        ownFields={[CODE_FIELD, ...fields.map(({ name }) => name)]}
      />
      <Notice tone="error" message={edit.problem} />
      <Notice tone="warning" message={edit.warning} />
      <WriteButton
        write={write}
        label={t("edit.save", { context: kind })}
        disabled={!edit.canSave}
        onPress={edit.save}
      />
    </>
  );

  return (
    <Sheet
      visible={edit.visible}
      title={t(`edit.title.${kind}`)}
      gap={12}
      footer={footer}
      onClose={close}
    >
      <OrderHeading order={order} instrument={instrument} />

      {fields.map((field) => (
        <EditField
          key={field.name}
          order={order}
          instrument={instrument}
          {...field}
        />
      ))}
      <TradeCodeStep code={code} onLeave={close} />

      <View>
        <PriceRows order={order} instrument={instrument} />
        <PriceRows order={order} instrument={instrument} termsOf={stopTerms} />
        <ValueRow
          label={t(`edit.watched.${order.mode}`)}
          value={formatPrice(edit.watchedPrice, instrument)}
        />
      </View>
      {kind === "limit" && (
        <Text variant="caption" color="muted">
          {t("edit.queue")}
        </Text>
      )}
    </Sheet>
  );
};

/** Changes a resting order or a waiting stop. A screen has it once, and `useOrderEditor` opens it. */
export const EditOrderSheet = () => {
  const sheet = useSheet(EDIT_SHEET);

  // The last order stays, for the sheet to slide away with.
  const [opened, setOpened] = useState();
  const { order = opened } = sheet.values;
  if (order !== opened) setOpened(order);

  const { data: instrument } = useInstrument(order?.symbol);
  if (!instrument) return null;

  return <Editor sheet={sheet} opened={order} instrument={instrument} />;
};
