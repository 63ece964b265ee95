import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { serveBrowserApp } from "../browser/serve.js";
import { ROOT } from "../scripts/run.js";
import { tieToThisProcess } from "../support/child-lifetime.js";
import { freePort } from "../support/free-port.js";

function startNode(args) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  tieToThisProcess(child, "TERM");
  const exitCode = once(child, "exit").then(([code]) => code);

  return {
    exitCode,

    stop() {
      child.kill();
      return exitCode;
    },
  };
}

async function startMetro(wantedPort) {
  const port = wantedPort || (await freePort());

  console.error(`Metro serves debug builds of the phone app on port ${port}.`);
  return startNode([
    "node_modules/react-native/cli.js",
    "start",
    "--host=127.0.0.1",
    `--port=${port}`,
    "--no-interactive",
  ]);
}

/** Builds and serves the app for the browser, in the background. `isBuilt` resolves with whether the build succeeded. */
export async function startApp({ directory, exchange }, ports, shutdown) {
  const appDir = path.join(directory, "app");
  const site = await serveBrowserApp({
    appDir,
    apiUrl: exchange.url,
    port: ports.app,
  });
  shutdown.add({ stop: site.close });

  const build = shutdown.add(startNode(["dev/scripts/build-app.js", appDir]));

  // An installed package has no native projects for Metro to serve.
  if (existsSync(path.join(ROOT, "android")))
    shutdown.add(await startMetro(ports.metro));

  return { url: site.url, isBuilt: build.exitCode.then((code) => code === 0) };
}
