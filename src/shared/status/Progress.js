import { ONE } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../helpers/formatNumber";
import { ProgressBar, Text } from "../components";

const KILOBYTE = 1000n;

export const Upload = ({ share }) => {
  const { t } = useTranslation("status");
  const percent = Math.floor(share * 100);
  const label = t("write.uploading", { percent });

  return (
    <View style={styles.upload}>
      <ProgressBar label={label} percent={percent} />
      <Text aria-hidden variant="caption" color="muted" align="center">
        {label}
      </Text>
    </View>
  );
};

/** An export is streamed, so its size is not known until it ends. */
export const Download = ({ bytes }) => {
  const { t } = useTranslation("status");
  const kilobytes = BigInt(bytes) / KILOBYTE;

  return (
    kilobytes > 0n && (
      <Text variant="caption" color="muted" align="center">
        {t("received", { kilobytes: formatAmount(kilobytes * ONE) })}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  upload: { gap: 6 },
});
