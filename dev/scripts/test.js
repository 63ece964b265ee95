// `npm test [-- stage...]`. It may run before anything is installed, so what needs a package is imported late.

import { installDependencies } from "./dependencies.js";
import { giveUp } from "./run.js";

await installDependencies();
const { installPrograms } = await import("./programs.js");
const { STAGES } = await import("./stages.js");

const allNames = Object.keys(STAGES);
const names = process.argv.length > 2 ? process.argv.slice(2) : allNames;
const unknown = names.find((name) => !allNames.includes(name));
if (unknown)
  giveUp(
    `There is no stage named ${unknown}. The stages are ${allNames.join(", ")}.`,
  );

await installPrograms(names.flatMap((name) => STAGES[name].needs ?? []));

const results = [];
for (const name of names) {
  console.log(`\n=== ${name} ===`);
  const counts = await STAGES[name].run().catch((error) => {
    console.error(error);
    return { passed: 0, failed: 1 };
  });
  results.push({ name, ...counts });
}

const total = (count) =>
  results.reduce((sum, result) => sum + result[count], 0);

console.log();
for (const { name, passed, failed } of results) {
  console.log(
    `${failed === 0 ? "ok  " : "FAIL"} ${name.padEnd(8)} ${passed} of ${passed + failed}`,
  );
}
console.log(`${total("passed")} passed, ${total("failed")} failed`);
process.exitCode = total("failed") === 0 ? 0 : 1;
