import { once } from "node:events";
import net from "node:net";

/** For a program that cannot listen on port 0, or that must keep its port across restarts. */
export async function freePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");

  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}
