import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from "react-native-vision-camera";

import { Button, EmptyState, Sheet } from "../../../../shared/components";
import { Viewfinder, ViewfinderSkeleton } from "./Viewfinder";

// The library's `useCameraDevice` gives the same answer for "none" and for "not known yet".
const BACK_CAMERA = {
  queryKey: ["camera"],
  queryFn: async () => (await getDefaultCameraDevice("back")) ?? null,
  networkMode: "always",
  staleTime: "static",
  gcTime: 0,
};

const Scanner = (viewfinder) => {
  const { t } = useTranslation("wallet");
  const { data: device, isPending } = useQuery(BACK_CAMERA);
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const shouldAsk = Boolean(device) && canRequestPermission;

  useEffect(() => {
    if (shouldAsk) requestPermission();
  }, [shouldAsk, requestPermission]);

  if (isPending) return <ViewfinderSkeleton />;
  if (!device) {
    return (
      <EmptyState
        compact
        drawing="search"
        title={t("scan.absent")}
        hint={t("scan.absentHint")}
      />
    );
  }
  if (hasPermission) return <Viewfinder device={device} {...viewfinder} />;

  const allow = canRequestPermission
    ? { label: t("scan.allow"), onPress: requestPermission }
    : { label: t("scan.openSettings"), onPress: () => Linking.openSettings() };

  return (
    <EmptyState
      compact
      drawing="search"
      title={t("scan.denied")}
      hint={t("scan.deniedHint")}
      action={{ variant: "soft", ...allow }}
    />
  );
};

export const ScanSheet = ({ visible, route, onRead, onPaste, onClose }) => {
  const { t } = useTranslation("wallet");

  const closeAnd = (action) => (value) => {
    onClose();
    action(value);
  };

  return (
    <Sheet
      visible={visible}
      title={t("scan.title")}
      gap={12}
      footer={
        <Button
          variant="secondary"
          icon="clipboard"
          label={t("scan.paste")}
          onPress={closeAnd(onPaste)}
        />
      }
      onClose={onClose}
    >
      <Scanner route={route} onRead={closeAnd(onRead)} />
    </Sheet>
  );
};
