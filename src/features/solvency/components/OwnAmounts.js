import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatAmount, formatBrief } from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { shareJson } from "../../../services";
import {
  AmountRow,
  Button,
  CoinIcon,
  Notice,
  Section,
} from "../../../shared/components";

const exportProof = ({ email, snapshot, proof }) =>
  shareJson(`tare-proof-${snapshot.takenAt.replace(/\D/g, "").slice(0, 12)}`, {
    email,
    snapshot,
    proof,
  });

export const OwnAmounts = ({ check }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "own" });
  const mask = useMask();
  const sharing = useMutation({ mutationFn: () => exportProof(check) });
  const { snapshot, proof, flaws, gap } = check;

  function tagOf(asset) {
    if (flaws.some((flaw) => (flaw.asset ?? asset) === asset))
      return { tone: "error", label: t("failed") };

    return gap ? undefined : { tone: "success", label: t("counted") };
  }

  return (
    <Section
      title={t("title")}
      explanation={t(proof.items.length > 0 ? "explanation" : "none", {
        date: formatDateTime(snapshot.takenAt),
      })}
    >
      {proof.items.map(({ asset, amount, inPositions }) => (
        <AmountRow
          key={asset}
          left={<CoinIcon asset={asset} />}
          title={asset}
          caption={
            inPositions === "0"
              ? t("balance")
              : t("inPositions", { amount: mask(formatBrief(inPositions)) })
          }
          amount={mask(formatAmount(amount))}
          tag={tagOf(asset)}
        />
      ))}
      <Button
        variant="secondary"
        icon="share"
        label={t("export")}
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
        style={styles.below}
      />
      <Notice
        tone="error"
        message={sharing.isError && t("exportFailed")}
        style={styles.below}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  below: { marginTop: 8 },
});
