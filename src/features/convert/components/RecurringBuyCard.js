import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { formatDate, formatDateTime } from "../../../helpers/formatTime";
import { useMask, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import {
  Button,
  Card,
  CoinIcon,
  Row,
  Tag,
  Text,
  ValueRow,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { changeRecurringBuy } from "../api";

export const RecurringBuyCard = ({ buy, onResume, onDelete }) => {
  const { t } = useTranslation("convert");
  const mask = useMask();
  const nameOf = useSubaccountName();
  const { id, asset, paused, lastOutcome } = buy;
  const pausing = useWrite(changeRecurringBuy, {
    name: `pauseBuy:${id}`,
    invalidates: [queryKeys.recurringBuys()],
  });

  return (
    <Card gap={8} style={styles.card}>
      <Row gap={12}>
        <CoinIcon asset={asset} />
        <View accessible style={styles.fill}>
          <Text variant="row" weight="semibold">
            {t("recurring.headline", {
              amount: mask(formatAmount(buy.amount, { asset: COLLATERAL })),
              asset,
            })}
          </Text>
          <Text variant="caption" color="muted">
            {`${t(`frequencies.${buy.frequency}`)} · ${nameOf(buy.subaccountId)}`}
          </Text>
        </View>
        <Tag
          label={t(paused ? "recurring.paused" : "recurring.active")}
          tone={paused ? "warning" : "success"}
        />
      </Row>

      <View>
        {!paused && (
          <ValueRow
            small
            label={t("recurring.next")}
            value={formatDateTime(buy.dueAt)}
          />
        )}
        {lastOutcome !== null && (
          <ValueRow
            small
            label={t("recurring.last")}
            value={t(`recurring.outcomes.${lastOutcome}`, {
              date: formatDate(buy.lastAt),
            })}
            color={lastOutcome === "made" ? "text" : "warningText"}
          />
        )}
      </View>

      {pausing.status && <WriteStatus write={pausing} />}
      <Row>
        <WriteButton
          write={pausing}
          variant="soft"
          size="small"
          icon={paused ? "play" : "pause"}
          label={t(paused ? "recurring.resume" : "recurring.pause")}
          onPress={() =>
            paused ? onResume() : pausing.submit({ id, paused: true })
          }
          style={styles.fill}
        />
        <Button
          variant="soft"
          size="small"
          icon="trash-2"
          label={t("recurring.delete")}
          onPress={onDelete}
          style={styles.fill}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingBottom: 8 },
  fill: { flex: 1 },
});
