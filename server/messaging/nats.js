import { deserialize, serialize } from "node:v8";
import { connect } from "@nats-io/transport-node";
import { SECOND_MS } from "@tare/rules";
import { createPartJoiner, splitIntoParts } from "./parts.js";

const RECONNECT_MS = 250;
const PING_MS = 2 * SECOND_MS;
const WITHOUT_END = -1;
const NO_RESPONDERS = 503;

// The client ignores the login in an address, and takes digits at the start of its password for the port.
function securityOf({ protocol, username, password }) {
  const [user, pass] = [username, password].map(decodeURIComponent);

  return {
    ...(pass ? { user, pass } : { token: user || undefined }),
    ...(protocol === "tls:" && { tls: {} }),
  };
}

/** Carries whatever `structuredClone` can copy, of any size, to the other processes: in order, and once at most. */
export function createNats({ config, log }) {
  const disconnectListeners = [];
  let connection;
  let prefix;
  let maxPayloadBytes;
  let isConnected = false;
  let lostAtMs = 0;

  function noteConnected() {
    maxPayloadBytes = connection.info.max_payload;
    isConnected = true;
    log.info("NATS connected");
  }

  async function followStatus() {
    for await (const { type } of connection.status()) {
      if (type === "reconnect") noteConnected();
      if (type === "disconnect") {
        isConnected = false;
        lostAtMs = performance.now();
        log.warn("NATS connection lost");
        for (const listener of disconnectListeners) listener();
      }
    }
  }

  return {
    isConnected: () => isConnected,
    cutOffForMs: () => (isConnected ? 0 : performance.now() - lostAtMs),
    onDisconnect: (listener) => disconnectListeners.push(listener),

    send(subject, message, reply) {
      if (!isConnected) return;

      const parts = splitIntoParts(serialize(message), maxPayloadBytes);
      for (const { data, headers } of parts)
        connection.publish(prefix + subject, data, {
          headers,
          reply: reply && prefix + reply,
        });
    },

    /**
     * Calls `listener(message, { subject, reply })`, and gives the function that stops it. The reply to a message
     * that nobody listened for is null.
     */
    listen(subject, listener) {
      const join = createPartJoiner();

      function receive(part) {
        const envelope = {
          subject: part.subject.slice(prefix.length),
          reply: part.reply?.slice(prefix.length),
        };
        if (part.headers?.code === NO_RESPONDERS)
          return listener(null, envelope);

        const bytes = join(part);
        return bytes && listener(deserialize(bytes), envelope);
      }

      const subscription = connection.subscribe(prefix + subject, {
        async callback(error, part) {
          try {
            if (error) throw error;
            await receive(part);
          } catch (err) {
            log.error({ err, subject }, "NATS message not handled");
          }
        },
      });
      return () => subscription.unsubscribe();
    },

    /** Only processes with the same `exchangeId` hear each other, so a staging copy cannot command the live engine. */
    async start(exchangeId) {
      prefix = `tare.${exchangeId}.`;
      connection = await connect({
        name: "tare",
        servers: config.NATS_URL.map(({ host }) => host),
        ...securityOf(config.NATS_URL[0]),
        noEcho: true,
        pingInterval: PING_MS,
        reconnectTimeWait: RECONNECT_MS,
        maxReconnectAttempts: WITHOUT_END,
        ignoreAuthErrorAbort: true,
      }).catch((cause) => {
        throw new Error(`No connection to NATS: ${cause.message}`, { cause });
      });

      noteConnected();
      followStatus();
    },

    async stop() {
      if (isConnected)
        await connection
          .flush()
          .catch((err) => log.warn({ err }, "Last NATS messages lost"));

      isConnected = false;
      await connection?.close();
    },
  };
}
