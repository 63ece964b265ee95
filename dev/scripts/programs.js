import which from "which";
import { findChromium } from "../../e2e/support/browser.js";
import { findPostgres } from "../postgres.js";
import { giveUp, run } from "./run.js";

const findProgram = (name) => which.sync(name, { nothrow: true });

// Debian puts nats-server here, which is not on an ordinary user's PATH.
process.env.PATH += ":/usr/sbin";

const PROGRAMS = {
  PostgreSQL: { find: findPostgres, apt: "postgresql", brew: "postgresql@17" },
  Chromium: {
    find: findChromium,
    apt: "chromium-headless-shell",
    brew: "google-chrome",
  },
  NATS: {
    find: () => findProgram("nats-server"),
    apt: "nats-server",
    brew: "nats-server",
  },
  PgBouncer: {
    find: () => findProgram("pgbouncer"),
    apt: "pgbouncer",
    brew: "pgbouncer",
  },
};

function findInstaller(names) {
  const packagesFor = (manager) => names.map((name) => PROGRAMS[name][manager]);

  if (findProgram("apt-get"))
    return {
      needsRoot: process.getuid() !== 0,
      script: `apt-get update && apt-get install -y ${packagesFor("apt").join(" ")}`,
    };
  if (findProgram("brew"))
    return { script: `brew install ${packagesFor("brew").join(" ")}` };
}

/** Installs those of the named programs that are missing. Where it may not, it says what to run and exits. */
export async function installPrograms(names) {
  const findMissing = () =>
    [...new Set(names)].filter((name) => !PROGRAMS[name].find());
  const missing = findMissing();
  if (missing.length === 0) return;

  const need = `The tests need ${missing.join(", ")}`;
  const { script, needsRoot } =
    findInstaller(missing) ??
    giveUp(`${need}. Install that with your system's package manager.`);

  const command = [...(needsRoot ? ["sudo"] : []), "sh", "-c", script];
  if (findProgram(command[0])) {
    console.log(`${need}. Installing with: ${script}`);
    await run(command, {
      env: { ...process.env, DEBIAN_FRONTEND: "noninteractive" },
    });
  }

  if (findMissing().length > 0)
    giveUp(
      `${need}. Run this${needsRoot ? " as root" : ""}, then try again:\n\n  ${script}\n`,
    );
}
