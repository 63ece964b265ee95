import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatUsd } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import {
  Card,
  Notice,
  QueryView,
  Row,
  SkeletonRows,
  Tag,
  Text,
  ValueRow,
} from "../../../shared/components";
import { tierName } from "../helpers/tiers";
import { useSavings } from "../queries";

const isIdle = ({ volumeUsd, withdrawalCount }) =>
  parseUnits(volumeUsd) === 0n && withdrawalCount === 0;

const feesOf = (outcome) =>
  formatUsd(
    parseUnits(outcome.tradingFeesUsd) + parseUnits(outcome.withdrawalFeesUsd),
  );

const Outcome = ({ outcome, isCurrent }) => {
  const { t } = useTranslation("staking", { keyPrefix: "savings" });
  const mask = useMask();

  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <Text weight="semibold">{tierName({ level: outcome.tier })}</Text>
        {isCurrent && <Tag label={t("yours")} tone="gold" />}
        <Text
          weight="semibold"
          color="goldText"
          align="right"
          style={styles.saved}
        >
          {t("saved", { value: mask(formatUsd(outcome.savedUsd)) })}
        </Text>
      </Row>
      <ValueRow small label={t("fees")} value={mask(feesOf(outcome))} />
      <ValueRow
        small
        label={t("rebates")}
        value={mask(formatUsd(outcome.rebatesUsd))}
      />
      <ValueRow
        small
        label={t("cost")}
        value={formatUsd(outcome.stakeCostUsd)}
      />
    </Card>
  );
};

/** The user's own recent trades and withdrawals, priced again at each tier. */
export const Savings = ({ currentLevel }) => {
  const { t } = useTranslation("staking", { keyPrefix: "savings" });
  const mask = useMask();

  return (
    <QueryView
      compact
      query={useSavings()}
      skeleton={<SkeletonRows count={3} />}
      isEmpty={isIdle}
      empty={<Notice message={t("idle")} />}
    >
      {({ days, volumeUsd, withdrawalCount, tiers: [unstaked, ...staked] }) => (
        <>
          <Text variant="label" color="muted">
            {t("basis", {
              days,
              volume: mask(formatUsd(volumeUsd)),
              count: withdrawalCount,
              fees: mask(feesOf(unstaked)),
            })}
          </Text>
          {staked.map((outcome) => (
            <Outcome
              key={outcome.tier}
              outcome={outcome}
              isCurrent={outcome.tier === currentLevel}
            />
          ))}
        </>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  card: { padding: 12 },
  top: { marginBottom: 4 },
  saved: { flex: 1 },
});
