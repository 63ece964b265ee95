import { FlashList } from "@shopify/flash-list";
import { closingSide } from "@tare/rules";
import keyBy from "lodash/keyBy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPrice } from "../../../../helpers/formatNumber";
import { useExchange } from "../../../../hooks";
import { CODE_FIELD } from "../../../../services";
import {
  ListCell,
  Notice,
  Sheet,
  Text,
  ValueRow,
} from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { gutter } from "../../../../theme";
import { TradeCodeStep } from "../../../trade";
import { useCloseAll } from "../../hooks/useCloseAll";
import { PositionTitle } from "../PositionTitle";
import { TitleRow } from "../TitleRow";
import { WithInstrument } from "../WithInstrument";
import { LivePnl } from "./LiveCells";

const GAP = 14;

// More than these fill the sheet, which then draws only those in view.
const FEW = 8;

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

const renderClosing = ({ item }) => (
  <View style={styles.row}>
    <Closing {...item} />
  </View>
);

const LeftOut = ({ count, reviewedCount }) => {
  const { t } = useTranslation("positions", { keyPrefix: "closeAll" });
  const limit = useExchange().limits.maxPositionsClosed;
  const rest = t("rest", { count });

  return (
    <Notice
      tone="warning"
      message={
        reviewedCount < limit ? rest : `${t("limit", { limit })} ${rest}`
      }
    />
  );
};

export const CloseAllSheet = ({ subaccountId, positions = [] }) => {
  const { t } = useTranslation("positions");
  const { visible, closes, leftOutCount, write, code, submit, close } =
    useCloseAll(subaccountId, positions);

  const isLong = closes.length > FEW;
  const byId = keyBy(positions, "id");
  const open = closes
    .map((each) => ({ ...each, position: byId[each.id] }))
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

  const explanation = (
    <>
      <Text variant="label" color="muted">
        {t("closeAll.explanation")}
      </Text>
      {leftOutCount > 0 && (
        <LeftOut count={leftOutCount} reviewedCount={closes.length} />
      )}
    </>
  );
  const codeStep = <TradeCodeStep code={code} onLeave={close} />;

  return (
    <Sheet
      tall={isLong}
      visible={visible}
      title={t("closeAll.title")}
      gap={GAP}
      footer={footer}
      onClose={close}
    >
      {isLong ? (
        <FlashList
          data={open}
          keyExtractor={({ id }) => id}
          renderItem={renderClosing}
          CellRendererComponent={ListCell}
          ListHeaderComponent={
            <>
              {explanation}
              {codeStep}
            </>
          }
          ListHeaderComponentStyle={styles.head}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <>
          {explanation}
          {open.map((closing) => (
            <Closing key={closing.id} {...closing} />
          ))}
          {codeStep}
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: gutter.form },
  head: { gap: GAP },
  row: { paddingTop: GAP },
});
