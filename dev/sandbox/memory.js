import fs from "node:fs";
import path from "node:path";

/** What the sandbox remembers between runs. A save replaces the file in one step, so a kill leaves it whole. */
export function openMemory(directory, name) {
  const file = path.join(directory, `${name}.json`);
  const saved = fs.existsSync(file)
    ? JSON.parse(fs.readFileSync(file, "utf8"))
    : {};

  function save(changes) {
    Object.assign(saved, changes);
    fs.writeFileSync(`${file}.new`, JSON.stringify(saved, null, 2), {
      mode: 0o600,
    });
    fs.renameSync(`${file}.new`, file);
  }

  return { saved, save };
}
