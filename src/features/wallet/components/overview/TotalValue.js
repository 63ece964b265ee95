import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sumOf } from "../../../../helpers/amounts";
import { formatUsd, UNKNOWN } from "../../../../helpers/formatNumber";
import { useMask, usePreference } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  BigAmount,
  IconButton,
  Notice,
  Row,
  Skeleton,
  Text,
} from "../../../../shared/components";
import { TOUCH_TARGET } from "../../../../theme";
import { Bell } from "../../../inbox";
import { TodayChange, useGain } from "../../../performance";

const OpenPnl = ({ subaccounts }) => {
  const { t } = useTranslation("wallet");
  const gainOf = useGain();

  if (subaccounts.every(({ marginUsd }) => marginUsd === "0")) return null;

  const { value, color } = gainOf(
    sumOf(subaccounts.map((row) => parseUnits(row.unrealizedPnlUsd))),
  );

  return (
    <Row gap={6} style={styles.openPnl}>
      <Text variant="label" color="muted">
        {t("overview.openPnl")}
      </Text>
      <Text variant="label" weight="semibold" color={color}>
        {value}
      </Text>
    </Row>
  );
};

const Figures = ({ portfolio: { totalUsd, subaccounts, unpricedAssets } }) => {
  const { t } = useTranslation("wallet");
  const total = useMask()(formatUsd(totalUsd));

  return (
    <View>
      <BigAmount
        value={total}
        aria-label={`${t("overview.total")}: ${total}`}
      />
      <TodayChange>
        <OpenPnl subaccounts={subaccounts} />
      </TodayChange>

      {unpricedAssets.length > 0 && (
        <Notice
          message={t("overview.unpriced", {
            count: unpricedAssets.length,
            assets: unpricedAssets.join(", "),
          })}
          style={styles.notice}
        />
      )}
    </View>
  );
};

export const TotalValue = ({ query }) => {
  const { t } = useTranslation("wallet");
  const [isHidden, setIsHidden] = usePreference("hideBalances");

  return (
    <View>
      <Row gap={0} style={styles.top}>
        <Text role="heading" variant="row" color="muted">
          {t("overview.total")}
        </Text>
        <IconButton
          icon={isHidden ? "eye-off" : "eye"}
          label={t(
            isHidden ? "overview.showBalances" : "overview.hideBalances",
          )}
          size={16}
          color="muted"
          onPress={() => setIsHidden(!isHidden)}
          style={styles.eye}
        />
        <IconButton
          icon="file-text"
          label={t("statement.title")}
          onPress={() => openScreen(ROUTES.STATEMENT)}
        />
        <IconButton
          icon="clock"
          label={t("history.title")}
          onPress={() => openScreen(ROUTES.WALLET_HISTORY)}
        />
        <Bell />
      </Row>

      {query.data && <Figures portfolio={query.data} />}
      {query.isPending && !query.isPaused && (
        <Skeleton width={180} height={32} style={styles.loading} />
      )}
      {!query.data && (query.isPaused || query.isError) && (
        <BigAmount value={UNKNOWN} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: { marginRight: -12, marginBottom: -4 },
  eye: { marginLeft: -6, marginRight: "auto" },
  openPnl: { flexWrap: "wrap", rowGap: 0 },
  // Room for the line of today's PnL, so that the shortcuts below do not move under a thumb.
  loading: { marginBottom: TOUCH_TARGET },
  notice: { marginTop: 8 },
});
