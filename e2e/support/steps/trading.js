import { button, control, text } from "./controls.js";

export const marketRow = (page, base) =>
  button(page, new RegExp(`^${base}\\s?/USDT`));

/** Goes from Markets through a market's detail to its order form. */
export async function openTrade(page, base, filter = "Spot") {
  await control(page, "tab", "Markets").click();
  await control(page, "tab", filter).click();
  await control(page, "searchbox", "Search markets").fill(base);
  await marketRow(page, base).click();
  await button(page, "Trade").click();
  await button(page, /^Available: \d/).waitFor();
}

export async function choose(page, dropdown, option) {
  await button(page, new RegExp(`^${dropdown},`)).click();
  await control(page, "radio", new RegExp(`^${option}`)).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function placeOrder(page, submitLabel, { isFirstLeveraged } = {}) {
  await button(page, submitLabel).click();
  if (isFirstLeveraged) await button(page, "I understand").click();
  await button(page, "Confirm order").click();
  await text(page, "Review order").waitFor({ state: "detached" });
}

/** Drags a slider from its middle to past its right end. */
export async function dragPastEnd(page, name) {
  const slider = control(page, "slider", name);
  await slider.hover();
  const { y, height } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, y + height / 2, {
    steps: 8,
  });
  await page.mouse.up();
}
