export const control = (page, role, name) =>
  page.getByRole(role, { name, exact: true });

export const button = (page, name) => control(page, "button", name);
export const field = (page, name) => control(page, "textbox", name);
export const line = (page, name) => control(page, "group", name);

// It lies under the tab in view, where Playwright still counts it as visible.
const BLURRED_TAB = '[style*="z-index: -1"] > [aria-hidden="true"]';

export const text = (page, words, { exact = true } = {}) =>
  page
    .getByText(words, { exact })
    .and(page.locator(`:not(${BLURRED_TAB} *)`))
    .filter({ visible: true });

/** The last match is on top: a stack keeps the screens below it in the page. */
export const shown = (page, words) => text(page, words).last();

export const tap = (page, name) => button(page, name).click();
export const fill = (page, label, value) => field(page, label).fill(value);
export const openTab = (page, name) => control(page, "tab", name).click();

/** How often a finger touches the screen during `steps`. */
export async function tapsOf(page, steps) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    addEventListener("pointerdown", window.countTap, true);
  });
  await steps();

  return page.evaluate(() => window.taps);
}
