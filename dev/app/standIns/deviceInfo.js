import { phone } from "../phone";

export default {
  getBrand: () => "Simulated",
  getModel: () => "Simulated phone",
  getSystemName: () => "Browser",
  getSystemVersion: () => "1.0",
  getVersion: () => "1.1.0",
  getBuildNumber: () => "1",
  getTags: async () => "release-keys",
  isEmulator: async () => phone.emulator,
};
