import { parseUnits, subaccountName, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { percentOf } from "../../../../helpers/amounts";
import { formatBrief, formatUsd } from "../../../../helpers/formatNumber";
import { useActiveSubaccount, useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  AmountRow,
  Button,
  Icon,
  SeriesDot,
} from "../../../../shared/components";
import { formatShare } from "../../helpers/format";

const ShareRow = ({ mark, valueUsd, totalUsd, ...row }) => {
  const mask = useMask();

  return (
    <AmountRow
      left={<View style={styles.mark}>{mark}</View>}
      amount={mask(formatUsd(valueUsd))}
      note={
        valueUsd &&
        formatShare(percentOf(parseUnits(valueUsd), parseUnits(totalUsd)))
      }
      {...row}
    />
  );
};

/** Where the total lies. A tap on a subaccount makes it the active one. */
export const SubaccountBreakdown = ({
  portfolio: { subaccounts, staking, totalUsd },
}) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const { subaccountId: activeId, activate } = useActiveSubaccount();
  const tokens = parseUnits(staking.staked) + parseUnits(staking.unstaking);

  function describe({ marginUsd, unrealizedPnlUsd }) {
    if (marginUsd === "0") return t("overview.noPositions");

    const inPositions = parseUnits(marginUsd) + parseUnits(unrealizedPnlUsd);
    return t("overview.inPositions", { value: mask(formatUsd(inPositions)) });
  }

  return (
    <View style={styles.list}>
      {subaccounts.map((subaccount, index) => (
        <ShareRow
          key={subaccount.subaccountId}
          role="radio"
          aria-checked={subaccount.subaccountId === activeId}
          mark={<SeriesDot index={index} />}
          title={subaccountName(subaccount)}
          badge={
            subaccount.subaccountId === activeId && {
              label: t("overview.active"),
              tone: "gold",
            }
          }
          caption={describe(subaccount)}
          valueUsd={subaccount.totalUsd}
          totalUsd={totalUsd}
          onPress={() => activate(subaccount.subaccountId)}
        />
      ))}

      {tokens > 0n && (
        <ShareRow
          mark={<Icon name="award" size={16} color="goldText" />}
          title={t("staking:title")}
          caption={mask(formatBrief(tokens, { asset: TOKEN }))}
          valueUsd={staking.valueUsd}
          totalUsd={totalUsd}
          onPress={() => openScreen(ROUTES.STAKING)}
        />
      )}

      <Button
        variant="soft"
        size="small"
        label={t("overview.manageSubaccounts")}
        onPress={() => openScreen(ROUTES.SUBACCOUNTS)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: 4, paddingBottom: 16 },
  mark: { width: 16, alignItems: "center" },
});
