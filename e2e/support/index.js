import { buildTemporaryApp } from "../../dev/scripts/run.js";
import { openApp } from "./browser.js";

export { waitFor } from "../../server/test/support/wait.js";
export { startSandbox } from "./sandbox.js";

// `npm test` builds the app once for all files. A file that is run alone builds its own.
let appDir = process.env.TEST_APP_DIR;

/** Opens the app against a sandbox: signed in if there is a `user`, else as a fresh install. Gives `{ page, close }`. */
export async function openPhone(sandbox, { user, ...options } = {}) {
  appDir ??= buildTemporaryApp();

  return openApp({
    appDir: await appDir,
    apiUrl: sandbox.urls.api,
    session: user && { ...user, userId: user.id },
    ...options,
  });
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
