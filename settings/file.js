import { readFileSync } from "node:fs";
import { parseTree } from "jsonc-parser";

const VARIABLE = /^\$\{?([A-Za-z_]\w*)\}?$/;
const ENCODINGS = { fffe: "utf-16le", feff: "utf-16be" };

function readText(file) {
  const bytes = readFileSync(file);
  const decoder = new TextDecoder(ENCODINGS[bytes.toString("hex", 0, 2)]);

  // Text that was copied from a web page is often indented with no-break spaces.
  return decoder.decode(bytes).replaceAll("\u00a0", " ");
}

/** JSON, with comments and trailing commas if you like. A value such as "$NODE_URL" is taken from that variable. */
export function readSettingsFile(file, environment) {
  const text = readText(file);
  const lineOf = ({ offset }) => text.slice(0, offset).split(/\r\n?|\n/).length;

  function readObject({ children }) {
    const fields = new Map();

    for (const [name, value] of children.map((field) => field.children)) {
      if (fields.has(name.value)) {
        throw new Error(
          `${file} sets ${name.value} a second time on line ${lineOf(name)}.`,
        );
      }
      fields.set(name.value, read(value, name.value));
    }
    return Object.fromEntries(fields);
  }

  function read(node, key) {
    if (node.type === "object") return readObject(node);
    if (node.type === "array")
      return node.children.map((child) => read(child, key));

    const [, name] = VARIABLE.exec(node.value) ?? [];
    if (name && !environment[name])
      throw new Error(`${file} takes ${key} from ${name}, which is not set.`);

    return name ? environment[name].trim() : node.value;
  }

  const errors = [];
  const tree = parseTree(text, errors, { allowTrailingComma: true });
  if (errors.length > 0)
    throw new Error(`${file} is not JSON: see line ${lineOf(errors[0])}.`);

  return read(tree);
}
