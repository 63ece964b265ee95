import { spawn } from "node:child_process";

/** However our process ends, `kill -9` included, the guard's input closes and it sends the child this signal. */
export function tieToThisProcess(child, signal) {
  const guard = spawn(
    "/bin/sh",
    ["-c", `read line; kill -${signal} ${child.pid}`],
    {
      detached: true,
      stdio: ["pipe", "ignore", "ignore"],
    },
  );
  guard.unref();

  return child.once("exit", () => guard.kill());
}
