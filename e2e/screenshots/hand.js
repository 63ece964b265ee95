import { text } from "../support/steps/controls.js";

const PATIENCE_MS = 15_000;

function forgetCachedData() {
  for (const key of Object.keys(localStorage)) {
    if (!/session|preferences/.test(key)) localStorage.removeItem(key);
  }
}

/** What a scene can do to the phone. */
export function createHand(page) {
  page.setDefaultTimeout(PATIENCE_MS);

  // The last match is on top: stacks and sheets keep what lies below them in the page.
  const find = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const press = (role) => (name) => find(role, name).click();

  async function pressUntilGone(name) {
    const button = await find("button", name).elementHandle();
    await button.click();
    await button.waitForElementState("hidden");
  }

  return {
    find,
    tap: press("button"),
    tab: press("tab"),
    pick: press("radio"),
    tick: press("checkbox"),
    follow: (name) =>
      find("link", name).or(find("button", name)).last().click(),
    type: (label, words) =>
      find("textbox", label).or(find("searchbox", label)).fill(words),
    back: () => pressUntilGone("Back"),
    dismiss: (name = "Close") => pressUntilGone(name),
    see: (words) => text(page, words, { exact: false }).last().waitFor(),
    waitUntilLoaded: () =>
      find("progressbar", "Loading").waitFor({ state: "detached" }),

    async scroll(distance) {
      await page.mouse.move(8, 400);
      await page.mouse.wheel(0, distance);
    },

    async reloadUncached() {
      await page.addInitScript(forgetCachedData);
      await page.reload();
    },

    async goOffline() {
      await page.context().setOffline(true);
      await page.evaluate(() =>
        navigator.connection.dispatchEvent(new Event("change")),
      );
    },

    /** Edits the server's answers, for states that the sandbox cannot be put in without spoiling other scenes. */
    rewrite: (url, edit) =>
      page.route(url, async (route) => {
        const json = await (await route.fetch()).json();
        edit(json);
        await route.fulfill({ json });
      }),
  };
}
