// The objects that VisionCamera and its barcode scanner get from Nitro.

import { version } from "react-native-nitro-modules/package.json";

import { phone } from "../../../dev/app/phone";
import {
  askForCamera,
  getDefaultCameraDevice,
} from "../../../dev/app/standIns/camera";

const listen = () => ({ remove() {} });

function createSession() {
  let outputs = [];

  return {
    addOnErrorListener: listen,
    dispose() {},

    async configure([connection]) {
      outputs = connection?.outputs ?? [];
      return [{ configure: async () => {}, dispose() {} }];
    },
    async start() {
      phone.scan = (text) =>
        outputs.forEach(({ output }) => output.see?.(text));
    },
    async stop() {
      phone.scan = null;
    },
  };
}

const camera = {
  get cameraPermissionStatus() {
    return phone.cameraPermission;
  },
  requestCameraPermission: askForCamera,
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),

  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: listen,
    getDefaultCamera: getDefaultCameraDevice,
  }),

  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),

  createObjectOutput: () => ({
    setOnObjectsScannedCallback(onScanned) {
      this.see = (value) => onScanned([{ type: "qr", value }]);
    },
  }),
};

const barcodeScanner = {
  createBarcodeScannerOutput: ({ onBarcodeScanned }) => ({
    see: (rawValue) => onBarcodeScanned([{ format: "qr-code", rawValue }]),
  }),
};

const FACTORIES = {
  CameraFactory: camera,
  BarcodeScannerFactory: barcodeScanner,
};

global.NitroModulesProxy = {
  version,
  createHybridObject: (name) => FACTORIES[name] ?? {},
};
