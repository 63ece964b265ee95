import { appendFileSync, mkdirSync, readFileSync, truncateSync } from "node:fs";
import path from "node:path";

/** One JSON entry a line. Without a directory, nothing is kept. */
export function openJournal(directory) {
  if (!directory) return { entries: [], append() {} };

  const file = path.join(directory, "custodian.jsonl");
  mkdirSync(directory, { recursive: true });

  // A process that was killed while writing leaves part of a line, of which nobody was told.
  const bytes = readFileSync(file, { flag: "a+" });
  const wholeLines = bytes.subarray(0, bytes.lastIndexOf("\n") + 1);
  truncateSync(file, wholeLines.length);

  const lines = wholeLines.toString().split("\n").slice(0, -1);
  return {
    entries: lines.map((line) => JSON.parse(line)),
    append: (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`),
  };
}
