import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import { reportError } from "../../../services";

const FORMATS = ["qr-code"];

/** A camera output that hands each QR code's text to `onRead`. */
export const useQrOutput = (onRead) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onRead(barcode.rawValue);
    },
    onError: reportError,
  });
