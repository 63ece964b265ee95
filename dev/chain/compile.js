import { hash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { ROOT } from "../scripts/run.js";

const CACHE = path.join(ROOT, ".cache", "contracts");
const SETTINGS = {
  outputSelection: { "*": { "*": ["abi", "evm.deployedBytecode.object"] } },
};

async function runSolc(input) {
  const { default: solc } = await import("solc");
  const { contracts, errors = [] } = JSON.parse(solc.compile(input));

  const failure = errors.find(({ severity }) => severity === "error");
  if (failure) throw new Error(failure.formattedMessage);

  return Object.fromEntries(
    Object.values(contracts)
      .flatMap(Object.entries)
      .map(([name, { abi, evm }]) => [
        name,
        { abi, code: `0x${evm.deployedBytecode.object}` },
      ]),
  );
}

/** Each contract's `{ abi, code }` by its name. The compiler is slow to load, so the result is kept. */
export async function compile(...files) {
  const sources = files.map((file) => [
    path.basename(file),
    { content: readFileSync(file, "utf8") },
  ]);
  const input = JSON.stringify({
    language: "Solidity",
    sources: Object.fromEntries(sources),
    settings: SETTINGS,
  });

  const kept = path.join(CACHE, `${hash("sha1", input)}.json`);
  if (!existsSync(kept)) {
    // Tests compile side by side, and none may read half a file.
    const draft = `${kept}.${process.pid}`;

    mkdirSync(CACHE, { recursive: true });
    writeFileSync(draft, JSON.stringify(await runSolc(input)));
    renameSync(draft, kept);
  }
  return JSON.parse(readFileSync(kept));
}
