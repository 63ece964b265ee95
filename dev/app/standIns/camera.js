import { useCallback, useEffect, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { outcomeOf, phone } from "../phone";

const BACK_CAMERA = { id: "0", position: "back" };

/** A test may make `phone.camera` a promise, for a phone that is slow to list its cameras. */
export const getDefaultCameraDevice = async () =>
  (await phone.camera) === "absent" ? undefined : BACK_CAMERA;

export async function askForCamera() {
  if (phone.cameraPermission !== "not-determined") return;

  const outcome = await outcomeOf("camera", "Let Tare use the camera?", {
    grant: "Allow",
    deny: "Don’t allow",
  });
  phone.cameraPermission = outcome === "deny" ? "denied" : "authorized";
}

export function useCameraPermission() {
  const [status, setStatus] = useState(phone.cameraPermission);

  const requestPermission = useCallback(async () => {
    await askForCamera();
    setStatus(phone.cameraPermission);
  }, []);

  return {
    status,
    requestPermission,
    hasPermission: status === "authorized",
    canRequestPermission: status === "not-determined",
  };
}

export const isScannedCode = (object) => "value" in object;

export const useObjectOutput = ({ onObjectsScanned }) => ({
  receive: (value) => onObjectsScanned([{ type: "qr", value }]),
});

export const useBarcodeScannerOutput = ({ onBarcodeScanned }) => ({
  receive: (value) =>
    onBarcodeScanned([
      { format: "qr-code", rawValue: value, displayValue: value },
    ]),
});

/** A viewfinder that "sees" what a person types into it, or what a test passes to `phone.scan`. */
export const Camera = ({ isActive, outputs, style }) => {
  useEffect(() => {
    if (!isActive) return undefined;

    phone.scan = (value) => outputs.forEach((output) => output.receive(value));
    return () => {
      phone.scan = null;
    };
  }, [isActive, outputs]);

  return (
    <View style={[styles.viewfinder, style]}>
      <TextInput
        aria-label="Text of the QR code"
        placeholder="QR code’s text, then Enter"
        onSubmitEditing={({ nativeEvent }) => phone.scan?.(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: { justifyContent: "center", backgroundColor: "black" },
  input: { padding: 16, color: "white", textAlign: "center" },
});
