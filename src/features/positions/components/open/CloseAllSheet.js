import { closingSide } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatPrice } from "../../../../helpers/formatNumber";
import { CODE_FIELD } from "../../../../services";
import { Sheet, Text, ValueRow } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { TradeCodeStep } from "../../../trade";
import { useCloseAll } from "../../hooks/useCloseAll";
import { PositionTitle } from "../PositionTitle";
import { TitleRow } from "../TitleRow";
import { WithInstrument } from "../WithInstrument";
import { LivePnl } from "./LiveCells";

const Closing = ({ position, worstPrice }) => {
  const { t } = useTranslation("trade");

  return (
    <WithInstrument symbol={position.symbol}>
      {(instrument) => (
        <View>
          <TitleRow>
            <PositionTitle position={position} instrument={instrument} />
            <LivePnl position={position} />
          </TitleRow>
          {Boolean(worstPrice) && (
            <ValueRow
              small
              label={t(`confirm.priceLimit.${closingSide(position)}`)}
              value={formatPrice(worstPrice, instrument)}
            />
          )}
        </View>
      )}
    </WithInstrument>
  );
};

export const CloseAllSheet = ({ subaccountId, positions = [] }) => {
  const { t } = useTranslation("positions");
  const { visible, closes, write, code, submit, close } =
    useCloseAll(subaccountId);

  const open = closes
    .map((each) => ({
      ...each,
      position: positions.find(({ id }) => id === each.id),
    }))
    .filter(({ position }) => position);

  const footer = (
    <>
      <WriteStatus write={write} ownFields={[CODE_FIELD]} />
      <WriteButton
        write={write}
        label={t("closeAll.submit", { count: open.length })}
        disabled={open.length === 0 || !code.isReady}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={t("closeAll.title")}
      gap={14}
      footer={footer}
      onClose={close}
    >
      <Text variant="label" color="muted">
        {t("closeAll.explanation")}
      </Text>
      {open.map(({ id, ...closing }) => (
        <Closing key={id} {...closing} />
      ))}
      <TradeCodeStep code={code} onLeave={close} />
    </Sheet>
  );
};
