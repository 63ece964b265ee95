// Makes the README's pictures in docs/images/: npm run screenshots:readme

import path from "node:path";
import { ROOT } from "../../dev/scripts/run.js";
import { launchChromium } from "../support/browser.js";
import { openPhone, startSandbox } from "../support/index.js";
import { capture, letMotionEnd } from "./camera.js";
import { atConsole } from "./console.js";
import { createHand } from "./hand.js";

const STRIPS = {
  trading: {
    login: "trader",
    colorScheme: "light",
    async play({ shot, tap, tab, type, find }) {
      await tab("Spot");
      await shot();
      await tap(/^SOL\s*\/USDT/);
      await shot();
      await tap("Trade");
      await tab("Perp");
      await type("Quantity (SOL)", "120");
      await find("textbox", "Quantity (SOL)").blur();
      await shot();
      await tab("Positions");
      await shot();
    },
  },

  wallet: {
    login: "staker",
    colorScheme: "dark",
    async play({ shot, tap, tab, back }) {
      await tab("Wallet");
      await shot();
      await tap("Staking");
      await shot();
      await back();
      await tab("Account");
      await shot();
      await tap("Referral");
      await shot();
    },
  },
};

const layOut = (screens) => `
  <style>
    main { display: flex; gap: 28px; width: max-content; padding: 2px }
    img { width: 390px; border: 9px solid #0b0b0c; border-radius: 52px; outline: 2px solid #63666c }
  </style>
  <main>
    ${screens.map((png) => `<img src="data:image/png;base64,${png.toString("base64")}">`).join("")}
  </main>`;

async function captureScreens(sandbox, { login, colorScheme, play }) {
  const user = await sandbox.signInAs(login);
  const { page, close } = await openPhone(sandbox, {
    user,
    colorScheme,
    pixelRatio: 2,
  });
  const hand = createHand(page);
  const screens = [];

  async function shot() {
    await hand.waitUntilLoaded();
    await letMotionEnd(page);
    screens.push(await capture(page));
  }

  await play({ ...hand, shot }).finally(close);
  return screens;
}

async function saveStrip(name, screens) {
  const browser = await launchChromium();
  const page = await browser.newPage();

  await page.setContent(layOut(screens));
  await page.locator("main").screenshot({
    path: path.join(ROOT, "docs/images", `${name}.png`),
    omitBackground: true,
  });
  await browser.close();
}

async function saveConsole({ page, signIn, go, settle }) {
  await signIn("owner");
  await go("Identity");
  await settle();
  await page.screenshot({ path: path.join(ROOT, "docs/images/console.png") });
}

const sandbox = await startSandbox({ lively: true });

try {
  await atConsole(sandbox, saveConsole);
  for (const [name, strip] of Object.entries(STRIPS))
    await saveStrip(name, await captureScreens(sandbox, strip));
} finally {
  await sandbox.stop();
}
