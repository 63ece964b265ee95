module.exports = {
  dependencies: {
    // Only debug builds raise local notifications. Android's autolinking names every package in every
    // build type, so android/app/build.gradle links this one by hand.
    "@notifee/react-native": {
      platforms: { android: null, ios: { configurations: ["Debug"] } },
    },

    // iOS reads QR codes itself, and ML Kit's pod is reported to break Apple-silicon simulator builds.
    "react-native-vision-camera-barcode-scanner": {
      platforms: { ios: null },
    },
  },
};
