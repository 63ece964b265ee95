import { buildTemporaryApp } from "../../dev/scripts/run.js";
import { launchChromium, openApp } from "./browser.js";

export { waitFor } from "../../server/test/support/wait.js";
export { startSandbox } from "./sandbox.js";

// `npm test` builds the app once for all files. A file that is run alone builds its own.
let appDir = process.env.TEST_APP_DIR;

const BROWSER_IDLE_MS = 4000;

let sharedBrowser;
let openPhones = 0;
let idleTimer;

/** One browser serves a whole file. It closes once no test has asked for it for a while, so the process can end. */
function takeBrowser() {
  openPhones += 1;
  clearTimeout(idleTimer);

  return (sharedBrowser ??= launchChromium());
}

function releaseBrowser(browser) {
  openPhones -= 1;
  if (openPhones > 0) return;

  idleTimer = setTimeout(() => {
    sharedBrowser = undefined;
    browser.close();
  }, BROWSER_IDLE_MS);
}

/** Opens the app against a sandbox: signed in if there is a `user`, else as a fresh install. Gives `{ page, close }`. */
export async function openPhone(sandbox, { user, ...options } = {}) {
  appDir ??= buildTemporaryApp();

  const browser = await takeBrowser();
  const release = () => releaseBrowser(browser);
  let closing;

  try {
    const { page, close } = await openApp({
      browser,
      appDir: await appDir,
      apiUrl: sandbox.urls.api,
      session: user && { ...user, userId: user.id },
      ...options,
    });
    return { page, close: () => (closing ??= close().finally(release)) };
  } catch (error) {
    release();
    throw error;
  }
}

/** The page of a phone that closes with the test. */
export async function openPage(t, sandbox, options) {
  const { page, close } = await openPhone(sandbox, options);
  t.after(close);

  return page;
}

export async function openAsNewUser(t, sandbox, balances) {
  const user = await sandbox.createUser({ balances });

  return { user, page: await openPage(t, sandbox, { user }) };
}
