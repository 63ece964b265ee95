import { isScannedCode, useObjectOutput } from "react-native-vision-camera";

const TYPES = ["qr"];

/** iOS reads QR codes by itself, so the barcode package is not linked there. */
export const useQrOutput = (onRead) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode);
      if (code?.value) onRead(code.value);
    },
  });
