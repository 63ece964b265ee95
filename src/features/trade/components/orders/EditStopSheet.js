import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatPrice, percentSign } from "../../../../helpers/formatNumber";
import { marketName } from "../../../../helpers/marketName";
import { CODE_FIELD } from "../../../../services";
import {
  AmountField,
  Notice,
  Sheet,
  ValueRow,
} from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { PriceRows } from "./PriceRows";
import { TradeCodeStep } from "../TradeCodeStep";
import { useStopEdit } from "../../hooks/useStopEdit";

/** Changes a waiting stop's trigger, or a trailing stop's trail. */
export const EditStopSheet = (props) => {
  const { t } = useTranslation("trade");
  const { order, instrument } = props;
  const { visible, field, write, code, close, ...edit } = useStopEdit(props);
  const isTrailing = field === "trailDelta";

  const footer = (
    <>
      <WriteStatus write={write} ownFields={[field, CODE_FIELD]} />
      <Notice tone="warning" message={edit.warning} />
      <WriteButton
        write={write}
        label={t("editStop.save")}
        disabled={!edit.canSave}
        onPress={edit.save}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={t(`editStop.title.${order.type}`)}
      gap={12}
      footer={footer}
      onClose={close}
    >
      <View>
        <ValueRow
          label={t("editStop.market")}
          value={marketName(order.symbol)}
        />
        <ValueRow
          label={t(`editStop.watched.${order.mode}`)}
          value={formatPrice(edit.watchedPrice, instrument)}
        />
        <PriceRows order={order} instrument={instrument} />
      </View>

      <AmountField
        label={t(`editStop.${field}`)}
        unit={isTrailing ? percentSign() : instrument.quote}
        value={edit.text}
        error={edit.error}
        hint={
          isTrailing
            ? t(`trailHint.${order.side}`, {
                watched: t(`watchedPrice.${order.mode}`),
              })
            : edit.note
        }
        onChangeText={edit.changeText}
      />
      <TradeCodeStep code={code} onLeave={close} />
    </Sheet>
  );
};
