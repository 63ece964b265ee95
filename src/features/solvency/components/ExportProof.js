import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { shareJson } from "../../../services";
import { Button, Notice } from "../../../shared/components";

function share({ email, snapshot, proof, disputed }) {
  const minute = snapshot.takenAt?.replace(/\D/g, "").slice(0, 12);

  return shareJson(`tare-proof-${minute ?? "unreadable"}`, {
    email,
    snapshot,
    proof,
    disputed,
  });
}

export const ExportProof = ({ check, variant, label }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "own" });
  const sharing = useMutation({ mutationFn: () => share(check) });

  return (
    <View style={styles.box}>
      <Button
        variant={variant}
        icon="share"
        label={label ?? t("export")}
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <Notice tone="error" message={sharing.isError && t("exportFailed")} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { marginTop: 8, gap: 8 },
});
