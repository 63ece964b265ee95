import { createHash, randomUUID } from "node:crypto";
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

/** The sandbox's own part of the data folder. A first start that was cut short served nobody, and is begun again. */
export function openStateFolder(dataDirectory) {
  const directory = path.join(dataDirectory, "tare-state");
  if (openMemory(directory, "sandbox").saved.isHalfMade)
    fs.rmSync(directory, { recursive: true, maxRetries: 5 });

  const isNew = fs.mkdirSync(directory, { recursive: true }) !== undefined;
  const memory = openMemory(directory, "sandbox");
  if (isNew)
    memory.save({
      isHalfMade: true,
      secrets: { TOKEN_SECRET: randomUUID(), ENCRYPTION_KEY: randomUUID() },
    });

  return { directory, memory };
}
