import { openPhone } from "../support/index.js";
import { button, field, line, text } from "../wallet/steps.js";

export { button, field, line, text };

export const control = (page, role, name) =>
  page.getByRole(role, { name, exact: true });

export const marketRow = (page, base) =>
  button(page, new RegExp(`^${base}\\s?/USDT`));

/** A new user with these `balances`, signed in on a phone that closes with the test. */
export async function openAsNewUser(t, sandbox, balances) {
  const user = await sandbox.createUser({ balances });
  const { page, close } = await openPhone(sandbox, { user });
  t.after(close);

  return { user, page };
}

/** In a browser, FlashList throws if a row is removed before its first layout event has arrived. */
export const waitForSettledRows = (page) =>
  control(page, "checkbox", /^Favourite /)
    .first()
    .hover();

/** Goes from Markets through a market's detail to its order form. */
export async function openTrade(page, base, filter = "Spot") {
  await control(page, "tab", "Markets").click();
  await waitForSettledRows(page);
  await control(page, "tab", filter).click();
  await waitForSettledRows(page);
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

export async function placeOrder(page, submitLabel) {
  await button(page, submitLabel).click();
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
