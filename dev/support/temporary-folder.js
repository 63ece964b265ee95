import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const folders = [];

process.once("exit", () => {
  for (const folder of folders)
    rmSync(folder, { recursive: true, maxRetries: 5 });
});

/** A new, empty folder that is deleted when this process exits. */
export function temporaryFolder(purpose) {
  const folder = mkdtempSync(path.join(tmpdir(), `tare-${purpose}-`));

  folders.push(folder);
  return folder;
}
