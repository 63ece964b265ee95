// Captures the app's screens into screenshots/: npm run screenshots [-- [--language=es] name…]

import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { texts } from "@tare/rules";
import { ROOT } from "../../dev/scripts/run.js";
import { openPhone, startSandbox } from "../support/index.js";
import { captureEveryLook, captureInLanguage } from "./camera.js";
import { captureConsole, isConsole } from "./console.js";
import { createHand } from "./hand.js";
import { SCENES } from "./scenes/index.js";

const {
  values: { language = "" },
  positionals,
} = parseArgs({
  options: { language: { type: "string" } },
  allowPositionals: true,
});

function refuse(message, choices) {
  console.error(`${message}: ${choices.join(", ")}.`);
  process.exit(2);
}

function chooseScenes(prefixes) {
  const names = ["console", ...Object.keys(SCENES), "crowded-console"];
  if (prefixes.length === 0) return names;

  return prefixes.flatMap((prefix) => {
    const matches = names.filter((name) => name.startsWith(prefix));
    if (matches.length === 0) refuse(`No scene starts with "${prefix}"`, names);

    return matches;
  });
}

function report(where, problem) {
  console.log(`  ${where}: ${problem}`);
  process.exitCode = 1;
}

async function playScene(sandbox, name) {
  const folder = path.join(ROOT, "screenshots", language, name);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  if (isConsole(name)) {
    const problems = await captureConsole(sandbox, name, folder);
    return problems.forEach((problem) => report(name, problem));
  }

  const { cast, phone, play, crashes } = SCENES[name];
  const user = await cast?.(sandbox);
  const { page, close } = await openPhone(sandbox, {
    user,
    phone,
    pixelRatio: 1,
  });
  const hand = createHand(page);
  let count = 0;

  async function shot(title, { isLoading = false } = {}) {
    count += 1;
    const stem = `${String(count).padStart(2, "0")}-${title}`;

    if (!isLoading) await hand.waitUntilLoaded();
    const take = language ? captureInLanguage : captureEveryLook;
    const flaws = await take(page, path.join(folder, stem), language);
    for (const flaw of flaws) report(stem, flaw);
  }

  try {
    await play({ ...hand, shot, page, sandbox, user });
  } catch (error) {
    await page.screenshot({ path: path.join(folder, "stuck.png") });
    throw error;
  } finally {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await close().catch((error) => {
      if (!crashes) throw error;
    });
  }
}

const languages = Object.keys(texts.store.data);
if (language && !languages.includes(language))
  refuse(`"${language}" is not one of the languages`, languages);

const names = new Set(chooseScenes(positionals));
const sandbox = await startSandbox({
  lively: true,
  env: { RATE_LIMITS: "off" },
});

try {
  for (const name of names) {
    console.log(name);
    await playScene(sandbox, name).catch((error) =>
      report("stuck", error.message),
    );
  }
} finally {
  await sandbox.stop();
}
