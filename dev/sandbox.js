#!/usr/bin/env node
import { readOptions, USAGE } from "./sandbox/options.js";
import { createShutdown } from "./sandbox/shutdown.js";
import { startSandbox } from "./sandbox/start.js";

const shutdown = createShutdown();

async function exit(code) {
  await shutdown.run();
  process.exit(code);
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);

  const urls = await startSandbox(options, shutdown);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => exit(0));

  // Programs read this line, so everything meant for people goes to stderr.
  console.log(JSON.stringify(urls));
  if (options.withApp)
    console.error(
      `\nTare is running. Open the preview at ${urls.control}\nThe operators' console is at ${urls.admin}/console/, with its logins in the preview.\nCtrl-C stops it.\n`,
    );
}

main().catch((error) => {
  console.error(`The sandbox did not start. ${error.message}`);
  return exit(1);
});
