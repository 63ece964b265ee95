import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

async function isListening(socketFile) {
  const probe = net.connect(socketFile);
  try {
    await once(probe, "connect");
    return true;
  } catch {
    return false;
  } finally {
    probe.destroy();
  }
}

/** The lock is a listening socket, because the system closes that however its process ends. */
export async function lockFolder(directory) {
  fs.mkdirSync(directory, { recursive: true });

  // A socket's path may be only about 100 bytes long, so it cannot lie in the folder itself.
  const digest = createHash("sha256")
    .update(fs.realpathSync(directory))
    .digest("hex");
  const socketFile = path.join(tmpdir(), `tare-${digest.slice(0, 16)}.lock`);
  if (await isListening(socketFile)) {
    throw new Error(
      `Another sandbox is using ${directory}. Stop it, or name another folder with --data.`,
    );
  }

  fs.rmSync(socketFile, { force: true });
  const lock = net.createServer().listen(socketFile);
  await once(lock, "listening");

  return { stop: () => lock.close() };
}
