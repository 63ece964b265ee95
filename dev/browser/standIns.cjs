const standIn = (name) => require.resolve(`../app/standIns/${name}.js`);

/** Libraries that need a phone, and the files that replace them in the browser. */
module.exports = {
  "@bugsnag/react-native": standIn("bugsnag"),
  "@dr.pogodin/react-native-fs": standIn("files"),
  "@notifee/react-native": standIn("notifee"),
  "jail-monkey": standIn("jailMonkey"),
  "react-native-device-info": standIn("deviceInfo"),
  "react-native-image-crop-picker": standIn("imagePicker"),
  "react-native-keychain": standIn("keychain"),
  "react-native-linear-gradient": standIn("linearGradient"),
  "react-native-share": standIn("share"),
  "react-native-simple-toast": standIn("toast"),
  "react-native-vision-camera": standIn("camera"),
  "react-native-vision-camera-barcode-scanner": standIn("camera"),
};
