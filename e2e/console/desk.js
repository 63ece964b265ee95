import "../../console/build.js";
import { TWO_FACTOR_STEP_MS } from "../../dev/support/customer.js";

const PATIENCE_MS = 30_000;

/**
 * A browser window for a sandbox's console, with what an operator does in it. `close` gives what went wrong: errors
 * thrown or logged, and violations of the content security policy.
 */
export async function openConsole(browser, sandbox) {
  const page = await browser.newPage({
    viewport: { width: 1440, height: 900 },
    reducedMotion: "reduce",
  });
  const problems = [];

  page.setDefaultTimeout(PATIENCE_MS);
  page.on("pageerror", ({ message }) => problems.push(message));
  page.on("console", (message) => {
    const isRefusedRequest = message
      .text()
      .startsWith("Failed to load resource");
    if (message.type() === "error" && !isRefusedRequest)
      problems.push(message.text());
  });

  const dialog = page.getByRole("dialog");
  const find = (role, name, within = page) =>
    within.getByRole(role, { name, exact: true });
  const field = (label) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator(":is(input, select, textarea):visible"));

  const desk = {
    page,
    dialog,
    problems,
    find,
    field,
    visit: (path) => page.goto(`${sandbox.urls.admin}/console/${path}`),
    press: (key) => page.keyboard.press(key),
    type: (text) => page.keyboard.type(text),
    click: (name) => find("button", name).first().click(),
    confirm: (name) => find("button", name, dialog).click(),
    tab: (name) => find("tab", name).click(),
    see: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    go: (name) =>
      page.getByRole("navigation").getByRole("link", { name }).click(),

    async settle() {
      await page.getByRole("heading", { level: 1 }).waitFor();
      await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
    },

    /** By label: `true` ticks a box, and a text is typed or chosen. */
    async fill(values) {
      for (const [label, value] of Object.entries(values)) {
        const input = field(label);

        if (value === true) await input.check();
        else if (await input.evaluate((element) => element.matches("select")))
          await input.selectOption(value);
        else await input.fill(value);
      }
    },

    async credentialsOf(name) {
      // A code works once.
      await sandbox.advanceClock(TWO_FACTOR_STEP_MS);
      const { operators, password } = await sandbox.control.get("/overview");

      return { password, ...operators.find((each) => each.name === name) };
    },

    async signIn(name, ownPassword) {
      const { password, code } = await desk.credentialsOf(name);

      await desk.fill({
        Name: name,
        Password: ownPassword ?? password,
        "Authenticator code": code,
      });
      await desk.press("Enter");
      await find("button", name).waitFor();
    },

    close: () =>
      page
        .context()
        .close()
        .then(() => problems),
  };
  return desk;
}
