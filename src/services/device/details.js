import JailMonkey from "jail-monkey";
import DeviceInfo from "react-native-device-info";

async function isRooted() {
  const [isEmulator, buildTags] = await Promise.all([
    DeviceInfo.isEmulator(),
    DeviceInfo.getTags(),
  ]);

  return (
    JailMonkey.isJailBroken() ||
    // An Android system that its maker did not sign.
    buildTags.includes("test-keys") ||
    // An emulator's owner can read all of its memory. Debug builds are made to run there.
    (isEmulator && !__DEV__)
  );
}

/** What the server is told about this phone at sign-in. */
export const readDeviceDetails = async () => ({
  name: DeviceInfo.getModel(),
  os: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  rooted: await isRooted(),
});

export const appVersion = () => DeviceInfo.getVersion();
