import { chromium } from "playwright-core";
import which from "which";
import { serveBrowserApp } from "../../dev/browser/serve.js";

const BROWSER_PROGRAMS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export const findChromium = () =>
  BROWSER_PROGRAMS.map((program) =>
    which.sync(program, { nothrow: true }),
  ).find(Boolean);

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error("Install Chromium or Google Chrome.");

  return chromium.launch({
    executablePath,
    args: ["--disable-background-networking"],
  });
}

/** What a phone holds once its user has signed in. */
function signedInStorage(origin, { userId, email, accessToken, refreshToken }) {
  const password = JSON.stringify({ userId, email, accessToken, refreshToken });
  const localStorage = Object.entries({
    "tare.preferences": { onboardingSeen: true },
    "keychain:tare.session": { username: "session", password },
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));

  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * Opens the app built in `appDir` on a fresh phone-sized page that talks to `apiUrl`. `phone` presets the
 * fields of dev/app/phone.js, and a `session` starts the app signed in. `close` stops everything, and fails
 * if the page threw.
 */
export async function openApp({
  appDir,
  apiUrl,
  colorScheme = "light",
  viewport = { width: 390, height: 844 },
  pixelRatio = 2,
  phone = {},
  session,
}) {
  const browser = await launchChromium();
  const pageErrors = [];
  let site;

  async function close() {
    await browser.close();
    await site?.close();

    if (pageErrors.length > 0) {
      throw new AggregateError(pageErrors, `The page threw ${pageErrors[0]}`);
    }
  }

  try {
    site = await serveBrowserApp({ appDir, apiUrl });

    const page = await browser.newPage({
      colorScheme,
      viewport,
      deviceScaleFactor: pixelRatio,
      timezoneId: "UTC",
      storageState: session && signedInStorage(site.url, session),
      permissions: ["clipboard-read", "clipboard-write"],
    });
    page.on("pageerror", (error) => pageErrors.push(error));

    await page.addInitScript((preset) => (window.phone = preset), phone);
    await page.goto(site.url);

    return { page, close };
  } catch (error) {
    await close();
    throw error;
  }
}
