import { findFlaws } from "./flaws.js";

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

// Sheets, dialogs and pagers animate from script, so the page has no signal for their end.
const MOTION_MS = 400;

const nextPaint = (page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

export async function letMotionEnd(page) {
  await page.waitForTimeout(MOTION_MS);
  await nextPaint(page);
}

/** Toasts are the system's, and would hide the part of the app beneath them. */
export const capture = (page, path) =>
  page.screenshot({ path, style: "output { display: none }" });

/** Saves the screen in both themes and sizes, without leaving it. Gives the flaws that a program can see. */
export async function captureEveryLook(page, stem) {
  const flaws = new Set();

  async function captureAt(size, colorSchemes) {
    await page.setViewportSize(size);
    await letMotionEnd(page);

    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await nextPaint(page);
      await capture(page, `${stem}.${colorScheme}-${size.width}.png`);
    }
    const found = await page.evaluate(findFlaws);
    for (const flaw of found.flaws) flaws.add(flaw);
  }

  await captureAt(REGULAR, ["light", "dark"]);
  await captureAt(SMALL, ["dark", "light"]);
  await page.setViewportSize(REGULAR);

  return flaws;
}

/**
 * Saves the small screen in another language, and returns to the English by which scenes find their way. It is a flaw
 * if the language cuts more texts short than English does.
 */
export async function captureInLanguage(page, stem, language) {
  const choose = (tag) =>
    page.evaluate((chosen) => window.chooseLanguage(chosen), tag);

  await page.setViewportSize(SMALL);
  await letMotionEnd(page);
  const { cutCount } = await page.evaluate(findFlaws);

  await choose(language);
  await letMotionEnd(page);
  await capture(page, `${stem}.png`);
  const { flaws } = await page.evaluate(findFlaws, { mostCut: cutCount });

  await choose("en");
  await page.setViewportSize(REGULAR);
  return flaws;
}
