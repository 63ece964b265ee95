import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { ROOT } from "../../dev/scripts/run.js";

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs one of the project's programs from its root, and answers with what it printed. */
export async function run(program, args, environment) {
  const { stdout } = await promisify(execFile)(join(ROOT, program), args, {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });

  return stdout;
}

export const reactNative = (args, environment) =>
  run("node_modules/.bin/react-native", args, environment);

export async function inScratchFolder(work) {
  const folder = await mkdtemp(join(tmpdir(), "tare-native-"));

  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
