import { spawn } from "node:child_process";
import { fileURLToPath } from "node:url";
import { temporaryFolder } from "../support/temporary-folder.js";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a program in the project's root, and says whether it succeeded. */
export const run = ([program, ...args], options) =>
  new Promise((resolve) => {
    spawn(program, args, { cwd: ROOT, stdio: "inherit", ...options })
      .on("error", () => resolve(false))
      .on("exit", (code) => resolve(code === 0));
  });

export function giveUp(message) {
  console.error(message);
  process.exit(1);
}

/** Gives a temporary folder with the browser build. Metro runs in a process of its own, so that its memory is given back. */
export async function buildTemporaryApp() {
  const directory = temporaryFolder("app");
  const isBuilt = await run([
    process.execPath,
    "dev/scripts/build-app.js",
    directory,
  ]);
  if (!isBuilt) throw new Error("The browser build failed.");

  return directory;
}
