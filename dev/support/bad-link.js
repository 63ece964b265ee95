import { once } from "node:events";
import net from "node:net";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@tare/rules";

const SLICES_A_SECOND = 10;
const STUTTERING_SHARE = 0.25;
const SOUND = {
  isCut: false,
  isSilent: false,
  delayMs: 0,
  stutterMs: 0,
  bytesASecond: null,
};

/** A TCP proxy on loopback in front of a test's own server, with switches that make it a bad mobile link. */
export async function startBadLink(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const ends = new Set();
  let state = SOUND;
  let trap = null;

  async function* carry(bytes) {
    if (state.delayMs > 0) await sleep(state.delayMs);
    if (state.stutterMs > 0 && Math.random() < STUTTERING_SHARE)
      await sleep(Math.random() * state.stutterMs);

    let rest = bytes;
    while (state.bytesASecond && rest.length > 0) {
      const slice = rest.subarray(0, state.bytesASecond / SLICES_A_SECOND);
      rest = rest.subarray(slice.length);

      await sleep((slice.length / state.bytesASecond) * SECOND_MS);
      yield slice;
    }
    yield rest;
  }

  function relay(phone) {
    if (state.isCut) return phone.resetAndDestroy();

    const server = net.connect({ host, port, noDelay: true });
    let sprung = null;

    async function* towardsServer(chunks) {
      for await (const bytes of chunks) {
        if (trap?.pattern.test(bytes.toString("latin1", 0, 200)))
          [sprung, trap] = [trap, null];

        if (sprung?.onRequest) sprung.onRequest(bytes);
        else if (!state.isSilent) yield* carry(bytes);
      }
    }

    async function* towardsPhone(chunks) {
      for await (const bytes of chunks) {
        if (sprung?.onReply) sprung.onReply(bytes);
        else if (!state.isSilent) yield* carry(bytes);
      }
    }

    for (const end of [phone, server]) {
      ends.add(end);
      end.on("close", () => ends.delete(end));
    }

    // A broken connection is what this is for.
    return Promise.allSettled([
      pipeline(phone, towardsServer, server),
      pipeline(server, towardsPhone, phone),
    ]);
  }

  function breakConnections(changes) {
    state = { ...SOUND, ...changes };
    for (const end of ends) end.destroy();
  }

  const cut = () => breakConnections({ isCut: true });

  /** Cuts the link at one `moment` of the next request whose first line matches, and gives the bytes that were lost. */
  const cutAt = (moment, pattern) =>
    new Promise((resolve) => {
      trap = {
        pattern,
        [moment](bytes) {
          cut();
          resolve(bytes);
        },
      };
    });

  function sendLate(request) {
    const server = net.connect({ host, port });
    server.write(String(request).replace(/keep-alive/i, "close"));

    return text(server);
  }

  const proxy = net.createServer({ noDelay: true }, relay);
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,

    /** Breaks every connection and refuses new ones. */
    cut,

    /** Connections stay open and carry nothing, as in a tunnel. */
    silence: () => (state = { ...state, isSilent: true }),
    delay: (delayMs) => (state = { ...state, delayMs }),
    throttle: (bytesASecond) => (state = { ...state, bytesASecond }),

    /** Some packets come up to so much later, and one connection overtakes another. */
    stutter: (stutterMs) => (state = { ...state, stutterMs }),

    /** The server does not hear the request until `deliver`, which gives its answer. */
    async loseRequest(pattern) {
      const request = await cutAt("onRequest", pattern);

      return { deliver: () => sendLate(request) };
    },

    /** The server does the work, and the phone never hears of it. */
    loseReply: (pattern) => cutAt("onReply", pattern),

    /** A connection that has lost bytes cannot carry on. */
    mend: () => (state.isSilent ? breakConnections() : (state = SOUND)),

    async stop() {
      cut();
      await once(proxy.close(), "close");
    },
  };
}
