import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  formatBrief,
  formatQuote,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Icon,
  MenuRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from "../../../../shared/components";
import { toCents } from "../../helpers/sizing";

function formatAvailable(available, asset, instrument) {
  if (available === null) return UNKNOWN;

  return asset === instrument.quote
    ? formatQuote(toCents(available), instrument)
    : formatBrief(available, { asset });
}

/** The balance that the order would spend. A tap offers the ways to add to it. */
export const AvailableRow = memo(
  ({ instrument, subaccountId, asset, available }) => {
    const { t } = useTranslation("trade");
    const mask = useMask();
    const [isOpen, setIsOpen] = useState(false);
    const amount = mask(formatAvailable(available, asset, instrument));

    const ways = {
      deposit: [ROUTES.DEPOSIT, { asset }],
      transfer: [ROUTES.TRANSFER, { asset, toSubaccountId: subaccountId }],
    };

    function leaveFor(way) {
      setIsOpen(false);
      openScreen(...ways[way]);
    }

    return (
      <>
        <Touchable
          label={t("funds.open", { amount })}
          onPress={() => setIsOpen(true)}
          style={styles.row}
        >
          <Row spread gap={0} style={styles.words}>
            <Text variant="caption" color="muted">
              {t("funds.available")}
            </Text>
            <Text variant="caption" weight="semibold">
              {amount}
            </Text>
          </Row>
          <Icon name="plus-circle" size={15} color="goldText" />
        </Touchable>

        <Sheet
          visible={isOpen}
          title={t("funds.title", { asset })}
          onClose={() => setIsOpen(false)}
        >
          {Object.keys(ways).map((way) => (
            <MenuRow
              key={way}
              label={t(`funds.${way}.name`)}
              description={t(`funds.${way}.explanation`)}
              onPress={() => leaveFor(way)}
            />
          ))}
        </Sheet>
      </>
    );
  },
);

const styles = StyleSheet.create({
  // The estimates below take no taps, so they may sit inside this row's target.
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingBottom: 28,
    marginBottom: -33,
    zIndex: 1,
  },
  words: { flex: 1, flexWrap: "wrap", columnGap: 4 },
});
