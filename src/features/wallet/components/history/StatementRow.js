import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatBrief } from "../../../../helpers/formatNumber";
import { formatDate, formatMinute } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import { useMask } from "../../../../hooks";
import { AmountRow, CoinIcon, Text } from "../../../../shared/components";
import { useSubaccountName } from "../../../../shared/subaccounts";

/** One change of a balance or of a position's margin, under its date if it is the first after the `newer` entry's day. */
export const StatementRow = ({ entry, newer }) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const nameOf = useSubaccountName();
  const {
    subaccountId,
    asset,
    amount,
    balance,
    pnl,
    symbol,
    cause,
    createdAt,
  } = entry;

  const date = formatDate(createdAt);
  const startsDay = !newer || formatDate(newer.createdAt) !== date;
  const change = pnl ?? amount;
  const context = parseUnits(change) > 0n ? "in" : "out";
  const facts = [
    formatMinute(createdAt),
    nameOf(subaccountId),
    symbol && marketName(symbol),
  ];

  return (
    <View>
      {startsDay && (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="muted"
          style={styles.date}
        >
          {date}
        </Text>
      )}
      <AmountRow
        left={<CoinIcon asset={asset} />}
        title={t([`causes.${cause}`, "causes.other"], { context })}
        caption={facts.filter(Boolean).join(" · ")}
        captionLines={2}
        amount={mask(formatAmount(change, { asset, signed: true }))}
        note={
          pnl
            ? t("statement.inMargin")
            : t("statement.balance", { amount: mask(formatBrief(balance)) })
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  date: { paddingTop: 14 },
});
