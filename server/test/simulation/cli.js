import { InvalidArgumentError, program } from "commander";
import { simulate } from "./simulate.js";

function wholeNumber(text) {
  if (!/^[1-9]\d*$/.test(text))
    throw new InvalidArgumentError("Give a whole number above zero.");

  return Number(text);
}

const options = program
  .name("npm run simulate --")
  .description(
    "Runs the seeded simulation of the engine. To repeat a failure, give its seed and --steps 1.",
  )
  .option(
    "--steps <count>",
    "commands to apply, rounded up to whole runs",
    wholeNumber,
    100_000,
  )
  .option("--seed <number>", "the seed of the first run", wholeNumber, 1)
  .option(
    "--reload-every <steps>",
    "how often to compare with a reloaded engine, the slowest check",
    wholeNumber,
    1,
  )
  .parse()
  .opts();

const counts = simulate(options);

console.table(counts);
console.log(`No rule was broken. It took ${Math.round(process.uptime())} s.`);
