import { readPaymentRequest } from "@tare/rules";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Camera } from "react-native-vision-camera";

import { Notice, Skeleton, Text } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";
import { useQrOutput } from "../../hooks/useQrOutput";

/** Looks until it sees a code that `route` can pay, and says why it passes over any other. */
export const Viewfinder = ({ device, route, onRead }) => {
  const { t } = useTranslation("wallet");
  const { colors } = useTheme();
  const [problem, setProblem] = useState(undefined);

  // The camera reports a code on every frame that shows it.
  const hasRead = useRef(false);

  const output = useQrOutput((text) => {
    if (hasRead.current) return;

    const payment = readPaymentRequest(text, route);
    setProblem(payment.refusal?.reason);
    if (payment.problem) return;

    hasRead.current = true;
    onRead(payment);
  });
  const outputs = useMemo(() => [output], [output]);

  return (
    <>
      <View style={styles.window}>
        <Camera
          isActive
          device={device}
          outputs={outputs}
          // Android's default surface can neither slide with the sheet nor have round corners.
          implementationMode="compatible"
          onError={() => setProblem(t("scan.failed"))}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.target, { borderColor: colors.gold }]} />
      </View>

      {problem ? (
        <Notice tone="error" message={problem} />
      ) : (
        <Text color="muted" align="center">
          {t("scan.hint")}
        </Text>
      )}
    </>
  );
};

export const ViewfinderSkeleton = () => {
  const { t } = useTranslation();

  return (
    <>
      <Skeleton height="auto" style={styles.window} />
      <Text color="muted" align="center">
        {t("loading")}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  window: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.panel,
    overflow: "hidden",
  },
  target: {
    width: "68%",
    aspectRatio: 1,
    borderWidth: 2,
    borderRadius: radius.panel,
    pointerEvents: "none",
  },
});
