import { chromium } from "playwright-core";
import which from "which";
import { serveBrowserApp } from "../../dev/browser/serve.js";
import { startBadLink } from "../../dev/support/bad-link.js";

const STUTTER_MS = Number(process.env.TEST_STUTTER_MS ?? 0);

// The headless shell is Chromium without its windows, and starts and paints much sooner.
const BROWSER_PROGRAMS = [
  "chromium-headless-shell",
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

/** As a sheet goes, a browser scrolls back to the button that opened it, and a tap just then misses. A phone does not. */
function scrollOnlyToFields() {
  const { focus } = HTMLElement.prototype;

  HTMLElement.prototype.focus = function (options) {
    const preventScroll = !this.matches("input, textarea");
    focus.call(this, { preventScroll, ...options });
  };
}

/**
 * Opens the app built in `appDir` on a fresh phone-sized page of `browser` that talks to `apiUrl`. `phone`
 * presets the fields of dev/app/phone.js, and a `session` starts the app signed in. `close` fails if the page
 * threw, or called `console.error`.
 */
export async function openApp({
  browser,
  appDir,
  apiUrl,
  colorScheme = "light",
  viewport = { width: 390, height: 844 },
  pixelRatio = 1,
  phone = {},
  session,
}) {
  const pageErrors = [];
  let page;
  let site;
  let link;

  async function close() {
    await page?.unrouteAll({ behavior: "ignoreErrors" });
    await page?.context().close();
    await site?.close();
    await link?.stop();

    if (pageErrors.length > 0) {
      throw new AggregateError(pageErrors, `The page threw ${pageErrors[0]}`);
    }
  }

  try {
    if (STUTTER_MS > 0) {
      link = await startBadLink(apiUrl);
      link.stutter(STUTTER_MS);
    }
    site = await serveBrowserApp({ appDir, apiUrl: link?.url ?? apiUrl });

    page = await browser.newPage({
      colorScheme,
      viewport,
      deviceScaleFactor: pixelRatio,
      timezoneId: "UTC",
      storageState: session && signedInStorage(site.url, session),
      permissions: ["clipboard-read", "clipboard-write"],
    });
    page.on("pageerror", (error) => pageErrors.push(error));
    page.on("console", (message) => {
      // The browser's own reports, of a refused request for one, have no arguments.
      if (message.type() === "error" && message.args().length > 0)
        pageErrors.push(new Error(message.text()));
    });

    await page.addInitScript((preset) => (window.phone = preset), phone);
    await page.addInitScript(scrollOnlyToFields);
    await page.goto(site.url);

    return { page, close };
  } catch (error) {
    await close();
    throw error;
  }
}
