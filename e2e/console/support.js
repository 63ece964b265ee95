import assert from "node:assert/strict";
import { after, before } from "node:test";
import { launchChromium } from "../support/browser.js";
import { startSandbox } from "../support/sandbox.js";
import { openConsole } from "./desk.js";

/** One sandbox and one browser for a file. `open(t, name)` gives a desk that closes with its test. */
export function useConsole(options) {
  let browser;

  const office = {
    async open(t, name) {
      const desk = await openConsole(browser, office.sandbox);
      t.after(async () => assert.deepEqual(await desk.close(), []));

      if (name) await desk.visit("").then(() => desk.signIn(name));
      return desk;
    },
  };

  before(async () => {
    browser = await launchChromium();
    office.sandbox = await startSandbox({
      env: { RATE_LIMITS: "off" },
      ...options,
    });
  });
  after(() => Promise.all([browser?.close(), office.sandbox?.stop()]));

  return office;
}
