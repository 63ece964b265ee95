import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { formatDate, formatTime } from "../../../../helpers/formatTime";
import { useMask } from "../../../../hooks";
import { AmountRow, CoinIcon, Text } from "../../../../shared/components";
import { useSubaccountName } from "../../../../shared/subaccounts";

/** One change of a balance, under its date if it is the first after the `newer` entry's day. */
export const StatementRow = ({ entry, newer }) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const nameOf = useSubaccountName();
  const { subaccountId, asset, amount, cause, createdAt } = entry;

  const date = formatDate(createdAt);
  const startsDay = !newer || formatDate(newer.createdAt) !== date;
  const context = parseUnits(amount) > 0n ? "in" : "out";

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
        caption={`${formatTime(createdAt)} · ${nameOf(subaccountId)}`}
        amount={mask(formatAmount(amount, { signed: true }))}
        note={asset}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  date: { paddingTop: 14 },
});
