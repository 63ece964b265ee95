import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { useMe, useSecondsUntil } from "../../../../hooks";
import { Card, IconDisc, Text } from "../../../../shared/components";
import { useTheme } from "../../../../theme";
import { useNetworks } from "../../hooks/useNetworks";

const MARKS = {
  done: { icon: "check", fill: "primary", color: "onPrimary" },
  current: { icon: "clock", fill: "gold", color: "onGold" },
  waiting: { icon: "more-horizontal", fill: "field", color: "muted" },
  returned: { icon: "corner-up-left", fill: "primary", color: "onPrimary" },
};

/** What a pending withdrawal is waiting for. */
function useObstacle({ asset, network, underReview }) {
  const { data: me } = useMe();
  const { withdrawalsPaused } = useNetworks(asset, network);
  const isHeld = useSecondsUntil(me?.withdrawalsHeldUntil) > 0;

  if (underReview) return "review";
  if (me?.frozen) return "frozen";
  if (me?.countryBlocked) return "country";
  if (["rejected", "pending"].includes(me?.kycStatus)) return "identity";
  if (isHeld) return "held";
  return withdrawalsPaused ? "paused" : "queued";
}

/** Each step has a `name` for its texts, a `mark`, and its `time` if that is known. */
function stepsOf({ status, internal, createdAt, updatedAt }, obstacle) {
  const requested = { name: "requested", mark: "done", time: createdAt };
  const ahead = internal ? ["credited"] : ["sending", "sent"];

  if (status === "failed")
    return [requested, { name: "failed", mark: "returned", time: updatedAt }];
  if (status === "completed")
    return [requested, { name: ahead.at(-1), mark: "done", time: updatedAt }];

  const names = status === "processing" ? ahead : [obstacle, ...ahead];
  return [
    requested,
    ...names.map((name, index) => ({
      name,
      mark: index === 0 ? "current" : "waiting",
    })),
  ];
}

const Step = ({ name, mark, time, isLast }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "progress" });
  const { colors } = useTheme();

  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        <IconDisc size={22} {...MARKS[mark]} />
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.track }]} />
        )}
      </View>

      <View style={[styles.words, !isLast && styles.spaced]}>
        <Text weight="semibold" color={mark === "waiting" ? "muted" : "text"}>
          {t(name)}
        </Text>
        {mark !== "waiting" && (
          <Text variant="caption" color="muted">
            {time ? formatDateTime(time) : t(`${name}Hint`)}
          </Text>
        )}
      </View>
    </View>
  );
};

export const WithdrawalProgress = ({ withdrawal }) => {
  const steps = stepsOf(withdrawal, useObstacle(withdrawal));

  return (
    <Card variant="filled">
      {steps.map((step) => (
        <Step key={step.name} {...step} isLast={step === steps.at(-1)} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 1.5 },
  words: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: 14 },
});
