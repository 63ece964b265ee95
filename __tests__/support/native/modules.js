// The native half of each library, over the simulated phone. Their JavaScript halves are the real ones.

import { NativeModules, Platform } from "react-native";

import { phone } from "../../../dev/app/phone";
import deviceInfo from "../../../dev/app/standIns/deviceInfo";
import * as files from "../../../dev/app/standIns/files";
import imagePicker from "../../../dev/app/standIns/imagePicker";
import jailMonkey from "../../../dev/app/standIns/jailMonkey";
import * as keychain from "../../../dev/app/standIns/keychain";
import share from "../../../dev/app/standIns/share";
import toast from "../../../dev/app/standIns/toast";

jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Utilities/useColorScheme");

const nothing = async () => {};
const EMITTER = { addListener() {}, removeListeners() {} };

const stored = new Map();

/** As ShareFile.java and RNShareUtils.m name it. */
const pathOfShared = (filename) =>
  Platform.select({
    android: `${files.CachesDirectoryPath}/Download/${filename}.csv`,
    ios: `${files.TemporaryDirectoryPath}/${filename}`,
  });

const toasts = { ...toast, getConstants: () => toast };

Object.assign(NativeModules, {
  AppState: {
    ...EMITTER,
    getConstants: () => ({ initialAppState: "active" }),
    getCurrentAppState() {},
  },

  Appearance: {
    ...EMITTER,
    getColorScheme: () => (phone.colorScheme === "dark" ? "dark" : "light"),
    setColorScheme: (colorScheme) => Object.assign(phone, { colorScheme }),
  },

  // Bugsnag mirrors much more to this side, for native crashes.
  BugsnagReactNative: new Proxy(
    {
      configure: () => ({
        apiKey: "0".repeat(32),
        autoDetectErrors: false,
        enabledBreadcrumbTypes: [],
        logger: null,
      }),
      getPayloadInfoAsync: async () => ({
        breadcrumbs: phone.breadcrumbs.splice(0),
      }),
      leaveBreadcrumb: (breadcrumb) => phone.breadcrumbs.push(breadcrumb),
      dispatchAsync: async (report) => phone.crashReports.push(report),
    },
    { get: (methods, name) => methods[name] ?? nothing },
  ),

  BugsnagReactNativeEmitter: EMITTER,

  NotifeeApiModule: {
    ...EMITTER,
    requestPermission: async () => ({ authorizationStatus: 1 }),
    createChannel: nothing,
    displayNotification: async (shown) => phone.notifications.push(shown),
  },

  ReactNativeFs: { ...files, getConstants: () => files },

  RNAsyncStorage: {
    legacy_multiGet: async (keys) => keys.map((key) => [key, stored.get(key)]),
    legacy_multiSet: async (pairs) =>
      pairs.forEach((pair) => stored.set(...pair)),
    legacy_getAllKeys: async () => [...stored.keys()],
    legacy_clear: async () => stored.clear(),
  },

  RNBootSplash: { hide: nothing },

  RNCClipboard: {
    ...EMITTER,
    getString: async () => phone.clipboard,
    setString: (clipboard) => Object.assign(phone, { clipboard }),
  },

  RNCImageCropPicker: imagePicker,

  RNCNetInfo: {
    ...EMITTER,
    configure() {},
    getCurrentState: async () => phone.network,
  },

  RNDeviceInfo: {
    ...EMITTER,
    ...deviceInfo,
    appVersion: deviceInfo.getVersion(),
    model: deviceInfo.getModel(),
    systemName: "iOS",
    systemVersion: deviceInfo.getSystemVersion(),
  },

  JailMonkey: jailMonkey,

  RNKeychainManager: {
    ...keychain,
    getGenericPasswordForOptions: keychain.getGenericPassword,
    resetGenericPasswordForOptions: keychain.resetGenericPassword,
    setGenericPasswordForOptions: (options, username, password) =>
      keychain.setGenericPassword(username, password, options),
  },

  RNLocalize: {
    getLocales: () =>
      phone.languages.map((languageTag) => {
        const [languageCode, countryCode] = languageTag.split("-");
        return { languageTag, languageCode, countryCode, isRTL: false };
      }),
    getNumberFormatSettings() {
      const [groupingSeparator, decimalSeparator] = (12345.6)
        .toLocaleString(phone.languages[0])
        .match(/\D/g);
      return { groupingSeparator, decimalSeparator };
    },
  },

  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith("data:"),
    open(options) {
      if (options.filename) phone.files.add(pathOfShared(options.filename));
      return share.open(options);
    },
  },

  PermissionsAndroid: { checkPermission: async () => true },
  SoundManager: { playTouchSound() {} },
  RNSimpleToast: toasts,
  ToastAndroid: toasts,
});

// Bugsnag takes its absence for a remote debugger.
global.nativeCallSyncHook = () => {};
