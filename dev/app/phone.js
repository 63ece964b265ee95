const factoryState = () => ({
  // How the phone answers. In the browser, "ask" shows a prompt for a person to answer.
  biometrics: "succeed", // or "fail", "cancel", "absent", "ask"
  camera: "grant", // or "deny", "absent", "ask"
  photos: "pick", // or "cancel", "deny", "ask"
  rooted: false,
  emulator: false,
  languages: ["en-GB"],
  network: { isConnected: true },

  // What it holds.
  cameraPermission: "not-determined",
  keychain: {},
  clipboard: "",
  files: new Set(),

  // What the app has asked of it.
  toasts: [],
  shares: [],
  notifications: [],
  crashReports: [],
  breadcrumbs: [],
  colorScheme: "unspecified",

  /** Shows a QR code's text to the camera. It is null while no camera is running. */
  scan: null,
  /** Shows a line of text above the app, where there is a screen. */
  flash() {},
});

/** The simulated phone behind every stand-in. Tests set and read its fields. */
export const phone = factoryState();

export const resetPhone = () => Object.assign(phone, factoryState());

/** The outcome that `setting` names, or the one of `choices` that a person picks. */
export const outcomeOf = async (setting, question, choices) =>
  phone[setting] === "ask" ? phone.ask(question, choices) : phone[setting];

export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code });
