import { AccessibilityInfo, Appearance } from "react-native";
import { phone } from "./phone";

const FLASH_MS = 3500;

const element = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

/** `choices` maps outcomes to labels. Escape picks the last one. */
function ask(question, choices) {
  const dialog = element("dialog", { ariaLabel: question });
  const form = element("form", { method: "dialog" });

  for (const [value, textContent] of Object.entries(choices)) {
    form.append(element("button", { value, textContent }));
  }
  dialog.append(element("p", { textContent: question }), form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue || Object.keys(choices).at(-1));
    });
  });
}

function flash(textContent) {
  const toast = element("output", { textContent });

  document.querySelector("body > output")?.remove();
  document.body.append(toast);
  setTimeout(() => toast.remove(), FLASH_MS);
}

// react-native-web lacks these two.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
Appearance.setColorScheme = (colorScheme) =>
  Object.assign(phone, { colorScheme });

// Safari lacks these two, which phones have.
window.requestIdleCallback ??= (callback) => setTimeout(callback);
window.cancelIdleCallback ??= clearTimeout;

// A test may have put its own settings in `window.phone` before the page loaded.
window.phone = Object.assign(
  phone,
  {
    biometrics: "ask",
    camera: "ask",
    photos: "ask",
    keychain: localStorage,
    ask,
    flash,
  },
  window.phone,
);
