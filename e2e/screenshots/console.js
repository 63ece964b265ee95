import path from "node:path";
import { openConsole } from "../console/desk.js";
import { launchChromium } from "../support/browser.js";
import { createHand } from "./hand.js";
import { collector } from "./scenes/crowded.js";

const NARROW_WIDTHS = [1024, 390];
const FIGURES = "**/admin/figures?*";

/** By page: the tabs to show besides its first, and the button of a dialog. */
const TOUR = {
  Overview: { tabs: ["Solvency"], isShownNarrow: true },
  Customers: {},
  Identity: { dialog: "Approve", isShownNarrow: true },
  Withdrawals: { dialog: "Reject" },
  Deposits: {},
  Rebates: {},
  Approvals: { tabs: ["All"] },
  Markets: { dialog: "List market", isShownNarrow: true },
  Assets: {},
  Providers: {},
  Settings: {},
  "House accounts": { dialog: "Move funds" },
  Announcements: {},
  "Who may trade": {},
  "Blocked addresses": { dialog: "Import addresses" },
  Team: { dialog: "Invite" },
  Log: {},
};

/** What the lively sandbox leaves for its operators to do. */
async function doADaysWork({ operator }) {
  await operator.patch("/admin/compliance", {
    blockedCountries: ["CU", "IR", "KP"],
  });
  await operator.post("/admin/blocked-addresses", {
    text: "0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359\nbc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4",
    label: "Sample list",
  });
  await operator.post("/admin/announcements", {
    title: "Maintenance on Sunday",
    text: "Withdrawals on Tron pause from 06:00 to 07:00 UTC. Trading goes on as usual.",
  });
  await operator.post("/admin/users/trader@example.com/notes", {
    text: "Asked why a trailing stop had not fired. Explained that it follows the mark price.",
  });
}

/** Runs `play` at the console's sign-in page, and gives the problems that the browser met. */
export async function atConsole(sandbox, play) {
  const browser = await launchChromium();

  try {
    const desk = await openConsole(browser, sandbox);
    await desk.visit("");
    await play(desk);
    return await desk.close();
  } finally {
    await browser.close();
  }
}

/** Gives `shot`, which saves the page in both themes, and in light at any other `widths`. */
function cameraAt(desk, folder) {
  const { page } = desk;
  const wide = page.viewportSize();
  let count = 0;

  return async function shot(title, widths = []) {
    count += 1;
    const stem = `${String(count).padStart(2, "0")}-${title}`
      .toLowerCase()
      .replaceAll(" ", "-");
    const looks = [
      ["dark", wide.width],
      ...[...widths, wide.width].map((width) => ["light", width]),
    ];
    await desk.settle();

    for (const [colorScheme, width] of looks) {
      await page.setViewportSize({ ...wide, width });
      await page.emulateMedia({ colorScheme });
      await page
        .locator(`[data-mantine-color-scheme=${colorScheme}]`)
        .waitFor();
      await page.screenshot({
        path: path.join(folder, `${stem}.${colorScheme}-${width}.png`),
        animations: "disabled",
        fullPage: !(await desk.dialog.isVisible()),
      });
    }
  };
}

async function tour(sandbox, desk, folder) {
  const { page } = desk;
  const shot = cameraAt(desk, folder);

  await shot("sign in");
  await desk.signIn("owner");
  await shot("first use");
  await doADaysWork(sandbox);
  await page.reload();

  for (const [name, { tabs = [], dialog, isShownNarrow }] of Object.entries(
    TOUR,
  )) {
    await desk.go(name);
    await shot(name, isShownNarrow ? NARROW_WIDTHS : []);

    if (dialog) {
      await desk.click(dialog);
      await shot(dialog);
      await desk.confirm("Close");
    }
    for (const tab of tabs) {
      await desk.tab(tab);
      await shot(`${name} ${tab}`);
    }
  }

  await desk.go("Customers");
  await desk.find("link", "trader@example.com").click();
  await shot("customer", NARROW_WIDTHS);
  for (const tab of (await page.getByRole("tab").allTextContents()).slice(1)) {
    await desk.tab(tab);
    await shot(`customer ${tab}`);
  }

  await page.goto(sandbox.urls.control);
  await desk.see("second-owner");
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(folder, `preview.${colorScheme}.png`),
      fullPage: true,
    });
  }
}

/** The sandbox is four days old, so its earlier days get a made-up rise in business. */
function makeUpThePast({ items }) {
  items.forEach((day, at) => {
    const size = (at + 30) * (7 + ((at * 5) % 7));

    if (day.volume !== "0") return;
    day.volume = String(size * 900);
    day.revenue = String(size);
    day.traders = Math.round(size / 40);
    day.signUps = Math.round(size / 300);
  });
}

async function tourLongLists(sandbox, desk, folder) {
  const { page } = desk;
  const shot = cameraAt(desk, folder);
  const finder = page.getByRole("searchbox", { name: "Find among" });
  const { email } = await collector(sandbox);

  await createHand(page).rewrite(FIGURES, makeUpThePast);
  await desk.signIn("owner");
  await desk.see("USDT traded");
  for (const days of ["7", "90", "365"]) {
    await Promise.all([
      page.waitForResponse(FIGURES),
      desk.fill({ Period: days }),
    ]);
    await shot(`${days} days`, NARROW_WIDTHS);
  }
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await desk.tab("Solvency");
  await shot("solvency");

  await desk.go("House accounts");
  await desk.tab("Custody");
  await shot("house custody");

  for (const name of ["Assets", "Markets"]) {
    await desk.go(name);
    await shot(name, NARROW_WIDTHS);
  }
  await finder.fill("ar");
  await shot("found");
  await finder.fill("no such coin");
  await shot("none found");

  await desk.go("Customers");
  await desk.find("link", email).click();
  await shot("customer", NARROW_WIDTHS);
  await desk.tab("Orders");
  await shot("customer orders", NARROW_WIDTHS);
}

const TOURS = { console: tour, "crowded-console": tourLongLists };

export const isConsole = (name) => name in TOURS;

export const captureConsole = (sandbox, name, folder) =>
  atConsole(sandbox, (desk) => TOURS[name](sandbox, desk, folder));
